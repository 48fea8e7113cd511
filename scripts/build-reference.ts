import { getErrorMessage } from '@/core/errors/get-error-message';

import { buildReferenceCatalog } from './catalog/build-reference-catalog';
import { getReferencePath } from './reference-server/reference-network';
import { GENERATED_DIRECTORY } from './support/load-catalog';
import { installTileArchive } from './tiles/install-tile-archive';

async function main(): Promise<void> {
  await buildReferenceCatalog({
    outputDirectory: GENERATED_DIRECTORY,
    log: console.log,
  });
  const archivePath = await installTileArchive(
    getReferencePath('map/hong-kong.pmtiles')
  );
  console.log(`Wrote the tile archive to ${archivePath}`);
}

main().catch((error: unknown) => {
  console.error(getErrorMessage(error));
  process.exitCode = 1;
});
