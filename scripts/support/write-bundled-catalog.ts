import { mkdirSync, renameSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import { createCatalogFiles } from '@/features/catalog/data/catalog-files';
import type { RouteDetailsSource } from '@/features/catalog/data/route-details';
import type { FeedNetwork } from '@/features/catalog/domain/models';

interface BundledCatalogOutput {
  readonly outputDirectory: string;
  readonly networks: readonly FeedNetwork[];
  readonly details?: RouteDetailsSource;
}

/** Writes the catalog files. A running bundler never reads a partial one. */
export function writeBundledCatalog({
  outputDirectory,
  networks,
  details,
}: BundledCatalogOutput): void {
  mkdirSync(outputDirectory, { recursive: true });
  const files = createCatalogFiles(networks, details);
  for (const [fileName, content] of Object.entries(files)) {
    const filePath = path.join(outputDirectory, fileName);
    writeFileSync(`${filePath}.tmp`, JSON.stringify(content));
    renameSync(`${filePath}.tmp`, filePath);
  }
}
