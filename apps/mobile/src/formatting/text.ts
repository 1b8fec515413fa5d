import { formatNumber } from './numbers';

/** "1 unit", "4 units" */
export function formatCount(count: number, singular: string, plural = `${singular}s`): string {
  return `${formatNumber(count)} ${count === 1 ? singular : plural}`;
}

/** "a", "a and b", "a, b and c" */
export function formatList(items: readonly string[], conjunction: 'and' | 'or' = 'and'): string {
  if (items.length < 2) return items.join('');
  return [items.slice(0, -1).join(', '), items.at(-1)].join(` ${conjunction} `);
}

type OptionalText = string | false | null | undefined;

/** Joins the non-empty `parts` of a caption: "Nebbiolo · 3.2 ha". */
export function joinDetails(parts: readonly OptionalText[]): string {
  return parts.filter(Boolean).join(' · ');
}

export function joinSentences(sentences: readonly OptionalText[]): string {
  return sentences.filter(Boolean).join(' ');
}

export function capitalizeFirstLetter(text: string): string {
  return text.charAt(0).toUpperCase() + text.slice(1);
}
