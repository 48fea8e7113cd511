import path from 'node:path';

import { createCatalogFiles } from '@/features/catalog/data/catalog-files';
import type { RouteDetailsSource } from '@/features/catalog/data/route-details';
import type { FeedNetwork } from '@/features/catalog/domain/models';

import { writeFileAtomically } from './write-file-atomically';

interface BundledCatalogOutput {
  readonly outputDirectory: string;
  readonly networks: readonly FeedNetwork[];
  readonly details?: RouteDetailsSource;
}

export function writeBundledCatalog({
  outputDirectory,
  networks,
  details,
}: BundledCatalogOutput): void {
  const files = createCatalogFiles(networks, details);
  for (const [fileName, content] of Object.entries(files)) {
    writeFileAtomically(
      path.join(outputDirectory, fileName),
      JSON.stringify(content)
    );
  }
}
