import { runScript } from './support/run-script';
import { installTileArchive } from './tiles/install-tile-archive';

runScript(async () => {
  const archivePath = process.argv[2];
  if (archivePath === undefined) {
    throw new Error('Usage: npm run build:tiles -- <archive.pmtiles>');
  }
  console.log(`Installed ${await installTileArchive(archivePath)}`);
});
