import { type ReactNode, useState } from 'react';

import type { Treatment } from '../../api/types';
import { AppButton } from '../../components/AppButton';
import { Card } from '../../components/Card';
import { DetailRow } from '../../components/DetailRow';
import { QueryFallback } from '../../components/QueryFallback';
import { Screen } from '../../components/Screen';
import { getDiseaseLabel } from '../../formatting/diseases';
import { formatPercent } from '../../formatting/numbers';
import { formatCount } from '../../formatting/text';
import { useFormatters } from '../../formatting/useFormatters';
import { useNow } from '../../formatting/useNow';
import type { ScreenProps } from '../../navigation/routes';
import { useRecord } from '../../storage/useRecord';
import { GrowthStageRow } from '../log/GrowthStageRow';
import { LogEntryDetail } from '../log/LogEntryDetail';
import { useFarmPermissions } from '../members/useFarmPermissions';
import { useShareSprayRegister } from '../reports/useShareSprayRegister';
import { useErrorSnackbar } from '../sync/useErrorSnackbar';
import { getEarliestHarvestDate } from './labelIntervals';
import { computeProductAmount } from './productTotals';
import { SiblingTreatmentsCard } from './SiblingTreatmentsCard';
import { SwitchRow } from './SwitchRow';
import { useSiblingTreatments } from './treatmentQueries';
import { TreatmentStatusNotices } from './TreatmentStatusNotices';

function ApplicationCard({ treatment }: { treatment: Treatment }): ReactNode {
  const { formatDose, formatArea, formatAmount } = useFormatters();
  return (
    <Card title="Application">
      <DetailRow label="Active ingredient" value={treatment.activeIngredient} />
      <DetailRow label="Target disease" value={getDiseaseLabel(treatment.targetDisease)} />
      <DetailRow label="Dose" value={formatDose(treatment.dose, treatment.doseUnit)} />
      <DetailRow label="Treated area" value={formatArea(treatment.areaHa)} />
      <DetailRow
        label="Product used"
        value={formatAmount(computeProductAmount(treatment), treatment.doseUnit)}
      />
      <DetailRow label="Protection" value={formatCount(treatment.protectionDays, 'day')} />
      <GrowthStageRow bbchStage={treatment.bbchStage} />
      <DetailRow label="Operator" value={treatment.operator} />
    </Card>
  );
}

function LabelCard({ treatment }: { treatment: Treatment }): ReactNode {
  const { formatDate } = useFormatters();
  const { authorisationNumber, copperContentPct, reEntryHours, preHarvestDays } = treatment;
  const harvestDate = getEarliestHarvestDate([treatment]);
  return (
    <Card title="Label details">
      <DetailRow label="Authorisation no." value={authorisationNumber} />
      {copperContentPct !== null && (
        <DetailRow label="Copper content" value={formatPercent(copperContentPct, 2)} />
      )}
      <DetailRow label="Re-entry" value={reEntryHours === null ? null : formatCount(reEntryHours, 'hour')} />
      <DetailRow
        label="Pre-harvest"
        value={preHarvestDays === null ? null : formatCount(preHarvestDays, 'day')}
      />
      {harvestDate && <DetailRow label="Harvest from" value={formatDate(harvestDate)} />}
    </Card>
  );
}

export function TreatmentDetailScreen({ route, navigation }: ScreenProps<'TreatmentDetail'>): ReactNode {
  const { formatDayTime } = useFormatters();
  const now = useNow();
  const query = useRecord('treatment', route.params.treatmentId);
  const treatment = query.data ?? null;
  const siblings = useSiblingTreatments(treatment);
  const { canEditTreatment } = useFarmPermissions(treatment?.farmId);
  const shareSprayRegister = useShareSprayRegister();
  const showError = useErrorSnackbar();
  const [deletesSiblings, setDeletesSiblings] = useState(false);

  if (!treatment) {
    return (
      <Screen title="Treatment">
        <QueryFallback query={query} subject="treatment" />
      </Screen>
    );
  }

  const { id, farmId } = treatment;
  const siblingIds = siblings.filter(canEditTreatment).map((sibling) => sibling.id);
  const deletionOptions = (
    <>
      {siblingIds.length > 0 && (
        <SwitchRow
          title="Delete the whole spray"
          subtitle={`Includes its ${formatCount(siblingIds.length, 'other record')}.`}
          value={deletesSiblings}
          onChange={setDeletesSiblings}
        />
      )}
      <AppButton
        variant="secondary"
        isCompact
        label="Export spray register first"
        onPress={() => shareSprayRegister({ farmId }).catch(showError)}
      />
    </>
  );

  return (
    <LogEntryDetail
      entity="treatment"
      entry={treatment}
      sprite="treatment"
      title={treatment.product}
      dateText={formatDayTime(treatment.appliedAt, now)}
      onEdit={() => navigation.navigate('TreatmentForm', { farmId, treatmentId: id })}
      deletion={{
        message:
          'It is removed for everyone, and its protection no longer counts. The law may require you to keep spray records.',
        recordIds: deletesSiblings ? [...siblingIds, id] : [id],
        options: deletionOptions,
      }}
    >
      <TreatmentStatusNotices treatment={treatment} now={now} />
      <ApplicationCard treatment={treatment} />
      <LabelCard treatment={treatment} />
      {siblings.length > 0 && <SiblingTreatmentsCard farmId={farmId} siblings={siblings} />}
    </LogEntryDetail>
  );
}
