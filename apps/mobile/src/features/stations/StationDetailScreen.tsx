import { type ReactNode, useState } from 'react';

import { AppText } from '../../components/AppText';
import { Badge } from '../../components/Badge';
import { Card } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import { Notice } from '../../components/Notice';
import { Screen } from '../../components/Screen';
import { ScrollContent } from '../../components/ScrollContent';
import { formatCount, joinDetails } from '../../formatting/text';
import { useNow } from '../../formatting/useNow';
import type { ScreenProps } from '../../navigation/routes';
import { useFarmPermissions } from '../members/useFarmPermissions';
import { OfflineBanner } from '../sync/OfflineBanner';
import { usePullToRefresh } from '../sync/usePullToRefresh';
import { LatestValues } from './LatestValues';
import { StationSetup } from './setup/StationSetup';
import { StationActionsCard } from './StationActionsCard';
import { StationLoader } from './StationLoader';
import { StationUnitsCard } from './StationUnitsCard';
import { describeLastReading, describeStatus, WARNING_WORDINGS } from './stationWording';
import type { KeyedStation, Station } from './types';

function StationDetail({ station }: { station: Station }): ReactNode {
  const now = useNow();
  const pullToRefresh = usePullToRefresh();
  const { canManageDataSources } = useFarmPermissions(station.farmId);
  const [keyedStation, setKeyedStation] = useState<KeyedStation | null>(null);
  if (keyedStation) return <StationSetup station={keyedStation} />;

  const { label, tone, explanation } = describeStatus(station, now);
  return (
    <Screen title={station.name}>
      <ScrollContent pullToRefresh={pullToRefresh}>
        <OfflineBanner />
        <Card tone={tone}>
          <ListRow
            sprite="station"
            title={describeLastReading(station, now)}
            subtitle={joinDetails([station.externalId, formatCount(station.readingCount, 'reading')])}
            badge={<Badge label={label} tone={tone} />}
          />
          {explanation ? <AppText>{explanation}</AppText> : null}
        </Card>
        {station.warnings.map((warning) => (
          <Notice key={warning} tone="medium" {...WARNING_WORDINGS[warning]} />
        ))}
        <LatestValues station={station} now={now} />
        <StationUnitsCard station={station} />
        {canManageDataSources ? (
          <StationActionsCard station={station} onKeyReplaced={setKeyedStation} />
        ) : (
          <Notice
            tone="unknown"
            glyph="lock-outline"
            message="Only an owner or a technician can change this station."
          />
        )}
      </ScrollContent>
    </Screen>
  );
}

export function StationDetailScreen({ route }: ScreenProps<'StationDetail'>): ReactNode {
  return (
    <StationLoader stationId={route.params.stationId} title="Station">
      {(station) => <StationDetail station={station} />}
    </StationLoader>
  );
}
