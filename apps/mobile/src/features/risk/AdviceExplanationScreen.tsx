import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from '../../components/AppText';
import { AskButton } from '../../components/AskButton';
import { Card } from '../../components/Card';
import { DetailRow } from '../../components/DetailRow';
import { ListRow } from '../../components/ListRow';
import { Notice } from '../../components/Notice';
import { QueryFallback } from '../../components/QueryFallback';
import { Screen } from '../../components/Screen';
import { ScrollContent } from '../../components/ScrollContent';
import { useWordingContext } from '../../formatting/useWordingContext';
import type { ScreenProps } from '../../navigation/routes';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { useRecord } from '../../storage/useRecord';
import { OfflineBanner } from '../sync/OfflineBanner';
import { AdviceHeading } from './AdviceHeading';
import { getAdviceTone } from './adviceStyles';
import { SprayHoursCard } from './SprayHoursCard';
import type { SnapshotProps } from './types';
import { formatAdviceScope } from './wording/adviceBody';
import { listDistinctReasons } from './wording/adviceReasons';
import {
  listAdviceRules,
  listVineInputs,
  listWeatherInputs,
  type ExplanationRow,
} from './wording/explanation';

const TITLE = 'Why?';

function ReasonsCard({ snapshot, context }: SnapshotProps): ReactNode {
  const navigation = useAppNavigation();
  const { reasons, eventId } = snapshot.advice;
  return (
    <Card tone={getAdviceTone(snapshot, context.now)}>
      <AdviceHeading snapshot={snapshot} context={context} />
      {listDistinctReasons(reasons, context).map(({ sentence, weather }) => (
        <View key={sentence} accessible>
          <AppText>{sentence}</AppText>
          {weather && <AppText variant="caption">{weather}</AppText>}
        </View>
      ))}
      <AppText variant="captionStrong">{formatAdviceScope(snapshot.advice)}</AppText>
      {eventId && (
        <ListRow
          sprite="leafWet"
          title="Follow this infection"
          onPress={() => navigation.navigate('Infection', { eventId })}
        />
      )}
    </Card>
  );
}

function InputsCard({ title, rows }: { title: string; rows: readonly ExplanationRow[] }): ReactNode {
  return (
    <Card title={title}>
      {rows.map((row) => (
        <DetailRow key={row.label} {...row} />
      ))}
    </Card>
  );
}

export function AdviceExplanationScreen({ route }: ScreenProps<'AdviceExplanation'>): ReactNode {
  const context = useWordingContext();
  const snapshotQuery = useRecord('riskSnapshot', route.params.unitId);
  const snapshot = snapshotQuery.data;
  if (!snapshot) {
    return (
      <Screen title={TITLE}>
        <QueryFallback query={snapshotQuery} subject="unit" />
      </Screen>
    );
  }

  return (
    <Screen title={TITLE} headerRight={<AskButton farmId={snapshot.farmId} unitId={snapshot.unitId} />}>
      <ScrollContent>
        <OfflineBanner />
        <ReasonsCard snapshot={snapshot} context={context} />
        <Notice
          tone="info"
          title="The label and local rules come first"
          message="This advice comes from disease models and a forecast, and both can be wrong. Follow the product label for the dose, the intervals and the number of sprays."
        />
        <SprayHoursCard snapshot={snapshot} context={context} />
        <InputsCard title="Your vines" rows={listVineInputs(snapshot, context)} />
        <InputsCard title="Weather data" rows={listWeatherInputs(snapshot, context)} />
        <Card title="How RowRose decides">
          {listAdviceRules(snapshot, context.formatters).map(({ label, value }) => (
            <View key={label} accessible>
              <AppText variant="bodyStrong">{label}</AppText>
              <AppText color="secondary">{value}</AppText>
            </View>
          ))}
        </Card>
      </ScrollContent>
    </Screen>
  );
}
