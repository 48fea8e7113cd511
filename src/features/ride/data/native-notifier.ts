import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import { ignoreError } from '@/core/errors/ignore-error';

import type { NotificationContent, Notifier } from '../domain/ports/notifier';

const CHANNEL_ID = 'ride-prompts';

/** Pauses and pulses in turn: long enough to feel in a pocket on a bus. */
const VIBRATION_PATTERN_MS = [0, 500, 200, 500, 200, 500];

// Without a handler, nothing is shown while the app is in the foreground.
Notifications.setNotificationHandler({
  handleNotification: async () => ({
    shouldShowBanner: true,
    shouldShowList: true,
    // Android shows no banner, and iOS does not vibrate, without the sound.
    shouldPlaySound: true,
    shouldSetBadge: false,
  }),
});

async function hasPermission(): Promise<boolean> {
  return (await Notifications.getPermissionsAsync()).granted;
}

async function requestPermission(channelName: string): Promise<boolean> {
  // Android 13 shows the permission dialog only once a channel exists.
  if (Platform.OS === 'android') {
    await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
      name: channelName,
      importance: Notifications.AndroidImportance.HIGH,
      enableVibrate: true,
      vibrationPattern: VIBRATION_PATTERN_MS,
      showBadge: false,
    });
  }
  const { granted, canAskAgain } = await Notifications.getPermissionsAsync();
  if (granted || !canAskAgain) return granted;
  const response = await Notifications.requestPermissionsAsync({
    ios: { allowAlert: true, allowSound: true },
  });
  return response.granted;
}

async function postNotification(content: NotificationContent): Promise<void> {
  await Notifications.scheduleNotificationAsync({
    content: {
      ...content,
      sound: true,
      priority: Notifications.AndroidNotificationPriority.HIGH,
      interruptionLevel: 'timeSensitive',
    },
    trigger: { channelId: CHANNEL_ID },
  });
}

export const nativeNotifier: Notifier = {
  hasPermission: () => hasPermission().catch(() => false),
  requestPermission: (channelName) =>
    requestPermission(channelName).catch(() => false),
  postNotification: (content) => postNotification(content).catch(ignoreError),
  dismissNotifications: () =>
    Notifications.dismissAllNotificationsAsync().catch(ignoreError),

  watchTaps: (listener) => {
    function reportTap(): void {
      Notifications.clearLastNotificationResponse();
      listener();
    }
    if (Notifications.getLastNotificationResponse()) reportTap();
    const subscription =
      Notifications.addNotificationResponseReceivedListener(reportTap);
    return () => subscription.remove();
  },
};
