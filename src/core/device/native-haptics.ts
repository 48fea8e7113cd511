import {
  notificationAsync,
  NotificationFeedbackType,
  selectionAsync,
} from 'expo-haptics';

import { ignoreError } from '../errors/ignore-error';
import type { Haptics } from './haptics';

export const nativeHaptics: Haptics = {
  playSelection: () => selectionAsync().catch(ignoreError),
  playAlert: () =>
    notificationAsync(NotificationFeedbackType.Warning).catch(ignoreError),
};
