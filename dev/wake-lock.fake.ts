import type { WakeLock } from '@/features/ride/domain/ports/wake-lock';

export interface FakeWakeLock extends WakeLock {
  isHeld: boolean;
}

export function createFakeWakeLock(): FakeWakeLock {
  const wakeLock: FakeWakeLock = {
    isHeld: false,
    acquire: async () => {
      wakeLock.isHeld = true;
    },
    release: async () => {
      wakeLock.isHeld = false;
    },
  };
  return wakeLock;
}
