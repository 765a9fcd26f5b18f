import * as Notifications from 'expo-notifications';
import { Linking } from 'react-native';

const ANDROID_CHANNEL_ID = 'reminders';

/** `denied` means that only the system settings can grant it. */
export type PushPermission = 'granted' | 'undetermined' | 'denied';

export type PushLink = { circleId: string; path: string };

export type PushMessage = {
  title: string;
  body: string;
  /** The message appears at once when this is omitted. */
  sendAt?: Date;
  /** The screen that a tap opens. */
  link?: PushLink;
};

/** Delivers notifications on the device itself, with no push vendor. */
export interface PushGateway {
  getPermission(): Promise<PushPermission>;
  /** Android lists `channelName` in the system settings. */
  requestPermission(channelName: string): Promise<PushPermission>;
  openSystemSettings(): Promise<void>;
  /** Starts an empty schedule for the session that `token`, its user's ID, identifies. */
  register(token: string): Promise<void>;
  /** Schedules `message`. Does nothing unless `userId` is the registered user. */
  send(userId: string, message: PushMessage): Promise<void>;
  /** Ends the registration, and removes scheduled and delivered notifications. */
  cancelAll(): Promise<void>;
  /** Reports each tap, and the one that launched the app. Returns the unsubscribe function. */
  addTapListener(listener: (link: PushLink) => void): () => void;
}

let registeredUserId: string | null = null;

Notifications.setNotificationHandler({
  handleNotification: async () => ({
    shouldShowBanner: true,
    shouldShowList: true,
    shouldPlaySound: true,
    shouldSetBadge: false,
  }),
});

function toPushPermission(status: Notifications.NotificationPermissionsStatus): PushPermission {
  if (status.granted) {
    return 'granted';
  }
  return status.canAskAgain ? 'undetermined' : 'denied';
}

function buildTrigger(sendAt: Date | undefined): Notifications.NotificationTriggerInput {
  const channelId = ANDROID_CHANNEL_ID;
  return sendAt
    ? { type: Notifications.SchedulableTriggerInputTypes.DATE, date: sendAt, channelId }
    : { channelId };
}

export const nativePushGateway: PushGateway = {
  async getPermission() {
    return toPushPermission(await Notifications.getPermissionsAsync());
  },

  async requestPermission(channelName) {
    // Android 13 shows the permission prompt only after a channel exists. iOS ignores this call.
    await Notifications.setNotificationChannelAsync(ANDROID_CHANNEL_ID, {
      name: channelName,
      importance: Notifications.AndroidImportance.HIGH,
    });
    return toPushPermission(await Notifications.requestPermissionsAsync());
  },

  openSystemSettings: () => Linking.openSettings(),

  async register(token) {
    registeredUserId = token;
    await Notifications.cancelAllScheduledNotificationsAsync();
  },

  async send(userId, { title, body, sendAt, link }) {
    if (userId === registeredUserId) {
      await Notifications.scheduleNotificationAsync({
        content: { title, body, sound: true, data: { ...link } },
        trigger: buildTrigger(sendAt),
      });
    }
  },

  async cancelAll() {
    registeredUserId = null;
    await Notifications.cancelAllScheduledNotificationsAsync();
    await Notifications.dismissAllNotificationsAsync();
  },

  addTapListener(listener) {
    function handleResponse(response: Notifications.NotificationResponse): void {
      // Otherwise the next listener would be given the same tap.
      Notifications.clearLastNotificationResponse();
      const { circleId, path } = response.notification.request.content.data ?? {};
      if (typeof circleId === 'string' && typeof path === 'string') {
        listener({ circleId, path });
      }
    }

    const launchResponse = Notifications.getLastNotificationResponse();
    if (launchResponse) {
      handleResponse(launchResponse);
    }
    const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse);
    return () => subscription.remove();
  },
};
