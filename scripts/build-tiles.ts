import { getErrorMessage } from '@/core/errors/get-error-message';

import { installTileArchive } from './tiles/install-tile-archive';

async function buildTiles(archivePath: string | undefined): Promise<void> {
  if (archivePath === undefined) {
    throw new Error('Usage: npm run build:tiles -- <archive.pmtiles>');
  }
  console.log(`Installed ${await installTileArchive(archivePath)}`);
}

buildTiles(process.argv[2]).catch((error: unknown) => {
  console.error(getErrorMessage(error));
  process.exitCode = 1;
});
