import { parseScanSteps } from './parsing/parseScanSteps';
import type { ScanParseResult } from './parsing/types';

const MAX_BLOCKING_DURATION_MS = 30;

/** Computes a scan from CSV text with the columns timestamp, lat, lon, wavelength_nm and reflectance. */
export function parseScanCsv(text: string): ScanParseResult {
  const steps = parseScanSteps(text);
  let step = steps.next();
  while (!step.done) step = steps.next();
  return step.value;
}

/** Like `parseScanCsv`, but yields to the event loop regularly and reports progress from 0 to 1. */
export async function parseScanCsvWithProgress(
  text: string,
  onProgress: (progress: number) => void,
): Promise<ScanParseResult> {
  const steps = parseScanSteps(text);
  let resumedAtMs = Date.now();
  let step = steps.next();
  while (!step.done) {
    if (Date.now() - resumedAtMs >= MAX_BLOCKING_DURATION_MS) {
      onProgress(step.value);
      await new Promise<void>((resolve) => setTimeout(resolve, 0));
      resumedAtMs = Date.now();
    }
    step = steps.next();
  }
  return step.value;
}
