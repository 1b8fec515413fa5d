import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { VineyardUnit } from '../../api/types';
import { AppText } from '../../components/AppText';
import { Badge } from '../../components/Badge';
import { Card } from '../../components/Card';
import { DetailRow } from '../../components/DetailRow';
import { Sprite } from '../../components/Sprite';
import { describeBbchStage, getGrowthPhase } from '../../constants/growthStages';
import { SPACING } from '../../constants/spacing';
import { useFormatters } from '../../formatting/useFormatters';
import { useRecord } from '../../storage/useRecord';
import { getCurrentGrowthStage } from './getCurrentGrowthStage';

export function GrowthStageCard({ unit }: { unit: VineyardUnit }): ReactNode {
  const { formatShootLength, formatDate } = useFormatters();
  const { data: snapshot } = useRecord('riskSnapshot', unit.id);
  const { bbchStage, estimated, observedAt, shootLengthCm } = getCurrentGrowthStage(unit, snapshot);
  const phase = getGrowthPhase(bbchStage);

  return (
    <Card>
      <View style={styles.summary}>
        <Sprite name={phase.sprite} size={72} />
        <View style={styles.text}>
          <AppText role="heading" variant="header" color="primary">
            {phase.name}
          </AppText>
          <AppText color="secondary">{`${describeBbchStage(bbchStage)} · BBCH ${bbchStage}`}</AppText>
          {estimated && <Badge label="Estimated" tone="info" />}
        </View>
      </View>
      <DetailRow label="Last observed" value={observedAt && formatDate(observedAt)} />
      <DetailRow label="Shoot length" value={shootLengthCm ? formatShootLength(shootLengthCm) : null} />
    </Card>
  );
}

const styles = StyleSheet.create({
  summary: { flexDirection: 'row', alignItems: 'center', gap: SPACING.lg },
  text: { flex: 1, gap: SPACING.xxs },
});
