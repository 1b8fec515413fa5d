import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import type { NotificationData, NotificationPermission, NotificationService } from '../NotificationService';

/** Android displays a push only on an existing channel, and prompts for permission only once one exists. */
async function createAndroidChannels(): Promise<void> {
  if (Platform.OS !== 'android') return;
  await Notifications.setNotificationChannelAsync('alerts', {
    name: 'New alerts and spray advice',
    importance: Notifications.AndroidImportance.HIGH,
  });
  await Notifications.setNotificationChannelAsync('updates', {
    name: 'Silent updates',
    importance: Notifications.AndroidImportance.LOW,
    sound: null,
  });
}

function convertPermission(status: Notifications.NotificationPermissionsStatus): NotificationPermission {
  if (status.granted) return 'granted';
  return status.canAskAgain ? 'undetermined' : 'denied';
}

function getNotificationData(notification: Notifications.Notification): NotificationData {
  return notification.request.content.data ?? {};
}

/** Without an EAS `projectId` the app gets no push token and shows alerts in its list only. */
export function createNativeNotificationService(projectId: string | undefined): NotificationService {
  Notifications.setNotificationHandler({
    handleNotification: () =>
      Promise.resolve({
        shouldShowBanner: true,
        shouldShowList: true,
        shouldPlaySound: true,
        shouldSetBadge: false,
      }),
  });

  return {
    getPermission: async () => convertPermission(await Notifications.getPermissionsAsync()),
    async requestPermission() {
      await createAndroidChannels();
      return convertPermission(await Notifications.requestPermissionsAsync());
    },
    async getPushToken() {
      const permission = await Notifications.getPermissionsAsync();
      if (!permission.granted || !projectId) return null;
      await createAndroidChannels();
      // The request fails offline, on a simulator, and in an Android build without Firebase credentials.
      const token = await Notifications.getExpoPushTokenAsync({ projectId }).catch(() => null);
      return token?.data ?? null;
    },
    subscribeToReceived(listener) {
      const subscription = Notifications.addNotificationReceivedListener((notification) => {
        listener(getNotificationData(notification));
      });
      return () => {
        subscription.remove();
      };
    },
    subscribeToTaps(listener) {
      function handleResponse(response: Notifications.NotificationResponse): void {
        Notifications.clearLastNotificationResponse();
        listener(getNotificationData(response.notification));
      }

      const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse);
      const launchResponse = Notifications.getLastNotificationResponse();
      if (launchResponse) handleResponse(launchResponse);
      return () => {
        subscription.remove();
      };
    },
    dismissAllNotifications: Notifications.dismissAllNotificationsAsync,
  };
}
