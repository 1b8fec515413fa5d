/** Collapses runs in ascending `lineNumbers`: "3–5, 9". */
export function formatLineNumbers(lineNumbers: readonly number[]): string {
  const ranges: { first: number; last: number }[] = [];
  for (const lineNumber of lineNumbers) {
    const range = ranges.at(-1);
    if (range?.last === lineNumber - 1) range.last = lineNumber;
    else ranges.push({ first: lineNumber, last: lineNumber });
  }
  return ranges.map(({ first, last }) => (first === last ? `${first}` : `${first}–${last}`)).join(', ');
}
