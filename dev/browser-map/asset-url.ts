import { Asset } from 'expo-asset';

/** Returns an absolute URL, which MapLibre's worker needs. */
export function getAssetUrl(asset: unknown): string {
  return new URL(Asset.fromModule(asset as number).uri, location.origin).href;
}
