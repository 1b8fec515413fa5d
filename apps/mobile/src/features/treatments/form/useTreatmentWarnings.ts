import { useDeferredValue, useMemo } from 'react';
import { useWatch } from 'react-hook-form';

import { parseDecimal } from '../../../formatting/numbers';
import { useUnitTreatments } from '../treatmentQueries';
import { useIngredientCatalogue } from '../useIngredientCatalogue';
import { findTreatmentWarnings } from '../warnings/findTreatmentWarnings';
import type { TreatmentWarning } from '../warnings/WarningContext';
import { preHarvestDaysSchema, type TreatmentSectionProps } from './createTreatmentSchema';
import { listSelectedUnits, parseDose, parseTreatedArea } from './treatmentFormValues';

export function useTreatmentWarnings({
  form: { control },
  context,
}: TreatmentSectionProps): TreatmentWarning[] {
  const catalogue = useIngredientCatalogue();
  const unitIds = useWatch({ control, name: 'unitIds' });
  const treatments = useUnitTreatments(unitIds);
  // Deferred, because the checks read every treatment of the selected units on each keystroke.
  const values = useDeferredValue(
    useWatch({ control, name: ['appliedAt', 'products', 'areas', 'bbchStages'] }),
  );

  const unitHistories = useMemo(
    () =>
      listSelectedUnits(context, unitIds).map((unit) => ({
        unit,
        history: treatments.filter(({ id, unitId }) => unitId === unit.id && id !== context.treatment?.id),
      })),
    [context, unitIds, treatments],
  );

  return useMemo(() => {
    if (!catalogue) return [];
    const { formatters } = context;
    const [appliedDate, products, areas, bbchStages] = values;
    const appliedAt = appliedDate.toISOString();
    return findTreatmentWarnings(
      unitHistories.map(({ unit, history }) => {
        const drafts = products.map((product) => ({
          ...product,
          appliedAt,
          areaHa: parseTreatedArea(context, areas, unit),
          dose: parseDose(product, formatters),
          copperContentPct: parseDecimal(product.copperContentPct),
          preHarvestDays: preHarvestDaysSchema.safeParse(product.preHarvestDays).data ?? null,
        }));
        return {
          unit,
          history,
          drafts,
          appliedAt,
          bbchStage: bbchStages[unit.id] ?? null,
          catalogue,
          formatters,
        };
      }),
    );
  }, [catalogue, context, unitHistories, values]);
}
