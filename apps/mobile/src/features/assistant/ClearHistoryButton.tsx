import { type ReactNode, useState } from 'react';

import { useApiClient } from '../../api/useApiClient';
import { ConfirmDialog } from '../../components/ConfirmDialog';
import { GlyphButton } from '../../components/GlyphButton';
import { useRequestSync } from '../../sync/useRequestSync';
import { useErrorSnackbar } from '../sync/useErrorSnackbar';
import { removeLocalExchanges, stopAnswer } from './useChatStore';

export function ClearHistoryButton({ farmId }: { farmId: string }): ReactNode {
  const apiClient = useApiClient();
  const requestSync = useRequestSync();
  const showError = useErrorSnackbar();
  const [isDialogVisible, setIsDialogVisible] = useState(false);

  async function clearHistory(): Promise<void> {
    stopAnswer();
    try {
      await apiClient.delete(`/farms/${farmId}/chat-messages`);
      removeLocalExchanges((exchange) => exchange.question.farmId === farmId);
      await requestSync();
    } catch (error) {
      showError(error);
    }
    setIsDialogVisible(false);
  }

  return (
    <>
      <GlyphButton
        glyph="trash-can-outline"
        accessibilityLabel="Clear history"
        onPress={() => setIsDialogVisible(true)}
      />
      <ConfirmDialog
        isVisible={isDialogVisible}
        title="Clear history?"
        message="Your questions and answers about this farm are deleted from all your devices."
        confirmLabel="Clear"
        isDestructive
        onConfirm={clearHistory}
        onDismiss={() => setIsDialogVisible(false)}
      />
    </>
  );
}
