import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { SpriteName } from '../constants/art';
import { LAYOUT } from '../constants/layout';
import { SPACING } from '../constants/spacing';
import { AppText } from './AppText';
import { Glyph, type GlyphName } from './Glyph';
import { Sprite } from './Sprite';
import { TitleRow } from './TitleRow';
import { Touchable } from './Touchable';

export interface ListRowProps {
  title: string;
  subtitle?: string;
  sprite?: SpriteName;
  glyph?: GlyphName;
  /** Shown opposite `title`, or below it if they do not fit on one line. */
  badge?: ReactNode;
  /** Replaces the chevron of a pressable row. */
  trailing?: ReactNode;
  isDestructive?: boolean;
  onPress?: () => void;
}

export function ListRow({
  title,
  subtitle,
  sprite,
  glyph,
  badge,
  trailing,
  isDestructive = false,
  onPress,
}: ListRowProps): ReactNode {
  const row = (
    <View style={styles.row}>
      {sprite && <Sprite name={sprite} />}
      {glyph && (
        <View style={styles.glyph}>
          <Glyph name={glyph} color={isDestructive ? 'high' : 'primary'} />
        </View>
      )}
      <View style={styles.text}>
        <TitleRow>
          <AppText variant="bodyStrong" color={isDestructive ? 'high' : 'text'} style={styles.title}>
            {title}
          </AppText>
          {badge}
        </TitleRow>
        {subtitle ? <AppText variant="caption">{subtitle}</AppText> : null}
      </View>
      {trailing ?? (onPress && <Glyph name="chevron-right" color="secondary" />)}
    </View>
  );

  if (!onPress) return row;
  return (
    <Touchable aria-label={subtitle ? `${title}, ${subtitle}` : title} onPress={() => onPress()}>
      {row}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: LAYOUT.touchTarget, flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  glyph: { width: SPACING.xxl, alignItems: 'center' },
  text: { flex: 1 },
  title: { flexShrink: 1 },
});
