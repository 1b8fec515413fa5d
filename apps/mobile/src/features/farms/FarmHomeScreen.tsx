import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { ActionMenu } from '../../components/ActionMenu';
import { QueryFallback } from '../../components/QueryFallback';
import { Screen } from '../../components/Screen';
import { SPACING } from '../../constants/spacing';
import type { ScreenProps } from '../../navigation/routes';
import { SwipeTabs } from '../../navigation/SwipeTabs';
import { useRecord } from '../../storage/useRecord';
import { AlertsTab } from '../alerts/AlertsTab';
import { useOpenAlertCount } from '../alerts/useOpenAlertCount';
import { LogTab } from '../log/LogTab';
import { OfflineBanner } from '../sync/OfflineBanner';
import { UnitsTab } from '../units/UnitsTab';
import { FarmHeader } from './FarmHeader';

export function FarmHomeScreen({ route }: ScreenProps<'FarmHome'>): ReactNode {
  const { farmId } = route.params;
  const farmQuery = useRecord('farm', farmId);
  const openAlertCount = useOpenAlertCount(farmId);

  if (!farmQuery.data) {
    return (
      <Screen title="Farm">
        <QueryFallback query={farmQuery} subject="farm" />
      </Screen>
    );
  }

  return (
    <>
      <FarmHeader farm={farmQuery.data} />
      <OfflineBanner style={styles.banner} />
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

const styles = StyleSheet.create({
  banner: { marginHorizontal: SPACING.gutter, marginBottom: SPACING.sm },
});
