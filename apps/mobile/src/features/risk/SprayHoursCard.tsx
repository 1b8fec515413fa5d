import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { LegendItem } from '../../components/charts/ChartLegend';
import { DetailRow } from '../../components/DetailRow';
import { SPACING } from '../../constants/spacing';
import { isOutdated } from './displayLevel';
import { getSprayHourColor, HourStrip } from './HourStrip';
import { listSprayHours, mergeSprayHours, SPRAY_HOUR_LABELS } from './sprayHours';
import type { SnapshotProps } from './types';

export function SprayHoursCard({ snapshot, context }: SnapshotProps): ReactNode {
  const { formatters, now } = context;
  const { deadline } = snapshot.advice;
  const hours = listSprayHours(snapshot.advice, now);
  if (hours.length === 0 || isOutdated(snapshot, now)) return null;

  return (
    <Card title="Spraying hours">
      <HourStrip hours={hours} context={context} />
      <View style={styles.periods}>
        {mergeSprayHours(hours).map(({ start, end, status }) => (
          <View key={start.getTime()} accessible style={styles.period}>
            <LegendItem label={SPRAY_HOUR_LABELS[status]} color={getSprayHourColor(status)} />
            <AppText variant={status === 'best' ? 'captionStrong' : 'caption'}>
              {`${formatters.formatWeekday(start)} ${formatters.formatHour(start)}–${formatters.formatHour(end)}`}
            </AppText>
          </View>
        ))}
      </View>
      {deadline && <DetailRow label="Deadline" value={formatters.formatDayTime(deadline, now)} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  periods: { gap: SPACING.xs },
  period: { flexDirection: 'row', justifyContent: 'space-between', gap: SPACING.sm },
});
