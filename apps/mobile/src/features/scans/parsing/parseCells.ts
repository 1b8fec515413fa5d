import { normalizeNumberText } from '../../../formatting/numbers';
import type { TimestampParser } from './createTimestampParser';
import type { ColumnName, Header } from './findHeader';
import type { SampleOrigin, SpectrumPoint } from './types';

const NUMBER_PATTERN = /^[+-]?(\d+\.?\d*|\.\d+)(e[+-]?\d+)?$/i;
// No instrument measures at 1.001 nm, so in a wavelength this separator groups thousands.
const THOUSANDS_SEPARATOR_PATTERN = /^([1-9])[.,\s'’](?=\d{3}([.,]\d+)?$)/;
const MIN_WAVELENGTH_NM = 100;
const MAX_CELL_LENGTH = 40;

/** The values of one row, or the message that tells the user what is wrong with it. */
type ParsedCells = { origin: SampleOrigin; point: SpectrumPoint } | string;

function parseNumber(text: string): number {
  const normalizedText = normalizeNumberText(text);
  return text.length <= MAX_CELL_LENGTH && NUMBER_PATTERN.test(normalizedText) ? Number(normalizedText) : NaN;
}

/** `previousOrigin` spares parsing the timestamp again for each band of a sample. */
export function parseCells(
  cells: string[],
  header: Header,
  parseTimestamp: TimestampParser,
  previousOrigin?: SampleOrigin,
): ParsedCells {
  const readCell = (columnName: ColumnName): string => cells[header.columnIndexes[columnName]]?.trim() ?? '';
  const describeCell = (columnName: ColumnName, expectation: string): string =>
    readCell(columnName) === ''
      ? `The ${columnName} value is missing.`
      : `The ${columnName} value "${readCell(columnName).slice(0, MAX_CELL_LENGTH)}" is not ${expectation}.`;

  const timestampText = readCell('timestamp').slice(0, MAX_CELL_LENGTH);
  const timestamp =
    timestampText === previousOrigin?.timestampText
      ? previousOrigin.timestamp
      : parseTimestamp(timestampText);
  const lat = parseNumber(readCell('lat'));
  const lon = parseNumber(readCell('lon'));
  const wavelengthText = readCell('wavelength_nm').replace(/ ?nm$/, '');
  const wavelengthNm = parseNumber(wavelengthText.replace(THOUSANDS_SEPARATOR_PATTERN, '$1'));
  const reflectance = parseNumber(readCell('reflectance').replace(/\s?%$/, ''));

  if (timestamp === null) return describeCell('timestamp', 'a date and time such as 2027-06-09 14:30');
  if (!(Math.abs(lat) <= 90)) return describeCell('lat', 'a number from −90 to 90');
  if (!(Math.abs(lon) <= 180)) return describeCell('lon', 'a number from −180 to 180');
  if (!(wavelengthNm >= MIN_WAVELENGTH_NM))
    return describeCell('wavelength_nm', 'in nanometres, such as 670');
  if (Number.isNaN(reflectance)) return describeCell('reflectance', 'a number');
  return { origin: { timestampText, timestamp, lat, lon }, point: { wavelengthNm, reflectance } };
}
