import * as Expo from 'expo-notifications';
import { Linking, Platform } from 'react-native';
import type { Unsubscribe } from './device';

const CHANNEL = 'reminders';
const FIRST_ANDROID_WITH_ALARM_SETTING = 31;

export interface LocalNotification {
  /** Scheduling an id again replaces the earlier one. A tap reports it. */
  id: string;
  title: string;
  body: string;
  /** At once, when left out. */
  at?: Date;
}

export interface Notifications {
  isAllowed(): Promise<boolean>;
  askPermission(channelName: string): Promise<boolean>;
  schedule(notification: LocalNotification): Promise<void>;
  scheduledIds(): Promise<string[]>;
  cancel(id: string): Promise<void>;
  /** Also calls back with the tap that started the app. */
  onTap(listener: (id: string) => void): Unsubscribe;
  /** There only where the system may delay reminders until the user allows exact alarms. */
  openAlarmSettings?(): Promise<void>;
}

const hasAlarmSetting =
  Platform.OS === 'android' && Platform.Version >= FIRST_ANDROID_WITH_ALARM_SETTING;

export const notifications: Notifications = {
  isAllowed: async () => (await Expo.getPermissionsAsync()).granted,

  async askPermission(channelName) {
    // Android asks only once a channel exists, and a channel's importance cannot be raised later.
    await Expo.setNotificationChannelAsync(CHANNEL, {
      name: channelName,
      importance: Expo.AndroidImportance.HIGH,
    });
    const known = await Expo.getPermissionsAsync();
    return known.granted || (known.canAskAgain && (await Expo.requestPermissionsAsync()).granted);
  },

  async schedule({ id, title, body, at }) {
    await Expo.scheduleNotificationAsync({
      identifier: id,
      content: { title, body, sound: true },
      trigger: at
        ? { type: Expo.SchedulableTriggerInputTypes.DATE, date: at, channelId: CHANNEL }
        : { channelId: CHANNEL },
    });
  },

  scheduledIds: async () =>
    (await Expo.getAllScheduledNotificationsAsync()).map(({ identifier }) => identifier),
  cancel: (id) => Expo.cancelScheduledNotificationAsync(id),

  onTap(listener) {
    // Without a handler, a reminder that comes while the app is open is not shown.
    Expo.setNotificationHandler({
      handleNotification: async () => ({
        shouldShowBanner: true,
        shouldShowList: true,
        shouldPlaySound: true,
        shouldSetBadge: false,
      }),
    });
    function report(response: Expo.NotificationResponse | null) {
      if (!response) return;
      Expo.clearLastNotificationResponse();
      listener(response.notification.request.identifier);
    }
    report(Expo.getLastNotificationResponse());
    const subscription = Expo.addNotificationResponseReceivedListener(report);
    return () => subscription.remove();
  },

  openAlarmSettings: hasAlarmSetting
    ? () => Linking.sendIntent('android.settings.REQUEST_SCHEDULE_EXACT_ALARM')
    : undefined,
};
