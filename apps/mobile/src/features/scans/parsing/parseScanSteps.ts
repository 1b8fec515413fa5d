import { detectDateOrder, detectReflectanceScale, findReflectanceErrors } from './fileConventions';
import { findHeader } from './findHeader';
import { readSamples } from './readSamples';
import { summarizeSamples } from './summarizeSamples';
import type { ScanFileError, ScanParseResult, Steps } from './types';

const READING_PROGRESS_SHARE = 0.8;

function* rescaleProgress<Result>(steps: Steps<Result>, from: number, to: number): Steps<Result> {
  let step = steps.next();
  while (!step.done) {
    yield from + step.value * (to - from);
    step = steps.next();
  }
  return step.value;
}

function rejectFile(errors: ScanFileError[]): ScanParseResult {
  return { ok: false, errors: errors.sort((first, second) => first.lineNumber - second.lineNumber) };
}

export function* parseScanSteps(fileText: string): Steps<ScanParseResult> {
  const text = fileText.replace(/\r\n?/g, '\n');
  const header = findHeader(text);
  if ('message' in header) return rejectFile([header]);

  const { samples, errors } = yield* rescaleProgress(readSamples(text, header), 0, READING_PROGRESS_SHARE);
  const scale = detectReflectanceScale(samples);
  const rowErrors = errors.concat(findReflectanceErrors(samples, scale));
  if (rowErrors.length > 0) return rejectFile(rowErrors);
  if (samples.length === 0) {
    return rejectFile([{ lineNumber: header.lineNumber, message: 'There are no rows below the header.' }]);
  }

  const dateOrder = detectDateOrder(samples);
  if (typeof dateOrder !== 'string') return rejectFile([dateOrder]);
  return yield* rescaleProgress(summarizeSamples(samples, scale, dateOrder), READING_PROGRESS_SHARE, 1);
}
