import { mkdirSync, renameSync, writeFileSync } from 'node:fs';
import path from 'node:path';

/** Writes so that a running bundler never reads a partial file. */
export function writeFileAtomically(
  filePath: string,
  content: string | Uint8Array
): void {
  mkdirSync(path.dirname(filePath), { recursive: true });
  writeFileSync(`${filePath}.tmp`, content);
  renameSync(`${filePath}.tmp`, filePath);
}
