import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { VineyardUnit } from '../../api/types';
import { AppButton } from '../../components/AppButton';
import { AppText } from '../../components/AppText';
import { Badge } from '../../components/Badge';
import { Card } from '../../components/Card';
import { DetailRow } from '../../components/DetailRow';
import { createGrowthStageOptions } from '../../components/forms/createGrowthStageOptions';
import { OptionSheet } from '../../components/OptionSheet';
import { Sprite } from '../../components/Sprite';
import { describeBbchStage, getGrowthPhase } from '../../constants/growthStages';
import { SPACING } from '../../constants/spacing';
import { useFormatters } from '../../formatting/useFormatters';
import { useRecord } from '../../storage/useRecord';
import { useSaveRecords } from '../../sync/useSaveRecords';
import { useErrorSnackbar } from '../sync/useErrorSnackbar';
import { getCurrentGrowthStage } from './getCurrentGrowthStage';

interface GrowthStageCardProps {
  unit: VineyardUnit;
  isEditable: boolean;
}

export function GrowthStageCard({ unit, isEditable }: GrowthStageCardProps): ReactNode {
  const saveRecords = useSaveRecords();
  const showError = useErrorSnackbar();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const { formatShootLength, formatDate } = useFormatters();
  const { data: snapshot } = useRecord('riskSnapshot', unit.id);
  const { bbchStage, estimated, observedAt, shootLengthCm } = getCurrentGrowthStage(unit, snapshot);
  const phase = getGrowthPhase(bbchStage);

  /** Dates the observation even if it repeats the stored stage, because it then corrects an estimate. */
  function saveObservation(observedStage: number): void {
    const observation = {
      bbchStage: observedStage,
      shootLengthCm: shootLengthCm ?? 0,
      stageObservedAt: new Date().toISOString(),
    };
    saveRecords('unit', [{ ...unit, ...observation }]).catch(showError);
  }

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
      {isEditable && (
        <AppButton
          label="Record today's stage"
          variant="secondary"
          isCompact
          onPress={() => setIsPickerOpen(true)}
        />
      )}
      <OptionSheet
        isVisible={isPickerOpen}
        title="Today's stage"
        options={createGrowthStageOptions(bbchStage)}
        selectedValues={[bbchStage]}
        onSelect={saveObservation}
        onDismiss={() => setIsPickerOpen(false)}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  summary: { flexDirection: 'row', alignItems: 'center', gap: SPACING.lg },
  text: { flex: 1, gap: SPACING.xxs },
});
