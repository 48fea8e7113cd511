import { Asset } from 'expo-asset';
import { Directory, File, Paths } from 'expo-file-system';

import { MAP_FONT_STACK } from '../domain/basemap-files';
import { GLYPH_ASSETS } from './glyph-assets';
import { getLocalAssetFile } from './local-asset-file';

const RANGE_SIZE = 256;
const RANGE_COUNT = 256;

async function writeRanges(fontDirectory: Directory): Promise<void> {
  fontDirectory.create({ intermediates: true, idempotent: true });
  for (let rangeIndex = 0; rangeIndex < RANGE_COUNT; rangeIndex += 1) {
    const start = rangeIndex * RANGE_SIZE;
    const range = `${start}-${start + RANGE_SIZE - 1}`;
    const file = new File(fontDirectory, `${range}.pbf`);
    const assetId = GLYPH_ASSETS[range];
    // A missing range would stop every tile that needs it from rendering.
    if (assetId === undefined) file.create({ overwrite: true });
    else file.write(await (await getLocalAssetFile(assetId)).bytes());
  }
}

/**
 * Copies the glyph ranges to files named as MapLibre expects, unless this
 * version of them is already there.
 *
 * @returns The style's `glyphs` URL.
 */
export async function installGlyphs(): Promise<string> {
  const directory = new Directory(Paths.cache, 'map-glyphs');
  const versionFile = new File(directory, 'version.txt');
  const version = Object.values(GLYPH_ASSETS)
    .map((assetId) => Asset.fromModule(assetId).hash)
    .join();
  const fontDirectory = new Directory(directory, MAP_FONT_STACK);

  // The system can delete any part of the cache between launches.
  const isInstalled =
    versionFile.exists &&
    versionFile.textSync() === version &&
    fontDirectory.exists &&
    fontDirectory.list().length === RANGE_COUNT;
  if (!isInstalled) {
    if (directory.exists) directory.delete();
    await writeRanges(fontDirectory);
    versionFile.write(version);
  }
  return `${directory.uri}{fontstack}/{range}.pbf`;
}
