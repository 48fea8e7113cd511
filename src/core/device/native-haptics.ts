import {
  notificationAsync,
  NotificationFeedbackType,
  selectionAsync,
} from 'expo-haptics';

import type { Haptics } from './haptics';

const ignoreError = (): void => undefined;

export const nativeHaptics: Haptics = {
  playSelection: () => selectionAsync().catch(ignoreError),
  playAlert: () =>
    notificationAsync(NotificationFeedbackType.Warning).catch(ignoreError),
};
