import * as Expo from 'expo-notifications';
import { notifications } from '@/services/device/notifications';

jest.mock('expo-notifications', () => ({
  SchedulableTriggerInputTypes: { DATE: 'date' },
  AndroidImportance: { HIGH: 'high' },
  scheduleNotificationAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  getPermissionsAsync: async () => ({ granted: false, canAskAgain: true }),
  requestPermissionsAsync: jest.fn(async () => ({ granted: true })),
  setNotificationHandler: jest.fn(),
  getLastNotificationResponse: () => ({
    notification: { request: { identifier: 'task/1/reminder' } },
  }),
  clearLastNotificationResponse() {},
  addNotificationResponseReceivedListener() {},
}));

test('a reminder is scheduled by date, under its id, on the reminders channel', async () => {
  const at = new Date('2099-01-01T09:00:00Z');
  await notifications.schedule({
    id: 'task/1/reminder',
    title: 'Order seals',
    body: 'Task reminder',
    at,
  });
  expect(Expo.scheduleNotificationAsync).toHaveBeenCalledWith({
    identifier: 'task/1/reminder',
    content: { title: 'Order seals', body: 'Task reminder', sound: true },
    trigger: { type: 'date', date: at, channelId: 'reminders' },
  });
});

test('the channel is made, at high importance, before permission is asked', async () => {
  await notifications.askPermission('Reminders');
  expect(Expo.setNotificationChannelAsync).toHaveBeenCalledWith('reminders', {
    name: 'Reminders',
    importance: 'high',
  });
  expect(Expo.setNotificationChannelAsync.mock.invocationCallOrder[0]).toBeLessThan(
    Expo.requestPermissionsAsync.mock.invocationCallOrder[0],
  );
});

test('the tap that started the app is reported', () => {
  const onTap = jest.fn();
  notifications.onTap(onTap);
  expect(onTap).toHaveBeenCalledWith('task/1/reminder');
});

test('a reminder shows while the app is open', async () => {
  notifications.onTap(() => {});
  const [{ handleNotification }] = Expo.setNotificationHandler.mock.lastCall;
  expect(await handleNotification()).toMatchObject({
    shouldShowBanner: true,
    shouldShowList: true,
  });
});
