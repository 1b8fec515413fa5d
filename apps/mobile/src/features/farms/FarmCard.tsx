import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import type { Farm } from '../../api/types';
import { Card } from '../../components/Card';
import { Scene } from '../../components/Scene';
import { SPACING } from '../../constants/spacing';
import { formatCount, joinDetails } from '../../formatting/text';
import { useWordingContext } from '../../formatting/useWordingContext';
import { ROLE_LABELS } from '../members/roleLabels';
import { useFarmPermissions } from '../members/useFarmPermissions';
import { summarizeFarmRisk } from '../risk/summarizeFarmRisk';
import { useUnitRiskSummaries } from '../risk/useUnitRiskSummaries';
import { RiskSummary } from '../units/RiskSummary';
import { getFarmConditions } from './getFarmConditions';

interface FarmCardProps {
  farm: Farm;
  onPress: () => void;
}

export function FarmCard({ farm, onPress }: FarmCardProps): ReactNode {
  const wordingContext = useWordingContext();
  const { role } = useFarmPermissions(farm.id);
  const units = useUnitRiskSummaries(farm.id);
  const { sky, isDormant } = getFarmConditions(units ?? [], wordingContext.now);
  const unitCountText = units && (units.length > 0 ? formatCount(units.length, 'unit') : 'No units yet');

  return (
    <Card testID="farm-card" onPress={onPress} style={styles.card}>
      <Scene height={104} sky={sky} isDormant={isDormant} />
      <RiskSummary
        recordId={farm.id}
        name={farm.name}
        nameVariant="header"
        details={joinDetails([role && ROLE_LABELS[role], farm.region, unitCountText])}
        risk={summarizeFarmRisk(units ?? [], wordingContext)}
        style={styles.summary}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, padding: 0, overflow: 'hidden' },
  summary: { padding: SPACING.lg, paddingTop: SPACING.sm },
});
