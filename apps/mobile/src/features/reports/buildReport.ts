import { endOfDay, parseISO } from 'date-fns';

import type { EntityRecords, Farm, Scouting, Treatment, VineyardUnit } from '../../api/types';
import { getEpochMs } from '../../formatting/dates';
import type { Disease } from '../../formatting/diseases';
import { sortByName } from '../../formatting/sorting';
import { computeSeasonCopperKgHa, isCopperContentMissing } from '../treatments/copperTotals';
import { getSeasonYear } from '../treatments/getSeasonYear';
import type { IngredientCatalogue } from '../treatments/ingredients';
import { getEarliestHarvestDate } from '../treatments/labelIntervals';
import { createRangePredicate, type DateRange } from './dateRanges';
import type { ReportRecords } from './loadReportRecords';
import { computeRiskDays, type RiskDays } from './riskDays';

export type WithUnit<Entry> = Entry & { unit: VineyardUnit };

export interface InfectionCounts {
  disease: Disease;
  infectionCount: number;
  blockedCount: number;
  curedCount: number;
}

/** Legal limits count the whole season in which the range ends, however short the range is. */
export interface SeasonLimits {
  unit: VineyardUnit;
  seasonCopperKgHa: number;
  periodCopperKgHa: number;
  missingCopperContentCount: number;
  earliestHarvestDate: Date | null;
  missingPreHarvestCount: number;
}

export interface Report {
  farm: Farm;
  units: VineyardUnit[];
  range: DateRange;
  catalogue: IngredientCatalogue | null;
  riskDays: RiskDays;
  infectionCounts: InfectionCounts[];
  /** Oldest first. */
  treatments: WithUnit<Treatment>[];
  scoutings: WithUnit<Scouting>[];
  seasonLimits: SeasonLimits[];
}

/** Returns `entries` with their units, oldest first and then by id. */
export function attachUnits<Entry extends Treatment | Scouting>(
  entries: readonly Entry[],
  units: readonly VineyardUnit[],
): WithUnit<Entry>[] {
  const unitsById = new Map(units.map((unit) => [unit.id, unit]));
  return entries
    .map((entry) => ({ entry, epochMs: getEpochMs('appliedAt' in entry ? entry.appliedAt : entry.date) }))
    .sort((first, second) => first.epochMs - second.epochMs || (first.entry.id < second.entry.id ? -1 : 1))
    .flatMap(({ entry }) => {
      const unit = unitsById.get(entry.unitId);
      return unit ? [{ ...entry, unit }] : [];
    });
}

/** A blocked event counts although its stage never passes `in_progress`. */
function hasOccurred({ stage, outcome }: EntityRecords['infectionEvent']): boolean {
  if (outcome !== null) return outcome !== 'cancelled';
  return stage !== 'forecast' && stage !== 'in_progress';
}

function countInfections(
  events: readonly EntityRecords['infectionEvent'][],
  disease: Disease,
): InfectionCounts {
  const occurredEvents = events.filter((event) => event.disease === disease && hasOccurred(event));
  return {
    disease,
    infectionCount: occurredEvents.length,
    blockedCount: occurredEvents.filter((event) => event.outcome === 'blocked').length,
    curedCount: occurredEvents.filter((event) => event.outcome === 'cured').length,
  };
}

function groupByUnitId(treatments: readonly Treatment[]): Map<string, Treatment[]> {
  const treatmentsByUnitId = new Map<string, Treatment[]>(treatments.map(({ unitId }) => [unitId, []]));
  for (const treatment of treatments) treatmentsByUnitId.get(treatment.unitId)?.push(treatment);
  return treatmentsByUnitId;
}

function computeSeasonLimits(
  unit: VineyardUnit,
  unitTreatments: readonly Treatment[],
  catalogue: IngredientCatalogue | null,
  range: DateRange,
): SeasonLimits {
  const rangeEnd = endOfDay(parseISO(range.to)).toISOString();
  const seasonYear = getSeasonYear(rangeEnd, unit.lat);
  const seasonTreatments = unitTreatments.filter(
    ({ appliedAt }) => getSeasonYear(appliedAt, unit.lat) === seasonYear,
  );
  return {
    unit,
    seasonCopperKgHa: computeSeasonCopperKgHa(unitTreatments, unit, rangeEnd),
    periodCopperKgHa: computeSeasonCopperKgHa(unitTreatments, unit, rangeEnd, catalogue?.copperPeriodYears),
    missingCopperContentCount: seasonTreatments.filter(
      (treatment) => catalogue && isCopperContentMissing(catalogue, treatment),
    ).length,
    earliestHarvestDate: getEarliestHarvestDate(seasonTreatments),
    missingPreHarvestCount: seasonTreatments.filter((treatment) => treatment.preHarvestDays === null).length,
  };
}

export function buildReport(records: ReportRecords, range: DateRange): Report {
  const { farm, catalogue } = records;
  const units = sortByName(records.units);
  const treatmentsByUnitId = groupByUnitId(records.treatments);
  const isInRange = createRangePredicate(range);
  const events = records.infectionEvents.filter((event) => isInRange(event.infectedAt));
  const treatments = records.treatments.filter((treatment) => isInRange(treatment.appliedAt));
  const scoutings = records.scoutings.filter((scouting) => isInRange(scouting.date));
  return {
    farm,
    units,
    range,
    catalogue,
    riskDays: computeRiskDays(records.riskSummaries, farm.monitoredDiseases, range),
    infectionCounts: farm.monitoredDiseases.map((disease) => countInfections(events, disease)),
    treatments: attachUnits(treatments, units),
    scoutings: attachUnits(scoutings, units),
    seasonLimits: units.map((unit) =>
      computeSeasonLimits(unit, treatmentsByUnitId.get(unit.id) ?? [], catalogue, range),
    ),
  };
}
