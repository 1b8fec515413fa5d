import { z } from 'zod';

import type { VineyardUnit } from '../../api/types';
import {
  createNumberSchema,
  createOptionalNumberSchema,
  PERCENT_RULE,
} from '../../components/forms/numberSchemas';
import type { Formatters } from '../../formatting/createFormatters';
import type { Coordinates } from '../../services/LocationService';

export const MAX_NAME_LENGTH = 120;
const MAX_AREA_HA = 1000;
const MIN_SPACING_M = 0.3;
const MAX_SPACING_M = 5;
const MAX_SHOOT_LENGTH_CM = 1000;
const MAX_BBCH_STAGE = 97;

/** Common plantings, chosen to be round numbers in each unit system: 2.5 × 1 m and 8 × 5 ft. */
const DEFAULT_SPACINGS = {
  metric: { rowSpacingM: 2.5, vineSpacingM: 1 },
  us: { rowSpacingM: 2.4384, vineSpacingM: 1.524 },
};

/** The fields of a unit that the form edits, in metric units. */
export type UnitFormOutput = Omit<
  VineyardUnit,
  'id' | 'farmId' | 'stationId' | 'timeZone' | 'stageObservedAt' | 'createdAt' | 'updatedAt'
>;

/** Quantities are held as typed, in the user's unit system. */
export type UnitFormValues = Record<Exclude<keyof UnitFormOutput, 'bbchStage'>, string> & {
  bbchStage: number | null;
};

const coordinatesSchema = z.object({
  lat: createNumberSchema({ isValid: (lat) => Math.abs(lat) <= 90, message: 'Enter −90 to 90' }),
  lon: createNumberSchema({ isValid: (lon) => Math.abs(lon) <= 180, message: 'Enter −180 to 180' }),
});

/** Returns null unless both texts are numbers within their range. */
export function parseCoordinates(lat: string, lon: string): Coordinates | null {
  return coordinatesSchema.safeParse({ lat, lon }).data ?? null;
}

/** A quantity whose text is unchanged keeps the exact value of `storedUnit`. */
export function createUnitFormSchema(
  { parseFieldText, formatArea, formatSpacing, formatShootLength }: Formatters,
  storedUnit: VineyardUnit | null,
): z.ZodType<UnitFormOutput, UnitFormValues> {
  const createSpacingSchema = (storedSpacingM: number | undefined): z.ZodType<number, string> =>
    createNumberSchema({
      parseText: (text) => parseFieldText('spacing', text, storedSpacingM),
      isValid: (spacingM) => spacingM >= MIN_SPACING_M && spacingM <= MAX_SPACING_M,
      message: `Enter ${formatSpacing(MIN_SPACING_M)} to ${formatSpacing(MAX_SPACING_M)}`,
    });

  return coordinatesSchema.extend({
    name: z.string().trim().min(1, 'Enter a name'),
    areaHa: createNumberSchema({
      parseText: (text) => parseFieldText('area', text, storedUnit?.areaHa),
      isValid: (areaHa) => areaHa > 0 && areaHa <= MAX_AREA_HA,
      message: `Enter more than 0, up to ${formatArea(MAX_AREA_HA)}`,
    }),
    variety: z.string().trim(),
    rowSpacingM: createSpacingSchema(storedUnit?.rowSpacingM),
    vineSpacingM: createSpacingSchema(storedUnit?.vineSpacingM),
    trainingSystem: z.string(),
    soilTexture: z.string(),
    soilPh: createOptionalNumberSchema({ isValid: (ph) => ph >= 0 && ph <= 14, message: 'Enter 0 to 14' }),
    organicMatterPct: createOptionalNumberSchema(PERCENT_RULE),
    bbchStage: z
      .number()
      .nullable()
      .pipe(z.int('Choose the stage that the vines are at').min(0).max(MAX_BBCH_STAGE)),
    shootLengthCm: createOptionalNumberSchema({
      parseText: (text) => parseFieldText('shootLength', text, storedUnit?.shootLengthCm),
      isValid: (lengthCm) => lengthCm >= 0 && lengthCm <= MAX_SHOOT_LENGTH_CM,
      message: `Enter 0 to ${formatShootLength(MAX_SHOOT_LENGTH_CM)}`,
    }).transform((lengthCm) => lengthCm ?? 0),
  });
}

/** A new unit (`unit` is null) starts with the planting layout and soil texture of `siblingUnit`. */
export function getInitialUnitValues(
  { formatFieldText, unitSystem }: Formatters,
  unit: VineyardUnit | null,
  siblingUnit?: VineyardUnit,
): UnitFormValues {
  const templateUnit = unit ?? siblingUnit;
  const { rowSpacingM, vineSpacingM } = templateUnit ?? DEFAULT_SPACINGS[unitSystem];
  return {
    name: unit?.name ?? '',
    lat: String(unit?.lat ?? ''),
    lon: String(unit?.lon ?? ''),
    areaHa: formatFieldText('area', unit?.areaHa),
    variety: unit?.variety ?? '',
    rowSpacingM: formatFieldText('spacing', rowSpacingM),
    vineSpacingM: formatFieldText('spacing', vineSpacingM),
    trainingSystem: templateUnit?.trainingSystem ?? '',
    soilTexture: templateUnit?.soilTexture ?? '',
    soilPh: String(unit?.soilPh ?? ''),
    organicMatterPct: String(unit?.organicMatterPct ?? ''),
    // No default: an unnoticed "dormant" would suppress the spray advice.
    bbchStage: unit?.bbchStage ?? null,
    shootLengthCm: formatFieldText('shootLength', unit?.shootLengthCm || null),
  };
}
