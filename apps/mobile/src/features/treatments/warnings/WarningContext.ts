import type { Treatment, VineyardUnit } from '../../../api/types';
import type { Formatters } from '../../../formatting/createFormatters';
import type { IngredientCatalogue } from '../ingredients';

export interface TreatmentWarning {
  /** Names no unit, so that the same warning on several units is shown once. */
  title: string;
  message: string;
}

/** One product on one unit, as far as the form is filled in. */
export type TreatmentDraft = Pick<
  Treatment,
  | 'appliedAt'
  | 'product'
  | 'activeIngredient'
  | 'dose'
  | 'areaHa'
  | 'targetDisease'
  | 'copperContentPct'
  | 'preHarvestDays'
>;

export interface WarningContext {
  unit: VineyardUnit;
  appliedAt: string;
  bbchStage: number | null;
  drafts: readonly TreatmentDraft[];
  /** The unit's saved treatments, except the one being edited. */
  history: readonly Treatment[];
  catalogue: IngredientCatalogue;
  formatters: Formatters;
}
