import * as fc from 'fast-check';

import { LEAF_BANDS, SCAN_HEADER, buildSampleRows, buildScanCsv } from '../../../test/factories/scan';
import { parseScanCsv, parseScanCsvWithProgress } from './parseScanCsv';

const CLEAN_TEXT = buildScanCsv();

function parseScan(text: string) {
  const result = parseScanCsv(text);
  if (!result.ok) throw new Error(`Expected a scan, received ${JSON.stringify(result.errors)}`);
  return result.scan;
}

function parseErrors(text: string) {
  const result = parseScanCsv(text);
  return result.ok ? [] : result.errors;
}

function parseSamples(...samples: (number | string)[][][]) {
  return parseScan(
    buildScanCsv(samples.flatMap((bands, index) => buildSampleRows(bands, { lat: 44 + index }))),
  );
}

function mapCells(transform: (cells: string[]) => string[]) {
  return CLEAN_TEXT.replace(/.+/g, (line) => transform(line.split(',')).join(','));
}

function buildManyRows(sampleCount: number) {
  return Array.from({ length: sampleCount }, (_, index) =>
    buildSampleRows(LEAF_BANDS, { lat: index / 1000 }),
  ).flat();
}

describe('indices', () => {
  test('NDVI uses 800 and 670 nm', () => {
    expect(parseScan(CLEAN_TEXT).ndvi).toBeCloseTo(0.8182, 4);
  });

  test('PRI uses 531 and 570 nm', () => {
    expect(parseScan(CLEAN_TEXT).pri).toBeCloseTo(-0.0435, 4);
  });

  test('indices are averaged over samples', () => {
    const scan = parseSamples(LEAF_BANDS, Object.entries({ 670: 0.09, 800: 0.42 }));

    expect(scan).toMatchObject({ sampleCount: 2, ndvi: expect.closeTo(0.7326, 4) });
  });

  test('irregular wavelengths are interpolated', () => {
    const scan = parseSamples(Object.entries({ 669: 0.09, 673: 0.13, 798: 0.48, 802: 0.52 }));

    expect(scan.ndvi).toBeCloseTo(0.6667, 4);
  });

  test('a repeated wavelength is averaged', () => {
    expect(parseSamples([...LEAF_BANDS, [670, 0.15]]).ndvi).toBeCloseTo(0.6667, 4);
  });

  test('a broadband instrument gives NDVI without PRI', () => {
    expect(parseSamples(Object.entries({ 660: 0.1, 850: 0.5 }))).toMatchObject({
      ndvi: expect.closeTo(0.6667, 4),
      pri: null,
    });
  });

  test('dark spectra and white references are counted and skipped', () => {
    const scan = parseSamples(
      LEAF_BANDS,
      Object.entries({ 670: 0, 800: 0 }),
      Object.entries({ 670: 0.99, 800: 1.07 }),
    );

    expect(scan).toMatchObject({ sampleCount: 1, darkSampleCount: 1, whiteReferenceCount: 1 });
  });

  test('negative noise does not raise NDVI above 1', () => {
    expect(parseSamples(Object.entries({ 670: -0.03, 800: 0.5 })).ndvi).toBe(1);
  });

  test('percent values give the same spectrum as fractions', () => {
    const scan = parseSamples(Object.entries({ 531: 11, 570: '12%', 670: 5, 800: '50 %' }));

    expect(scan.meanSpectrum).toEqual(parseScan(CLEAN_TEXT).meanSpectrum);
  });

  test('row order never changes NDVI', () => {
    const rows = [
      ...buildSampleRows(),
      ...buildSampleRows(Object.entries({ 670: 0.09, 800: 0.42 }), { lat: 45 }),
    ];

    fc.assert(
      fc.property(fc.shuffledSubarray(rows, { minLength: rows.length }), (shuffledRows) => {
        expect(parseScan(buildScanCsv(shuffledRows)).ndvi).toBeCloseTo(0.7326, 4);
      }),
      { seed: 1 },
    );
  });
});

describe('ways of saving a file', () => {
  test.each([
    ['semicolons and decimal commas', CLEAN_TEXT.replaceAll(',', ';').replaceAll('.', ',')],
    ['quoted decimal commas', mapCells((cells) => cells.map((cell) => `"${cell.replace('.', ',')}"`))],
    ['tabs', CLEAN_TEXT.replaceAll(',', '\t')],
    ['a byte order mark', `\uFEFF${CLEAN_TEXT}`],
    ['CRLF', CLEAN_TEXT.replaceAll('\n', '\r\n')],
    ['blank rows', CLEAN_TEXT.replaceAll('\n', '\n,,,,\n\n')],
    ['a title above the header', `Scan, north slope; "June\n\n${CLEAN_TEXT}`],
    [
      'other column titles',
      CLEAN_TEXT.replace(SCAN_HEADER, 'Time,Latitude,LON,Wavelength (nm), Reflectance'),
    ],
    ['another column order', mapCells((cells) => cells.reverse())],
    ['an extra column', mapCells((cells) => ['note', ...cells])],
    ['a repeated header', `${CLEAN_TEXT}${SCAN_HEADER}\n`],
    ['a thousands separator', buildScanCsv(buildSampleRows([...LEAF_BANDS, ['"1,250"', 0.4]]))],
  ])('%s give the result of the clean file', (_name, text) => {
    expect(parseScan(text)).toEqual(parseScan(CLEAN_TEXT));
  });

  test.each([
    ['2026-06-09T16:30:00+02:00', '2026-06-09T14:30:00.000Z'],
    ['2026-06-09 14:30', '2026-06-09T14:30:00.000Z'],
    ['2026-06-09', '2026-06-09T00:00:00.000Z'],
    ['09.06.2026 14:30:05', '2026-06-09T14:30:05.000Z'],
    ['19/06/26 9:30', '2026-06-19T09:30:00.000Z'],
    ['6/19/2026 2:30 PM', '2026-06-19T14:30:00.000Z'],
    ['9 Jun 2026 14:30', '2026-06-09T14:30:00.000Z'],
    ['1781015400', '2026-06-09T14:30:00.000Z'],
  ])('timestamp %s is %s', (timestamp, expectedTime) => {
    expect(parseScan(buildScanCsv(buildSampleRows(LEAF_BANDS, { timestamp }))).takenAt).toBe(expectedTime);
  });

  test('one unambiguous date decides the order for the file', () => {
    const rows = ['06/09/2026', '06/13/2026'].flatMap((timestamp) =>
      buildSampleRows(LEAF_BANDS, { timestamp }),
    );

    expect(parseScan(buildScanCsv(rows)).takenAt).toBe('2026-06-09T00:00:00.000Z');
  });
});

describe('rejected files', () => {
  test('acceptance 8: a non-numeric reflectance is reported with its line number', () => {
    expect(parseErrors(CLEAN_TEXT.replace('0.05', 'abc'))).toEqual([
      { lineNumber: 4, message: 'The reflectance value "abc" is not a number.' },
    ]);
  });

  test('line numbers count titles, blank rows and line breaks inside cells', () => {
    const [validRow, ...invalidRows] = buildSampleRows(Object.entries({ 531: 0.1, 670: '', 800: '0x1' }));
    const text = ['Title', `${SCAN_HEADER},note`, `${validRow},"two\r\nlines"`, '', ...invalidRows].join(
      '\r\n',
    );

    expect(parseErrors(text).map((error) => error.lineNumber)).toEqual([6, 7]);
  });

  test('line numbers stay exact across batches', () => {
    const rows = [...buildManyRows(2000), ...buildSampleRows([[800, 'n/a']])];

    expect(parseErrors(buildScanCsv(rows)).map((error) => error.lineNumber)).toEqual([8002]);
  });

  test.each([
    ['an empty file', '', 1, 'No header row'],
    ['a header without rows', `${SCAN_HEADER}\n`, 1, 'no rows'],
    ['a missing column', mapCells((cells) => cells.slice(0, 4)), 1, 'no column for reflectance'],
    ['a repeated column', mapCells((cells) => [...cells, cells[4]]), 1, 'more than one reflectance'],
    ['an ambiguous date', CLEAN_TEXT.replaceAll('2026-06-19T', '06/09/2026 '), 2, 'ambiguous'],
    ['an impossible date', CLEAN_TEXT.replace('06-19', '02-30'), 2, 'not a date'],
    ['unquoted decimal commas', CLEAN_TEXT.replaceAll('.', ','), 2, 'decimal commas'],
    ['an unclosed quotation mark', CLEAN_TEXT.replace('0.12', '"0.12'), 3, 'quotation mark'],
    ['a percentage among fractions', CLEAN_TEXT.replace('0.5\n', '50\n'), 5, 'range of 0 to 1'],
    ['micrometres', CLEAN_TEXT.replace(',531,', ',0.531,'), 2, 'nanometres'],
    ['a latitude out of range', CLEAN_TEXT.replace('44.61', '144.61'), 2, '−90 to 90'],
    ['a sample without infrared', buildScanCsv(buildSampleRows(LEAF_BANDS.slice(0, 3))), 2, '800 nm'],
    ['only dark samples', CLEAN_TEXT.replace('0.5\n', '0.02\n'), 2, 'No sample is a leaf'],
  ])('%s is named as the cause', (_name, text, lineNumber, expectedText) => {
    expect(parseErrors(text)[0]).toEqual({ lineNumber, message: expect.stringContaining(expectedText) });
  });
});

test('incremental parsing reports rising progress and gives the same result', async () => {
  const text = buildScanCsv(buildManyRows(5));
  let nowMs = 0;
  const clock = jest.spyOn(Date, 'now').mockImplementation(() => (nowMs += 100));
  const progressPercents: number[] = [];

  const result = await parseScanCsvWithProgress(text, (progress) =>
    progressPercents.push(Math.round(100 * progress)),
  );
  clock.mockRestore();

  expect(progressPercents).toEqual([80, 84, 88, 92, 96, 100]);
  expect(result).toEqual(parseScanCsv(text));
});
