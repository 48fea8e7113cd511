import { type File, FileMode } from 'expo-file-system';

import { getErrorMessage } from '@/core/errors/get-error-message';
import { memoize } from '@/features/catalog/domain/memoize';

import type { LoadBasemapFiles } from '../domain/basemap-files';
import { getLocalAssetFile } from './local-asset-file';
import { installGlyphs } from './native-glyph-installer';
import { ARCHIVE_HEADER_BYTE_COUNT, isArchiveComplete } from './tile-archive';

function readHeader(file: File): Uint8Array {
  // The default mode also asks to write, which the iOS app bundle refuses.
  const handle = file.open(FileMode.ReadOnly);
  try {
    return handle.readBytes(ARCHIVE_HEADER_BYTE_COUNT);
  } finally {
    handle.close();
  }
}

async function resolveTilesUrl(archiveAssetId: number): Promise<string> {
  const file = await getLocalAssetFile(archiveAssetId);
  if (!isArchiveComplete(readHeader(file), file.size)) {
    throw new Error(`${file.uri} (${file.size} bytes) is not a whole archive`);
  }
  // Android ignores byte ranges for `asset://`, so this must be a file URL.
  return `pmtiles://${file.uri}`;
}

function reportFailure(error: unknown): null {
  console.warn(`A map file is unusable: ${getErrorMessage(error)}`);
  return null;
}

/** @param archiveAsset - The archive's asset id, or undefined if not bundled. */
export function createNativeBasemapLoader(
  archiveAsset: unknown
): LoadBasemapFiles {
  return memoize(async () => {
    const [tilesUrl, glyphsUrl] = await Promise.all([
      typeof archiveAsset === 'number'
        ? resolveTilesUrl(archiveAsset).catch(reportFailure)
        : null,
      installGlyphs().catch(reportFailure),
    ]);
    return { tilesUrl, glyphsUrl };
  });
}
