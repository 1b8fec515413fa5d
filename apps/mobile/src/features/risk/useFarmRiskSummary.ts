import { useWordingContext } from '../../formatting/useWordingContext';
import { summarizeFarmRisk } from './summarizeFarmRisk';
import type { RiskOverview } from './summarizeUnitRisk';
import { useUnitRiskSummaries } from './useUnitRiskSummaries';

/** Returns null while the records are read, and for a farm without units. */
export function useFarmRiskSummary(farmId: string): RiskOverview | null {
  return summarizeFarmRisk(useUnitRiskSummaries(farmId) ?? [], useWordingContext());
}
