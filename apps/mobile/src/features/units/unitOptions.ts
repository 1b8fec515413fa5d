import type { Option } from '../../components/OptionSheet';

export const TRAINING_SYSTEMS = [
  'Guyot',
  'Double Guyot',
  'Spur-pruned cordon',
  'Vertical shoot positioning',
  'Bush vine',
  'Pergola',
  'High cordon',
  'Geneva double curtain',
  'Lyre',
  'Scott Henry',
  'Sylvoz',
  'Minimal pruning',
  'Other',
];

/** The USDA texture classes, from coarse to fine. */
export const SOIL_TEXTURES = [
  'Sand',
  'Loamy sand',
  'Sandy loam',
  'Loam',
  'Silt loam',
  'Silt',
  'Sandy clay loam',
  'Clay loam',
  'Silty clay loam',
  'Sandy clay',
  'Silty clay',
  'Clay',
];

/** The API accepts any text, so `currentValue` is offered even if `names` lacks it. */
export function createTextOptions(names: readonly string[], currentValue: string): Option<string>[] {
  return [...new Set([...names, currentValue, ''])].map((value) => ({
    value,
    label: value || 'Not recorded',
  }));
}
