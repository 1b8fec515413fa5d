import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Glyph } from '../../components/Glyph';
import { Sprite } from '../../components/Sprite';
import { SPACING } from '../../constants/spacing';
import { formatAge } from '../../formatting/dates';
import { ADVICE_STYLES, getAdviceTone, isSprayAdvised } from './adviceStyles';
import { isOutdated } from './displayLevel';
import type { SnapshotProps } from './types';
import { formatAdviceHeadline } from './wording/adviceHeadline';

export function AdviceHeading({ snapshot, context }: SnapshotProps): ReactNode {
  const isAdviceOutdated = isOutdated(snapshot, context.now);
  return (
    <View style={styles.row}>
      {isAdviceOutdated ? (
        <Glyph name="clock-alert-outline" size={36} color="unknown" />
      ) : (
        <Sprite name={ADVICE_STYLES[snapshot.advice.state].sprite} size={40} />
      )}
      <View style={styles.text}>
        <AppText
          role="heading"
          variant="title"
          color={getAdviceTone(snapshot, context.now)}
          style={isSprayAdvised(snapshot.advice) && styles.sprayHeadline}
        >
          {formatAdviceHeadline(snapshot.advice, context)}
        </AppText>
        {isAdviceOutdated && (
          <AppText variant="captionStrong" color="medium">
            {`Out of date: from ${formatAge(snapshot.computedAt, context.now)}`}
          </AppText>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  text: { flex: 1 },
  sprayHeadline: { fontSize: 28, lineHeight: 28 },
});
