import { useSettingsStore } from '../stores/useSettingsStore';
import { createFormatters, type Formatters } from './createFormatters';
import type { UnitSystem } from './quantities';

const FORMATTERS: Record<UnitSystem, Formatters> = {
  metric: createFormatters('metric'),
  us: createFormatters('us'),
};

/** Returns the formatters for the user's units of measure. The object's identity is stable. */
export function useFormatters(): Formatters {
  return FORMATTERS[useSettingsStore((state) => state.unitSystem)];
}
