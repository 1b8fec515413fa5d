import { startOfDay, startOfToday } from 'date-fns';
import { z } from 'zod';

import type { Scouting } from '../../api/types';
import { createNumberSchema, PERCENT_RULE } from '../../components/forms/numberSchemas';
import { formatIsoDate, parseDate } from '../../formatting/dates';
import type { DiseaseTarget } from '../../formatting/diseases';
import { createPastDateSchema, diseaseSchema, notesSchema } from '../log/logEntrySchemas';

export const MAX_PHOTO_COUNT = 3;

const percentSchema = createNumberSchema(PERCENT_RULE);

export interface ScoutingFormValues {
  unitId: string;
  date: Date;
  disease: DiseaseTarget;
  /** It has no default, because "No" clears the infections that were due. */
  symptoms: boolean | null;
  incidencePct: string;
  severityPct: string;
  bbchStage: number | null;
  photoUrls: string[];
  notes: string;
}

export type ValidScoutingValues = Pick<Scouting, keyof ScoutingFormValues>;

export function createScoutingFormValues(
  scouting: Scouting | null,
  unitId = '',
  disease: DiseaseTarget = 'downy_mildew',
): ScoutingFormValues {
  return {
    unitId: scouting?.unitId ?? unitId,
    date: scouting ? parseDate(scouting.date) : startOfToday(),
    disease: scouting?.disease ?? disease,
    symptoms: scouting?.symptoms ?? null,
    incidencePct: scouting?.symptoms ? String(scouting.incidencePct) : '',
    severityPct: scouting?.symptoms ? String(scouting.severityPct) : '',
    bbchStage: scouting?.bbchStage ?? null,
    photoUrls: scouting?.photoUrls ?? [],
    notes: scouting?.notes ?? '',
  };
}

function checkPercentages(values: ScoutingFormValues, refinement: z.RefinementCtx): void {
  for (const field of ['incidencePct', 'severityPct'] as const) {
    if (values.symptoms && !percentSchema.safeParse(values[field]).success) {
      refinement.addIssue({ code: 'custom', path: [field], message: PERCENT_RULE.message });
    }
  }
}

/** Without symptoms, incidence and severity are 0 whatever was typed. */
export function createScoutingSchema(
  scouting: Scouting | null,
): z.ZodType<ValidScoutingValues, ScoutingFormValues> {
  return z
    .object({
      unitId: z.string().min(1, 'Choose a unit'),
      date: z
        .date()
        .transform((date) => startOfDay(date))
        .pipe(createPastDateSchema(scouting?.date)),
      disease: diseaseSchema,
      symptoms: z
        .boolean()
        .nullable()
        .refine((symptoms): boolean => symptoms !== null, 'Choose Yes or No'),
      incidencePct: z.string(),
      severityPct: z.string(),
      bbchStage: z.number().nullable(),
      photoUrls: z.array(z.string()).max(MAX_PHOTO_COUNT),
      notes: notesSchema,
    })
    .superRefine(checkPercentages)
    .transform((values) => ({
      ...values,
      date: formatIsoDate(values.date),
      symptoms: values.symptoms === true,
      incidencePct: values.symptoms ? percentSchema.parse(values.incidencePct) : 0,
      severityPct: values.symptoms ? percentSchema.parse(values.severityPct) : 0,
    }));
}
