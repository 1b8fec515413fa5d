import { zodResolver } from '@hookform/resolvers/zod';
import { type ReactNode, useState } from 'react';
import { useController, useForm, useWatch } from 'react-hook-form';

import { ChoiceField } from '../../components/forms/ChoiceField';
import { FieldRow } from '../../components/forms/FieldRow';
import { FormScreen } from '../../components/forms/FormScreen';
import { GrowthStageField } from '../../components/forms/GrowthStageField';
import { NumberField } from '../../components/forms/NumberField';
import { TextField } from '../../components/forms/TextField';
import { UnitField } from '../../components/forms/UnitField';
import type { DiseaseTarget } from '../../formatting/diseases';
import { useServices } from '../../services/useServices';
import { useCurrentUser } from '../../stores/useCurrentUser';
import { EntryDateField } from '../log/EntryDateField';
import type { LogEntryFormData } from '../log/LogEntryFormLoader';
import { DISEASE_OPTIONS } from '../log/logEntrySchemas';
import { useSaveLogEntries } from '../log/useSaveLogEntries';
import { PhotosField } from './photos/PhotosField';
import { useUnsavedPhotos } from './photos/useUnsavedPhotos';
import {
  createScoutingFormValues,
  createScoutingSchema,
  type ValidScoutingValues,
} from './scoutingFormSchema';
import { ScoutingGuideCard } from './ScoutingGuideCard';
import { SymptomsField } from './SymptomsField';

interface ScoutingFormProps extends LogEntryFormData<'scouting'> {
  title: string;
  farmId: string;
  requestedDisease: DiseaseTarget | undefined;
}

export function ScoutingForm(props: ScoutingFormProps): ReactNode {
  const { title, farmId, units, entry: scouting, defaultUnitId, requestedDisease } = props;
  const { ids } = useServices();
  const user = useCurrentUser();
  const saveLogEntries = useSaveLogEntries();
  const { trackPhotos, keepPhotos } = useUnsavedPhotos();
  const [isAddingPhotos, setIsAddingPhotos] = useState(false);
  const form = useForm({
    resolver: zodResolver(createScoutingSchema(scouting)),
    defaultValues: createScoutingFormValues(scouting, defaultUnitId, requestedDisease),
  });
  const { control } = form;
  const [disease, symptoms] = useWatch({ control, name: ['disease', 'symptoms'] });
  const { field: photosField } = useController({ control, name: 'photoUrls' });

  function addPhotos(localUris: readonly string[]): void {
    trackPhotos(localUris);
    photosField.onChange([...form.getValues('photoUrls'), ...localUris]);
  }

  async function saveScouting(values: ValidScoutingValues): Promise<void> {
    const original = scouting ?? {
      id: ids.createId(),
      farmId,
      authorId: user.id,
      createdAt: new Date().toISOString(),
    };
    await saveLogEntries('scouting', [{ ...original, ...values }]);
    keepPhotos(values.photoUrls);
  }

  return (
    <FormScreen
      title={title}
      form={form}
      submitLabel="Save scouting"
      onSubmit={saveScouting}
      disabledReason={isAddingPhotos ? 'Adding your photo…' : undefined}
    >
      <FieldRow>
        <UnitField control={control} name="unitId" label="Unit" units={units} />
        <EntryDateField control={control} name="date" label="Date" mode="date" />
      </FieldRow>
      <ChoiceField control={control} name="disease" label="Disease" options={DISEASE_OPTIONS} />
      <ScoutingGuideCard disease={disease} />
      <SymptomsField control={control} />
      {symptoms !== false && (
        <FieldRow>
          <NumberField
            control={control}
            name="incidencePct"
            label="Incidence"
            suffix="%"
            hint="Of leaves or bunches"
          />
          <NumberField
            control={control}
            name="severityPct"
            label="Severity"
            suffix="%"
            hint="Of their total surface"
          />
        </FieldRow>
      )}
      <PhotosField
        photoUrls={photosField.value}
        isAdding={isAddingPhotos}
        onChangeIsAdding={setIsAddingPhotos}
        onAdd={addPhotos}
        onRemove={(photoUrl) => photosField.onChange(photosField.value.filter((url) => url !== photoUrl))}
      />
      <GrowthStageField
        control={control}
        name="bbchStage"
        label="Growth stage"
        hint="Optional. It keeps the advice in step with the vines."
        isOptional
      />
      <TextField
        control={control}
        name="notes"
        label="Notes"
        placeholder="Rows checked, what you saw"
        multiline
      />
    </FormScreen>
  );
}
