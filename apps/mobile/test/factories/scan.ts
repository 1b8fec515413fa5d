import type { Scan } from '../../src/api/types';

export function buildScan(overrides: Partial<Scan> = {}): Scan {
  return {
    id: 'scan-1',
    farmId: 'farm-1',
    unitId: 'unit-1',
    authorId: 'user-1',
    takenAt: '2026-06-19T10:00:00Z',
    sampleCount: 12,
    ndvi: 0.8,
    pri: 0.01,
    fileName: 'scan.csv',
    baselineNdvi: null,
    stressFlag: false,
    createdAt: '2026-06-19T12:00:00Z',
    updatedAt: '2026-06-19T12:00:00Z',
    ...overrides,
  };
}

export const SCAN_HEADER = 'timestamp,lat,lon,wavelength_nm,reflectance';

/** NDVI 0.8182, PRI −0.0435. */
export const LEAF_BANDS = [
  [531, 0.11],
  [570, 0.12],
  [670, 0.05],
  [800, 0.5],
];

export function buildSampleRows(
  bands: (number | string)[][] = LEAF_BANDS,
  { timestamp = '2026-06-19T10:00:00Z', lat = 44.61 } = {},
): string[] {
  return bands.map(
    ([wavelengthNm, reflectance]) => `${timestamp},${lat},7.94,${wavelengthNm},${reflectance}`,
  );
}

export function buildScanCsv(rows = buildSampleRows()): string {
  return `${[SCAN_HEADER].concat(rows).join('\n')}\n`;
}
