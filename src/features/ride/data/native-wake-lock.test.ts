import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';

import { nativeWakeLock } from './native-wake-lock';

jest.mock('expo-keep-awake', () => ({
  activateKeepAwakeAsync: jest.fn(async () => undefined),
  deactivateKeepAwake: jest.fn(async () => undefined),
}));

it('releases the tag that it acquired', async () => {
  await nativeWakeLock.acquire();
  await nativeWakeLock.release();

  const [tag] = jest.mocked(activateKeepAwakeAsync).mock.lastCall;
  expect(deactivateKeepAwake).toHaveBeenLastCalledWith(tag);
});

it.each([
  ['acquire', activateKeepAwakeAsync],
  ['release', deactivateKeepAwake],
])('resolves when %s fails', async (methodName, nativeFunction) => {
  jest.mocked(nativeFunction).mockRejectedValueOnce(new Error('No activity'));

  await expect(nativeWakeLock[methodName]()).resolves.toBeUndefined();
});
