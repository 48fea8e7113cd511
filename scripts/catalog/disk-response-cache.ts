import { hash } from 'node:crypto';
import { existsSync, mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import type { ResponseCache } from '@/features/catalog/data/feeds/catalog-feed';

/** A file that an interruption has cut short fails to parse, and is refetched. */
export function createDiskResponseCache(directory: string): ResponseCache {
  mkdirSync(directory, { recursive: true });
  const getPath = (key: string): string =>
    path.join(directory, hash('sha256', key));
  return {
    get: (key) =>
      existsSync(getPath(key)) ? readFileSync(getPath(key), 'utf8') : undefined,
    set: (key, text) => writeFileSync(getPath(key), text),
  };
}
