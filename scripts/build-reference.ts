import { buildReferenceCatalog } from './catalog/build-reference-catalog';
import { getReferencePath } from './reference-server/reference-network';
import { GENERATED_DIRECTORY } from './support/load-catalog';
import { runScript } from './support/run-script';
import { installTileArchive } from './tiles/install-tile-archive';

runScript(async () => {
  await buildReferenceCatalog({
    outputDirectory: GENERATED_DIRECTORY,
    log: console.log,
  });
  const archivePath = await installTileArchive(
    getReferencePath('map/hong-kong.pmtiles')
  );
  console.log(`Wrote the tile archive to ${archivePath}`);
});
