import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { buildFarm } from '../../../test/factories/farm';
import { buildScouting } from '../../../test/factories/scouting';
import { buildTreatment } from '../../../test/factories/treatment';
import { buildUnit } from '../../../test/factories/unit';
import { fillField, pressButton } from '../../../test/interactions';
import { selectOption } from '../../../test/renderFieldLogApp';
import { renderWithProviders } from '../../../test/renderWithProviders';
import { LogTab } from './LogTab';

const RECORDS = {
  farm: [buildFarm()],
  unit: [buildUnit(), buildUnit({ id: 'unit-2', name: 'Côte Rôtie' })],
  treatment: [
    buildTreatment({ appliedAt: '2025-06-01T08:00:00Z' }),
    buildTreatment({
      id: 'treatment-2',
      unitId: 'unit-2',
      appliedAt: '2025-06-03T16:30:00Z',
      product: 'Sulphur 80%',
      activeIngredient: 'Сера',
      targetDisease: 'powdery_mildew',
    }),
    buildTreatment({ id: 'treatment-3', farmId: 'farm-2', unitId: 'unit-3', product: 'Of another farm' }),
  ],
  scouting: [buildScouting({ date: '2025-06-01', notes: 'Rows [4-9]' })],
};
const ALL_TITLES = ['Sulphur 80%', 'No downy mildew seen', 'Copper 20 WG'];

async function renderLog({ unitId, records } = {}) {
  const device = await renderWithProviders(<LogTab farmId="farm-1" unitId={unitId} />, {
    records: { ...RECORDS, ...records },
  });
  await screen.findAllByRole('heading');
  return device;
}

function listEntryTitles() {
  return screen.queryAllByTestId('log-entry').map((row) => row.props.accessibilityLabel.split(' · ')[0]);
}

it("lists the farm's entries newest first", async () => {
  await renderLog();

  expect(listEntryTitles()).toEqual(ALL_TITLES);
});

it('shows one heading per day', async () => {
  await renderLog();

  expect(screen.getAllByRole('heading').map((heading) => heading.children[0])).toEqual([
    'Tue 3 Jun 2025',
    'Sun 1 Jun 2025',
  ]);
});

it("lists only one unit's entries, without the unit filter", async () => {
  await renderLog({ unitId: 'unit-2' });

  expect(listEntryTitles()).toEqual(['Sulphur 80%']);
  expect(screen.queryByRole('button', { name: /^Filter by unit/ })).toBeNull();
});

it('filters by type and unit together', async () => {
  await renderLog();

  await selectOption('Treatments');
  await pressButton('Filter by unit, All units');
  await selectOption('North slope');

  expect(listEntryTitles()).toEqual(['Copper 20 WG']);
});

it.each([
  ['HYDROX', ['Copper 20 WG']],
  ['powdery mildew', ['Sulphur 80%']],
  ['cote rotie', ['Sulphur 80%']],
  ['сера', ['Sulphur 80%']],
  ['north copper', ['Copper 20 WG']],
  ['%', ['Sulphur 80%']],
  ['[4-9]', ['No downy mildew seen']],
  ['*', []],
  ["d'Alba", []],
])('searches for %s as literal text in any case', async (searchText, expectedTitles) => {
  await renderLog();

  await fillField('Search the log', searchText);

  await waitFor(() => expect(listEntryTitles()).toEqual(expectedTitles));
});

it('resets the filters from the state without matches', async () => {
  await renderLog();
  await fillField('Search the log', 'no such text');

  await pressButton('Show all entries');

  await waitFor(() => expect(listEntryTitles()).toHaveLength(3));
});

it('marks an entry until it is synced', async () => {
  const { saveRecords, syncNow } = await renderLog();
  await saveRecords('scouting', [buildScouting({ id: 'scouting-2' })]);
  await screen.findByText('Waiting to sync');

  await syncNow();

  expect(screen.queryByText('Waiting to sync')).toBeNull();
});

it.each([
  [/^Copper 20 WG/, { name: 'TreatmentDetail', params: { treatmentId: 'treatment-1' } }],
  [/^No downy mildew/, { name: 'ScoutingDetail', params: { scoutingId: 'scouting-1' } }],
])('opens the detail of %s', async (rowName, expectedRoute) => {
  const { navigationActions } = await renderLog();

  await pressButton(rowName);

  expect(navigationActions).toMatchObject([{ payload: expectedRoute }]);
});

it('offers the treatment form when nothing is logged', async () => {
  const { navigationActions } = await renderLog({
    unitId: 'unit-1',
    records: { treatment: [], scouting: [] },
  });

  await pressButton('Log a treatment');

  expect(navigationActions).toMatchObject([
    { payload: { name: 'TreatmentForm', params: { unitId: 'unit-1' } } },
  ]);
});

describe('with 10,000 entries', () => {
  const treatment = Array.from({ length: 10_000 }, (_, index) =>
    buildTreatment({
      id: `treatment-${index}`,
      product: `Product ${index}`,
      appliedAt: new Date(Date.UTC(2025, 5, 1, -index)).toISOString(),
    }),
  );

  async function scrollToOffset(y) {
    await fireEvent.scroll(screen.getByTestId('log-list'), {
      nativeEvent: {
        contentOffset: { x: 0, y },
        contentSize: { width: 400, height: y + 900 },
        layoutMeasurement: { width: 400, height: 900 },
      },
    });
  }

  it('mounts only the rows near the viewport', async () => {
    await renderLog({ records: { treatment } });

    expect(listEntryTitles().length).toBeLessThan(30);
  });

  it('reads further entries when the list nears its end', async () => {
    await renderLog({ records: { treatment, scouting: [] } });

    await scrollToOffset(9000);
    await scrollToOffset(15_000);

    expect(await screen.findByText('Product 152')).toBeOnTheScreen();
  });
});
