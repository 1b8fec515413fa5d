import { formatNumber, parseDecimal } from './numbers';

export type UnitSystem = 'metric' | 'us';

interface DisplayUnit {
  symbol: string;
  fractionDigits: number;
}

interface QuantityDefinition extends Record<UnitSystem, DisplayUnit> {
  /** usValue = metricValue * usFactor + usOffset */
  usFactor: number;
  usOffset?: number;
}

const ACRES_PER_HECTARE = 1 / 0.40468564224;
const POUNDS_PER_KILOGRAM = 1 / 0.45359237;
const GALLONS_PER_LITRE = 1 / 3.785411784;
const FLUID_OUNCES_PER_GALLON = 128;
const MILES_PER_KILOMETRE = 1 / 1.609344;

const QUANTITY_DEFINITIONS = {
  temperature: {
    metric: { symbol: '°C', fractionDigits: 0 },
    us: { symbol: '°F', fractionDigits: 0 },
    usFactor: 1.8,
    usOffset: 32,
  },
  rain: {
    metric: { symbol: 'mm', fractionDigits: 1 },
    us: { symbol: 'in', fractionDigits: 2 },
    usFactor: 1 / 25.4,
  },
  windSpeed: {
    metric: { symbol: 'km/h', fractionDigits: 0 },
    us: { symbol: 'mph', fractionDigits: 0 },
    usFactor: MILES_PER_KILOMETRE,
  },
  area: {
    metric: { symbol: 'ha', fractionDigits: 2 },
    us: { symbol: 'ac', fractionDigits: 2 },
    usFactor: ACRES_PER_HECTARE,
  },
  spacing: {
    metric: { symbol: 'm', fractionDigits: 2 },
    us: { symbol: 'ft', fractionDigits: 1 },
    usFactor: 1 / 0.3048,
  },
  shootLength: {
    metric: { symbol: 'cm', fractionDigits: 0 },
    us: { symbol: 'in', fractionDigits: 1 },
    usFactor: 1 / 2.54,
  },
  massDose: {
    metric: { symbol: 'kg/ha', fractionDigits: 3 },
    us: { symbol: 'lb/ac', fractionDigits: 2 },
    usFactor: POUNDS_PER_KILOGRAM / ACRES_PER_HECTARE,
  },
  volumeDose: {
    metric: { symbol: 'L/ha', fractionDigits: 3 },
    us: { symbol: 'fl oz/ac', fractionDigits: 1 },
    usFactor: (GALLONS_PER_LITRE * FLUID_OUNCES_PER_GALLON) / ACRES_PER_HECTARE,
  },
  mass: {
    metric: { symbol: 'kg', fractionDigits: 2 },
    us: { symbol: 'lb', fractionDigits: 2 },
    usFactor: POUNDS_PER_KILOGRAM,
  },
  volume: {
    metric: { symbol: 'L', fractionDigits: 2 },
    us: { symbol: 'gal', fractionDigits: 2 },
    usFactor: GALLONS_PER_LITRE,
  },
  distance: {
    metric: { symbol: 'km', fractionDigits: 1 },
    us: { symbol: 'mi', fractionDigits: 1 },
    usFactor: MILES_PER_KILOMETRE,
  },
} satisfies Record<string, QuantityDefinition>;

export type Quantity = keyof typeof QUANTITY_DEFINITIONS;

const FIELD_FRACTION_DIGITS: Record<UnitSystem, number> = { metric: 4, us: 2 };

export function getUnitSymbol(quantity: Quantity, unitSystem: UnitSystem): string {
  return QUANTITY_DEFINITIONS[quantity][unitSystem].symbol;
}

export function convertFromMetric(quantity: Quantity, metricValue: number, unitSystem: UnitSystem): number {
  const { usFactor, usOffset = 0 }: QuantityDefinition = QUANTITY_DEFINITIONS[quantity];
  return unitSystem === 'us' ? metricValue * usFactor + usOffset : metricValue;
}

function convertToMetric(quantity: Quantity, displayValue: number, unitSystem: UnitSystem): number {
  const { usFactor, usOffset = 0 }: QuantityDefinition = QUANTITY_DEFINITIONS[quantity];
  return unitSystem === 'us' ? (displayValue - usOffset) / usFactor : displayValue;
}

export function formatQuantity(
  quantity: Quantity,
  metricValue: number,
  unitSystem: UnitSystem,
  fractionDigits: number = QUANTITY_DEFINITIONS[quantity][unitSystem].fractionDigits,
): string {
  const displayValue = convertFromMetric(quantity, metricValue, unitSystem);
  return `${formatNumber(displayValue, fractionDigits)} ${getUnitSymbol(quantity, unitSystem)}`;
}

/** Returns the initial text of a number field: no symbol, no digit grouping, empty for no value. */
export function formatFieldText(
  quantity: Quantity,
  metricValue: number | null | undefined,
  unitSystem: UnitSystem,
): string {
  if (metricValue === null || metricValue === undefined) return '';
  const displayValue = convertFromMetric(quantity, metricValue, unitSystem);
  return String(Number(displayValue.toFixed(FIELD_FRACTION_DIGITS[unitSystem])));
}

/**
 * Returns the metric value of a number field, or null if `text` is not a number.
 *
 * If `text` still represents `storedMetricValue`, that exact value is returned, so the rounding
 * in `formatFieldText` never changes a record.
 */
export function parseFieldText(
  quantity: Quantity,
  text: string,
  unitSystem: UnitSystem,
  storedMetricValue: number | null = null,
): number | null {
  const displayValue = parseDecimal(text);
  if (displayValue === null) return null;
  const isUnchanged = displayValue === parseDecimal(formatFieldText(quantity, storedMetricValue, unitSystem));
  return isUnchanged ? storedMetricValue : convertToMetric(quantity, displayValue, unitSystem);
}
