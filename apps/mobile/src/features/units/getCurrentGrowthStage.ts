import type { EntityRecords, Schemas, VineyardUnit } from '../../api/types';

type CurrentGrowthStage = Omit<Schemas['GrowthStage'], 'susceptible'>;

/** Returns the server's stage, unless the unit holds an observation that the server has not processed yet. */
export function getCurrentGrowthStage(
  unit: VineyardUnit,
  snapshot: EntityRecords['riskSnapshot'] | null | undefined,
): CurrentGrowthStage {
  if (snapshot && Date.parse(snapshot.computedAt) >= Date.parse(unit.stageObservedAt))
    return snapshot.growthStage;
  const { bbchStage, shootLengthCm, stageObservedAt } = unit;
  return { bbchStage, shootLengthCm, observedAt: stageObservedAt, estimated: false };
}
