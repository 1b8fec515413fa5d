import { isEqual } from 'date-fns';

import type { Treatment } from '../../../api/types';
import { getProductKey } from '../productTotals';
import type { ValidTreatmentValues } from './createTreatmentSchema';
import { listSelectedUnits, parseTreatedArea, type TreatmentFormContext } from './treatmentFormValues';

const APPLICATION_FIELDS = ['appliedAt', 'operator', 'notes'] as const;
const PRODUCT_FIELDS = [
  'product',
  'activeIngredient',
  'dose',
  'doseUnit',
  'targetDisease',
  'protectionDays',
  'authorisationNumber',
  'copperContentPct',
  'reEntryHours',
  'preHarvestDays',
] as const;

interface RecordSources {
  authorId: string;
  createId: () => string;
  /** The editable other records of the edited treatment's application. */
  siblings: readonly Treatment[];
}

/** Copies the changed application fields to `sibling`, and the product fields if it has the same product. */
function copyChanges(original: Treatment, edited: Treatment, sibling: Treatment): Treatment[] {
  const isSameProduct = getProductKey(sibling.product) === getProductKey(original.product);
  const changes = [...APPLICATION_FIELDS, ...(isSameProduct ? PRODUCT_FIELDS : [])]
    .filter((field) => edited[field] !== original[field])
    .map((field) => [field, edited[field]] as const);
  return changes.length > 0 ? [{ ...sibling, ...Object.fromEntries(changes) }] : [];
}

/** Returns one record per unit and product. An edited treatment becomes the first product on its unit. */
export function buildTreatmentRecords(
  values: ValidTreatmentValues,
  context: TreatmentFormContext,
  { authorId, createId, siblings }: RecordSources,
): Treatment[] {
  const { farmId, treatment } = context;
  const savedAt = new Date().toISOString();
  const isSameTime = treatment !== null && isEqual(treatment.appliedAt, values.appliedAt);
  const applicationFields = {
    farmId,
    applicationId: treatment?.applicationId ?? createId(),
    appliedAt: isSameTime ? treatment.appliedAt : values.appliedAt.toISOString(),
    operator: values.operator,
    notes: values.notes,
    updatedAt: savedAt,
  };
  const editedUnitId = values.unitIds.find((unitId) => unitId === treatment?.unitId) ?? values.unitIds[0];

  const records = listSelectedUnits(context, values.unitIds).flatMap((unit) =>
    values.products.map((productFields, index): Treatment => {
      const original = unit.id === editedUnitId && index === 0 ? treatment : null;
      return {
        ...(original ?? { id: createId(), authorId, createdAt: savedAt }),
        ...applicationFields,
        ...productFields,
        unitId: unit.id,
        areaHa: parseTreatedArea(context, values.areas, unit),
        bbchStage: values.bbchStages[unit.id] ?? null,
      };
    }),
  );

  const edited = records.find((record) => record.id === treatment?.id);
  if (!treatment || !edited || !values.updatesSiblings) return records;
  return [...records, ...siblings.flatMap((sibling) => copyChanges(treatment, edited, sibling))];
}
