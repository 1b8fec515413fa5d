import type { Unsubscribe } from './Unsubscribe';

/** `undetermined` means that the system prompt can be shown; `denied` requires the system settings. */
export type NotificationPermission = 'granted' | 'denied' | 'undetermined';

/** The unvalidated `data` object of a push message. */
export type NotificationData = Record<string, unknown>;

export interface NotificationService {
  getPermission(): Promise<NotificationPermission>;
  requestPermission(): Promise<NotificationPermission>;
  /** Resolves to null without permission, push credentials in the build, or a network. */
  getPushToken(): Promise<string | null>;
  /** Reports pushes that arrive while the app is in the foreground. */
  subscribeToReceived(listener: (data: NotificationData) => void): Unsubscribe;
  /** Reports each tap once, including the tap that launched the app before the subscription. */
  subscribeToTaps(listener: (data: NotificationData) => void): Unsubscribe;
  /** Removes the app's delivered notifications from the notification centre. */
  dismissAllNotifications(): Promise<void>;
}
