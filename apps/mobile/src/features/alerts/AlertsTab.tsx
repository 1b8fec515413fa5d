import type { ReactNode } from 'react';

import { AlertList } from './AlertList';

export function AlertsTab({ farmId }: { farmId: string }): ReactNode {
  return <AlertList farmId={farmId} hasActionButton />;
}
