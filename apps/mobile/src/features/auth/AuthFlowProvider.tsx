import { useQuery } from '@tanstack/react-query';
import { type ReactNode, useState } from 'react';
import { Keyboard } from 'react-native';

import type { SessionCredentials } from '../../api/types';
import { ConfirmDialog } from '../../components/ConfirmDialog';
import { formatCount } from '../../formatting/text';
import { useSessionStore } from '../../stores/useSessionStore';
import { useSessionManager } from '../../sync/DataContext';
import { useErrorSnackbar } from '../sync/useErrorSnackbar';
import { AuthFlowContext } from './AuthFlowContext';

/** Holds the state that the auth screens share, and asks before another account's outbox is discarded. */
export function AuthFlowProvider({ children }: { children: ReactNode }): ReactNode {
  const { startSession, countPendingRecords } = useSessionManager();
  const expiredUser = useSessionStore((state) => state.expiredUser);
  const showError = useErrorSnackbar();
  const [signUpPassword, setSignUpPassword] = useState('');
  const [unconfirmedCredentials, setUnconfirmedCredentials] = useState<SessionCredentials | null>(null);
  const { data: pendingRecordCount = 0 } = useQuery({
    queryKey: ['pendingRecordCount'],
    queryFn: countPendingRecords,
    gcTime: 0,
  });

  async function completeSignIn(credentials: SessionCredentials): Promise<void> {
    Keyboard.dismiss();
    const isOtherAccount = expiredUser !== null && expiredUser.id !== credentials.user.id;
    if (isOtherAccount && (await countPendingRecords()) > 0) setUnconfirmedCredentials(credentials);
    else await startSession(credentials);
  }

  return (
    <AuthFlowContext value={{ signUpPassword, setSignUpPassword, pendingRecordCount, completeSignIn }}>
      {children}
      {unconfirmedCredentials && (
        <ConfirmDialog
          isVisible
          isDestructive
          title="Switch account?"
          message={`This phone holds ${formatCount(pendingRecordCount, 'unsent change')} from ${expiredUser?.email}. Sign in with that account first to keep your work.`}
          confirmLabel="Discard and switch"
          onConfirm={() => startSession(unconfirmedCredentials).catch(showError)}
          onDismiss={() => setUnconfirmedCredentials(null)}
        />
      )}
    </AuthFlowContext>
  );
}
