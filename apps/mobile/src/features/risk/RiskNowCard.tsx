import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { LEVEL_LABELS, LevelBadge } from '../../components/LevelBadge';
import { SPACING } from '../../constants/spacing';
import { getDiseaseLabel, getDiseaseName } from '../../formatting/diseases';
import { isSprayAdvised } from './adviceStyles';
import { getDisplayLevel, getLevelTone, isOutdated } from './displayLevel';
import { MAX_SCORE } from './levelRanges';
import { RiskGauge } from './RiskGauge';
import type { AssessmentProps } from './types';
import { describeZeroScore, formatDriverLabel } from './wording/drivers';
import { formatSourceLabel } from './wording/weatherSource';

/** With less room than this, the drivers wrap below the gauge. */
const MIN_DRIVERS_WIDTH = 132;

export function RiskNowCard({
  snapshot,
  assessment,
  context: { formatters, now },
}: AssessmentProps): ReactNode {
  const { fontScale } = useWindowDimensions();
  const { disease, score, driverDetails, enoughData, monitored } = assessment;
  const level = getDisplayLevel(assessment);
  const tone = getLevelTone(assessment, now);
  const scoreText = level === 'unknown' ? '' : `${score} of ${MAX_SCORE}, `;

  return (
    <Card
      title={isOutdated(snapshot, now) ? 'Last known risk' : 'Risk now'}
      accessory={formatSourceLabel(snapshot, now)}
    >
      <View style={styles.columns}>
        <View
          accessible
          role="img"
          aria-label={`${getDiseaseLabel(disease)} risk: ${scoreText}${LEVEL_LABELS[level]}`}
          style={styles.gauge}
        >
          <RiskGauge
            assessment={assessment}
            isScoreKnown={level !== 'unknown'}
            isGreyed={tone === 'unknown'}
          />
          <LevelBadge level={level} tone={tone} />
        </View>
        <View style={[styles.drivers, { flexBasis: MIN_DRIVERS_WIDTH * fontScale }]}>
          {driverDetails.map((driver) => (
            <View key={driver.code} accessible style={styles.driver}>
              <AppText style={styles.driverLabel}>{formatDriverLabel(driver, formatters)}</AppText>
              <AppText variant="bodyStrong">{`+${driver.points}`}</AppText>
            </View>
          ))}
          {driverDetails.length === 0 && <AppText color="secondary">{describeZeroScore(assessment)}</AppText>}
        </View>
      </View>
      {!enoughData && driverDetails.length > 0 && (
        <AppText variant="caption">Some recent weather is missing, so the real score may be higher.</AppText>
      )}
      {level === 'low' && isSprayAdvised(snapshot.advice) && snapshot.advice.diseases.includes(disease) && (
        <AppText variant="caption">
          The score only describes the weather so far and can rise too late. Follow the advice above.
        </AppText>
      )}
      {!monitored && (
        <AppText variant="caption">
          {`This farm does not monitor ${getDiseaseName(disease)}, so it brings no advice or alerts. The owner can change that by editing the farm.`}
        </AppText>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  columns: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.md,
  },
  gauge: { alignItems: 'center', gap: SPACING.xs },
  drivers: { flexGrow: 1, gap: SPACING.xs },
  driver: { flexDirection: 'row', gap: SPACING.sm },
  driverLabel: { flex: 1 },
});
