import { createTimestampParser } from './createTimestampParser';
import { normalizeTitle, type Header } from './findHeader';
import { parseCells } from './parseCells';
import { readRowBatches, type CsvRow } from './readRowBatches';
import type { Sample, SampleOrigin, ScanFileError, Steps } from './types';

interface SampleTable {
  samples: Sample[];
  errors: ScanFileError[];
}

function isBlankCell(cell: string): boolean {
  return cell.trim() === '';
}

/** A blank row, a comment, or the header of a file that was appended. */
function isSkippedRow({ cells }: CsvRow, header: Header): boolean {
  const isRepeatedHeader = header.titles.every(
    (title, index) => normalizeTitle(cells[index] ?? '') === title,
  );
  return isRepeatedHeader || cells.every(isBlankCell) || /^#\s/.test(cells[0] ?? '');
}

function findStructureProblem({ cells, hasQuoteError }: CsvRow, header: Header): string | null {
  if (hasQuoteError) return 'A quotation mark is not closed.';
  if (cells.length <= header.titles.length || cells.slice(header.titles.length).every(isBlankCell))
    return null;
  const problem = `This row has ${cells.length} values but the header has ${header.titles.length} columns.`;
  if (header.delimiter !== ',') return problem;
  return `${problem} If the numbers use decimal commas, save the file with semicolons between columns.`;
}

function isSameOrigin(first: SampleOrigin, second: SampleOrigin): boolean {
  return first.timestamp === second.timestamp && first.lat === second.lat && first.lon === second.lon;
}

function getOrCreateSample(samples: Map<string, Sample>, origin: SampleOrigin, lineNumber: number): Sample {
  const key = `${origin.timestamp.dayFirst || origin.timestamp.monthFirst}|${origin.lat}|${origin.lon}`;
  const sample = samples.get(key) ?? { ...origin, firstLineNumber: lineNumber, bands: [] };
  samples.set(key, sample);
  return sample;
}

/** Groups the rows below `header` into samples. Reflectance stays in the file's scale. */
export function* readSamples(text: string, header: Header): Steps<SampleTable> {
  const samples = new Map<string, Sample>();
  const errors: ScanFileError[] = [];
  const parseTimestamp = createTimestampParser();
  let sample: Sample | undefined;

  for (const { rows, progress } of readRowBatches(text, header)) {
    for (const row of rows) {
      const { lineNumber } = row;
      const parsedCells =
        findStructureProblem(row, header) ?? parseCells(row.cells, header, parseTimestamp, sample);
      if (typeof parsedCells === 'string') {
        if (!isSkippedRow(row, header)) errors.push({ lineNumber, message: parsedCells });
        continue;
      }
      const { origin, point } = parsedCells;
      if (!sample || !isSameOrigin(sample, origin)) sample = getOrCreateSample(samples, origin, lineNumber);
      sample.bands.push({ wavelengthNm: point.wavelengthNm, reflectance: point.reflectance, lineNumber });
    }
    yield progress;
  }
  return { samples: [...samples.values()], errors };
}
