import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { DetailRow } from '../../components/DetailRow';
import { ProgressBlocks } from '../../components/ProgressBlocks';
import { QueryFallback } from '../../components/QueryFallback';
import { Screen } from '../../components/Screen';
import { SPACING } from '../../constants/spacing';
import { getDiseaseLabel } from '../../formatting/diseases';
import { formatPercent } from '../../formatting/numbers';
import { useFormatters } from '../../formatting/useFormatters';
import { useNow } from '../../formatting/useNow';
import type { ScreenProps } from '../../navigation/routes';
import { useRecord } from '../../storage/useRecord';
import { GrowthStageRow } from '../log/GrowthStageRow';
import { LogEntryDetail } from '../log/LogEntryDetail';
import { describeFinding } from './describeFinding';
import { PhotoGrid } from './photos/PhotoGrid';

/** Any finding fills at least one block of its meter. */
const MIN_VISIBLE_PCT = 5;

interface PercentMeterProps {
  label: string;
  percent: number;
  caption: string;
}

function PercentMeter({ label, percent, caption }: PercentMeterProps): ReactNode {
  return (
    <View style={styles.meter}>
      <DetailRow label={label} value={formatPercent(percent, 1)} />
      <View aria-hidden>
        <ProgressBlocks
          percent={percent && Math.max(percent, MIN_VISIBLE_PCT)}
          tone="high"
          accessibilityLabel={label}
        />
      </View>
      <AppText variant="caption">{caption}</AppText>
    </View>
  );
}

export function ScoutingDetailScreen({ route, navigation }: ScreenProps<'ScoutingDetail'>): ReactNode {
  const { formatDay } = useFormatters();
  const now = useNow();
  const query = useRecord('scouting', route.params.scoutingId);
  const scouting = query.data;

  if (!scouting) {
    return (
      <Screen title="Scouting">
        <QueryFallback query={query} subject="scouting" />
      </Screen>
    );
  }

  const { id, farmId, photoUrls } = scouting;
  return (
    <LogEntryDetail
      entity="scouting"
      entry={scouting}
      {...describeFinding(scouting)}
      dateText={formatDay(scouting.date, now)}
      onEdit={() => navigation.navigate('ScoutingForm', { farmId, scoutingId: id })}
      deletion={{
        message: `It is removed for everyone${photoUrls.length > 0 ? ', with its photos,' : ''} and no longer counts towards the advice.`,
        recordIds: [id],
      }}
    >
      <Card title="Findings">
        <DetailRow label="Disease" value={getDiseaseLabel(scouting.disease)} />
        <DetailRow label="Symptoms" value={scouting.symptoms ? 'Yes' : 'No'} />
        <GrowthStageRow bbchStage={scouting.bbchStage} />
        {scouting.symptoms && (
          <>
            <PercentMeter
              label="Incidence"
              percent={scouting.incidencePct}
              caption="Leaves or bunches with symptoms"
            />
            <PercentMeter
              label="Severity"
              percent={scouting.severityPct}
              caption="Share of the surface affected"
            />
          </>
        )}
      </Card>
      {photoUrls.length > 0 && (
        <Card title="Photos">
          <PhotoGrid photoUrls={photoUrls} />
        </Card>
      )}
    </LogEntryDetail>
  );
}

const styles = StyleSheet.create({
  meter: { gap: SPACING.xs },
});
