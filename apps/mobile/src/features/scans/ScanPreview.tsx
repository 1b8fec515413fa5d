import { useMemo, type ReactNode } from 'react';

import type { VineyardUnit } from '../../api/types';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { createFixedAxis, createValueAxis } from '../../components/charts/axes';
import { SeriesChart } from '../../components/charts/SeriesChart';
import type { ChartData } from '../../components/charts/types';
import { Notice } from '../../components/Notice';
import { COLORS } from '../../constants/colors';
import { formatPercent } from '../../formatting/numbers';
import { formatCount, formatList } from '../../formatting/text';
import { useFormatters } from '../../formatting/useFormatters';
import { computeDistanceKm } from './computeDistanceKm';
import type { ParsedScan, SpectrumPoint } from './parsing/types';
import { ScanFigures } from './ScanFigures';

const WAVELENGTH_TICKS_NM = [400, 550, 700, 850, 1000];
const MAX_SPARSE_POINT_COUNT = 12;
const HECTARES_PER_SQUARE_KM = 100;
const POSITION_TOLERANCE_KM = 0.5;

function createSpectrumChart(spectrum: readonly SpectrumPoint[]): ChartData {
  const points = spectrum.map(({ wavelengthNm, reflectance }) => ({ x: wavelengthNm, y: 100 * reflectance }));
  return {
    xAxis: { ...createFixedAxis(WAVELENGTH_TICKS_NM, String), formatValue: (x) => `${Math.round(x)} nm` },
    leftAxis: createValueAxis([0, ...points.map((point) => point.y)], { formatTick: formatPercent }),
    lines: [
      {
        label: 'Mean reflectance by wavelength (nm)',
        color: COLORS.primary,
        points,
        formatValue: (y) => formatPercent(y, 1),
        showsPoints: points.length <= MAX_SPARSE_POINT_COUNT,
      },
    ],
  };
}

function describeSkippedSamples({ darkSampleCount, whiteReferenceCount }: ParsedScan): string {
  const skippedTexts = [
    ...(darkSampleCount > 0 ? [formatCount(darkSampleCount, 'dark sample')] : []),
    ...(whiteReferenceCount > 0 ? [formatCount(whiteReferenceCount, 'white reference')] : []),
  ];
  return skippedTexts.length > 0 ? `Skipped ${formatList(skippedTexts)}.` : 'No samples were skipped.';
}

/** The pin may stand in a corner of the unit, so the diagonal of a square of its area is added. */
function getMaxExpectedDistanceKm(unit: VineyardUnit): number {
  return POSITION_TOLERANCE_KM + Math.sqrt((2 * unit.areaHa) / HECTARES_PER_SQUARE_KM);
}

export function ScanPreview({ scan, unit }: { scan: ParsedScan; unit?: VineyardUnit }): ReactNode {
  const { formatDateTime, formatDistance } = useFormatters();
  const chartData = useMemo(() => createSpectrumChart(scan.meanSpectrum), [scan]);
  const distanceKm = unit ? computeDistanceKm(unit, scan.meanPosition) : 0;

  return (
    <>
      {unit && distanceKm > getMaxExpectedDistanceKm(unit) && (
        <Notice
          tone="medium"
          title={`Measured ${formatDistance(distanceKm)} from ${unit.name}`}
          message="Check that this is the right file and the right unit."
        />
      )}
      <Card title="Preview" accessory={formatDateTime(scan.takenAt)}>
        <ScanFigures scan={scan} />
        <SeriesChart data={chartData} summary="Mean reflectance of the samples from 400 to 1000 nanometres" />
        <AppText variant="caption">{describeSkippedSamples(scan)}</AppText>
      </Card>
    </>
  );
}
