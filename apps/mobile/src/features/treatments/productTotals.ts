import type { Treatment } from '../../api/types';
import { compareNames } from '../../formatting/sorting';

type ProductUse = Pick<Treatment, 'product' | 'dose' | 'doseUnit' | 'areaHa'>;

export interface ProductTotal extends Pick<Treatment, 'product' | 'doseUnit'> {
  /** Kilograms for "kg/ha", litres for "L/ha". */
  amount: number;
  treatmentCount: number;
}

/** Product names that differ only in case or spacing have the same key. */
export function getProductKey(product: string): string {
  return product.trim().replace(/\s+/g, ' ').toLowerCase();
}

export function computeProductAmount({ dose, areaHa }: Pick<Treatment, 'dose' | 'areaHa'>): number {
  return dose * areaHa;
}

/** Returns one total per product and dose unit, sorted by product. Kilograms and litres stay separate. */
export function computeProductTotals(treatments: readonly ProductUse[]): ProductTotal[] {
  const totals = new Map<string, ProductTotal>();
  for (const treatment of treatments) {
    const { product, doseUnit } = treatment;
    const key = `${doseUnit} ${getProductKey(product)}`;
    const total = totals.get(key) ?? { product, doseUnit, amount: 0, treatmentCount: 0 };
    total.amount += computeProductAmount(treatment);
    total.treatmentCount += 1;
    totals.set(key, total);
  }
  return [...totals.values()].sort((first, second) => compareNames(first.product, second.product));
}
