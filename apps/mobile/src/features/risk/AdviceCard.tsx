import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppButton } from '../../components/AppButton';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { SPACING } from '../../constants/spacing';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { AdviceHeading } from './AdviceHeading';
import { findAdviceDisease, getAdviceTone, isSprayAdvised } from './adviceStyles';
import { isOutdated } from './displayLevel';
import { HourStrip } from './HourStrip';
import { listSprayHours } from './sprayHours';
import type { SnapshotProps } from './types';
import { useLogActions } from './useLogActions';
import {
  describeSprayWindow,
  formatAdviceScope,
  formatAdviceSummary,
  listAdviceNotes,
} from './wording/adviceBody';

function SprayTiming({ snapshot: { advice }, context }: SnapshotProps): ReactNode {
  const { isAvailable, title, detail } = describeSprayWindow(advice, context);
  return (
    <View style={styles.group}>
      <HourStrip hours={listSprayHours(advice, context.now)} context={context} />
      <View accessible style={styles.sprayWindow}>
        <AppText variant="captionStrong" color={isAvailable ? 'primary' : 'high'}>
          {title}
        </AppText>
        <AppText variant="caption">{detail}</AppText>
      </View>
    </View>
  );
}

export function AdviceCard({ snapshot, context }: SnapshotProps): ReactNode {
  const navigation = useAppNavigation();
  const { advice, unitId } = snapshot;
  const logActions = useLogActions(snapshot, findAdviceDisease(advice));
  const isSpray = isSprayAdvised(advice);
  const scoutingAction = advice.state === 'scouting_due' ? logActions.scouting : null;
  const action = isSpray ? logActions.treatment : scoutingAction;
  const notes = [...(isSpray ? [formatAdviceScope(advice)] : []), ...listAdviceNotes(advice, context)];

  return (
    <Card testID="advice-card" tone={getAdviceTone(snapshot, context.now)} style={styles.card}>
      <AdviceHeading snapshot={snapshot} context={context} />
      <AppText>{formatAdviceSummary(advice, context)}</AppText>
      {isSpray && !isOutdated(snapshot, context.now) && <SprayTiming snapshot={snapshot} context={context} />}
      {notes.map((note) => (
        <AppText key={note} variant="caption">
          {note}
        </AppText>
      ))}
      <View style={styles.actions}>
        {action ? (
          <AppButton {...action} isCompact style={styles.main} />
        ) : (
          <AppText variant="caption" style={styles.main}>
            {formatAdviceScope(advice)}
          </AppText>
        )}
        <AppButton
          label="Why?"
          variant="secondary"
          isCompact
          onPress={() => navigation.navigate('AdviceExplanation', { unitId })}
          style={styles.explanationButton}
        />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.sm },
  group: { gap: SPACING.xs },
  sprayWindow: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.sm },
  actions: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm, marginTop: SPACING.xs },
  main: { flex: 1 },
  explanationButton: { paddingHorizontal: SPACING.lg },
});
