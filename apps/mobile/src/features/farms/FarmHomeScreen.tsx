import type { ReactNode } from 'react';

import { ActionMenu } from '../../components/ActionMenu';
import { QueryFallback } from '../../components/QueryFallback';
import { Screen } from '../../components/Screen';
import type { ScreenProps } from '../../navigation/routes';
import { SwipeTabs } from '../../navigation/SwipeTabs';
import { useRecords } from '../../storage/useRecords';
import { AlertsTab } from '../alerts/AlertsTab';
import { useOpenAlertCount } from '../alerts/useOpenAlertCount';
import { LogTab } from '../log/LogTab';
import { OfflineBanner } from '../sync/OfflineBanner';
import { UnitsTab } from '../units/UnitsTab';
import { FarmHeader } from './FarmHeader';

export function FarmHomeScreen({ route }: ScreenProps<'FarmHome'>): ReactNode {
  const { farmId } = route.params;
  // The farm list has cached this query, so the first frame needs no skeleton.
  const farmsQuery = useRecords('farm');
  const farm = farmsQuery.data?.find(({ id }) => id === farmId);
  const openAlertCount = useOpenAlertCount(farmId);

  if (!farm) {
    return (
      <Screen title="Farm">
        <QueryFallback query={farmsQuery} subject="farm" />
      </Screen>
    );
  }

  return (
    <>
      <FarmHeader farm={farm} />
      <OfflineBanner hasMargins />
      <SwipeTabs
        key={farmId}
        routeParams={route.params}
        tabs={[
          { name: 'Units', content: <UnitsTab farmId={farmId} /> },
          { name: 'Alerts', count: openAlertCount, content: <AlertsTab farmId={farmId} /> },
          { name: 'Log', content: <LogTab farmId={farmId} /> },
        ]}
      />
      <ActionMenu farmId={farmId} />
    </>
  );
}
