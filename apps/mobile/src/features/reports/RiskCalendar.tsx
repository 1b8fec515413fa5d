import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';

import { AppText } from '../../components/AppText';
import { LevelBars, type DisplayLevel } from '../../components/LevelBars';
import { RADIUS, SPACING } from '../../constants/spacing';
import { formatCount, joinSentences } from '../../formatting/text';
import type { Report } from './buildReport';
import { DAY_COLORS, DAY_LEVEL_LABELS } from './dayStyles';
import {
  REPORT_LEVELS,
  WEEKDAY_INITIALS,
  buildCalendarMonths,
  countRiskDays,
  type CalendarMonth,
} from './riskDays';

function getLevelStyle(level: DisplayLevel): ViewStyle {
  return {
    backgroundColor: DAY_COLORS[level].background,
    borderColor: DAY_COLORS[level].border,
    borderWidth: 1,
  };
}

function describeMonth({ title, weeks }: CalendarMonth): string {
  const levelSentences = REPORT_LEVELS.map((level) => {
    const daysOfMonth = weeks.flat().flatMap((day) => (day?.level === level ? [day.dayOfMonth] : []));
    return daysOfMonth.length > 0 && `${DAY_LEVEL_LABELS[level]}: ${daysOfMonth.join(', ')}.`;
  });
  return joinSentences([`${title}.`, ...levelSentences]);
}

function LevelTotal({ level, dayCount }: { level: DisplayLevel; dayCount: number }): ReactNode {
  const tone = dayCount > 0 ? level : 'unknown';
  const color = DAY_COLORS[tone].text;
  return (
    <View
      accessible
      aria-label={`${DAY_LEVEL_LABELS[level]}: ${formatCount(dayCount, 'day')}`}
      style={[styles.total, getLevelStyle(tone)]}
    >
      <View style={styles.totalCount}>
        <LevelBars level={level} color={color} />
        <AppText variant="title" maxFontSizeMultiplier={1} style={{ color }}>
          {dayCount}
        </AppText>
      </View>
      <AppText variant="captionStrong" numberOfLines={1} maxFontSizeMultiplier={1} style={{ color }}>
        {DAY_LEVEL_LABELS[level]}
      </AppText>
    </View>
  );
}

function CalendarCell({ label, level }: { label?: string | number; level?: DisplayLevel }): ReactNode {
  return (
    <View style={[styles.cell, level && getLevelStyle(level)]}>
      <AppText
        variant="caption"
        maxFontSizeMultiplier={1}
        style={[styles.cellText, level && { color: DAY_COLORS[level].text }]}
      >
        {label}
      </AppText>
    </View>
  );
}

function MonthGrid({ month }: { month: CalendarMonth }): ReactNode {
  const weeksInRange = month.weeks.filter((week) => week.some((day) => day?.level));
  return (
    <View accessible role="img" aria-label={describeMonth(month)} style={styles.month}>
      <AppText variant="captionStrong" color="text" maxFontSizeMultiplier={1}>
        {month.title}
      </AppText>
      <View style={styles.week}>
        {WEEKDAY_INITIALS.map((initial, index) => (
          <CalendarCell key={index} label={initial} />
        ))}
      </View>
      {weeksInRange.map((week, weekIndex) => (
        <View key={weekIndex} style={styles.week}>
          {week.map((day, index) => (
            <CalendarCell key={index} label={day?.level && day.dayOfMonth} level={day?.level} />
          ))}
        </View>
      ))}
    </View>
  );
}

export function RiskCalendar({ report: { riskDays, range } }: { report: Report }): ReactNode {
  return (
    <>
      <View style={styles.totals}>
        {REPORT_LEVELS.map((level) => (
          <LevelTotal key={level} level={level} dayCount={countRiskDays(riskDays, level)} />
        ))}
      </View>
      <View style={styles.months}>
        {buildCalendarMonths(riskDays, range).map((month) => (
          <MonthGrid key={month.title} month={month} />
        ))}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  totals: { flexDirection: 'row', gap: SPACING.xs },
  total: { flex: 1, alignItems: 'center', paddingVertical: SPACING.sm, borderRadius: RADIUS.control },
  totalCount: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
  months: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between', rowGap: SPACING.md },
  month: { width: '48%', gap: SPACING.xxs },
  week: { flexDirection: 'row', justifyContent: 'space-between' },
  cell: {
    width: '13%',
    aspectRatio: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.bar,
  },
  cellText: { fontSize: 10, lineHeight: 13 },
});
