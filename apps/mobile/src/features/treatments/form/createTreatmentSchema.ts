import type { UseFormReturn } from 'react-hook-form';
import { z } from 'zod';

import {
  createNumberSchema,
  createOptionalNumberSchema,
  createWholeNumberRule,
  PERCENT_RULE,
} from '../../../components/forms/numberSchemas';
import { createPastDateSchema, diseaseSchema, notesSchema } from '../../log/logEntrySchemas';
import {
  formatAreaLimit,
  listSelectedUnits,
  parseDose,
  parseTreatedArea,
  type TreatmentFormContext,
  type TreatmentFormValues,
} from './treatmentFormValues';

const MAX_DOSE = 10_000;
/** Runs a cross-field check even if other fields are invalid, so that all errors show at once. */
const ALWAYS_CHECKED = { when: () => true };

function createTextSchema(maxLength: number): z.ZodString {
  return z.string().trim().max(maxLength, `Use at most ${maxLength} characters`);
}

export const protectionDaysSchema = createNumberSchema(createWholeNumberRule(0, 60));
export const preHarvestDaysSchema = createOptionalNumberSchema(createWholeNumberRule(0, 365));

function createProductSchema({ formatters }: TreatmentFormContext) {
  return z
    .object({
      product: createTextSchema(120).min(1, 'Enter the product name'),
      activeIngredient: createTextSchema(200),
      dose: z.string(),
      doseUnit: z.enum(['kg/ha', 'L/ha']),
      storedDose: z.number().nullable(),
      targetDisease: diseaseSchema,
      protectionDays: protectionDaysSchema,
      authorisationNumber: createTextSchema(60),
      copperContentPct: createOptionalNumberSchema(PERCENT_RULE),
      reEntryHours: createOptionalNumberSchema(createWholeNumberRule(0, 1000)),
      preHarvestDays: preHarvestDaysSchema,
    })
    .refine((values) => parseDose(values, formatters) > 0, {
      ...ALWAYS_CHECKED,
      path: ['dose'],
      message: 'Enter a dose above 0',
    })
    .refine((values) => parseDose(values, formatters) <= MAX_DOSE, {
      path: ['dose'],
      message: 'This dose is too large',
    })
    .transform(({ storedDose, ...values }) => ({
      ...values,
      dose: parseDose({ ...values, storedDose }, formatters),
    }));
}

export function createTreatmentSchema(context: TreatmentFormContext) {
  const { treatment, formatters } = context;

  function checkTreatedAreas(
    values: Pick<TreatmentFormValues, 'unitIds' | 'areas'>,
    refinement: z.RefinementCtx,
  ): void {
    for (const unit of listSelectedUnits(context, values.unitIds)) {
      const areaHa = parseTreatedArea(context, values.areas, unit);
      const path = ['areas', unit.id];
      // A treatment that was saved before its unit was reduced stays editable.
      const isStoredArea = treatment?.unitId === unit.id && treatment.areaHa === areaHa;
      if (areaHa <= 0) {
        refinement.addIssue({ code: 'custom', path, message: 'Enter an area above 0' });
      } else if (areaHa > unit.areaHa && !isStoredArea) {
        refinement.addIssue({
          code: 'custom',
          path,
          message: `The unit has only ${formatAreaLimit(unit, formatters)}`,
        });
      }
    }
  }

  return z
    .object({
      unitIds: z.array(z.string()).min(1, 'Choose a unit'),
      areas: z.record(z.string(), z.string()),
      bbchStages: z.record(z.string(), z.number().nullable()),
      appliedAt: createPastDateSchema(treatment?.appliedAt),
      products: z.array(createProductSchema(context)),
      operator: createTextSchema(120),
      notes: notesSchema,
      updatesSiblings: z.boolean(),
    })
    .superRefine(checkTreatedAreas, ALWAYS_CHECKED);
}

export type ValidTreatmentValues = z.output<ReturnType<typeof createTreatmentSchema>>;

/** Props of every section of the treatment form. */
export interface TreatmentSectionProps {
  form: UseFormReturn<TreatmentFormValues, unknown, ValidTreatmentValues>;
  context: TreatmentFormContext;
}

export interface ProductSectionProps extends TreatmentSectionProps {
  /** Index into `products`. */
  index: number;
}
