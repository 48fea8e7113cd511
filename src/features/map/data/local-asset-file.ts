import { Asset } from 'expo-asset';
import { File } from 'expo-file-system';

/** Returns a bundled asset as a file. Android first copies it to the cache. */
export async function getLocalAssetFile(assetId: number): Promise<File> {
  const { localUri, name } = await Asset.fromModule(assetId).downloadAsync();
  if (localUri === null) throw new Error(`Asset ${name} has no localUri`);
  return new File(localUri);
}
