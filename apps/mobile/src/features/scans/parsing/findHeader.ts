import Papa from 'papaparse';

import type { ScanFileError } from './types';

const MAX_TITLE_LINE_COUNT = 100;
const MAX_HEADER_LENGTH = 10_000;

/** Accepted titles of each column, preferred first, in lower case and without punctuation. */
const COLUMN_TITLES = {
  timestamp: ['timestamp', 'timestamputc', 'datetime', 'time', 'date'],
  lat: ['lat', 'latitude'],
  lon: ['lon', 'longitude', 'lng', 'long'],
  wavelength_nm: ['wavelengthnm', 'wavelength'],
  reflectance: ['reflectance', 'reflectancepct', 'reflectancepercent'],
};

export type ColumnName = keyof typeof COLUMN_TITLES;
export const COLUMN_NAMES = Object.keys(COLUMN_TITLES) as ColumnName[];

export interface Header {
  lineNumber: number;
  /** Index in the text of the first character after the header line. */
  bodyOffset: number;
  delimiter: string;
  titles: string[];
  columnIndexes: Record<ColumnName, number>;
}

export function normalizeTitle(title: string): string {
  return title.toLowerCase().replace(/[^a-z0-9]/g, '');
}

function findColumnIndex(titles: string[], columnName: ColumnName): number {
  const title = COLUMN_TITLES[columnName].find((candidate) => titles.includes(candidate));
  return title === undefined ? -1 : titles.indexOf(title);
}

function parseHeaderLine(line: string, lineNumber: number, bodyOffset: number): Header {
  const { data, meta } = Papa.parse<string[]>(line.slice(0, MAX_HEADER_LENGTH));
  const titles = (data[0] ?? []).map(normalizeTitle);
  const columnIndexes = Object.fromEntries(
    COLUMN_NAMES.map((columnName) => [columnName, findColumnIndex(titles, columnName)]),
  ) as Header['columnIndexes'];
  return { lineNumber, bodyOffset, delimiter: meta.delimiter, titles, columnIndexes };
}

function checkRepeatedColumns(header: Header): Header | ScanFileError {
  const { titles, columnIndexes, lineNumber } = header;
  const repeatedName = COLUMN_NAMES.find(
    (name) => titles.filter((title) => title === titles[columnIndexes[name]]).length > 1,
  );
  if (repeatedName === undefined) return header;
  return { lineNumber, message: `There is more than one ${repeatedName} column. Keep one of them.` };
}

/** Finds the first line of `text`, whose line breaks are "\n", that names every column. */
export function findHeader(text: string): Header | ScanFileError {
  let closestMatch = { lineNumber: 1, missingNames: COLUMN_NAMES };
  let bodyOffset = 0;
  for (const [lineIndex, line] of text.split('\n', MAX_TITLE_LINE_COUNT + 1).entries()) {
    bodyOffset += line.length + 1;
    const header = parseHeaderLine(line, lineIndex + 1, bodyOffset);
    const missingNames = COLUMN_NAMES.filter((name) => header.columnIndexes[name] === -1);
    if (missingNames.length === 0) return checkRepeatedColumns(header);
    if (missingNames.length < closestMatch.missingNames.length) {
      closestMatch = { lineNumber: header.lineNumber, missingNames };
    }
  }
  const { lineNumber, missingNames } = closestMatch;
  const message =
    missingNames.length === COLUMN_NAMES.length
      ? `No header row names the columns ${COLUMN_NAMES.join(', ')}. Save the file as CSV UTF-8.`
      : `The header row has no column for ${missingNames.join(', ')}.`;
  return { lineNumber, message };
}
