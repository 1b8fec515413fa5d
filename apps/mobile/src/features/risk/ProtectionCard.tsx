import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from '../../components/Card';
import { DetailRow } from '../../components/DetailRow';
import { ListRow } from '../../components/ListRow';
import { Notice } from '../../components/Notice';
import { ProgressBlocks } from '../../components/ProgressBlocks';
import { SPACING } from '../../constants/spacing';
import { getDiseaseLabel } from '../../formatting/diseases';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { useRecord } from '../../storage/useRecord';
import { isOutdated } from './displayLevel';
import type { AssessmentProps } from './types';
import { describeProtection, listProtectionReserves } from './wording/protection';

export function ProtectionCard({ snapshot, assessment: { disease }, context }: AssessmentProps): ReactNode {
  const navigation = useAppNavigation();
  const status = snapshot.protection.find((candidate) => candidate.disease === disease);
  const { data: treatment } = useRecord('treatment', status?.window?.treatmentId);
  if (!status) return null;
  const { title, message, tone: currentTone } = describeProtection(status, context);
  const tone = isOutdated(snapshot, context.now) ? 'unknown' : currentTone;

  return (
    <Card title="Protection" accessory={getDiseaseLabel(disease)} testID="protection-card">
      <Notice
        tone={tone}
        title={title}
        message={message}
        sprite={tone === 'unknown' ? undefined : 'protection'}
        glyph="shield-off-outline"
      />
      {listProtectionReserves(status, context).map(({ label, remainingText, remainingPct }) => (
        <View key={label} style={styles.reserve}>
          <DetailRow label={label} value={remainingText} />
          <ProgressBlocks percent={remainingPct} tone={tone} accessibilityLabel={`${label} left`} />
        </View>
      ))}
      {treatment && (
        <ListRow
          sprite="treatment"
          title={treatment.product}
          subtitle={context.formatters.formatDayTime(treatment.appliedAt, context.now)}
          onPress={() => navigation.navigate('TreatmentDetail', { treatmentId: treatment.id })}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  reserve: { gap: SPACING.xs },
});
