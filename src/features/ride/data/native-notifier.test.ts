import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import { nativeNotifier as notifier } from './native-notifier';

jest.mock('expo-notifications', () => ({
  AndroidImportance: { HIGH: 6 },
  AndroidNotificationPriority: { HIGH: 'high' },
  addNotificationResponseReceivedListener: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  dismissAllNotificationsAsync: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  getPermissionsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
}));

const expo = jest.mocked(Notifications);
const [foregroundHandler] = expo.setNotificationHandler.mock.lastCall;
const CONTENT = { title: 'Get ready to get off', body: '2 stops to go.' };

beforeEach(() => {
  jest.resetAllMocks();
  expo.getPermissionsAsync.mockResolvedValue({
    granted: false,
    canAskAgain: true,
  });
  expo.requestPermissionsAsync.mockResolvedValue({ granted: true });
});

afterEach(() => jest.restoreAllMocks());

it('shows a banner with sound in the foreground', async () => {
  expect(await foregroundHandler.handleNotification()).toMatchObject({
    shouldShowBanner: true,
    shouldPlaySound: true,
  });
});

describe('requestPermission', () => {
  it.each([true, false])('resolves to an answer of %s', async (granted) => {
    expo.requestPermissionsAsync.mockResolvedValue({ granted });

    expect(await notifier.requestPermission('Prompts')).toBe(granted);
  });

  it.each([
    { granted: true, canAskAgain: true },
    { granted: false, canAskAgain: false },
  ])('shows no dialog for %j', async (permission) => {
    expo.getPermissionsAsync.mockResolvedValue(permission);

    expect(await notifier.requestPermission('Prompts')).toBe(
      permission.granted
    );
    expect(expo.requestPermissionsAsync).not.toHaveBeenCalled();
  });

  it('creates a vibrating high-importance Android channel first', async () => {
    jest.replaceProperty(Platform, 'OS', 'android');

    await notifier.requestPermission('落車提示');

    const channelCalls = expo.setNotificationChannelAsync.mock;
    expect(channelCalls.lastCall[1]).toMatchObject({
      name: '落車提示',
      importance: Notifications.AndroidImportance.HIGH,
      enableVibrate: true,
    });
    expect(channelCalls.invocationCallOrder[0]).toBeLessThan(
      expo.requestPermissionsAsync.mock.invocationCallOrder[0]
    );
  });
});

it.each(['hasPermission', 'requestPermission'])(
  '%s counts an error as a denial',
  async (methodName) => {
    expo.getPermissionsAsync.mockRejectedValue(new Error());

    expect(await notifier[methodName]('Prompts')).toBe(false);
  }
);

it('posts at once on the channel that it created', async () => {
  jest.replaceProperty(Platform, 'OS', 'android');
  await notifier.requestPermission('Prompts');

  await notifier.postNotification(CONTENT);

  const [channelId] = expo.setNotificationChannelAsync.mock.lastCall;
  expect(expo.scheduleNotificationAsync).toHaveBeenCalledWith({
    content: expect.objectContaining({ ...CONTENT, sound: true }),
    trigger: { channelId },
  });
});

it.each([
  ['postNotification', expo.scheduleNotificationAsync],
  ['dismissNotifications', expo.dismissAllNotificationsAsync],
])('resolves when %s fails', async (methodName, nativeFunction) => {
  nativeFunction.mockRejectedValue(new Error());

  await expect(notifier[methodName](CONTENT)).resolves.toBeUndefined();
});

describe('watchTaps', () => {
  it('reports a tap', () => {
    const listener = jest.fn();
    notifier.watchTaps(listener);

    expo.addNotificationResponseReceivedListener.mock.lastCall[0]({});

    expect(listener).toHaveBeenCalledTimes(1);
  });

  it('reports and consumes the tap that launched the app', () => {
    const listener = jest.fn();
    expo.getLastNotificationResponse.mockReturnValue({});

    notifier.watchTaps(listener);

    expect(listener).toHaveBeenCalledTimes(1);
    expect(expo.clearLastNotificationResponse).toHaveBeenCalled();
  });

  it('removes its subscription when stopped', () => {
    const remove = jest.fn();
    expo.addNotificationResponseReceivedListener.mockReturnValue({ remove });

    notifier.watchTaps(jest.fn())();

    expect(remove).toHaveBeenCalled();
  });
});
