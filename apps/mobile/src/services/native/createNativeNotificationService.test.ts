import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import { createNativeNotificationService } from './createNativeNotificationService';

jest.mock('expo-notifications', () => ({
  AndroidImportance: { LOW: 4, HIGH: 6 },
  addNotificationReceivedListener: jest.fn(),
  addNotificationResponseReceivedListener: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  getExpoPushTokenAsync: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  getPermissionsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
}));

const DATA = { screen: 'unit', unitId: 'unit-1' };
const NOTIFICATION = { request: { content: { data: DATA } } };
const service = createNativeNotificationService('project-1');

beforeEach(() => {
  jest.resetAllMocks();
  Notifications.getPermissionsAsync.mockResolvedValue({ granted: true });
  Notifications.requestPermissionsAsync.mockResolvedValue({ granted: true });
  Notifications.getExpoPushTokenAsync.mockResolvedValue({ data: 'ExponentPushToken[abc]' });
  Notifications.clearLastNotificationResponse.mockImplementation(() => {
    Notifications.getLastNotificationResponse.mockReturnValue(null);
  });
});

describe('permission', () => {
  it.each([
    [{ granted: true, canAskAgain: true }, 'granted'],
    [{ granted: false, canAskAgain: true }, 'undetermined'],
    [{ granted: false, canAskAgain: false }, 'denied'],
  ])('converts %j to %s', async (status, expected) => {
    Notifications.getPermissionsAsync.mockResolvedValue(status);

    expect(await service.getPermission()).toBe(expected);
  });

  it('creates the channels that the server addresses, on Android only', async () => {
    await service.requestPermission();

    const channelIds = Notifications.setNotificationChannelAsync.mock.calls.map(([channelId]) => channelId);
    expect(channelIds).toEqual(Platform.select({ android: ['alerts', 'updates'], ios: [] }));
  });
});

describe('push token', () => {
  it('is requested for the EAS project', async () => {
    expect(await service.getPushToken()).toBe('ExponentPushToken[abc]');
    expect(Notifications.getExpoPushTokenAsync).toHaveBeenCalledWith({ projectId: 'project-1' });
  });

  it('is null without a project id', async () => {
    expect(await createNativeNotificationService(undefined).getPushToken()).toBeNull();
  });

  it('is null without permission', async () => {
    Notifications.getPermissionsAsync.mockResolvedValue({ granted: false });

    expect(await service.getPushToken()).toBeNull();
  });

  it('is null when the request fails', async () => {
    Notifications.getExpoPushTokenAsync.mockRejectedValue(new Error('Firebase is not initialized'));

    expect(await service.getPushToken()).toBeNull();
  });
});

describe('subscriptions', () => {
  it('reports a push that arrives in the foreground', () => {
    const listener = jest.fn();
    service.subscribeToReceived(listener);

    Notifications.addNotificationReceivedListener.mock.lastCall[0](NOTIFICATION);

    expect(listener.mock.calls).toEqual([[DATA]]);
  });

  it('reports a tap while the app runs', () => {
    const listener = jest.fn();
    service.subscribeToTaps(listener);

    Notifications.addNotificationResponseReceivedListener.mock.lastCall[0]({ notification: NOTIFICATION });

    expect(listener.mock.calls).toEqual([[DATA]]);
  });

  it('reports the tap that launched the app to the first subscription only', () => {
    const listener = jest.fn();
    Notifications.getLastNotificationResponse.mockReturnValue({ notification: NOTIFICATION });

    service.subscribeToTaps(listener);
    service.subscribeToTaps(listener);

    expect(listener.mock.calls).toEqual([[DATA]]);
  });
});
