import { existsSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { createCatalog } from '@/features/catalog/data/create-catalog';
import { readBundledCatalog } from '@/features/catalog/data/read-bundled-catalog';
import type { BundledCatalog } from '@/features/catalog/data/route-details';
import type { Catalog } from '@/features/catalog/domain/catalog';

import { createSampleCatalog } from '../../dev/sample-network';

export const GENERATED_DIRECTORY = path.join(
  __dirname,
  '../../assets/generated'
);

export type CatalogSource = 'built' | 'sample';

function readGeneratedFile(fileName: string): unknown {
  const filePath = path.join(GENERATED_DIRECTORY, fileName);
  return existsSync(filePath)
    ? JSON.parse(readFileSync(filePath, 'utf8'))
    : undefined;
}

/** Reads the built catalog's files, or the sample network if there are none. */
export function loadBundledCatalog(): {
  bundledCatalog: BundledCatalog;
  source: CatalogSource;
} {
  const builtCatalog = readBundledCatalog(readGeneratedFile);
  return builtCatalog.feeds.length > 0
    ? { bundledCatalog: builtCatalog, source: 'built' }
    : { bundledCatalog: createSampleCatalog(), source: 'sample' };
}

export function loadCatalog(): { catalog: Catalog; source: CatalogSource } {
  const { bundledCatalog, source } = loadBundledCatalog();
  return { catalog: createCatalog(bundledCatalog), source };
}
