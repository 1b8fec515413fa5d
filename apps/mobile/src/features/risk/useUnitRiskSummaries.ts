import { useMemo } from 'react';

import type { VineyardUnit } from '../../api/types';
import { compareNames } from '../../formatting/sorting';
import { useWordingContext } from '../../formatting/useWordingContext';
import { useRecords } from '../../storage/useRecords';
import { LEVEL_RANKS } from './displayLevel';
import { summarizeUnitRisk, UNASSESSED_UNIT_SUMMARY, type UnitRiskSummary } from './summarizeUnitRisk';

export interface UnitWithRisk extends UnitRiskSummary {
  unit: VineyardUnit;
}

function compareByUrgency(first: UnitWithRisk, second: UnitWithRisk): number {
  return (
    first.urgencyRank - second.urgencyRank ||
    LEVEL_RANKS[second.level] - LEVEL_RANKS[first.level] ||
    compareNames(first.unit.name, second.unit.name)
  );
}

/** Returns every unit of the farm with its risk, most urgent first; undefined until both are read. */
export function useUnitRiskSummaries(farmId: string): UnitWithRisk[] | undefined {
  const context = useWordingContext();
  const { data: units } = useRecords('unit', { farmId });
  const { data: snapshots, isPending } = useRecords('riskSnapshot', { farmId });

  return useMemo(() => {
    if (!units || isPending) return undefined;
    const snapshotsByUnitId = new Map(snapshots?.map((snapshot) => [snapshot.unitId, snapshot]));
    return units
      .map((unit) => {
        const snapshot = snapshotsByUnitId.get(unit.id);
        return { unit, ...(snapshot ? summarizeUnitRisk(snapshot, context) : UNASSESSED_UNIT_SUMMARY) };
      })
      .sort(compareByUrgency);
  }, [units, snapshots, isPending, context]);
}
