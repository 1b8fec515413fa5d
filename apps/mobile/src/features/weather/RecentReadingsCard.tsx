import { Fragment, type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppButton } from '../../components/AppButton';
import { AppText, type TextColor } from '../../components/AppText';
import { Card } from '../../components/Card';
import { COLORS } from '../../constants/colors';
import { LAYOUT } from '../../constants/layout';
import { SPACING } from '../../constants/spacing';
import type { Formatters } from '../../formatting/createFormatters';
import { formatNumber } from '../../formatting/numbers';
import { joinDetails } from '../../formatting/text';
import { useFormatters } from '../../formatting/useFormatters';
import type { UnitHour } from '../../storage/weatherHours';

const COLLAPSED_ROW_COUNT = 6;
const EXPANDED_ROW_COUNT = 24;
const MISSING_VALUE = '–';

/** Keeps a trailing zero, so that the digits of a column align. */
function formatTenths(value: number): string {
  return (Math.round(value * 10) / 10).toFixed(1);
}

function formatValues(hour: UnitHour, { convertFromMetric, getUnitSymbol }: Formatters): string[] {
  const { airTempC, relHumidityPct, rainMm, leafWetnessMin } = hour;
  const rainDigits = getUnitSymbol('rain') === 'mm' ? 1 : 2;
  return [
    airTempC === null ? MISSING_VALUE : formatTenths(convertFromMetric('temperature', airTempC)),
    relHumidityPct === null ? MISSING_VALUE : formatNumber(relHumidityPct),
    rainMm === null ? MISSING_VALUE : formatNumber(convertFromMetric('rain', rainMm), rainDigits),
    leafWetnessMin === null ? MISSING_VALUE : formatNumber(leafWetnessMin),
  ];
}

interface TableRowProps {
  cells: readonly string[];
  color: TextColor;
  accessibilityLabel?: string;
}

function TableRow({ cells, color, accessibilityLabel }: TableRowProps): ReactNode {
  return (
    <View accessible aria-label={accessibilityLabel} style={styles.row}>
      {cells.map((cell, index) => (
        <AppText
          key={index}
          variant="caption"
          color={color}
          align={index === 0 ? 'left' : 'right'}
          maxFontSizeMultiplier={LAYOUT.maxCompactFontScale}
          style={index === 0 ? styles.timeCell : styles.cell}
        >
          {cell}
        </AppText>
      ))}
    </View>
  );
}

export function RecentReadingsCard({ hours, now }: { hours: readonly UnitHour[]; now: Date }): ReactNode {
  const formatters = useFormatters();
  const [isExpanded, setIsExpanded] = useState(false);
  const columns = [
    { title: 'Temp', label: 'Temperature', unit: formatters.getUnitSymbol('temperature') },
    { title: 'Hum.', label: 'Humidity', unit: '%' },
    { title: 'Rain', label: 'Rain', unit: formatters.getUnitSymbol('rain') },
    { title: 'Wet', label: 'Wet leaves', unit: 'min' },
  ];
  const rows = hours
    .slice(-(isExpanded ? EXPANDED_ROW_COUNT : COLLAPSED_ROW_COUNT))
    .reverse()
    .map((hour) => {
      const isRunning = Date.parse(hour.time) > now.getTime();
      return {
        hour,
        groupTitle: joinDetails([formatters.formatDay(isRunning ? now : hour.time, now), hour.source]),
        time: isRunning ? 'Now' : formatters.formatTime(hour.time),
        values: formatValues(hour, formatters),
      };
    });
  const describeValues = (values: string[]): string[] =>
    columns.map(({ label, unit }, index) =>
      values[index] === MISSING_VALUE ? '' : `${label} ${values[index]} ${unit}`,
    );

  return (
    <Card title="Recent readings" accessory="Hourly">
      <View>
        <TableRow
          color="secondary"
          cells={['Hour\nending', ...columns.map(({ title, unit }) => `${title}\n${unit}`)]}
        />
        {rows.map(({ hour, groupTitle, time, values }, index) => {
          const color = hour.source === 'station' ? 'text' : 'info';
          return (
            <Fragment key={hour.time}>
              {groupTitle !== rows[index - 1]?.groupTitle && (
                <AppText variant="captionStrong" color={color} style={styles.groupTitle}>
                  {groupTitle}
                </AppText>
              )}
              <TableRow
                color={color}
                cells={[time, ...values]}
                accessibilityLabel={joinDetails([time, ...describeValues(values)])}
              />
            </Fragment>
          );
        })}
      </View>
      {hours.length > COLLAPSED_ROW_COUNT && (
        <AppButton
          label={isExpanded ? 'Show fewer' : 'Show more'}
          variant="text"
          isCompact
          onPress={() => setIsExpanded(!isExpanded)}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', paddingVertical: SPACING.sm, borderBottomWidth: 1, borderColor: COLORS.track },
  timeCell: { flex: 1.5 },
  cell: { flex: 1 },
  groupTitle: { marginTop: SPACING.md },
});
