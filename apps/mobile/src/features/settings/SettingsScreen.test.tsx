import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { buildErrorResponse } from '../../../test/createFakeServer';
import type { TestDeviceOptions } from '../../../test/createTestDevice';
import { buildFarm } from '../../../test/factories/farm';
import { fillField, pressButton } from '../../../test/interactions';
import { renderApp } from '../../../test/renderApp';

async function renderSettings(options: TestDeviceOptions = {}) {
  const app = await renderApp(options);
  await app.navigate('Settings');
  return app;
}

async function submitPasswordChange() {
  await pressButton('Change password');
  await fillField('Current password', 'vineyard-rose');
  await fillField('New password', 'another-rose');
  await pressButton('Save password');
}

test('US units apply at once offline and survive a restart', async () => {
  const { navigate, restartApp } = await renderSettings({ isOnline: false });

  await fireEvent.press(await screen.findByRole('tab', { name: 'US' }));
  expect(await screen.findByText(/^°F · in · mph/)).toBeOnTheScreen();

  await restartApp();
  await navigate('Settings');
  expect(await screen.findByRole('tab', { name: 'US' })).toBeSelected();
});

test('units that were changed on another device apply after a sync', async () => {
  const { server, user, syncNow } = await renderSettings();
  server.putRecords({ user: [{ ...user, unitSystem: 'us' }] });

  await syncNow();

  expect(screen.getByRole('tab', { name: 'US' })).toBeSelected();
});

test('the alert threshold is sent to the server', async () => {
  const { server } = await renderSettings();

  await fireEvent.press(await screen.findByRole('tab', { name: 'Medium' }));

  await waitFor(() => expect(server.getRecords('user')).toMatchObject([{ alertThreshold: 'medium' }]));
});

test('a new name is shown and sent to the server', async () => {
  const { server } = await renderSettings();
  await pressButton(/^Giulia Ferrero/);

  await fillField('Name', ' Giulia Rossi ');
  await pressButton('Save name');

  expect(await screen.findByText('Giulia Rossi')).toBeOnTheScreen();
  expect(server.getRecords('user')).toMatchObject([{ displayName: 'Giulia Rossi' }]);
});

test('the notification row requests the permission', async () => {
  await renderSettings();

  await pressButton(/^Notifications/);

  expect(await screen.findByText('On')).toBeOnTheScreen();
});

test('a denied notification permission leads to the system settings', async () => {
  const { services } = await renderSettings();
  services.notifications.promptResult = 'denied';
  await pressButton(/^Notifications/);

  await pressButton(/^Notifications, Tap to allow/);

  expect(services.linking.openedUrls).toEqual(['app-settings:']);
});

test('changing the password confirms it', async () => {
  const { server } = await renderSettings();
  server.setRoute('POST /account/password', () => ({ status: 204 }));

  await submitPasswordChange();

  expect(await screen.findByText('Password changed.')).toBeOnTheScreen();
  expect(server.getRequests('POST /account/password')[0].body).toEqual({
    currentPassword: 'vineyard-rose',
    newPassword: 'another-rose',
  });
});

test('a wrong current password is shown beside its field', async () => {
  const { server } = await renderSettings();
  server.setRoute('POST /account/password', () =>
    buildErrorResponse(400, 'Invalid.', { currentPassword: ['That password is not right.'] }),
  );

  await submitPasswordChange();

  expect(await screen.findByRole('alert')).toHaveTextContent('That password is not right.');
});

test('signing out with unsent changes asks first', async () => {
  const { saveRecords } = await renderSettings({ isOnline: false });
  await saveRecords('farm', [buildFarm(), buildFarm({ id: 'farm-2' })]);

  await pressButton('Sign out');
  expect(screen.getByText(/^You will lose 2 unsent changes/)).toBeOnTheScreen();

  await pressButton('Stay signed in');
  expect(screen.getByText(/^2 changes waiting/)).toBeOnTheScreen();
});

test('the credits link to the weather provider', async () => {
  const { services } = await renderSettings();
  await pressButton('Credits');

  await pressButton(/^Weather data by Open-Meteo.com/);

  expect(services.linking.openedUrls).toEqual(['https://open-meteo.com/']);
});
