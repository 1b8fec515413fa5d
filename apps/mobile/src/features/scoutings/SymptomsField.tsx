import type { ReactNode } from 'react';
import { type Control, useController } from 'react-hook-form';

import { Chip } from '../../components/Chip';
import { FieldFrame } from '../../components/forms/FieldFrame';
import { FieldRow } from '../../components/forms/FieldRow';
import { Sprite } from '../../components/Sprite';
import type { ScoutingFormValues, ValidScoutingValues } from './scoutingFormSchema';

const SYMPTOM_OPTIONS = [
  { value: true, label: 'Yes', sprite: 'leafSymptoms' },
  { value: false, label: 'No', sprite: 'leafHealthy' },
] as const;

interface SymptomsFieldProps {
  control: Control<ScoutingFormValues, unknown, ValidScoutingValues>;
}

export function SymptomsField({ control }: SymptomsFieldProps): ReactNode {
  const { field, fieldState } = useController({ control, name: 'symptoms' });
  return (
    <FieldFrame label="Symptoms observed" errorMessage={fieldState.error?.message}>
      <FieldRow minColumnWidth={96}>
        {SYMPTOM_OPTIONS.map(({ value, label, sprite }) => (
          <Chip
            key={label}
            role="radio"
            label={label}
            icon={<Sprite name={sprite} size={40} />}
            isSelected={field.value === value}
            onPress={() => field.onChange(value)}
          />
        ))}
      </FieldRow>
    </FieldFrame>
  );
}
