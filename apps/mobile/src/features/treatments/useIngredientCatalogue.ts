import { useRecord } from '../../storage/useRecord';
import type { IngredientCatalogue } from './ingredients';

/** Returns null while loading and before the first sync. */
export function useIngredientCatalogue(): IngredientCatalogue | null {
  return useRecord('ingredientCatalogue', 'current').data ?? null;
}
