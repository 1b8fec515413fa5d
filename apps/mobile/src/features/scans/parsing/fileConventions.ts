/** Conventions that hold for a whole file: its reflectance scale and its date order. */
import type { Sample, ScanFileError, TimestampCandidates } from './types';

// Instrument noise carries real measurements this far outside 0 to 1.
const MIN_REFLECTANCE = -0.05;
const MAX_REFLECTANCE = 1.1;
const PERCENT_SCALE = 100;
// Fewer values than this above MAX_REFLECTANCE are mistakes in a file of fractions.
const MIN_PERCENT_VALUE_SHARE = 0.25;

export type DateOrder = keyof TimestampCandidates;

/** Returns the value that stands for full reflectance: 1 or 100. */
export function detectReflectanceScale(samples: Sample[]): number {
  let valueCount = 0;
  let percentValueCount = 0;
  for (const { bands } of samples) {
    valueCount += bands.length;
    percentValueCount += bands.filter((band) => band.reflectance > MAX_REFLECTANCE).length;
  }
  return percentValueCount > MIN_PERCENT_VALUE_SHARE * valueCount ? PERCENT_SCALE : 1;
}

export function findReflectanceErrors(samples: Sample[], scale: number): ScanFileError[] {
  const rangeText = scale === PERCENT_SCALE ? '0 to 100 %' : '0 to 1';
  return samples.flatMap(({ bands }) =>
    bands
      .filter(
        ({ reflectance }) => reflectance / scale < MIN_REFLECTANCE || reflectance / scale > MAX_REFLECTANCE,
      )
      .map(({ lineNumber, reflectance }) => ({
        lineNumber,
        message: `The reflectance ${reflectance} is outside this file's range of ${rangeText}.`,
      })),
  );
}

/** Returns the order that fits every timestamp, or an error if none does or the two disagree. */
export function detectDateOrder(samples: Sample[]): DateOrder | ScanFileError {
  const monthFirstSample = samples.find(({ timestamp }) => Number.isNaN(timestamp.dayFirst));
  const dayFirstSample = samples.find(({ timestamp }) => Number.isNaN(timestamp.monthFirst));
  if (monthFirstSample && dayFirstSample) {
    const problem = `puts the month first, but line ${dayFirstSample.firstLineNumber} puts the day first`;
    return describeDateProblem(monthFirstSample, problem);
  }
  if (monthFirstSample) return 'monthFirst';
  if (dayFirstSample) return 'dayFirst';

  const ambiguousSample = samples.find(({ timestamp }) => timestamp.dayFirst !== timestamp.monthFirst);
  if (ambiguousSample) return describeDateProblem(ambiguousSample, 'is ambiguous: day first or month first');
  return 'dayFirst';
}

function describeDateProblem(sample: Sample, problem: string): ScanFileError {
  return {
    lineNumber: sample.firstLineNumber,
    message: `The date "${sample.timestampText}" ${problem}. Write dates as year-month-day, such as 2027-06-09.`,
  };
}
