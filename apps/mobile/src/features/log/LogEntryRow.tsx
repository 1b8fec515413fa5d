import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText, type TextColor } from '../../components/AppText';
import { Sprite } from '../../components/Sprite';
import { Touchable } from '../../components/Touchable';
import type { SpriteName } from '../../constants/art';
import { COLORS } from '../../constants/colors';
import { RADIUS, SPACING } from '../../constants/spacing';
import type { Formatters } from '../../formatting/createFormatters';
import { getDiseaseLabel } from '../../formatting/diseases';
import { formatPercent } from '../../formatting/numbers';
import { formatCount, joinDetails } from '../../formatting/text';
import { useFormatters } from '../../formatting/useFormatters';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { describeFinding } from '../scoutings/describeFinding';
import { PendingSyncBadge } from '../sync/PendingSyncBadge';
import type { LogEntry } from './LogEntry';
import type { LogRow } from './readLogPage';

interface EntrySummary {
  sprite: SpriteName;
  title: string;
  titleColor?: TextColor;
  details: (string | false)[];
  time?: string;
}

function summarizeEntry(entry: LogEntry, { formatDose, formatTime }: Formatters): EntrySummary {
  if ('product' in entry) {
    return {
      sprite: 'treatment',
      title: entry.product,
      details: [
        formatDose(entry.dose, entry.doseUnit),
        entry.targetDisease !== 'other' && getDiseaseLabel(entry.targetDisease),
      ],
      time: formatTime(entry.appliedAt),
    };
  }
  return {
    ...describeFinding(entry),
    details: [
      entry.symptoms ? `${formatPercent(entry.incidencePct, 1)} incidence` : 'Scouting',
      entry.photoUrls.length > 0 && formatCount(entry.photoUrls.length, 'photo'),
    ],
  };
}

interface LogEntryRowProps {
  row: LogRow;
  showsUnitName: boolean;
  isUnsent: boolean;
  now: Date;
}

/** The rows of one day join into one card, and the first of them carries the day's heading. */
export const LogEntryRow = memo(function LogEntryRow({
  row,
  showsUnitName,
  isUnsent,
  now,
}: LogEntryRowProps): ReactNode {
  const { entry, unitName, day, isFirstOfDay, isLastOfDay } = row;
  const navigation = useAppNavigation();
  const formatters = useFormatters();
  const { sprite, title, titleColor, details, time } = summarizeEntry(entry, formatters);
  const caption = joinDetails([showsUnitName && unitName, ...details]);

  function openEntry(): void {
    if ('product' in entry) navigation.navigate('TreatmentDetail', { treatmentId: entry.id });
    else navigation.navigate('ScoutingDetail', { scoutingId: entry.id });
  }

  return (
    <View style={isLastOfDay && styles.dayEnd}>
      {isFirstOfDay && (
        <AppText role="heading" variant="title" style={styles.heading}>
          {formatters.formatDay(day, now)}
        </AppText>
      )}
      <Touchable
        testID="log-entry"
        aria-label={joinDetails([title, caption, time, isUnsent && 'Waiting to sync'])}
        onPress={openEntry}
        style={[styles.row, isFirstOfDay && styles.firstRow, isLastOfDay && styles.lastRow]}
      >
        <Sprite name={sprite} size={40} />
        <View style={styles.body}>
          <View style={styles.titleLine}>
            <AppText variant="bodyStrong" color={titleColor} style={styles.title}>
              {title}
            </AppText>
            {time ? <AppText variant="caption">{time}</AppText> : null}
          </View>
          <AppText variant="caption">{caption}</AppText>
          {isUnsent && <PendingSyncBadge recordId={entry.id} style={styles.badge} />}
        </View>
      </Touchable>
    </View>
  );
});

const styles = StyleSheet.create({
  dayEnd: { paddingBottom: SPACING.lg },
  heading: { paddingBottom: SPACING.sm },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    padding: SPACING.md,
    paddingRight: SPACING.lg,
    borderWidth: 1,
    borderTopWidth: 0,
    borderColor: COLORS.border,
    backgroundColor: COLORS.surface,
  },
  firstRow: { borderTopWidth: 1, borderTopLeftRadius: RADIUS.card, borderTopRightRadius: RADIUS.card },
  lastRow: { borderBottomLeftRadius: RADIUS.card, borderBottomRightRadius: RADIUS.card },
  body: { flex: 1 },
  titleLine: { flexDirection: 'row', alignItems: 'baseline', gap: SPACING.sm },
  title: { flex: 1 },
  badge: { marginTop: SPACING.xs },
});
