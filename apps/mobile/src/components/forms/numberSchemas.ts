import { z } from 'zod';

import { parseDecimal } from '../../formatting/numbers';

export interface NumberRule {
  isValid: (value: number) => boolean;
  /** Shown for text that is empty, is not a number or fails `isValid`: "Enter 0 to 100". */
  message: string;
  /** Converts the text to the stored unit. Defaults to `parseDecimal`. */
  parseText?: (text: string) => number | null;
}

export const PERCENT_RULE: NumberRule = {
  isValid: (value) => value >= 0 && value <= 100,
  message: 'Enter 0 to 100',
};

export function createWholeNumberRule(minValue: number, maxValue: number): NumberRule {
  return {
    isValid: (value) => Number.isInteger(value) && value >= minValue && value <= maxValue,
    message: `Enter a whole number from ${minValue} to ${maxValue}`,
  };
}

function parseNumber(
  text: string,
  { isValid, message, parseText = parseDecimal }: NumberRule,
  context: z.RefinementCtx,
): number {
  const value = parseText(text);
  if (value !== null && isValid(value)) return value;
  context.addIssue({ code: 'custom', message });
  return z.NEVER;
}

export function createNumberSchema(rule: NumberRule): z.ZodType<number, string> {
  return z.string().transform((text, context) => parseNumber(text, rule, context));
}

/** Like `createNumberSchema`, but blank text becomes null. */
export function createOptionalNumberSchema(rule: NumberRule): z.ZodType<number | null, string> {
  return z
    .string()
    .transform((text, context) => (text.trim() === '' ? null : parseNumber(text, rule, context)));
}
