import type { ReactNode } from 'react';

import { Notice } from '../../components/Notice';
import { formatCount, joinSentences } from '../../formatting/text';
import { useHasSession } from '../../stores/useSessionStore';
import { useAuthFlow } from './AuthFlowContext';

export function ExpiredSessionNotice(): ReactNode {
  const { pendingRecordCount } = useAuthFlow();
  const hasSession = useHasSession();
  const message = joinSentences([
    pendingRecordCount > 0
      ? `Sign in again to send ${formatCount(pendingRecordCount, 'change')} saved on this phone.`
      : 'Sign in again to continue.',
    hasSession && 'Anything you were typing is still there.',
  ]);
  return <Notice tone="info" title="Your session has ended" message={message} />;
}
