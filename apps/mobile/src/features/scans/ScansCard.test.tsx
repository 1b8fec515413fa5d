import { screen } from '@testing-library/react-native';

import { buildFarm } from '../../../test/factories/farm';
import { buildScan } from '../../../test/factories/scan';
import { buildUnit } from '../../../test/factories/unit';
import { pressButton } from '../../../test/interactions';
import { renderWithProviders } from '../../../test/renderWithProviders';
import type { Scan } from '../../api/types';
import { ScansCard } from './ScansCard';

function renderCard(scans: Scan[]) {
  return renderWithProviders(<ScansCard unitId="unit-1" />, {
    records: { farm: [buildFarm()], unit: [buildUnit()], scan: scans },
  });
}

test('a flagged scan is worded as canopy stress', async () => {
  await renderCard([buildScan({ ndvi: 0.66, baselineNdvi: 0.8, stressFlag: true })]);

  expect(await screen.findByText('NDVI is 0.14 below its 30-day mean')).toBeOnTheScreen();
  expect(screen.getByText('Canopy stress')).toBeOnTheScreen();
});

test('the trend runs from the oldest scan to the newest', async () => {
  await renderCard([buildScan({ ndvi: 0.7 }), buildScan({ id: 'scan-2', takenAt: '2026-06-01T10:00:00Z' })]);

  expect(await screen.findByLabelText(/NDVI of each scan, oldest first: 0.80, 0.70/)).toBeOnTheScreen();
});

test('deleting the only scan shows the empty state', async () => {
  await renderCard([buildScan()]);

  await pressButton('Delete the scan of 19 Jun 2026');
  await pressButton('Delete scan', 'dialog');

  expect(await screen.findByText('No scans yet')).toBeOnTheScreen();
});
