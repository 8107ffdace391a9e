import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import { FakeAlertApi } from '../../../test/fakes/FakeAlertApi';
import { buildAlert } from '../../../test/fixtures/alerts';
import { buildAlertSettings } from '../alerts/alertPreferences';
import { createApiClient } from '../api/client';
import { ExpoPushGateway } from './ExpoPushGateway';

jest.mock('expo-notifications', () => ({
  AndroidImportance: { LOW: 4, HIGH: 6 },
  addNotificationReceivedListener: jest.fn(),
  addNotificationResponseReceivedListener: jest.fn(),
  addPushTokenListener: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  getPresentedNotificationsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
}));

const notifications = jest.mocked(Notifications);
const api = new FakeAlertApi();
const gateway = new ExpoPushGateway(createApiClient('https://tidemark.test', api.fetch));

function buildNotification(data: unknown, triggerType = 'push') {
  return {
    request: { content: { data }, trigger: { type: triggerType } },
  } as Notifications.Notification;
}

test('registers with the platform, and the token only in the Authorization header', async () => {
  await gateway.register('secret-token', buildAlertSettings());

  const { headers, ...otherParts } = api.requests[0]!;
  expect(headers.authorization).toBe('Bearer secret-token');
  expect(otherParts.body.platform).toBe(Platform.OS);
  expect(JSON.stringify(otherParts)).not.toContain('secret-token');
});

test('on Android, the channels exist before the permission prompt', async () => {
  let channelIds: string[] = [];
  notifications.requestPermissionsAsync.mockImplementation(async () => {
    channelIds = notifications.setNotificationChannelAsync.mock.calls.map(([id]) => id);
    return { granted: true } as Notifications.NotificationPermissionsStatus;
  });

  expect(await gateway.requestPermission()).toBe(true);
  expect(channelIds).toEqual(Platform.OS === 'android' ? ['alerts', 'silent'] : []);
});

test('reads alerts from the tray and skips other notifications', async () => {
  const { indicatorCode: _, ...dataWithoutNulls } = buildAlert({ time: 1 });
  notifications.getPresentedNotificationsAsync.mockResolvedValue([
    buildNotification(dataWithoutNulls),
    buildNotification({ unrelated: true }),
  ]);

  expect(await gateway.getPresentedAlerts()).toEqual([buildAlert({ time: 1 })]);
});

test('a silent alert in the foreground shows no banner and plays no sound', async () => {
  gateway.onReceive(jest.fn());
  const [handler] = notifications.setNotificationHandler.mock.lastCall!;

  expect(
    await handler?.handleNotification(buildNotification(buildAlert({ isSilent: true }))),
  ).toMatchObject({ shouldShowBanner: false, shouldPlaySound: false, shouldShowList: true });
});

test('a foreground push is reported once, and Android displays it as a local notification', () => {
  const onReceive = jest.fn();
  gateway.onReceive(onReceive);
  const [listener] = notifications.addNotificationReceivedListener.mock.lastCall!;

  listener(buildNotification(buildAlert()));
  listener(buildNotification(buildAlert(), 'channel'));

  expect(onReceive).toHaveBeenCalledTimes(1);
  expect(notifications.scheduleNotificationAsync).toHaveBeenCalledTimes(
    Platform.OS === 'android' ? 1 : 0,
  );
});

test('the notification that launched the app is opened once', () => {
  const response = { notification: buildNotification(buildAlert()), actionIdentifier: 'default' };
  notifications.getLastNotificationResponse.mockReturnValue(response);
  const onOpen = jest.fn();

  gateway.onOpen(onOpen);
  const [listener] = notifications.addNotificationResponseReceivedListener.mock.lastCall!;
  listener(response);

  expect(onOpen).toHaveBeenCalledTimes(1);
  expect(notifications.clearLastNotificationResponse).toHaveBeenCalled();
});

test('a build without push support still starts', () => {
  notifications.addPushTokenListener.mockImplementation(() => {
    throw new Error('Unavailable in Expo Go.');
  });

  expect(gateway.onTokenChange(jest.fn())).not.toThrow();
});
