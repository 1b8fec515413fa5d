import type { ReactNode } from 'react';

import { Screen } from '../../components/Screen';
import { OfflineBanner } from '../sync/OfflineBanner';
import { AlertList } from './AlertList';

export function AlertsScreen(): ReactNode {
  return (
    <Screen title="Alerts">
      <OfflineBanner hasMargins />
      <AlertList />
    </Screen>
  );
}
