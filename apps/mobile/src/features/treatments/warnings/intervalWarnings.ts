import { isAfter, max } from 'date-fns';

import { getEarliestHarvestDate, getReEntryTime } from '../labelIntervals';
import type { TreatmentWarning, WarningContext } from './WarningContext';

/** From bunch closure to harvest, a pre-harvest interval can delay picking. */
const PRE_HARVEST_BBCH_STAGES = { first: 79, last: 89 };

export function findReEntryWarnings({
  unit,
  appliedAt,
  history,
  formatters,
}: WarningContext): TreatmentWarning[] {
  const reEntryTimes = history
    .filter((treatment) => isAfter(appliedAt, treatment.appliedAt))
    .flatMap((treatment) => getReEntryTime(treatment) ?? [])
    .filter((reEntryTime) => isAfter(reEntryTime, appliedAt));
  if (reEntryTimes.length === 0) return [];
  const message = `An earlier spray closes ${unit.name} until ${formatters.formatDateTime(max(reEntryTimes))}. Follow its label before going in.`;
  return [{ title: 'Re-entry interval still running', message }];
}

export function findPreHarvestWarnings({
  unit,
  bbchStage,
  drafts,
  formatters,
}: WarningContext): TreatmentWarning[] {
  const harvestDate = getEarliestHarvestDate(drafts);
  const isNearHarvest =
    bbchStage !== null &&
    bbchStage >= PRE_HARVEST_BBCH_STAGES.first &&
    bbchStage <= PRE_HARVEST_BBCH_STAGES.last;
  if (!harvestDate || !isNearHarvest) return [];
  return [
    {
      title: `No harvest before ${formatters.formatMonthDay(harvestDate)}`,
      message: `${unit.name} is close to harvest, and the pre-harvest interval has to pass first.`,
    },
  ];
}
