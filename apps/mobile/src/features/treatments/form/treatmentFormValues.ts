import { startOfMinute } from 'date-fns';

import type { Treatment, VineyardUnit } from '../../../api/types';
import { DOSE_QUANTITIES, type DoseUnit, type Formatters } from '../../../formatting/createFormatters';
import type { DiseaseTarget } from '../../../formatting/diseases';

const DEFAULT_PROTECTION_DAYS = 10;

/** Numbers are the typed text, in the user's unit system. */
export interface ProductValues {
  product: string;
  activeIngredient: string;
  dose: string;
  doseUnit: DoseUnit;
  /** The metric dose that `dose` was filled from. It is saved exactly while the text is unchanged. */
  storedDose: number | null;
  targetDisease: DiseaseTarget;
  protectionDays: string;
  authorisationNumber: string;
  copperContentPct: string;
  reEntryHours: string;
  preHarvestDays: string;
}

export interface TreatmentFormValues {
  unitIds: string[];
  /** Keyed by unit id, with an entry for every unit of the farm. */
  areas: Record<string, string>;
  bbchStages: Record<string, number | null>;
  appliedAt: Date;
  products: ProductValues[];
  operator: string;
  notes: string;
  /** Copies an edit to the other records of the same application. */
  updatesSiblings: boolean;
}

export interface TreatmentFormContext {
  farmId: string;
  units: readonly VineyardUnit[];
  /** The record being edited. */
  treatment: Treatment | null;
  /** The disease of the advice that opened the form. */
  requestedDisease?: DiseaseTarget;
  formatters: Formatters;
}

export function createBlankProductValues(targetDisease: DiseaseTarget = 'downy_mildew'): ProductValues {
  return {
    product: '',
    activeIngredient: '',
    dose: '',
    doseUnit: 'kg/ha',
    storedDose: null,
    targetDisease,
    protectionDays: String(DEFAULT_PROTECTION_DAYS),
    authorisationNumber: '',
    copperContentPct: '',
    reEntryHours: '',
    preHarvestDays: '',
  };
}

export function createProductValues(treatment: Treatment, formatters: Formatters): ProductValues {
  return {
    product: treatment.product,
    activeIngredient: treatment.activeIngredient,
    dose: formatters.formatFieldText(DOSE_QUANTITIES[treatment.doseUnit].dose, treatment.dose),
    doseUnit: treatment.doseUnit,
    storedDose: treatment.dose,
    targetDisease: treatment.targetDisease,
    protectionDays: String(treatment.protectionDays),
    authorisationNumber: treatment.authorisationNumber,
    copperContentPct: String(treatment.copperContentPct ?? ''),
    reEntryHours: String(treatment.reEntryHours ?? ''),
    preHarvestDays: String(treatment.preHarvestDays ?? ''),
  };
}

interface NewTreatmentDefaults {
  unitId: string | undefined;
  operator: string;
  currentBbchStages: Record<string, number>;
}

export function createTreatmentFormValues(
  { units, treatment, requestedDisease, formatters }: TreatmentFormContext,
  { unitId, operator, currentBbchStages }: NewTreatmentDefaults,
): TreatmentFormValues {
  const areas = Object.fromEntries(
    units.map((unit) => [unit.id, formatters.formatFieldText('area', unit.areaHa)]),
  );
  if (!treatment) {
    return {
      unitIds: unitId ? [unitId] : [],
      areas,
      bbchStages: currentBbchStages,
      appliedAt: startOfMinute(new Date()),
      products: [createBlankProductValues(requestedDisease)],
      operator,
      notes: '',
      updatesSiblings: false,
    };
  }
  return {
    unitIds: [treatment.unitId],
    areas: { ...areas, [treatment.unitId]: formatters.formatFieldText('area', treatment.areaHa) },
    bbchStages: Object.fromEntries(units.map((unit) => [unit.id, treatment.bbchStage])),
    appliedAt: new Date(treatment.appliedAt),
    products: [createProductValues(treatment, formatters)],
    operator: treatment.operator,
    notes: treatment.notes,
    updatesSiblings: false,
  };
}

export function listSelectedUnits(
  { units }: TreatmentFormContext,
  unitIds: readonly string[],
): VineyardUnit[] {
  return units.filter((unit) => unitIds.includes(unit.id));
}

/** Returns the metric dose, or 0 if the text is not a number. */
export function parseDose(
  { dose, doseUnit, storedDose }: Pick<ProductValues, 'dose' | 'doseUnit' | 'storedDose'>,
  formatters: Formatters,
): number {
  return formatters.parseFieldText(DOSE_QUANTITIES[doseUnit].dose, dose, storedDose) ?? 0;
}

/** Returns hectares, or 0 if the text is not a number. The stored area and the whole unit convert exactly. */
export function parseTreatedArea(
  { treatment, formatters }: TreatmentFormContext,
  areas: TreatmentFormValues['areas'],
  unit: VineyardUnit,
): number {
  const text = areas[unit.id] ?? '';
  const isUnchanged =
    treatment?.unitId === unit.id && text === formatters.formatFieldText('area', treatment.areaHa);
  return formatters.parseFieldText('area', text, isUnchanged ? treatment.areaHa : unit.areaHa) ?? 0;
}

/** The unit's area with the precision of the area field: "3.256 ha". */
export function formatAreaLimit(unit: VineyardUnit, formatters: Formatters): string {
  return `${formatters.formatFieldText('area', unit.areaHa)} ${formatters.getUnitSymbol('area')}`;
}
