import { readFile } from 'node:fs/promises';
import path from 'node:path';

import { TILE_ARCHIVE_FILE_NAME } from '@/features/map/data/tile-archive';

import { writeFileAtomically } from '../support/write-file-atomically';
import { validateTileArchive } from './validate-tile-archive';

/**
 * Validates an archive and copies it into the app's assets. An invalid archive
 * leaves the installed one in place.
 *
 * @returns The path of the installed file.
 */
export async function installTileArchive(
  archivePath: string,
  outputDirectory: string = path.join(__dirname, '../../assets/generated')
): Promise<string> {
  const content = await readFile(archivePath);
  await validateTileArchive(content);

  const outputPath = path.join(outputDirectory, TILE_ARCHIVE_FILE_NAME);
  writeFileAtomically(outputPath, content);
  return outputPath;
}
