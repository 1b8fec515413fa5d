import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Sprite } from '../../components/Sprite';
import type { SpriteName } from '../../constants/art';
import { COLORS } from '../../constants/colors';
import { RADIUS, SPACING } from '../../constants/spacing';
import { joinDetails } from '../../formatting/text';

/** Fits the icon and the longest label on one line, at the default text size. */
const MIN_STAT_WIDTH = 132;

export interface Stat {
  label: string;
  sprite: SpriteName;
  /** Null is a value that was not measured. */
  value: string | null;
  detail?: string | null;
}

export function StatGrid({ stats }: { stats: readonly Stat[] }): ReactNode {
  const { fontScale } = useWindowDimensions();
  const statStyle = [styles.stat, { minWidth: MIN_STAT_WIDTH * Math.min(fontScale, 2) }];
  return (
    <View style={styles.grid}>
      {stats.map(({ label, sprite, value, detail }) => {
        const caption = value === null ? 'Not measured' : detail;
        return (
          <View key={label} accessible aria-label={joinDetails([label, value, caption])} style={statStyle}>
            <View style={styles.heading}>
              <Sprite name={sprite} size={24} />
              <AppText variant="captionStrong" color="secondary">
                {label}
              </AppText>
            </View>
            <AppText variant="header" color={value === null ? 'secondary' : 'text'}>
              {value ?? '–'}
            </AppText>
            {caption ? <AppText variant="caption">{caption}</AppText> : null}
          </View>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.md },
  stat: {
    flexGrow: 1,
    flexBasis: '40%',
    gap: SPACING.xxs,
    padding: SPACING.md,
    borderRadius: RADIUS.card,
    borderWidth: 1,
    borderColor: COLORS.border,
    backgroundColor: COLORS.surface,
  },
  heading: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: SPACING.xs },
});
