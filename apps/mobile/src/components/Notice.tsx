import type { ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import type { SpriteName } from '../constants/art';
import { TONES, type Tone } from '../constants/colors';
import { RADIUS, SPACING } from '../constants/spacing';
import { AppButton, type ButtonAction } from './AppButton';
import { AppText } from './AppText';
import { Glyph, type GlyphName } from './Glyph';
import { Sprite } from './Sprite';

const TONE_GLYPHS: Record<Tone, GlyphName> = {
  low: 'check-circle-outline',
  medium: 'alert-outline',
  high: 'alert-circle-outline',
  info: 'information-outline',
  unknown: 'information-outline',
};

interface NoticeProps {
  tone: Tone;
  title?: string;
  message?: string;
  sprite?: SpriteName;
  glyph?: GlyphName;
  action?: ButtonAction;
  style?: StyleProp<ViewStyle>;
}

/** An inline message. Screen readers announce one with the `high` tone as an alert. */
export function Notice({
  tone,
  title,
  message,
  sprite,
  glyph = TONE_GLYPHS[tone],
  action,
  style,
}: NoticeProps): ReactNode {
  return (
    <View
      style={[
        styles.notice,
        { backgroundColor: TONES[tone].surface, borderColor: TONES[tone].border },
        style,
      ]}
    >
      {sprite ? <Sprite name={sprite} /> : <Glyph name={glyph} color={tone} />}
      <View style={styles.body}>
        <View accessible role={tone === 'high' ? 'alert' : undefined} aria-live="polite" style={styles.text}>
          {title ? (
            <AppText variant="bodyStrong" color={tone}>
              {title}
            </AppText>
          ) : null}
          {message ? (
            <AppText variant={title ? 'caption' : 'body'} color={title ? 'secondary' : tone}>
              {message}
            </AppText>
          ) : null}
        </View>
        {action && <AppButton {...action} variant="text" isCompact style={styles.action} />}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    padding: SPACING.md,
    borderRadius: RADIUS.tabs,
    borderWidth: 1,
  },
  body: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: SPACING.sm },
  text: { flexGrow: 1, flexShrink: 1, flexBasis: 228 },
  action: { paddingHorizontal: 0, borderWidth: 0, marginVertical: -SPACING.md },
});
