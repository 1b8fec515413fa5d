import type { SpectrumPoint } from './types';

interface IndexBand {
  centerNm: number;
  /** Only measurements in this range take part in the interpolation. */
  rangeNm: [number, number];
  /** Whether the nearest measurement may stand in when there is none on the other side of the centre. */
  isBroad: boolean;
}

const NEAR_INFRARED_BAND: IndexBand = { centerNm: 800, rangeNm: [750, 900], isBroad: true };
const RED_BAND: IndexBand = { centerNm: 670, rangeNm: [620, 700], isBroad: true };
const XANTHOPHYLL_BAND: IndexBand = { centerNm: 531, rangeNm: [511, 551], isBroad: false };
const PRI_REFERENCE_BAND: IndexBand = { centerNm: 570, rangeNm: [550, 590], isBroad: false };

const MIN_LEAF_NEAR_INFRARED_REFLECTANCE = 0.1;
const MAX_LEAF_RED_REFLECTANCE = 0.8;

export type SpectrumAnalysis =
  { kind: 'leaf'; ndvi: number; pri: number | null } | { kind: 'dark' | 'whiteReference' | 'missingBands' };

export function computeMean(values: readonly number[]): number {
  return values.reduce((sum, value) => sum + value, 0) / values.length;
}

/** Returns the mean of the measurements at the wavelength of `points` that is closest to `targetNm`. */
function findNearestPoint(points: SpectrumPoint[], targetNm: number): SpectrumPoint | null {
  if (points.length === 0) return null;
  const { wavelengthNm } = points.reduce((nearest, point) =>
    Math.abs(point.wavelengthNm - targetNm) < Math.abs(nearest.wavelengthNm - targetNm) ? point : nearest,
  );
  const repeatedPoints = points.filter((point) => point.wavelengthNm === wavelengthNm);
  return { wavelengthNm, reflectance: computeMean(repeatedPoints.map((point) => point.reflectance)) };
}

function interpolateReflectance(spectrum: readonly SpectrumPoint[], band: IndexBand): number | null {
  const { centerNm, rangeNm, isBroad } = band;
  const findNearestBetween = (fromNm: number, toNm: number): SpectrumPoint | null =>
    findNearestPoint(
      spectrum.filter(({ wavelengthNm }) => wavelengthNm >= fromNm && wavelengthNm <= toNm),
      centerNm,
    );
  const lower = findNearestBetween(rangeNm[0], centerNm);
  const upper = findNearestBetween(centerNm, rangeNm[1]);
  if (lower === null || upper === null) return isBroad ? ((lower ?? upper)?.reflectance ?? null) : null;
  if (lower.wavelengthNm === upper.wavelengthNm) return lower.reflectance;
  const weight = (centerNm - lower.wavelengthNm) / (upper.wavelengthNm - lower.wavelengthNm);
  return lower.reflectance + weight * (upper.reflectance - lower.reflectance);
}

/** (first − second) / (first + second), limited to ±1 because noise can make a reflectance negative. */
function computeNormalizedDifference(first: number, second: number): number {
  return Math.max(-1, Math.min(1, (first - second) / (first + second)));
}

/** `spectrum` may be unsorted and repeat wavelengths. `scale` is the value of full reflectance. */
export function analyzeSpectrum(spectrum: readonly SpectrumPoint[], scale: number): SpectrumAnalysis {
  const nearInfrared = interpolateReflectance(spectrum, NEAR_INFRARED_BAND);
  const red = interpolateReflectance(spectrum, RED_BAND);
  if (nearInfrared === null || red === null) return { kind: 'missingBands' };
  if (nearInfrared / scale < MIN_LEAF_NEAR_INFRARED_REFLECTANCE) return { kind: 'dark' };
  if (red / scale > MAX_LEAF_RED_REFLECTANCE) return { kind: 'whiteReference' };

  const xanthophyll = interpolateReflectance(spectrum, XANTHOPHYLL_BAND);
  const reference = interpolateReflectance(spectrum, PRI_REFERENCE_BAND);
  const hasPri = xanthophyll !== null && reference !== null && xanthophyll + reference > 0;
  return {
    kind: 'leaf',
    ndvi: computeNormalizedDifference(nearInfrared, red),
    pri: hasPri ? computeNormalizedDifference(xanthophyll, reference) : null,
  };
}
