import type { Formatters } from '../../formatting/createFormatters';
import { formatCount, joinSentences } from '../../formatting/text';
import type { IngredientCatalogue } from '../treatments/ingredients';
import type { SeasonLimits } from './buildReport';
import type { ReportSection } from './ReportSection';

export function describeCopper(
  seasonLimits: readonly SeasonLimits[],
  { copperAnnualLimitKgHa, copperPeriodLimitKgHa, copperPeriodYears }: IngredientCatalogue,
  { formatDose }: Formatters,
): ReportSection {
  const formatCopper = (kgHa: number): string => formatDose(kgHa, 'kg/ha');
  return {
    title: 'Copper',
    caption: 'Whole season',
    emptyText: 'No copper was logged.',
    rows: seasonLimits
      .filter((limits) => limits.periodCopperKgHa > 0 || limits.missingCopperContentCount > 0)
      .map(({ unit, seasonCopperKgHa, periodCopperKgHa, missingCopperContentCount }) => ({
        label: unit.name,
        value: `${formatCopper(seasonCopperKgHa)} of ${formatCopper(copperAnnualLimitKgHa)}`,
        limitUsedPct: (100 * seasonCopperKgHa) / copperAnnualLimitKgHa,
        detail: `${formatCopper(periodCopperKgHa)} in ${copperPeriodYears} years; the EU limit is ${formatCopper(copperPeriodLimitKgHa)}`,
        warning: joinSentences([
          periodCopperKgHa > copperPeriodLimitKgHa && 'Over the EU limit.',
          seasonCopperKgHa > copperAnnualLimitKgHa && 'Over the yearly average that the limit allows.',
          missingCopperContentCount > 0 &&
            `Leaves out ${formatCount(missingCopperContentCount, 'treatment')} with no copper content recorded.`,
        ]),
      })),
  };
}

export function describeHarvest(
  seasonLimits: readonly SeasonLimits[],
  { formatDate }: Formatters,
): ReportSection {
  return {
    title: 'Earliest harvest',
    caption: 'Whole season',
    emptyText: 'No treatment holds the harvest back.',
    rows: seasonLimits
      .filter((limits) => limits.earliestHarvestDate !== null || limits.missingPreHarvestCount > 0)
      .map(({ unit, earliestHarvestDate, missingPreHarvestCount }) => ({
        label: unit.name,
        value: earliestHarvestDate ? `Not before ${formatDate(earliestHarvestDate)}` : 'Unknown',
        warning:
          missingPreHarvestCount > 0
            ? `Check the label: no pre-harvest interval is recorded for ${formatCount(missingPreHarvestCount, 'treatment')}.`
            : undefined,
      })),
  };
}
