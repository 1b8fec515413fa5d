import { createDateFormatters, type DateFormatters } from './dates';
import {
  convertFromMetric,
  formatFieldText,
  formatQuantity,
  getUnitSymbol,
  parseFieldText,
  type Quantity,
  type UnitSystem,
} from './quantities';

export type DoseUnit = 'kg/ha' | 'L/ha';

/** The quantity of a dose, and of the total amount (dose times area), for each stored dose unit. */
export const DOSE_QUANTITIES = {
  'kg/ha': { dose: 'massDose', amount: 'mass' },
  'L/ha': { dose: 'volumeDose', amount: 'volume' },
} as const satisfies Record<DoseUnit, Record<string, Quantity>>;

/** From this total, metric rain is shown in whole millimetres. */
const WHOLE_RAIN_THRESHOLD_MM = 10;

/** Every value passed in is metric; the text is in `unitSystem`. */
export interface Formatters extends DateFormatters {
  unitSystem: UnitSystem;
  formatQuantity: (quantity: Quantity, metricValue: number, fractionDigits?: number) => string;
  formatTemperature: (temperatureC: number) => string;
  formatRain: (rainMm: number) => string;
  formatWindSpeed: (speedKmh: number) => string;
  formatArea: (areaHa: number) => string;
  formatSpacing: (spacingM: number) => string;
  formatShootLength: (lengthCm: number) => string;
  formatDistance: (distanceKm: number) => string;
  formatDose: (dose: number, doseUnit: DoseUnit) => string;
  /** `amount` is in kilograms for "kg/ha" and in litres for "L/ha". */
  formatAmount: (amount: number, doseUnit: DoseUnit) => string;
  getUnitSymbol: (quantity: Quantity) => string;
  convertFromMetric: (quantity: Quantity, metricValue: number) => number;
  formatFieldText: (quantity: Quantity, metricValue: number | null | undefined) => string;
  parseFieldText: (quantity: Quantity, text: string, storedMetricValue?: number | null) => number | null;
}

export function createFormatters(unitSystem: UnitSystem): Formatters {
  const createFormatter = (quantity: Quantity) => (metricValue: number) =>
    formatQuantity(quantity, metricValue, unitSystem);

  return {
    ...createDateFormatters(unitSystem),
    unitSystem,
    formatQuantity: (quantity, metricValue, fractionDigits) =>
      formatQuantity(quantity, metricValue, unitSystem, fractionDigits),
    formatTemperature: createFormatter('temperature'),
    formatRain: (rainMm) => {
      const isWhole = unitSystem === 'metric' && rainMm >= WHOLE_RAIN_THRESHOLD_MM;
      return formatQuantity('rain', rainMm, unitSystem, isWhole ? 0 : undefined);
    },
    formatWindSpeed: createFormatter('windSpeed'),
    formatArea: createFormatter('area'),
    formatSpacing: createFormatter('spacing'),
    formatShootLength: createFormatter('shootLength'),
    formatDistance: createFormatter('distance'),
    formatDose: (dose, doseUnit) => formatQuantity(DOSE_QUANTITIES[doseUnit].dose, dose, unitSystem),
    formatAmount: (amount, doseUnit) => formatQuantity(DOSE_QUANTITIES[doseUnit].amount, amount, unitSystem),
    getUnitSymbol: (quantity) => getUnitSymbol(quantity, unitSystem),
    convertFromMetric: (quantity, value) => convertFromMetric(quantity, value, unitSystem),
    formatFieldText: (quantity, value) => formatFieldText(quantity, value, unitSystem),
    parseFieldText: (quantity, text, storedMetricValue) =>
      parseFieldText(quantity, text, unitSystem, storedMetricValue),
  };
}
