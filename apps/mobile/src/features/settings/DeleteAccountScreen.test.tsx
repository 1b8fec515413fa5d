import { screen } from '@testing-library/react-native';

import { buildErrorResponse } from '../../../test/createFakeServer';
import { buildFarm } from '../../../test/factories/farm';
import { buildTreatment } from '../../../test/factories/treatment';
import { buildUnit } from '../../../test/factories/unit';
import { fillField, pressButton } from '../../../test/interactions';
import { renderApp } from '../../../test/renderApp';

async function renderOwnerApp() {
  const app = await renderApp({
    records: { farm: [buildFarm()], unit: [buildUnit()], treatment: [buildTreatment()] },
  });
  app.server.setRoute('GET /account/deletion-preview', () => ({
    data: { farms: app.server.getRecords('farm') },
  }));
  app.server.setRoute('DELETE /account', ({ body }) =>
    body.password === 'vineyard-rose'
      ? { status: 204 }
      : buildErrorResponse(400, 'Invalid.', { password: ['That password is not right.'] }),
  );
  return app;
}

test('names the farms that go with the account, including an unsent one', async () => {
  const { navigate, saveRecords } = await renderOwnerApp();
  await saveRecords('farm', [buildFarm({ id: 'farm-2', name: 'Stony Creek' })]);

  await navigate('DeleteAccount');

  expect(await screen.findByText('These farms go with it')).toBeOnTheScreen();
  expect(screen.getByText('Colle Alto')).toBeOnTheScreen();
  expect(screen.getByText('Stony Creek')).toBeOnTheScreen();
});

test("offers each farm's spray register", async () => {
  const { navigate, services } = await renderOwnerApp();
  await navigate('DeleteAccount');

  await pressButton('Export the spray register of Colle Alto');

  expect(services.sharing.sharedFiles).toMatchObject([{ fileName: 'Spray register Colle Alto.csv' }]);
});

test('the right password deletes the account and clears the device', async () => {
  const { navigate, connection } = await renderOwnerApp();
  await navigate('DeleteAccount');

  await fillField('Password', 'vineyard-rose');
  await pressButton('Delete my account');

  expect(await screen.findByText('Your account has been deleted.')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Sign in' })).toBeOnTheScreen();
  expect(await connection.getAllAsync('SELECT id FROM records', [])).toEqual([]);
});

test('a wrong password keeps the session', async () => {
  const { navigate, services } = await renderOwnerApp();
  await navigate('DeleteAccount');

  await fillField('Password', 'wrong');
  await pressButton('Delete my account');

  expect(await screen.findByText('That password is not right.')).toBeOnTheScreen();
  expect(services.secureStore.items.get('sessionToken')).toBe('token-1');
});

test('deletion is disabled until the farms are known', async () => {
  const { navigate, server } = await renderOwnerApp();
  server.isReachable = false;
  await navigate('DeleteAccount');
  expect(await screen.findByRole('button', { name: 'Delete my account' })).toBeDisabled();
  server.isReachable = true;

  await pressButton('Retry');

  expect(screen.getByRole('button', { name: 'Delete my account' })).toBeEnabled();
});

test('no export is offered from records that could not be updated', async () => {
  const { navigate, server } = await renderOwnerApp();
  server.setRoute('GET /sync', () => 'timeout');

  await navigate('DeleteAccount');

  expect(await screen.findByText('The server took too long to answer.')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /^Export/ })).toBeNull();
});
