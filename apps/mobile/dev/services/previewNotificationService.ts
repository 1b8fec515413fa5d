import type {
  NotificationData,
  NotificationPermission,
  NotificationService,
} from '../../src/services/NotificationService';
import type { Unsubscribe } from '../../src/services/Unsubscribe';

/** Set this localStorage key to `denied` to preview a refused notification permission. */
const PERMISSION_KEY = 'preview.notificationPermission';
const PUSH_TOKEN_KEY = 'preview.pushToken';

function readPermission(): NotificationPermission {
  const permission = localStorage.getItem(PERMISSION_KEY);
  return permission === 'granted' || permission === 'denied' ? permission : 'undetermined';
}

function subscribeToWindowEvent(eventName: string, listener: (data: NotificationData) => void): Unsubscribe {
  const handleEvent = (event: Event): void => listener((event as CustomEvent<NotificationData>).detail);
  window.addEventListener(eventName, handleEvent);
  return () => window.removeEventListener(eventName, handleEvent);
}

/** Simulate a push with `dispatchEvent(new CustomEvent('push-received' | 'push-tapped', { detail: data }))`. */
export const previewNotificationService: NotificationService = {
  getPermission: async () => readPermission(),
  async requestPermission() {
    if (readPermission() === 'undetermined') {
      localStorage.setItem(PERMISSION_KEY, 'granted');
      localStorage.setItem(PUSH_TOKEN_KEY, `ExponentPushToken[${crypto.randomUUID()}]`);
    }
    return readPermission();
  },
  getPushToken: async () => (readPermission() === 'granted' ? localStorage.getItem(PUSH_TOKEN_KEY) : null),
  subscribeToReceived: (listener) => subscribeToWindowEvent('push-received', listener),
  subscribeToTaps: (listener) => subscribeToWindowEvent('push-tapped', listener),
  dismissAllNotifications: () => Promise.resolve(),
};
