import { z } from 'zod';

import { createNumberSchema, createWholeNumberRule } from '../../components/forms/numberSchemas';

const nameSchema = z.string().trim().max(120, 'Use at most 120 characters');

export const stationLinkSchema = z.object({
  externalId: z
    .string()
    .trim()
    .min(1, 'Enter an ID for the station')
    .max(64, 'Use at most 64 characters')
    .regex(/^[A-Za-z0-9][\w.:-]*$/, 'Start with a letter or digit, and use only letters, digits and - _ . :'),
  name: nameSchema,
  unitIds: z.array(z.string()).min(1, 'Choose at least one unit'),
});

export const stationSettingsSchema = z.object({
  name: nameSchema.min(1, 'Enter a name'),
  unitIds: z.array(z.string()),
  preferredRainGauge: z.enum(['bucket', 'piezo']),
  leafWetnessScale: z.enum(['percent', 'davis']),
  leafWetThresholdPct: createNumberSchema(createWholeNumberRule(1, 100)),
});
