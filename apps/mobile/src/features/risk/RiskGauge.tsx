import { useEffect, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { Easing, useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import Svg, { Path } from 'react-native-svg';

import { AppText } from '../../components/AppText';
import { COLORS, TONES } from '../../constants/colors';
import { listLevelRanges, MAX_SCORE } from './levelRanges';
import type { RiskAssessment } from './types';

const ARC_RADIUS = 58;
const ARC_THICKNESS = 14;
const KNOB_SIZE = 22;
const CENTER = ARC_RADIUS + KNOB_SIZE / 2;
const GAUGE_WIDTH = 2 * CENTER;
const GAUGE_HEIGHT = CENTER + KNOB_SIZE / 2;
/** Half the gap between two arcs, in score points. */
const ARC_INSET_SCORE = 0.6;
const KNOB_TIMING = { duration: 700, easing: Easing.out(Easing.cubic) };

function getArcPoint(score: number): string {
  const angle = (Math.PI * score) / MAX_SCORE;
  return `${CENTER - ARC_RADIUS * Math.cos(angle)} ${CENTER - ARC_RADIUS * Math.sin(angle)}`;
}

function createArcPath(fromScore: number, toScore: number): string {
  const start = getArcPoint(fromScore + ARC_INSET_SCORE);
  return `M ${start} A ${ARC_RADIUS} ${ARC_RADIUS} 0 0 1 ${getArcPoint(toScore - ARC_INSET_SCORE)}`;
}

function GaugeKnob({ score }: { score: number }): ReactNode {
  const animatedScore = useSharedValue(0);
  useEffect(() => {
    animatedScore.set(withTiming(score, KNOB_TIMING));
  }, [animatedScore, score]);
  const positionStyle = useAnimatedStyle(() => ({
    transform: [{ rotate: `${(180 * animatedScore.get()) / MAX_SCORE}deg` }, { translateX: -ARC_RADIUS }],
  }));
  return <Animated.View style={[styles.knob, positionStyle]} />;
}

interface RiskGaugeProps {
  assessment: RiskAssessment;
  isScoreKnown: boolean;
  isGreyed: boolean;
}

export function RiskGauge({ assessment, isScoreKnown, isGreyed }: RiskGaugeProps): ReactNode {
  return (
    <View style={styles.gauge}>
      <Svg width={GAUGE_WIDTH} height={GAUGE_HEIGHT}>
        {listLevelRanges(assessment).map(({ level, fromScore, toScore }) => (
          <Path
            key={level}
            d={createArcPath(fromScore, toScore)}
            fill="none"
            stroke={isGreyed ? TONES.unknown.border : TONES[level].graphic}
            strokeWidth={ARC_THICKNESS}
          />
        ))}
      </Svg>
      <AppText
        variant="score"
        color={isGreyed ? 'unknown' : 'text'}
        align="center"
        allowFontScaling={false}
        style={styles.score}
      >
        {isScoreKnown ? assessment.score : '?'}
      </AppText>
      {isScoreKnown && <GaugeKnob score={assessment.score} />}
    </View>
  );
}

const styles = StyleSheet.create({
  gauge: { width: GAUGE_WIDTH, height: GAUGE_HEIGHT },
  score: { position: 'absolute', left: 0, right: 0, bottom: -4 },
  knob: {
    position: 'absolute',
    top: CENTER - KNOB_SIZE / 2,
    left: CENTER - KNOB_SIZE / 2,
    width: KNOB_SIZE,
    height: KNOB_SIZE,
    borderRadius: KNOB_SIZE / 2,
    borderWidth: 3,
    borderColor: COLORS.text,
    backgroundColor: COLORS.surface,
  },
});
