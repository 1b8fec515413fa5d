import { act, screen, waitFor } from '@testing-library/react-native';

import { createFakeServer } from '../../../test/createFakeServer';
import type { TestDeviceOptions } from '../../../test/createTestDevice';
import { buildFarm } from '../../../test/factories/farm';
import { buildUnit } from '../../../test/factories/unit';
import { fillField, pressButton } from '../../../test/interactions';
import { renderApp } from '../../../test/renderApp';
import { createFakeNotificationService } from '../../../test/services/createFakeNotificationService';
import type { NotificationData, NotificationPermission } from '../../services/NotificationService';

const PROMPT_TITLE = 'Get warned before the rain';
const UNIT_PUSH = { screen: 'unit', farmId: 'farm-1', unitId: 'unit-1' };

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

async function startApp(
  permission: NotificationPermission,
  { launchPush, ...options }: TestDeviceOptions & { launchPush?: NotificationData } = {},
) {
  const notifications = Object.assign(createFakeNotificationService(), { permission });
  if (launchPush) notifications.tapNotification(launchPush);
  const server = createFakeServer();
  server.setRoute('POST /push-tokens', () => ({ status: 204 }));
  server.setRoute('DELETE /push-tokens', () => ({ status: 204 }));
  const app = await renderApp({
    server,
    services: { notifications },
    records: { farm: [buildFarm()], unit: [buildUnit()] },
    ...options,
  });
  await app.syncNow();
  return { ...app, notifications };
}

async function saveFirstUnit() {
  const app = await startApp('undetermined', { records: { farm: [buildFarm()] } });
  await app.saveRecords('unit', [buildUnit()]);
  return app;
}

async function signInOnNewPhone() {
  const app = await startApp('undetermined', { isSignedIn: false });
  app.server.setRoute('POST /auth/login', () => ({
    status: 200,
    data: { token: 'token-1', user: app.user },
  }));
  await fillField('Email', app.user.email);
  await fillField('Password', 'correct horse');
  await pressButton('Sign in');
  return app;
}

describe('permission', () => {
  it('is not requested on start', async () => {
    const { notifications } = await startApp('undetermined');

    expect(screen.queryByText(PROMPT_TITLE)).toBeNull();
    expect(notifications.promptCount).toBe(0);
  });

  it('is requested after the first unit is saved, and the token is registered', async () => {
    const { server } = await saveFirstUnit();

    await pressButton('Turn on notifications');

    await waitFor(() =>
      expect(server.getRequests('POST /push-tokens')).toMatchObject([
        { body: { token: 'ExponentPushToken[fake-device]' } },
      ]),
    );
  });

  it('is requested after a sign-in on a new phone to an account with units', async () => {
    await signInOnNewPhone();

    expect(await screen.findByText(PROMPT_TITLE)).toBeOnTheScreen();
  });

  it('is not requested again after "Not now" and a restart', async () => {
    const { restartApp, syncNow } = await signInOnNewPhone();
    await pressButton('Not now');

    await restartApp();
    await syncNow();

    expect(await screen.findByTestId('farm-card')).toBeOnTheScreen();
    expect(screen.queryByText(PROMPT_TITLE)).toBeNull();
  });

  it('keeps the system prompt unused after "Not now"', async () => {
    const { notifications, saveRecords } = await saveFirstUnit();

    await pressButton('Not now');
    await saveRecords('unit', [buildUnit({ id: 'unit-2' })]);

    expect(screen.queryByText(PROMPT_TITLE)).toBeNull();
    expect(notifications.promptCount).toBe(0);
  });

  it('is offered through the system settings once denied', async () => {
    const { navigate } = await startApp('denied');

    await navigate('Alerts');

    expect(await screen.findByRole('button', { name: 'Open settings' })).toBeOnTheScreen();
  });
});

describe('push token', () => {
  it('is removed when the permission has been withdrawn', async () => {
    const { server } = await startApp('denied');

    expect(server.getRequests('DELETE /push-tokens')).toHaveLength(1);
  });

  it('is registered when the network returns', async () => {
    const { server, setOnline } = await startApp('granted', { isOnline: false });

    await setOnline(true);

    expect(server.getRequests('POST /push-tokens')).toHaveLength(1);
  });

  it('is registered again after a failure, until that succeeds', async () => {
    const { server, setOnline } = await startApp('granted', { isOnline: false });
    server.setRoute('POST /push-tokens', () => 'timeout');
    await setOnline(true);
    server.setRoute('POST /push-tokens', () => ({ status: 204 }));

    await act(() => jest.advanceTimersByTimeAsync(300_000));

    expect(server.getRequests('POST /push-tokens')).toHaveLength(2);
  });
});

describe('tap', () => {
  it('opens the unit from a cold start', async () => {
    const { getCurrentRoute } = await startApp('granted', { launchPush: UNIT_PUSH });

    expect(getCurrentRoute()?.name).toBe('Risk');
  });

  it.each([
    [UNIT_PUSH, 'Risk'],
    [{ screen: 'farmAlerts', farmId: 'farm-1' }, 'Alerts'],
    [{ screen: 'farmUnits', farmId: 'farm-1' }, 'Units'],
    [{ screen: 'stations', farmId: 'farm-1' }, 'Stations'],
    [{ screen: 'unit' }, 'Alerts'],
  ])('on %j opens %s', async (data, expectedRouteName) => {
    const { notifications, getCurrentRoute } = await startApp('granted');

    await act(async () => notifications.tapNotification(data));

    expect(getCurrentRoute()?.name).toBe(expectedRouteName);
  });
});
