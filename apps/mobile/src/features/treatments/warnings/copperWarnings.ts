import { computeSeasonCopperKgHa } from '../copperTotals';
import type { TreatmentWarning, WarningContext } from './WarningContext';

export function findCopperWarnings(context: WarningContext): TreatmentWarning[] {
  const { unit, appliedAt, drafts, history, catalogue, formatters } = context;
  if (!drafts.some((draft) => draft.copperContentPct)) return [];

  const { copperAnnualLimitKgHa, copperPeriodLimitKgHa, copperPeriodYears } = catalogue;
  const formatCopper = (copperKgHa: number): string => formatters.formatQuantity('massDose', copperKgHa, 2);
  const treatments = [...history, ...drafts];

  const periodKgHa = computeSeasonCopperKgHa(treatments, unit, appliedAt, copperPeriodYears);
  if (periodKgHa > copperPeriodLimitKgHa) {
    const message = `${unit.name} reaches ${formatCopper(periodKgHa)}. The EU allows ${formatCopper(copperPeriodLimitKgHa)}.`;
    return [{ title: `Over the ${copperPeriodYears}-year copper limit`, message }];
  }

  const seasonKgHa = computeSeasonCopperKgHa(treatments, unit, appliedAt);
  if (seasonKgHa > copperAnnualLimitKgHa) {
    const message = `${unit.name} reaches ${formatCopper(seasonKgHa)}. The EU allows ${formatCopper(copperAnnualLimitKgHa)} a year on average.`;
    return [{ title: 'High copper total this season', message }];
  }
  return [];
}
