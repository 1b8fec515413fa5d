import type { ReactNode } from 'react';

import { AppText } from '../../components/AppText';
import { Badge } from '../../components/Badge';
import { Card } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import { joinDetails } from '../../formatting/text';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { describeLastReading, describeStatus, WARNING_WORDINGS } from './stationWording';
import type { Station } from './types';

interface StationCardProps {
  station: Station;
  now: Date;
  caption?: string;
}

export function StationCard({ station, now, caption }: StationCardProps): ReactNode {
  const navigation = useAppNavigation();
  const { label, tone } = describeStatus(station, now);
  const lastReading = describeLastReading(station, now);
  const warnings = joinDetails(station.warnings.map((warning) => WARNING_WORDINGS[warning].title));
  return (
    <Card
      accessibilityLabel={joinDetails([station.name, label, lastReading, warnings, caption])}
      onPress={() => navigation.navigate('StationDetail', { stationId: station.id })}
    >
      <ListRow
        sprite="station"
        title={station.name}
        subtitle={lastReading}
        badge={<Badge label={label} tone={tone} />}
      />
      {warnings ? (
        <AppText variant="captionStrong" color="medium">
          {warnings}
        </AppText>
      ) : null}
      {caption ? <AppText variant="caption">{caption}</AppText> : null}
    </Card>
  );
}
