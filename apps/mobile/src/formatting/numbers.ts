const DECIMAL_PATTERN = /^[-+]?(\d+\.?\d*|\.\d+)$/;

// Constructing an Intl.NumberFormat is a native call on Hermes, too slow to repeat per list row.
const numberFormatsByDigits = new Map<number, Intl.NumberFormat>();

function getNumberFormat(maximumFractionDigits: number): Intl.NumberFormat {
  const numberFormat =
    numberFormatsByDigits.get(maximumFractionDigits) ??
    new Intl.NumberFormat('en-US', { maximumFractionDigits });
  numberFormatsByDigits.set(maximumFractionDigits, numberFormat);
  return numberFormat;
}

/** Rounds `value`, groups thousands, and omits trailing zeros and the sign of a negative zero. */
export function formatNumber(value: number, maximumFractionDigits = 0): string {
  const text = getNumberFormat(maximumFractionDigits).format(value);
  return text === '-0' ? '0' : text;
}

export function formatPercent(percent: number, maximumFractionDigits = 0): string {
  return `${formatNumber(percent, maximumFractionDigits)}%`;
}

/** Replaces a decimal comma and a Unicode minus sign with the characters that `Number` accepts. */
export function normalizeNumberText(text: string): string {
  return text.replace(',', '.').replace('−', '-');
}

/** Parses typed text with a decimal point or a decimal comma. Returns null for anything else. */
export function parseDecimal(text: string): number | null {
  const normalizedText = normalizeNumberText(text.trim());
  return DECIMAL_PATTERN.test(normalizedText) ? Number(normalizedText) : null;
}
