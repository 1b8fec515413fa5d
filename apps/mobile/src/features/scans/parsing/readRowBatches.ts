import Papa from 'papaparse';

import type { Header } from './findHeader';

const BATCH_CHARACTER_COUNT = 65_536;

export interface CsvRow {
  lineNumber: number;
  cells: string[];
  hasQuoteError: boolean;
}

interface RowBatch {
  rows: CsvRow[];
  /** Share of the text that has been read, from 0 to 1. */
  progress: number;
}

function countLineBreaks(cells: string[]): number {
  return cells.reduce(
    (count, cell) => (cell.includes('\n') ? count + cell.split('\n').length - 1 : count),
    0,
  );
}

/** Parses whole rows from `offset`, covering at least `minLength` characters or the rest of `text`. */
function parseSlice(
  text: string,
  offset: number,
  minLength: number,
  delimiter: string,
): Papa.ParseResult<string[]> & { endOffset: number } {
  const lineBreakIndex = text.indexOf('\n', offset + minLength);
  const endOffset = lineBreakIndex === -1 ? text.length : lineBreakIndex;
  const result = Papa.parse<string[]>(text.slice(offset, endOffset), { delimiter, newline: '\n' });
  const endsInsideQuotes = result.errors.some((error) => error.code === 'MissingQuotes');
  if (endsInsideQuotes && endOffset < text.length) return parseSlice(text, offset, 2 * minLength, delimiter);
  return { ...result, endOffset };
}

export function* readRowBatches(text: string, header: Header): Generator<RowBatch> {
  let offset = header.bodyOffset;
  let lineNumber = header.lineNumber + 1;
  while (offset < text.length) {
    const { data, errors, endOffset } = parseSlice(text, offset, BATCH_CHARACTER_COUNT, header.delimiter);
    const errorRowIndexes = new Set(errors.map((error) => error.row));
    const rows: CsvRow[] = [];
    for (const [rowIndex, cells] of data.entries()) {
      rows.push({ lineNumber, cells, hasQuoteError: errorRowIndexes.has(rowIndex) });
      lineNumber += 1 + countLineBreaks(cells);
    }
    offset = endOffset + 1;
    yield { rows, progress: endOffset / text.length };
  }
}
