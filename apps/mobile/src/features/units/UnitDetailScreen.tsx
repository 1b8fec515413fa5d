import type { ReactNode } from 'react';

import { ActionMenu } from '../../components/ActionMenu';
import { AskButton } from '../../components/AskButton';
import { QueryFallback } from '../../components/QueryFallback';
import { Screen } from '../../components/Screen';
import type { ScreenProps } from '../../navigation/routes';
import { SwipeTabs } from '../../navigation/SwipeTabs';
import { useRecord } from '../../storage/useRecord';
import { LogTab } from '../log/LogTab';
import { RiskTab } from '../risk/RiskTab';
import { OfflineBanner } from '../sync/OfflineBanner';
import { DataTab } from '../weather/DataTab';
import { InfoTab } from './InfoTab';

export function UnitDetailScreen({ route }: ScreenProps<'UnitDetail'>): ReactNode {
  const { unitId } = route.params;
  const unitQuery = useRecord('unit', unitId);
  const unit = unitQuery.data;

  if (!unit) {
    return (
      <Screen title={unitQuery.isPending ? '' : 'Unit'}>
        <QueryFallback query={unitQuery} subject="unit" />
      </Screen>
    );
  }

  const { farmId } = unit;
  return (
    <>
      <Screen title={unit.name} headerRight={<AskButton farmId={farmId} unitId={unitId} />}>
        <OfflineBanner hasMargins />
        <SwipeTabs
          key={unitId}
          routeParams={route.params}
          tabs={[
            { name: 'Risk', content: <RiskTab unitId={unitId} /> },
            { name: 'Data', content: <DataTab unitId={unitId} /> },
            { name: 'Log', content: <LogTab farmId={farmId} unitId={unitId} /> },
            { name: 'Info', content: <InfoTab unit={unit} /> },
          ]}
        />
      </Screen>
      <ActionMenu farmId={farmId} unitId={unitId} />
    </>
  );
}
