import { screen } from '@testing-library/react-native';

import { buildFarm } from '../../../test/factories/farm';
import { buildTreatment } from '../../../test/factories/treatment';
import { buildUnit } from '../../../test/factories/unit';
import { pressButton } from '../../../test/interactions';
import { renderApp } from '../../../test/renderApp';
import { renderWithProviders } from '../../../test/renderWithProviders';
import { PendingSyncBadge } from './PendingSyncBadge';

const records = { farm: [buildFarm()], unit: [buildUnit()] };

async function renderRejectedTreatment() {
  const app = await renderApp({ records });
  app.server.rejectMutations(403, 'Only an owner can change this.');
  await app.saveRecords('treatment', [buildTreatment({ notes: 'Rows 1 to 14' })]);
  await app.syncNow();
  return app;
}

test('a 403 shows a message that leads to the typed values', async () => {
  await renderRejectedTreatment();
  expect(await screen.findByText('Treatment not saved. Only an owner can change this.')).toBeOnTheScreen();

  await pressButton('Details');

  expect(await screen.findByText('Copper 20 WG · North slope')).toBeOnTheScreen();
  expect(screen.getByText('2 kg/ha')).toBeOnTheScreen();
  expect(screen.getByText('Rows 1 to 14')).toBeOnTheScreen();
});

test('the summary counts the rejected changes', async () => {
  await renderRejectedTreatment();

  await pressButton('Details');

  expect(await screen.findByText('Synced, except for 1 change')).toBeOnTheScreen();
});

test('no snackbar covers a rejection that arrives on the open screen', async () => {
  const { server, saveRecords, navigate } = await renderApp({ records });
  await navigate('SyncStatus');
  server.rejectMutations(403, 'Only an owner can change this.');
  await saveRecords('treatment', [buildTreatment()]);

  await pressButton('Sync now');
  await screen.findByText('Treatment not saved');

  expect(screen.queryByRole('button', { name: 'Details' })).toBeNull();
});

test('a rejection stays in the banner after a restart, until it is dismissed', async () => {
  const { restartApp } = await renderRejectedTreatment();
  await restartApp();

  await pressButton('1 change not saved · See why');
  await pressButton('Dismiss');

  expect(await screen.findByText('Nothing is waiting')).toBeOnTheScreen();
});

test('lists the waiting changes offline and empties on reconnection', async () => {
  const { saveRecords, setOnline } = await renderApp({ records, isOnline: false });
  await saveRecords('treatment', [buildTreatment()]);
  await pressButton(/^Offline/);
  expect(await screen.findByText('Copper 20 WG · North slope')).toBeOnTheScreen();

  await setOnline(true);

  expect(await screen.findByText('Nothing is waiting')).toBeOnTheScreen();
});

test('an unreachable server shows the cause, and "Sync now" retries', async () => {
  const { server, syncNow } = await renderApp({ records });
  server.isReachable = false;
  await syncNow();
  await pressButton(/^Cannot sync/);
  expect(await screen.findByText(/^Could not reach the server/)).toBeOnTheScreen();
  server.isReachable = true;

  await pressButton('Sync now');

  expect(await screen.findByText('Up to date')).toBeOnTheScreen();
});

test('a record is marked until the server accepts it', async () => {
  const { saveRecords, syncNow } = await renderWithProviders(<PendingSyncBadge recordId="treatment-1" />, {
    records,
  });
  await saveRecords('treatment', [buildTreatment({ id: 'treatment-1' })]);
  expect(screen.getByText('Waiting to sync')).toBeOnTheScreen();

  await syncNow();

  expect(screen.queryByText('Waiting to sync')).toBeNull();
});
