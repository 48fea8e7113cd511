import type { DeviceStore } from './device/device-store';
import type { Haptics } from './device/haptics';
import type { Entitlements } from './entitlements/entitlements';
import type { NoticeStore } from './notices/notice-store';
import { createRequiredContext } from './react/create-required-context';
import type { ClockStore } from './time/clock-store';

export interface CoreServices {
  readonly clockStore: ClockStore;
  readonly deviceStore: DeviceStore;
  readonly noticeStore: NoticeStore;
  readonly haptics: Haptics;
  readonly entitlements: Entitlements;
  /** Opens this app's page in the phone's settings. */
  readonly openSystemSettings: () => void;
}

export const [CoreContext, useCore] =
  createRequiredContext<CoreServices>('CoreContext');
