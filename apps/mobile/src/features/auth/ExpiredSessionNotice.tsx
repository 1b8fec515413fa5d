import type { ReactNode } from 'react';

import { Notice } from '../../components/Notice';
import { formatCount } from '../../formatting/text';
import { useAuthFlow } from './AuthFlowContext';

export function ExpiredSessionNotice(): ReactNode {
  const { pendingRecordCount } = useAuthFlow();
  const message =
    pendingRecordCount > 0
      ? `Sign in again to send ${formatCount(pendingRecordCount, 'change')} saved on this phone.`
      : 'Sign in again to continue.';
  return <Notice tone="info" title="Your session has ended" message={message} />;
}
