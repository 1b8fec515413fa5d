import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Card } from '../../components/Card';
import { Sprite } from '../../components/Sprite';
import { getGrowthPhase } from '../../constants/growthStages';
import { SPACING } from '../../constants/spacing';
import { joinDetails } from '../../formatting/text';
import { useFormatters } from '../../formatting/useFormatters';
import type { UnitWithRisk } from '../risk/useUnitRiskSummaries';
import { getCurrentGrowthStage } from './getCurrentGrowthStage';
import { RiskSummary } from './RiskSummary';

interface UnitCardProps {
  summary: UnitWithRisk;
  onPress: () => void;
}

export function UnitCard({ summary, onPress }: UnitCardProps): ReactNode {
  const { formatArea } = useFormatters();
  const { unit, snapshot, needsAction, adviceTone } = summary;
  const phase = getGrowthPhase(getCurrentGrowthStage(unit, snapshot).bbchStage);

  return (
    <Card
      testID="unit-card"
      tone={needsAction ? adviceTone : undefined}
      onPress={onPress}
      style={styles.card}
    >
      <Sprite name={phase.sprite} size={56} />
      <RiskSummary
        recordId={unit.id}
        name={unit.name}
        nameVariant="heading"
        details={joinDetails([unit.variety, formatArea(unit.areaHa), phase.name])}
        risk={summary}
        style={styles.summary}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', padding: SPACING.md },
  summary: { flex: 1 },
});
