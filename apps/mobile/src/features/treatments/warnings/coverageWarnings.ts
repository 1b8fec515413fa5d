import type { Treatment } from '../../../api/types';
import { formatPercent } from '../../../formatting/numbers';
import { isProtectiveAgainst } from '../ingredients';
import { getProductKey } from '../productTotals';
import { isSameSpray } from './isSameSpray';
import type { TreatmentDraft, TreatmentWarning, WarningContext } from './WarningContext';

/** Allows for overlap and for rounded areas. */
const DUPLICATE_COVERAGE_PCT = 110;

function listAdjacentPasses({ history, appliedAt }: WarningContext): Treatment[] {
  return history.filter((pass) => isSameSpray(appliedAt, pass.appliedAt));
}

function computeCoveragePct(passes: readonly TreatmentDraft[], unitAreaHa: number): number {
  const areaHa = passes.reduce((sum, pass) => sum + pass.areaHa, 0);
  return Number(((100 * areaHa) / unitAreaHa).toFixed(6));
}

export function findPartialAreaWarnings(context: WarningContext): TreatmentWarning[] {
  const { unit, drafts, catalogue } = context;
  return drafts.flatMap((draft) => {
    const disease = draft.targetDisease;
    if (disease === 'other' || draft.areaHa <= 0) return [];
    const protectivePasses = listAdjacentPasses(context).filter((pass) =>
      isProtectiveAgainst(catalogue, pass, disease),
    );
    const coveragePct = computeCoveragePct([draft, ...protectivePasses], unit.areaHa);
    if (coveragePct >= catalogue.minCoveredAreaPct) return [];
    return {
      title: 'Only part of the unit',
      message:
        `This covers ${formatPercent(Math.floor(coveragePct))} of ${unit.name}. The advice counts it as protected ` +
        `once ${formatPercent(catalogue.minCoveredAreaPct)} is sprayed within two days.`,
    };
  });
}

export function findDuplicateWarnings(context: WarningContext): TreatmentWarning[] {
  const { unit, drafts, formatters } = context;
  return drafts.flatMap((draft) => {
    const passes = listAdjacentPasses(context).filter(
      (pass) => getProductKey(pass.product) === getProductKey(draft.product),
    );
    const [pass] = passes;
    if (!pass || computeCoveragePct([draft, ...passes], unit.areaHa) <= DUPLICATE_COVERAGE_PCT) return [];
    return {
      title: `${pass.product} is already logged`,
      message: `${unit.name} had it on ${formatters.formatDateTime(pass.appliedAt)}. If this is a new spray, check the label's interval between sprays.`,
    };
  });
}
