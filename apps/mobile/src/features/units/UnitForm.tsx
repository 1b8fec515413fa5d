import { zodResolver } from '@hookform/resolvers/zod';
import { useMemo, useState, type ReactNode } from 'react';
import { useForm, useWatch } from 'react-hook-form';

import type { VineyardUnit } from '../../api/types';
import { FieldRow } from '../../components/forms/FieldRow';
import { FormScreen } from '../../components/forms/FormScreen';
import { FormSection } from '../../components/forms/FormSection';
import { GrowthStageField } from '../../components/forms/GrowthStageField';
import { NumberField } from '../../components/forms/NumberField';
import { SelectField } from '../../components/forms/SelectField';
import { TextField } from '../../components/forms/TextField';
import { useFormatters } from '../../formatting/useFormatters';
import { useServices } from '../../services/useServices';
import { useSaveRecords } from '../../sync/useSaveRecords';
import {
  createUnitFormSchema,
  getInitialUnitValues,
  MAX_NAME_LENGTH,
  parseCoordinates,
  type UnitFormOutput,
} from './unitFormSchema';
import { UnitLocationFields } from './UnitLocationFields';
import { createTextOptions, SOIL_TEXTURES, TRAINING_SYSTEMS } from './unitOptions';
import { applyUnitChanges, createUnit } from './unitRecords';

interface UnitFormProps {
  farmId: string;
  /** Null for a new unit. Read on mount only, so a sync cannot change what the form compares with. */
  initialUnit: VineyardUnit | null;
  /** Newest first. */
  siblingUnits: readonly VineyardUnit[];
}

export function UnitForm({ farmId, initialUnit, siblingUnits }: UnitFormProps): ReactNode {
  const { ids } = useServices();
  const saveRecords = useSaveRecords();
  const formatters = useFormatters();
  const { getUnitSymbol, formatDate } = formatters;
  const [unit] = useState(initialUnit);
  const [defaultValues] = useState(() => getInitialUnitValues(formatters, unit, siblingUnits[0]));
  const form = useForm({
    resolver: zodResolver(createUnitFormSchema(formatters, unit)),
    defaultValues,
    mode: 'onTouched',
  });
  const { control } = form;
  const [latText, lonText] = useWatch({ control, name: ['lat', 'lon'] });
  const coordinates = useMemo(() => parseCoordinates(latText, lonText), [latText, lonText]);

  async function saveUnit(values: UnitFormOutput): Promise<void> {
    const now = new Date();
    await saveRecords('unit', [
      unit ? applyUnitChanges(unit, values, now) : createUnit(ids.createId(), farmId, values, now),
    ]);
  }

  return (
    <FormScreen
      title={unit ? 'Edit unit' : 'New unit'}
      form={form}
      submitLabel="Save unit"
      disabledReason={coordinates ? undefined : 'Set the location to save this unit.'}
      onSubmit={saveUnit}
    >
      <TextField control={control} name="name" label="Name" maxLength={MAX_NAME_LENGTH} />
      <UnitLocationFields form={form} coordinates={coordinates} siblingUnits={siblingUnits} />

      <FormSection title="Planting">
        <FieldRow>
          <NumberField control={control} name="areaHa" label="Area" suffix={getUnitSymbol('area')} />
          <TextField
            control={control}
            name="variety"
            label="Variety"
            placeholder="Optional"
            autoCapitalize="words"
            autoCorrect={false}
            maxLength={MAX_NAME_LENGTH}
          />
        </FieldRow>
        <FieldRow>
          <NumberField
            control={control}
            name="rowSpacingM"
            label="Row spacing"
            suffix={getUnitSymbol('spacing')}
          />
          <NumberField
            control={control}
            name="vineSpacingM"
            label="Vine spacing"
            suffix={getUnitSymbol('spacing')}
          />
        </FieldRow>
        <SelectField
          control={control}
          name="trainingSystem"
          label="Training system"
          options={createTextOptions(TRAINING_SYSTEMS, defaultValues.trainingSystem)}
        />
      </FormSection>

      <FormSection
        title="Growth"
        caption={unit ? `Recorded ${formatDate(unit.stageObservedAt)}` : 'As the vines are today'}
      >
        <GrowthStageField
          control={control}
          name="bbchStage"
          label="Growth stage"
          hint="Between your visits, the stage is estimated from the weather."
        />
        <NumberField
          control={control}
          name="shootLengthCm"
          label="Shoot length"
          placeholder="Optional"
          suffix={getUnitSymbol('shootLength')}
        />
      </FormSection>

      <FormSection title="Soil" caption="Optional">
        <SelectField
          control={control}
          name="soilTexture"
          label="Soil texture"
          options={createTextOptions(SOIL_TEXTURES, defaultValues.soilTexture)}
        />
        <FieldRow>
          <NumberField control={control} name="soilPh" label="Soil pH" />
          <NumberField control={control} name="organicMatterPct" label="Organic matter" suffix="%" />
        </FieldRow>
      </FormSection>
    </FormScreen>
  );
}
