import { openSettings } from 'expo-linking';
import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';
import * as v from 'valibot';

import { i18n } from '../../i18n/i18n';
import { alertSchema } from '../alerts/alertSchema';
import type { Alert } from '../api/types';
import { HttpDeviceRegistry } from './HttpDeviceRegistry';
import type { PushGateway } from './PushGateway';

function parseAlert(notification: Notifications.Notification): Alert | undefined {
  const result = v.safeParse(alertSchema, notification.request.content.data);
  return result.success ? result.output : undefined;
}

/** The server names one of these channel ids in each Android push. */
async function createAndroidChannels(): Promise<void> {
  if (Platform.OS !== 'android') return;
  await Notifications.setNotificationChannelAsync('alerts', {
    name: i18n.t('alerts:channels.alerts'),
    importance: Notifications.AndroidImportance.HIGH,
  });
  await Notifications.setNotificationChannelAsync('silent', {
    name: i18n.t('alerts:channels.silent'),
    importance: Notifications.AndroidImportance.LOW,
  });
}

function isRemotePush({ request: { trigger } }: Notifications.Notification): boolean {
  return trigger !== null && 'type' in trigger && trigger.type === 'push';
}

/** On Android, expo-notifications displays a data-only push only while the app is in the background. */
function presentLocally(alert: Alert): void {
  void Notifications.scheduleNotificationAsync({
    identifier: alert.id,
    content: { title: alert.title, body: alert.body, data: alert },
    trigger: { channelId: alert.isSilent ? 'silent' : 'alerts' },
  });
}

/** Receives pushes straight from APNs and FCM, with their native device tokens. */
export class ExpoPushGateway extends HttpDeviceRegistry implements PushGateway {
  async hasPermission(): Promise<boolean> {
    return (await Notifications.getPermissionsAsync()).granted;
  }

  async requestPermission(): Promise<boolean> {
    // Android 13 and later show the prompt only to an app that has a channel.
    await createAndroidChannels();
    const ios = { allowAlert: true, allowSound: true };
    return (await Notifications.requestPermissionsAsync({ ios, android: {} })).granted;
  }

  openSystemSettings(): void {
    void openSettings();
  }

  async getToken(): Promise<string> {
    return (await Notifications.getDevicePushTokenAsync()).data;
  }

  onTokenChange(handler: (token: string) => void): () => void {
    try {
      const subscription = Notifications.addPushTokenListener(({ data }) => handler(data));
      return () => subscription.remove();
    } catch {
      // Expo Go on Android throws here. `getToken` reports that pushes are unavailable.
      return () => {};
    }
  }

  onReceive(handler: (alert: Alert) => void): () => void {
    // Without this handler, a push that arrives in the foreground is not displayed.
    Notifications.setNotificationHandler({
      async handleNotification(notification) {
        const isAudible = parseAlert(notification)?.isSilent !== true;
        return {
          shouldShowBanner: isAudible,
          shouldPlaySound: isAudible,
          shouldShowList: true,
          shouldSetBadge: false,
        };
      },
    });
    const subscription = Notifications.addNotificationReceivedListener((notification) => {
      const alert = parseAlert(notification);
      if (!alert || !isRemotePush(notification)) return;
      handler(alert);
      if (Platform.OS === 'android') presentLocally(alert);
    });
    return () => subscription.remove();
  }

  onOpen(handler: (alert: Alert) => void): () => void {
    let launchAlertId: string | undefined;

    function handleResponse({ notification }: Notifications.NotificationResponse) {
      Notifications.clearLastNotificationResponse();
      const alert = parseAlert(notification);
      // The response that launched the app can also reach the listener.
      if (alert && alert.id !== launchAlertId) handler(alert);
      return alert?.id;
    }

    const launchResponse = Notifications.getLastNotificationResponse();
    if (launchResponse) launchAlertId = handleResponse(launchResponse);
    const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse);
    return () => subscription.remove();
  }

  async getPresentedAlerts(): Promise<Alert[]> {
    const notifications = await Notifications.getPresentedNotificationsAsync();
    return notifications.flatMap((notification) => parseAlert(notification) ?? []);
  }

  dismissPresentedAlerts(): Promise<void> {
    return Notifications.dismissAllNotificationsAsync();
  }
}
