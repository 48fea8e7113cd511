import { notificationAsync, selectionAsync } from 'expo-haptics';

import { nativeHaptics } from './native-haptics';

jest.mock('expo-haptics', () => ({
  NotificationFeedbackType: { Warning: 'warning' },
  notificationAsync: jest.fn(async () => undefined),
  selectionAsync: jest.fn(async () => undefined),
}));

it('plays the warning pattern for an alert', async () => {
  await nativeHaptics.playAlert();
  expect(notificationAsync).toHaveBeenCalledWith('warning');
});

it('resolves on a phone that cannot vibrate', async () => {
  jest.mocked(selectionAsync).mockRejectedValueOnce(new Error('unavailable'));
  await expect(nativeHaptics.playSelection()).resolves.toBeUndefined();
});
