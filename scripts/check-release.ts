import { readFile } from 'node:fs/promises';
import path from 'node:path';

import { getErrorMessage } from '@/core/errors/get-error-message';
import { TILE_ARCHIVE_FILE_NAME } from '@/features/map/data/tile-archive';

import { findCatalogProblems } from './release/find-catalog-problems';
import { GENERATED_DIRECTORY, loadCatalog } from './support/load-catalog';
import { runScript } from './support/run-script';
import { validateTileArchive } from './tiles/validate-tile-archive';

function checkCatalog(): string[] {
  const { catalog, source } = loadCatalog();
  const problems =
    source === 'built'
      ? findCatalogProblems(catalog, Date.now())
      : ['assets/generated/ has no catalog'];
  return problems.map((problem) => `${problem}. Run npm run build:catalog.`);
}

async function checkTileArchive(): Promise<string[]> {
  const archivePath = path.join(GENERATED_DIRECTORY, TILE_ARCHIVE_FILE_NAME);
  try {
    await validateTileArchive(await readFile(archivePath));
    return [];
  } catch (error) {
    return [`${getErrorMessage(error)}. Run npm run build:tiles -- <archive>.`];
  }
}

runScript(async () => {
  const problems = [...checkCatalog(), ...(await checkTileArchive())];
  if (problems.length > 0) throw new Error(problems.join('\n'));
  console.log('The catalog and the tile archive are ready for a release.');
});
