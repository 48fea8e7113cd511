import type { DeviceMonitor } from '@/core/device/device-store';
import type { Haptics } from '@/core/device/haptics';
import type { Entitlements } from '@/core/entitlements/entitlements';
import type { KeyValueStorage } from '@/core/storage/key-value-storage';
import type { EtaFeeds } from '@/features/arrivals/domain/eta-feed';
import type { CatalogRepositoryOptions } from '@/features/catalog/data/cache/create-catalog-repository';
import type { LocationProvider } from '@/features/location/domain/location-provider';
import type { MapServices } from '@/features/map/presentation/map-context';
import type { Notifier } from '@/features/ride/domain/ports/notifier';
import type { RideLocationProvider } from '@/features/ride/domain/ports/ride-location-provider';
import type { SpeechSynthesizer } from '@/features/ride/domain/ports/speech-synthesizer';
import type { WakeLock } from '@/features/ride/domain/ports/wake-lock';

/** Everything outside the app. An entry point or a test supplies it. */
export interface Dependencies extends CatalogRepositoryOptions {
  /** The phone's first language as a BCP 47 tag. */
  readonly localeTag: string;
  readonly createId: () => string;
  readonly openSystemSettings: () => void;
  readonly storage: KeyValueStorage;
  readonly deviceMonitor: DeviceMonitor;
  readonly haptics: Haptics;
  readonly entitlements: Entitlements;
  readonly etaFeeds: EtaFeeds;
  readonly map: MapServices;
  readonly locationProvider: LocationProvider;
  readonly rideLocationProvider: RideLocationProvider;
  readonly speechSynthesizer: SpeechSynthesizer;
  readonly notifier: Notifier;
  readonly wakeLock: WakeLock;
}
