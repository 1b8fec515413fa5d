import { useNavigation, usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';

import { ConfirmDialog, type ConfirmDialogProps } from './ConfirmDialog';

interface LeavePromptProps extends Omit<ConfirmDialogProps, 'isVisible' | 'onConfirm' | 'onDismiss'> {
  isEnabled: boolean;
}

/** While `isEnabled`, asks for confirmation before any navigation removes the screen. */
export function LeavePrompt({ isEnabled, ...dialogProps }: LeavePromptProps): ReactNode {
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);
  usePreventRemove(isEnabled, ({ data }) => setBlockedAction(data.action));
  if (!blockedAction) return null;

  return (
    <ConfirmDialog
      {...dialogProps}
      isVisible
      onConfirm={() => {
        setBlockedAction(null);
        navigation.dispatch(blockedAction);
      }}
      onDismiss={() => setBlockedAction(null)}
    />
  );
}
