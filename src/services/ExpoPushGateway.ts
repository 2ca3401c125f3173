import * as Notifications from 'expo-notifications';
import { Linking } from 'react-native';

import type { PushGateway, PushMessage, PushPermission, Unsubscribe } from './services';

/** Matches `defaultChannel` in app.json and the channel that the server names. */
const ANDROID_CHANNEL_ID = 'default';

/** Only the production entry imports this: expo-notifications throws in Expo Go on Android. */
export class ExpoPushGateway implements PushGateway {
  constructor() {
    Notifications.setNotificationHandler({
      handleNotification: async () => ({
        shouldShowBanner: true,
        shouldShowList: true,
        shouldPlaySound: true,
        shouldSetBadge: false,
      }),
    });
  }

  async register(): Promise<string | null> {
    // Android shows its permission prompt only once a channel exists. iOS ignores this call.
    await Notifications.setNotificationChannelAsync(ANDROID_CHANNEL_ID, {
      name: 'Reminders, results and messages',
      importance: Notifications.AndroidImportance.HIGH,
    });
    const { granted } = await Notifications.requestPermissionsAsync();
    if (!granted) return null;
    const token = await Notifications.getDevicePushTokenAsync();
    return token.data;
  }

  async getPermission(): Promise<PushPermission> {
    const { status } = await Notifications.getPermissionsAsync();
    return status;
  }

  onReceive(handler: (message: PushMessage) => void): Unsubscribe {
    const subscription = Notifications.addNotificationReceivedListener((notification) =>
      handler(toPushMessage(notification)),
    );
    return () => subscription.remove();
  }

  onOpen(handler: (message: PushMessage) => void): Unsubscribe {
    function handleResponse(response: Notifications.NotificationResponse) {
      // Otherwise the next subscriber, after a sign-in, would receive the same tap.
      Notifications.clearLastNotificationResponse();
      handler(toPushMessage(response.notification));
    }

    const launchResponse = Notifications.getLastNotificationResponse();
    if (launchResponse) handleResponse(launchResponse);
    const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse);
    return () => subscription.remove();
  }

  onTokenChange(handler: (token: string) => void): Unsubscribe {
    const subscription = Notifications.addPushTokenListener((token) => handler(token.data));
    return () => subscription.remove();
  }

  openSettings(): Promise<void> {
    return Linking.openSettings();
  }
}

function toPushMessage(notification: Notifications.Notification): PushMessage {
  const { title, body, data } = notification.request.content;
  return { title, body, data: data ?? {} };
}
