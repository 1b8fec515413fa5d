import type {
  NotificationData,
  NotificationPermission,
  NotificationService,
} from '../../src/services/NotificationService';

type Listener = (data: NotificationData) => void;

export interface FakeNotificationService extends NotificationService {
  permission: NotificationPermission;
  /** The user's answer to the system prompt. */
  promptResult: NotificationPermission;
  promptCount: number;
  pushToken: string | null;
  deliveredNotifications: NotificationData[];
  receiveNotification(data: NotificationData): void;
  /** Without a subscriber, the tap is kept for the first one, as on a cold start. */
  tapNotification(data: NotificationData): void;
}

export function createFakeNotificationService(): FakeNotificationService {
  const receiveListeners = new Set<Listener>();
  const tapListeners = new Set<Listener>();
  const launchTaps: NotificationData[] = [];

  const service: FakeNotificationService = {
    permission: 'undetermined',
    promptResult: 'granted',
    promptCount: 0,
    pushToken: 'ExponentPushToken[fake-device]',
    deliveredNotifications: [],
    getPermission: async () => service.permission,
    async requestPermission() {
      if (service.permission === 'undetermined') {
        service.promptCount += 1;
        service.permission = service.promptResult;
      }
      return service.permission;
    },
    getPushToken: async () => (service.permission === 'granted' ? service.pushToken : null),
    subscribeToReceived(listener) {
      receiveListeners.add(listener);
      return () => receiveListeners.delete(listener);
    },
    subscribeToTaps(listener) {
      tapListeners.add(listener);
      launchTaps.splice(0).forEach((data) => listener(data));
      return () => tapListeners.delete(listener);
    },
    async dismissAllNotifications() {
      service.deliveredNotifications = [];
    },
    receiveNotification(data) {
      service.deliveredNotifications.push(data);
      receiveListeners.forEach((listener) => listener(data));
    },
    tapNotification(data) {
      if (tapListeners.size === 0) {
        launchTaps.push(data);
      }
      tapListeners.forEach((listener) => listener(data));
    },
  };
  return service;
}
