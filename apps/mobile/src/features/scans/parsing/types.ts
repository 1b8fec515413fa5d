export interface ScanFileError {
  /** Counted from 1, as a text editor shows it. */
  lineNumber: number;
  message: string;
}

export interface SpectrumPoint {
  wavelengthNm: number;
  reflectance: number;
}

export interface Band extends SpectrumPoint {
  lineNumber: number;
}

/** Epoch milliseconds under each reading of a numeric date. NaN where that reading is impossible. */
export interface TimestampCandidates {
  dayFirst: number;
  monthFirst: number;
}

export interface SampleOrigin {
  timestampText: string;
  timestamp: TimestampCandidates;
  lat: number;
  lon: number;
}

/** The rows that share one timestamp and position. */
export interface Sample extends SampleOrigin {
  firstLineNumber: number;
  bands: Band[];
}

export interface ParsedScan {
  ndvi: number;
  /** Null when no sample has bands around 531 and 570 nm. */
  pri: number | null;
  sampleCount: number;
  darkSampleCount: number;
  whiteReferenceCount: number;
  /** Time of the earliest sample that was used, in ISO 8601. */
  takenAt: string;
  meanPosition: { lat: number; lon: number };
  /** Reflectance is a fraction from 0 to 1. */
  meanSpectrum: SpectrumPoint[];
}

export type ScanParseResult = { ok: true; scan: ParsedScan } | { ok: false; errors: ScanFileError[] };

/** A computation that yields its progress, from 0 to 1, wherever the caller may pause it. */
export type Steps<Result> = Generator<number, Result, void>;
