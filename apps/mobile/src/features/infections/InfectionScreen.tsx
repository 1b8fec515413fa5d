import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { AppButton } from '../../components/AppButton';
import { AppText } from '../../components/AppText';
import { AskButton } from '../../components/AskButton';
import { Badge } from '../../components/Badge';
import { Card } from '../../components/Card';
import { DetailRow } from '../../components/DetailRow';
import { Notice } from '../../components/Notice';
import { QueryFallback } from '../../components/QueryFallback';
import { Screen } from '../../components/Screen';
import { ScrollContent } from '../../components/ScrollContent';
import { Sprite } from '../../components/Sprite';
import { SPACING } from '../../constants/spacing';
import { formatAge } from '../../formatting/dates';
import { getDiseaseLabel } from '../../formatting/diseases';
import { joinDetails, joinSentences } from '../../formatting/text';
import { useWordingContext } from '../../formatting/useWordingContext';
import type { ScreenProps } from '../../navigation/routes';
import { useRecord } from '../../storage/useRecord';
import { isOutdated } from '../risk/displayLevel';
import { UnsentEntryNotice } from '../risk/UnsentEntryNotice';
import { useLogActions } from '../risk/useLogActions';
import { describeReEntryInterval } from '../risk/wording/adviceBody';
import { OfflineBanner } from '../sync/OfflineBanner';
import { usePullToRefresh } from '../sync/usePullToRefresh';
import { EarlierInfectionsNotice } from './EarlierInfectionsNotice';
import { InfectionStepsCard } from './InfectionStepsCard';
import type { InfectionEventRecord } from './types';
import { listInfectionCaveats, listInfectionFacts } from './wording/infectionFacts';
import { getInfectionGuidance } from './wording/infectionGuidance';
import {
  describeInfectionStatus,
  formatProtectionLabel,
  type InfectionStatus,
} from './wording/infectionStatus';
import { listInfectionSteps } from './wording/infectionSteps';

const TITLE = 'Infection';
const MIN_LARGE_SPRITE_WIDTH = 360;

function InfectionHeading({
  event,
  status,
}: {
  event: InfectionEventRecord;
  status: InfectionStatus;
}): ReactNode {
  const { width } = useWindowDimensions();
  const { data: unit } = useRecord('unit', event.unitId);
  return (
    <View style={styles.heading}>
      <Sprite name={status.sprite} size={width < MIN_LARGE_SPRITE_WIDTH ? 72 : 96} />
      <View style={styles.headingText}>
        <AppText role="heading" variant="header" color={status.tone}>
          {status.title}
        </AppText>
        <AppText variant="bodyStrong">{joinDetails([getDiseaseLabel(event.disease), unit?.name])}</AppText>
        {event.outcome !== 'cancelled' && (
          <Badge label={formatProtectionLabel(event)} tone={event.protected ? 'info' : 'high'} />
        )}
      </View>
    </View>
  );
}

function InfectionDetails({ event }: { event: InfectionEventRecord }): ReactNode {
  const context = useWordingContext();
  const pullToRefresh = usePullToRefresh();
  const logActions = useLogActions(event, event.disease);
  const { data: snapshot } = useRecord('riskSnapshot', event.unitId);
  const status = describeInfectionStatus(event, context);
  const { text: guidanceText, entryKind } = getInfectionGuidance(event, context);
  const reEntryWarning =
    entryKind === 'scouting' && snapshot && describeReEntryInterval(snapshot.advice, context);

  return (
    <Screen
      title={TITLE}
      headerRight={<AskButton farmId={event.farmId} unitId={event.unitId} />}
      footer={entryKind && <AppButton {...logActions[entryKind]} />}
    >
      <ScrollContent pullToRefresh={pullToRefresh}>
        <OfflineBanner />
        <UnsentEntryNotice unitId={event.unitId} />
        {snapshot && !event.outcome && isOutdated(snapshot, context.now) && (
          <Notice
            tone="unknown"
            title={`Last updated ${formatAge(snapshot.computedAt, context.now)}`}
            message="The infection may have moved on since then."
          />
        )}
        <InfectionHeading event={event} status={status} />
        <InfectionStepsCard steps={listInfectionSteps(event, context)} tone={status.tone} />
        <Card title="What to do">
          <AppText>{joinSentences([guidanceText, reEntryWarning])}</AppText>
        </Card>
        {event.predatesUnit && !event.outcome && (
          <EarlierInfectionsNotice onLogTreatment={logActions.treatment.onPress} />
        )}
        <Card title="Details">
          {listInfectionFacts(event, context).map((fact) => (
            <DetailRow key={fact.label} {...fact} />
          ))}
          {listInfectionCaveats(event).map((caveat) => (
            <AppText key={caveat} variant="caption">
              {caveat}
            </AppText>
          ))}
        </Card>
      </ScrollContent>
    </Screen>
  );
}

export function InfectionScreen({ route }: ScreenProps<'Infection'>): ReactNode {
  const eventQuery = useRecord('infectionEvent', route.params.eventId);
  if (eventQuery.data) return <InfectionDetails event={eventQuery.data} />;
  return (
    <Screen title={TITLE}>
      <QueryFallback query={eventQuery} subject="infection" />
    </Screen>
  );
}

const styles = StyleSheet.create({
  heading: { flexDirection: 'row', alignItems: 'center', gap: SPACING.lg, paddingVertical: SPACING.xs },
  headingText: { flex: 1, gap: SPACING.xxs },
});
