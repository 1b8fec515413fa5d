import { useEffect, useMemo, useState } from 'react';
import { useDebouncedCallback } from 'use-debounce';

import { parseDecimal } from '../../../formatting/numbers';
import { useUnitTreatments } from '../treatmentQueries';
import { useIngredientCatalogue } from '../useIngredientCatalogue';
import { findTargetWarning } from '../warnings/findTargetWarning';
import { findTreatmentWarnings } from '../warnings/findTreatmentWarnings';
import type { TreatmentWarning } from '../warnings/WarningContext';
import { preHarvestDaysSchema, type TreatmentSectionProps } from './createTreatmentSchema';
import {
  listSelectedUnits,
  parseDose,
  parseTreatedArea,
  type TreatmentFormValues,
} from './treatmentFormValues';

/** Keeps half-typed numbers from raising warnings, and the units' history from being read per keystroke. */
const DEBOUNCE_DELAY_MS = 300;

interface FormWarnings {
  targetWarnings: TreatmentWarning[];
  unitWarnings: TreatmentWarning[];
}

function useDebouncedValues({ getValues, subscribe }: TreatmentSectionProps['form']): TreatmentFormValues {
  const [values, setValues] = useState(() => getValues());
  const updateValues = useDebouncedCallback(() => setValues({ ...getValues() }), DEBOUNCE_DELAY_MS);

  useEffect(
    () =>
      subscribe({
        name: ['unitIds', 'appliedAt', 'products', 'areas', 'bbchStages'],
        formState: { values: true },
        callback: updateValues,
      }),
    [subscribe, updateValues],
  );

  return values;
}

export function useTreatmentWarnings({ form, context }: TreatmentSectionProps): FormWarnings {
  const catalogue = useIngredientCatalogue();
  const values = useDebouncedValues(form);
  const treatments = useUnitTreatments(values.unitIds);

  return useMemo(() => {
    if (!catalogue) return { targetWarnings: [], unitWarnings: [] };
    const { formatters } = context;
    const appliedAt = values.appliedAt.toISOString();
    const unitContexts = listSelectedUnits(context, values.unitIds).map((unit) => ({
      unit,
      appliedAt,
      catalogue,
      formatters,
      bbchStage: values.bbchStages[unit.id] ?? null,
      history: treatments.filter(({ id, unitId }) => unitId === unit.id && id !== context.treatment?.id),
      drafts: values.products.map((product) => ({
        ...product,
        appliedAt,
        areaHa: parseTreatedArea(context, values.areas, unit),
        dose: parseDose(product, formatters),
        copperContentPct: parseDecimal(product.copperContentPct),
        preHarvestDays: preHarvestDaysSchema.safeParse(product.preHarvestDays).data ?? null,
      })),
    }));
    return {
      targetWarnings: values.products.flatMap((product) => findTargetWarning(catalogue, product) ?? []),
      unitWarnings: findTreatmentWarnings(unitContexts),
    };
  }, [catalogue, context, treatments, values]);
}
