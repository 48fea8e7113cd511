import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';

import { ignoreError } from '@/core/errors/ignore-error';

import type { WakeLock } from '../domain/ports/wake-lock';

const WAKE_LOCK_TAG = 'ride';

/** Android rejects both calls while the app has no activity. */
export const nativeWakeLock: WakeLock = {
  acquire: () => activateKeepAwakeAsync(WAKE_LOCK_TAG).catch(ignoreError),
  release: () => deactivateKeepAwake(WAKE_LOCK_TAG).catch(ignoreError),
};
