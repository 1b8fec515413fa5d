import { isEqual, isFuture } from 'date-fns';
import { z } from 'zod';

import { parseDate } from '../../formatting/dates';
import { DISEASES, getDiseaseLabel } from '../../formatting/diseases';

export const EARLIEST_ENTRY_DATE = new Date('2000-01-01T00:00:00Z');

export const diseaseSchema = z.enum([...DISEASES, 'other']);

export const DISEASE_OPTIONS = diseaseSchema.options.map((value) => ({
  value,
  label: getDiseaseLabel(value),
}));

export const notesSchema = z.string().trim().max(4000, 'Use at most 4,000 characters');

/** `storedDate` is always valid, because another device's clock may be ahead of this one. */
export function createPastDateSchema(storedDate: string | undefined): z.ZodDate {
  return z
    .date()
    .min(EARLIEST_ENTRY_DATE, 'Choose a date from 2000 onwards')
    .refine(
      (date) => !isFuture(date) || (storedDate !== undefined && isEqual(date, parseDate(storedDate))),
      'This is in the future',
    );
}
