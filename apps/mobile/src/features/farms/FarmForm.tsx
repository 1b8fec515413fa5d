import { zodResolver } from '@hookform/resolvers/zod';
import { useState, type ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { z } from 'zod';

import type { Farm } from '../../api/types';
import { AppButton } from '../../components/AppButton';
import { ChoiceField } from '../../components/forms/ChoiceField';
import { FormScreen } from '../../components/forms/FormScreen';
import { TextField } from '../../components/forms/TextField';
import { Notice } from '../../components/Notice';
import { DISEASES, getDiseaseLabel } from '../../formatting/diseases';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { useServices } from '../../services/useServices';
import { useCurrentUser } from '../../stores/useCurrentUser';
import { useSaveRecords } from '../../sync/useSaveRecords';
import { MembersSection } from '../members/MembersSection';
import { DeletionDialog } from './DeletionDialog';

const MAX_TEXT_LENGTH = 120;
const DISEASE_OPTIONS = DISEASES.map((disease) => ({ value: disease, label: getDiseaseLabel(disease) }));

const farmFormSchema = z.object({
  name: z.string().trim().min(1, 'Enter a name'),
  region: z.string().trim(),
  monitoredDiseases: z.array(z.enum(DISEASES)).min(1, 'Choose at least one disease'),
});

type FarmFormValues = z.infer<typeof farmFormSchema>;

/** `farm` is null for a new farm. */
export function FarmForm({ farm }: { farm: Farm | null }): ReactNode {
  const navigation = useAppNavigation();
  const { ids } = useServices();
  const user = useCurrentUser();
  const saveRecords = useSaveRecords();
  const [farmId] = useState(() => farm?.id ?? ids.createId());
  const [isConfirmingDeletion, setIsConfirmingDeletion] = useState(false);
  const form = useForm<FarmFormValues>({
    resolver: zodResolver(farmFormSchema),
    defaultValues: {
      name: farm?.name ?? '',
      region: farm?.region ?? '',
      monitoredDiseases: farm?.monitoredDiseases ?? ['downy_mildew', 'powdery_mildew'],
    },
  });

  async function saveFarm(values: FarmFormValues): Promise<void> {
    const storedFields = farm ?? { id: farmId, ownerId: user.id, createdAt: new Date().toISOString() };
    await saveRecords('farm', [{ ...storedFields, ...values }]);
  }

  return (
    <FormScreen
      title={farm ? 'Edit farm' : 'New farm'}
      form={form}
      submitLabel="Save farm"
      onSubmit={saveFarm}
      onSaved={() => navigation.popTo('FarmHome', { farmId })}
    >
      <TextField
        control={form.control}
        name="name"
        label="Farm name"
        autoCapitalize="words"
        maxLength={MAX_TEXT_LENGTH}
      />
      <TextField
        control={form.control}
        name="region"
        label="Region"
        placeholder="Optional"
        autoCapitalize="words"
        maxLength={MAX_TEXT_LENGTH}
      />
      <ChoiceField
        control={form.control}
        name="monitoredDiseases"
        label="Diseases to watch"
        hint="These set each unit's colour, spray advice and alerts. The others still show an indicator."
        options={DISEASE_OPTIONS}
        isMultiple
      />
      {farm ? (
        <>
          <MembersSection farmId={farmId} />
          <AppButton
            label="Delete farm"
            variant="dangerOutline"
            onPress={() => setIsConfirmingDeletion(true)}
          />
          {isConfirmingDeletion && (
            <DeletionDialog
              scope={{ farmId }}
              name={farm.name}
              onDismiss={() => setIsConfirmingDeletion(false)}
            />
          )}
        </>
      ) : (
        <Notice
          tone="low"
          glyph="account-multiple-plus-outline"
          title="Working with a team?"
          message="Once the farm is saved, invite your agronomist and technicians from its menu."
        />
      )}
    </FormScreen>
  );
}
