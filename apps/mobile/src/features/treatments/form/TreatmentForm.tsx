import { zodResolver } from '@hookform/resolvers/zod';
import { type ReactNode, useMemo, useState } from 'react';
import { Controller, useForm, useWatch } from 'react-hook-form';

import { Card } from '../../../components/Card';
import { FieldRow } from '../../../components/forms/FieldRow';
import { FormScreen } from '../../../components/forms/FormScreen';
import { GrowthStageField } from '../../../components/forms/GrowthStageField';
import { TextField } from '../../../components/forms/TextField';
import { UnitField } from '../../../components/forms/UnitField';
import { Notice } from '../../../components/Notice';
import type { DiseaseTarget } from '../../../formatting/diseases';
import { formatCount } from '../../../formatting/text';
import { useFormatters } from '../../../formatting/useFormatters';
import { useServices } from '../../../services/useServices';
import { useCurrentUser } from '../../../stores/useCurrentUser';
import { EntryDateField } from '../../log/EntryDateField';
import type { LogEntryFormData } from '../../log/LogEntryFormLoader';
import { useSaveLogEntries } from '../../log/useSaveLogEntries';
import { useFarmPermissions } from '../../members/useFarmPermissions';
import { SwitchRow } from '../SwitchRow';
import { useSiblingTreatments } from '../treatmentQueries';
import { buildTreatmentRecords } from './buildTreatmentRecords';
import { createTreatmentSchema, type ValidTreatmentValues } from './createTreatmentSchema';
import { TankMixFields } from './TankMixFields';
import { createTreatmentFormValues, type TreatmentFormValues } from './treatmentFormValues';
import { useDatedGrowthStages } from './useDatedGrowthStages';
import { useTreatmentWarnings } from './useTreatmentWarnings';
import { WarningSummary } from './WarningSummary';

interface TreatmentFormProps extends LogEntryFormData<'treatment'> {
  title: string;
  farmId: string;
  requestedDisease: DiseaseTarget | undefined;
}

export function TreatmentForm(props: TreatmentFormProps): ReactNode {
  const {
    title,
    farmId,
    units,
    entry: treatment,
    defaultUnitId,
    currentBbchStages,
    requestedDisease,
  } = props;
  const { ids } = useServices();
  const user = useCurrentUser();
  const saveLogEntries = useSaveLogEntries();
  const siblings = useSiblingTreatments(treatment).filter(useFarmPermissions(farmId).canEditTreatment);
  // The typed numbers stay in their unit system, even if a sync changes the setting meanwhile.
  const [formatters] = useState(useFormatters());
  const context = useMemo(
    () => ({ farmId, units, treatment, requestedDisease, formatters }),
    [farmId, units, treatment, requestedDisease, formatters],
  );
  const form = useForm<TreatmentFormValues, unknown, ValidTreatmentValues>({
    resolver: zodResolver(createTreatmentSchema(context)),
    defaultValues: createTreatmentFormValues(context, {
      unitId: defaultUnitId,
      operator: user.displayName,
      currentBbchStages,
    }),
  });
  const { control } = form;
  const unitIds = useWatch({ control, name: 'unitIds' });
  const sectionProps = { form, context };
  const { targetWarnings, unitWarnings } = useTreatmentWarnings(sectionProps);
  useDatedGrowthStages(sectionProps, currentBbchStages);

  function saveTreatments(values: ValidTreatmentValues): Promise<void> {
    const sources = { authorId: user.id, createId: () => ids.createId(), siblings };
    return saveLogEntries('treatment', buildTreatmentRecords(values, context, sources));
  }

  return (
    <FormScreen
      title={title}
      form={form}
      submitLabel="Save treatment"
      onSubmit={saveTreatments}
      footerNote={<WarningSummary warnings={[...targetWarnings, ...unitWarnings]} />}
    >
      {siblings.length > 0 && (
        <Controller
          control={control}
          name="updatesSiblings"
          render={({ field }) => (
            <Card>
              <SwitchRow
                title="Change the whole spray"
                subtitle={`Copies your changes to its ${formatCount(siblings.length, 'other record')}. Each keeps its unit, area and stage.`}
                value={field.value}
                onChange={field.onChange}
              />
            </Card>
          )}
        />
      )}
      <FieldRow minColumnWidth={150}>
        <UnitField control={control} name="unitIds" label="Unit" units={units} isMultiple />
        <EntryDateField control={control} name="appliedAt" label="Date and time" mode="datetime" />
      </FieldRow>
      <TankMixFields {...sectionProps} />
      {unitWarnings.map((warning) => (
        <Notice key={warning.title} tone="medium" {...warning} />
      ))}
      <TextField control={control} name="operator" label="Operator" autoCapitalize="words" />
      {unitIds.length === 1 && (
        <GrowthStageField
          key={unitIds[0]}
          control={control}
          name={`bbchStages.${unitIds[0]}`}
          label="Growth stage"
          isOptional
        />
      )}
      <TextField
        control={control}
        name="notes"
        label="Notes"
        placeholder="Water volume, sprayer, weather"
        multiline
      />
    </FormScreen>
  );
}
