import type { VineyardUnit } from '../../api/types';
import type { UnitFormOutput } from './unitFormSchema';

/** Dates the growth stage `now` only if the stage or the shoot length changed. */
export function applyUnitChanges(unit: VineyardUnit, values: UnitFormOutput, now: Date): VineyardUnit {
  const isStageChanged = values.bbchStage !== unit.bbchStage || values.shootLengthCm !== unit.shootLengthCm;
  return { ...unit, ...values, stageObservedAt: isStageChanged ? now.toISOString() : unit.stageObservedAt };
}

export function createUnit(id: string, farmId: string, values: UnitFormOutput, now: Date): VineyardUnit {
  const timestamp = now.toISOString();
  return {
    ...values,
    id,
    farmId,
    stationId: null,
    // The server replaces the device's time zone with that of the coordinates.
    timeZone: Intl.DateTimeFormat().resolvedOptions().timeZone,
    stageObservedAt: timestamp,
    createdAt: timestamp,
    updatedAt: timestamp,
  };
}
