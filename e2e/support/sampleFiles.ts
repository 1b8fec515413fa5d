import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import { GROWER_POSITION } from './createGrower';
import { ROOT_DIRECTORY } from './environment';

export interface SampleFile {
  name: string;
  mimeType: string;
  buffer: Buffer;
}

const MILLISECONDS_PER_HOUR = 3_600_000;
const SCAN_HEADER = 'timestamp,lat,lon,wavelength_nm,reflectance';

/** Reflectance by wavelength in nanometres. NDVI is (0.45 - 0.05) / (0.45 + 0.05) = 0.8. */
const LEAF_SPECTRUM = {
  400: 0.04,
  450: 0.045,
  500: 0.055,
  531: 0.11,
  550: 0.125,
  570: 0.105,
  620: 0.07,
  670: 0.05,
  700: 0.12,
  720: 0.28,
  750: 0.42,
  800: 0.45,
  900: 0.455,
  1000: 0.44,
};

function createCsvFile(name: string, lines: string[]): SampleFile {
  return { name, mimeType: 'text/csv', buffer: Buffer.from(lines.join('\n')) };
}

function formatPastTime(hoursAgo: number): string {
  return new Date(Date.now() - hoursAgo * MILLISECONDS_PER_HOUR).toISOString();
}

export function createPhotoFile(): SampleFile {
  const buffer = readFileSync(join(ROOT_DIRECTORY, 'apps/mobile/assets/scenes/clear.png'));
  return { name: 'rows.png', mimeType: 'image/png', buffer };
}

/** Returns three samples of one leaf spectrum, followed by `extraLines`. */
export function createScanFile(extraLines: string[] = []): SampleFile {
  const { lat, lon } = GROWER_POSITION;
  const lines = [3, 2, 1]
    .map(formatPastTime)
    .flatMap((time) => Object.entries(LEAF_SPECTRUM).map((band) => [time, lat, lon, ...band].join(',')));
  return createCsvFile('leaf-scan.csv', [SCAN_HEADER, ...lines, ...extraLines]);
}

export function createStationHistoryFile(): SampleFile {
  const lines = [6, 5, 4, 3].map((hoursAgo) => `${formatPastTime(hoursAgo)},17.5,88,0.6`);
  return createCsvFile('station-history.csv', ['time,airTempC,relHumidityPct,rainMm', ...lines]);
}
