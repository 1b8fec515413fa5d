import type { DateOrder } from './fileConventions';
import type { Sample, ScanFileError, ScanParseResult, SpectrumPoint, Steps } from './types';
import { analyzeSpectrum, computeMean } from './vegetationIndices';

const SPECTRUM_BIN_WIDTH_NM = 5;
const SPECTRUM_RANGE_NM = { min: 400, max: 1000 };
const MISSING_BANDS_MESSAGE =
  'The sample that starts here has no value near 670 nm or near 800 nm. ' +
  'All rows of a sample need the same timestamp and position.';

interface LeafSample {
  sample: Sample;
  ndvi: number;
  pri: number | null;
}

type SpectrumBins = Map<number, { sum: number; count: number }>;

function addToBins(bins: SpectrumBins, sample: Sample): void {
  for (const { wavelengthNm, reflectance } of sample.bands) {
    if (wavelengthNm < SPECTRUM_RANGE_NM.min || wavelengthNm > SPECTRUM_RANGE_NM.max) continue;
    const centerNm = Math.round(wavelengthNm / SPECTRUM_BIN_WIDTH_NM) * SPECTRUM_BIN_WIDTH_NM;
    const { sum, count } = bins.get(centerNm) ?? { sum: 0, count: 0 };
    bins.set(centerNm, { sum: sum + reflectance, count: count + 1 });
  }
}

function computeMeanSpectrum(bins: SpectrumBins, scale: number): SpectrumPoint[] {
  return [...bins]
    .map(([wavelengthNm, { sum, count }]) => ({ wavelengthNm, reflectance: sum / count / scale }))
    .sort((first, second) => first.wavelengthNm - second.wavelengthNm);
}

/** Averages the indices of the leaf samples, and counts the dark spectra and white references. */
export function* summarizeSamples(
  samples: Sample[],
  scale: number,
  dateOrder: DateOrder,
): Steps<ScanParseResult> {
  const leaves: LeafSample[] = [];
  const errors: ScanFileError[] = [];
  const skippedCounts = { dark: 0, whiteReference: 0 };
  const bins: SpectrumBins = new Map();

  for (const [sampleIndex, sample] of samples.entries()) {
    const analysis = analyzeSpectrum(sample.bands, scale);
    if (analysis.kind === 'leaf') {
      leaves.push({ sample, ndvi: analysis.ndvi, pri: analysis.pri });
      addToBins(bins, sample);
    } else if (analysis.kind === 'missingBands') {
      errors.push({ lineNumber: sample.firstLineNumber, message: MISSING_BANDS_MESSAGE });
    } else {
      skippedCounts[analysis.kind] += 1;
    }
    yield (sampleIndex + 1) / samples.length;
  }

  if (errors.length > 0) return { ok: false, errors };
  if (leaves.length === 0) {
    const message = `No sample is a leaf: ${skippedCounts.dark} dark, ${skippedCounts.whiteReference} white reference.`;
    return { ok: false, errors: [{ lineNumber: samples[0]?.firstLineNumber ?? 1, message }] };
  }

  const priValues = leaves.map((leaf) => leaf.pri).filter((pri) => pri !== null);
  const earliestEpochMs = leaves.reduce(
    (min, { sample }) => Math.min(min, sample.timestamp[dateOrder]),
    Infinity,
  );
  return {
    ok: true,
    scan: {
      ndvi: computeMean(leaves.map((leaf) => leaf.ndvi)),
      pri: priValues.length > 0 ? computeMean(priValues) : null,
      sampleCount: leaves.length,
      darkSampleCount: skippedCounts.dark,
      whiteReferenceCount: skippedCounts.whiteReference,
      takenAt: new Date(earliestEpochMs).toISOString(),
      meanPosition: {
        lat: computeMean(leaves.map(({ sample }) => sample.lat)),
        lon: computeMean(leaves.map(({ sample }) => sample.lon)),
      },
      meanSpectrum: computeMeanSpectrum(bins, scale),
    },
  };
}
