import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { TONES } from '../../constants/colors';
import { RADIUS, SPACING } from '../../constants/spacing';
import { formatClockPhrase, type WordingContext } from '../../formatting/timePhrases';
import { mergeSprayHours, SPRAY_HOUR_LABELS, type SprayHourStatus, type SprayPeriod } from './sprayHours';

/** A longer strip has narrower gaps and fewer labels, which name the weekday. */
const MAX_SHORT_STRIP_HOURS = 30;
const MAX_LABEL_FONT_SCALE = 1.15;

const STATUS_COLORS: Partial<Record<SprayHourStatus, string>> = {
  best: TONES.low.solid,
  good: TONES.low.border,
  rain: TONES.info.graphic,
  unknown: TONES.unknown.fill,
};

export function getSprayHourColor(status: SprayHourStatus): string {
  return STATUS_COLORS[status] ?? TONES.unknown.border;
}

interface HourStripProps {
  hours: readonly SprayPeriod[];
  context: WordingContext;
}

export function HourStrip({ hours, context }: HourStripProps): ReactNode {
  if (hours.length === 0) return null;
  const { formatHour, formatWeekday } = context.formatters;
  const isShort = hours.length <= MAX_SHORT_STRIP_HOURS;
  const labelIntervalHours = Math.ceil(hours.length / (isShort ? 4 : 3));
  const formatLabel = (time: Date): string =>
    isShort ? formatHour(time) : `${formatWeekday(time)} ${formatHour(time)}`;
  const summary = mergeSprayHours(hours)
    .map(({ start, status }) => `${SPRAY_HOUR_LABELS[status]} from ${formatClockPhrase(start, context)}`)
    .join('. ');

  return (
    <View accessible role="img" aria-label={`Spraying hours. ${summary}.`} style={styles.strip}>
      <View style={[styles.row, { gap: isShort ? SPACING.xxs : 1 }]}>
        {hours.map(({ start, status }) => (
          <View key={start.getTime()} style={[styles.hour, { backgroundColor: getSprayHourColor(status) }]} />
        ))}
      </View>
      <View style={styles.row}>
        {hours.map(
          ({ start }, index) =>
            index % labelIntervalHours === 0 && (
              <AppText
                key={start.getTime()}
                variant="caption"
                numberOfLines={1}
                maxFontSizeMultiplier={MAX_LABEL_FONT_SCALE}
                style={{ flex: Math.min(labelIntervalHours, hours.length - index) }}
              >
                {index === 0 ? 'Now' : formatLabel(start)}
              </AppText>
            ),
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  strip: { gap: SPACING.xxs },
  row: { flexDirection: 'row' },
  hour: { flex: 1, height: 20, borderRadius: RADIUS.bar },
});
