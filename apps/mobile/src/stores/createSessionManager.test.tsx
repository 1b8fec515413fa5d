import { act, screen, waitFor } from '@testing-library/react-native';
import { BackHandler } from 'react-native';

import { buildErrorResponse, createFakeServer, type FakeServer } from '../../test/createFakeServer';
import { buildFarm } from '../../test/factories/farm';
import { buildUser } from '../../test/factories/user';
import { fillField, pressButton } from '../../test/interactions';
import { renderApp } from '../../test/renderApp';
import { createFakeNotificationService } from '../../test/services/createFakeNotificationService';
import type { User } from '../api/types';
import { useSessionStore } from './useSessionStore';

const OTHER_USER = buildUser({ id: 'user-2', email: 'rui@example.com', displayName: 'Rui Costa' });
const records = { farm: [buildFarm()] };

type App = Awaited<ReturnType<typeof renderApp>>;

async function signInAs(server: FakeServer, user: User) {
  server.setRoute('POST /auth/login', () => ({ data: { token: 'token-2', user } }));
  await fillField('Email', user.email);
  await fillField('Password', 'vineyard-rose');
  await pressButton('Sign in');
}

async function signOutInSettings({ navigate }: App, confirmLabel = 'Sign out') {
  await navigate('Settings');
  await pressButton('Sign out');
  await pressButton(confirmLabel, 'dialog');
}

/** Routes sync requests to the feed of `OTHER_USER`, and returns that feed's server. */
function serveOtherAccount(server: FakeServer) {
  const otherServer = createFakeServer();
  otherServer.putRecords({ farm: [buildFarm({ id: 'farm-2', name: 'Quinta do Vale', ownerId: 'user-2' })] });
  server.setRoute('GET /sync', otherServer.handlePull);
  server.setRoute('POST /sync', otherServer.handlePush);
  return otherServer;
}

async function renderExpiredSession() {
  const app = await renderApp({ records });
  await app.saveRecords('farm', [buildFarm({ name: 'Colle Nuovo' })]);
  app.server.setRoute('POST /sync', () => buildErrorResponse(401, 'Invalid token.'));
  await app.syncNow();
  app.server.setRoute('POST /sync', app.server.handlePush);
  return app;
}

/** Refuses `token-1` from the next pull on. */
async function expireToken({ server, syncNow }: App) {
  server.setRoute('GET /sync', (request) =>
    request.token === 'token-1' ? buildErrorResponse(401, 'Invalid token.') : server.handlePull(request),
  );
  await syncNow();
  await screen.findByText('Your session has ended');
}

async function renderExpiredForm() {
  const app = await renderApp({ records });
  await app.navigate('FarmForm', {});
  await fillField('Farm name', 'Rose Hill');
  await expireToken(app);
  return app;
}

test('a cold start without a network shows the stored farms and their age', async () => {
  await renderApp({ records, isOnline: false });

  expect(await screen.findByText('Colle Alto')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Offline · Last updated just now' })).toBeOnTheScreen();
});

test('an expired session asks to sign in and counts the unsent changes, also after a restart', async () => {
  const { restartApp } = await renderExpiredSession();

  await restartApp();

  expect(await screen.findByText('Sign in again to send 1 change saved on this phone.')).toBeOnTheScreen();
  expect(screen.getByLabelText('Email')).toHaveDisplayValue('giulia@example.com');
});

test('signing in after an expired session sends the outbox', async () => {
  const { server, user } = await renderExpiredSession();

  await signInAs(server, user);

  await waitFor(() => expect(server.getRecords('farm')).toMatchObject([{ name: 'Colle Nuovo' }]));
});

test('cancelling a switch of account keeps the outbox of the expired session', async () => {
  const { server, user } = await renderExpiredSession();
  await signInAs(server, OTHER_USER);

  await pressButton('Cancel');
  await signInAs(server, user);

  await waitFor(() => expect(server.getRecords('farm')).toMatchObject([{ name: 'Colle Nuovo' }]));
});

test('another account neither sees nor sends the changes of the expired session', async () => {
  const { server } = await renderExpiredSession();
  const otherServer = serveOtherAccount(server);

  await signInAs(server, OTHER_USER);
  await pressButton('Discard and switch');

  expect(await screen.findByText('Quinta do Vale')).toBeOnTheScreen();
  expect(screen.queryByText(/Colle/)).toBeNull();
  expect(otherServer.getRecords('farm')).toHaveLength(1);
});

test('an expired session hides the open form', async () => {
  await renderExpiredForm();

  expect(screen.getByDisplayValue('Rose Hill', { includeHiddenElements: true })).not.toBeVisible();
});

test('the same user returns to the open form and saves it with the new token', async () => {
  const { server, user } = await renderExpiredForm();

  await signInAs(server, user);
  await pressButton('Save farm');

  await waitFor(() => expect(server.getRecords('farm').map(({ name }) => name)).toContain('Rose Hill'));
  expect(server.getRequests('POST /sync')).toMatchObject([{ token: 'token-2' }]);
});

test('signing in again does not send the expired token', async () => {
  const { server, user } = await renderExpiredForm();

  await signInAs(server, user);

  expect(server.getRequests('POST /auth/login')).toMatchObject([{ token: undefined }]);
});

test('a 401 during the new sign-in leaves its token stored', async () => {
  const { server, user, services } = await renderExpiredForm();
  const { setItem } = services.secureStore;
  jest.spyOn(services.secureStore, 'setItem').mockImplementationOnce(async (key, value) => {
    await setItem(key, value);
    await useSessionStore.getState().session?.syncEngine.requestSync();
  });
  const deleteItem = jest.spyOn(services.secureStore, 'deleteItem').mockClear();

  await signInAs(server, user);
  await screen.findByDisplayValue('Rose Hill');

  expect(deleteItem).not.toHaveBeenCalled();
});

test('another account does not inherit the open form', async () => {
  const { server } = await renderExpiredForm();
  serveOtherAccount(server);

  await signInAs(server, OTHER_USER);

  expect(await screen.findByText('Quinta do Vale')).toBeOnTheScreen();
  expect(screen.queryByDisplayValue('Rose Hill', { includeHiddenElements: true })).toBeNull();
  expect(screen.queryByText('Colle Alto', { includeHiddenElements: true })).toBeNull();
});

test('the hardware back button leaves the app instead of closing the hidden form', async () => {
  const addEventListenerSpy = jest.spyOn(BackHandler, 'addEventListener');
  const exitAppSpy = jest.spyOn(BackHandler, 'exitApp');
  await renderExpiredForm();
  const [, handleBackPress] = addEventListenerSpy.mock.lastCall;

  expect(await act(async () => handleBackPress())).toBe(true);
  expect(exitAppSpy).toHaveBeenCalledTimes(1);
});

test('a renewed session registers the push token again', async () => {
  const notifications = Object.assign(createFakeNotificationService(), { permission: 'granted' as const });
  const app = await renderApp({ records, services: { notifications } });
  await expireToken(app);

  await signInAs(app.server, app.user);

  await waitFor(() => expect(app.server.getRequests('POST /push-tokens').at(-1)?.token).toBe('token-2'));
});

test('signing out clears the records, outbox, photos and token, and revokes the session', async () => {
  const app = await renderApp({ records });
  app.server.setRoute('POST /sync', () => 'timeout');
  await app.saveRecords('farm', [buildFarm({ name: 'Colle Nuovo' })]);
  app.services.photos.storePhoto();

  await signOutInSettings(app, 'Discard and sign out');

  expect(await screen.findByRole('button', { name: 'Sign in' })).toBeOnTheScreen();
  expect(await app.connection.getAllAsync('SELECT id FROM records', [])).toEqual([]);
  expect(app.services.photos.storedUris.size).toBe(0);
  expect(app.services.secureStore.items.get('sessionToken')).toBeUndefined();
  expect(app.server.getRequests('POST /auth/logout')).toMatchObject([{ token: 'token-1' }]);
});

test('an offline sign-out is revoked on reconnection', async () => {
  const app = await renderApp({ records, isOnline: false });
  await signOutInSettings(app);

  await app.setOnline(true);

  await waitFor(() =>
    expect(app.server.getRequests('POST /auth/logout')).toMatchObject([{ token: 'token-1' }]),
  );
});

test('a second account sees nothing of a sync that was in flight at sign-out', async () => {
  const app = await renderApp({ records });
  const delayedResponse = Promise.withResolvers<void>();
  app.server.setRoute('GET /sync', async (request) => {
    await delayedResponse.promise;
    return app.server.handlePull({ ...request, params: {} });
  });
  await act(async () => app.services.notifications.receiveNotification({}));
  await signOutInSettings(app);
  serveOtherAccount(app.server);
  await signInAs(app.server, OTHER_USER);
  await screen.findByText('Quinta do Vale');

  await act(async () => delayedResponse.resolve());

  expect(screen.queryByText('Colle Alto')).toBeNull();
  expect(await app.connection.getAllAsync('SELECT id FROM records ORDER BY id', [])).toEqual([
    { id: 'farm-2' },
    { id: 'user-2' },
  ]);
});

test('a token that outlived a reinstallation does not sign in', async () => {
  const { services, restartApp } = await renderApp({ isSignedIn: false });
  services.secureStore.items.set('sessionToken', 'token-1');

  await restartApp();

  expect(await screen.findByRole('button', { name: 'Sign in' })).toBeOnTheScreen();
});
