import { fireEvent, screen, waitFor, within } from '@testing-library/react-native';

import type { TestDeviceOptions } from '../../../test/createTestDevice';
import { buildFarm } from '../../../test/factories/farm';
import { buildMembership } from '../../../test/factories/membership';
import { buildScouting } from '../../../test/factories/scouting';
import { buildTreatment } from '../../../test/factories/treatment';
import { buildUnit } from '../../../test/factories/unit';
import { buildUser } from '../../../test/factories/user';
import { fillField, pressButton } from '../../../test/interactions';
import { renderApp } from '../../../test/renderApp';

const LOGGED_FARM_RECORDS = {
  farm: [buildFarm()],
  unit: [buildUnit(), buildUnit({ id: 'unit-2', name: 'Top ridge' })],
  treatment: [
    buildTreatment({ id: 'treatment-1' }),
    buildTreatment({ id: 'treatment-2' }),
    buildTreatment({ id: 'treatment-3' }),
    buildTreatment({ id: 'treatment-4', unitId: 'unit-2', product: 'Sulphur 80' }),
  ],
};

const SERVER_COUNTS = {
  unitCount: 1,
  treatmentCount: 3,
  scoutingCount: 2,
  photoCount: 5,
  scanCount: 1,
  readingCount: 12480,
  assessmentCount: 93,
  alertCount: 4,
};

const selectTab = async (name: string) => fireEvent.press(await screen.findByRole('tab', { name }));

async function openInfoTab({ records, ...options }: TestDeviceOptions = {}) {
  const app = await renderApp({ records: { ...LOGGED_FARM_RECORDS, ...records }, ...options });
  await pressButton(/Colle Alto/);
  await pressButton(/^Pin of North slope/);
  await selectTab('Info');
  return app;
}

async function openDeletionDialog() {
  await pressButton('Delete unit');
  const dialog = await screen.findByTestId('dialog');
  await within(dialog).findByText('Treatments');
  return dialog;
}

it('shows the static data in the units of the user', async () => {
  await openInfoTab({ user: buildUser({ unitSystem: 'us' }) });

  for (const text of ['Nebbiolo', '7.91 ac', '8.2 ft', 'About 14,000', 'Clay loam', '44.61° N, 7.94° E']) {
    expect(await screen.findByText(text)).toBeVisible();
  }
});

it('shows an edit after the form is saved', async () => {
  await openInfoTab();
  await pressButton('Edit unit');
  await fillField('Variety', 'Barbera');
  await pressButton('Save unit');

  expect(await screen.findByText('Barbera')).toBeVisible();
});

it('records a growth stage without the form', async () => {
  await openInfoTab({ isOnline: false });
  await pressButton("Record today's stage");
  await fireEvent.press(await screen.findByRole('radio', { name: 'Berries set (BBCH 71)' }));

  expect(await screen.findByText('Berries set · BBCH 71')).toBeVisible();
  expect(screen.queryByText('1 Jun 2026')).toBeNull();
});

it.each(['agronomist', 'technician'] as const)('hides editing and deletion from the %s', async (role) => {
  await openInfoTab({
    records: { farm: [buildFarm({ ownerId: 'user-2' })], membership: [buildMembership({ role })] },
  });

  expect(await screen.findByText('Only an owner can edit or delete this unit.')).toBeVisible();
  expect(screen.queryByRole('button', { name: /Edit unit|Delete unit|Record today/ })).toBeNull();
});

it('opens the assistant with the unit as its context', async () => {
  const { getCurrentRoute } = await openInfoTab();
  await pressButton('Ask');

  expect(getCurrentRoute()).toMatchObject({
    name: 'Assistant',
    params: { farmId: 'farm-1', unitId: 'unit-1' },
  });
});

describe('deletion', () => {
  it('acceptance 11: a deleted unit and its 3 treatments are gone from the Log', async () => {
    const { server, syncNow } = await openInfoTab();
    expect(await openDeletionDialog()).toHaveTextContent(/Treatments3/);
    await pressButton('Delete unit', 'dialog');

    expect(await screen.findByTestId('unit-card')).toHaveTextContent(/Top ridge/);
    await selectTab('Log');
    expect(await screen.findByTestId('log-entry')).toHaveTextContent(/Sulphur 80/);
    await syncNow();
    expect(server.getRecords('unit')).toMatchObject([{ id: 'unit-2' }]);
  });

  it('shows the counts of the server', async () => {
    const { server } = await openInfoTab();
    server.setRoute('GET /units/unit-1/deletion-counts', () => ({ data: SERVER_COUNTS }));

    expect(await openDeletionDialog()).toHaveTextContent(
      /Treatments3Scoutings2Photos5Scans1Station readings12,480Risk scores93Alerts4/,
    );
  });

  it('includes a treatment that the server has not received', async () => {
    const { server, saveRecords } = await openInfoTab();
    server.setRoute('GET /units/unit-1/deletion-counts', () => ({ data: SERVER_COUNTS }));
    server.setRoute('POST /sync', () => 'timeout');
    await saveRecords('treatment', [buildTreatment({ id: 'treatment-5' })]);

    expect(await openDeletionDialog()).toHaveTextContent(/Treatments4/);
  });

  it('counts the local records offline, including unsent ones', async () => {
    const { saveRecords } = await openInfoTab({ isOnline: false });
    await saveRecords('scouting', [buildScouting({ photoUrls: ['/photos/1', '/photos/2'] })]);

    expect(await openDeletionDialog()).toHaveTextContent(
      /Treatments3Scoutings1Photos2Scans0.*Counting them needs the server/,
    );
  });

  it('offers the spray register of the unit first', async () => {
    const { services } = await openInfoTab();
    await openDeletionDialog();
    await pressButton(/^Export/, 'dialog');

    await waitFor(() =>
      expect(services.sharing.sharedFiles).toMatchObject([{ fileName: 'Spray register Colle Alto.csv' }]),
    );
  });

  it('keeps the unit after Cancel', async () => {
    const { server, syncNow } = await openInfoTab();
    await openDeletionDialog();
    await pressButton('Cancel', 'dialog');
    await syncNow();

    expect(server.getRecords('unit')).toHaveLength(2);
  });
});
