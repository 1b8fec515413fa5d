import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { ApiError, hasHttpStatus } from '../../api/ApiError';
import { getErrorMessage } from '../../api/getErrorMessage';
import { AppButton } from '../../components/AppButton';
import { Notice } from '../../components/Notice';
import { SPACING } from '../../constants/spacing';
import type { Exchange } from './exchanges';

interface UnansweredNoticeProps {
  exchange: Exchange;
  canRetry: boolean;
  onRetry: () => void;
  onEdit: () => void;
}

function describeFailure(error: unknown): string {
  if (hasHttpStatus(error, [429])) return 'You have reached the limit of questions for now.';
  if (hasHttpStatus(error, [404])) return 'This farm or unit has not synced yet, or was removed.';
  if (error instanceof ApiError && error.status === null) return getErrorMessage(error);
  return 'Your question is kept. The spray advice is not affected.';
}

/** What follows a stopped or failed answer. */
export function UnansweredNotice({ exchange, canRetry, onRetry, onEdit }: UnansweredNoticeProps): ReactNode {
  return (
    <>
      {exchange.status === 'stopped' ? (
        <Notice tone="unknown" glyph="stop-circle-outline" message="You stopped this answer." />
      ) : (
        <Notice
          tone="high"
          title="Assistant unavailable, try again"
          message={describeFailure(exchange.error)}
        />
      )}
      <View style={styles.actions}>
        <AppButton
          label="Try again"
          glyph="refresh"
          isCompact
          isDisabled={!canRetry}
          onPress={onRetry}
          style={styles.retryButton}
        />
        <AppButton label="Edit question" variant="text" isCompact onPress={onEdit} />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.xs, paddingBottom: SPACING.sm },
  retryButton: { paddingHorizontal: SPACING.lg },
});
