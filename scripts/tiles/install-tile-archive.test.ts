import { mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { createTileArchive } from '../../tests/support/create-tile-archive';
import { installTileArchive } from './install-tile-archive';

let directory: string;

beforeEach(() => {
  directory = mkdtempSync(path.join(tmpdir(), 'tiles-'));
});

afterEach(() => rmSync(directory, { recursive: true }));

function installContent(content: Buffer): Promise<string> {
  const archivePath = path.join(directory, 'input.pmtiles');
  writeFileSync(archivePath, content);
  return installTileArchive(archivePath, path.join(directory, 'generated'));
}

it('copies a valid archive under the name that the app loads', async () => {
  const outputPath = await installContent(createTileArchive());

  expect(path.basename(outputPath)).toBe('hong-kong.pmtiles');
  expect(readFileSync(outputPath)).toEqual(createTileArchive());
});

it.each([
  ['a truncated archive', createTileArchive().subarray(0, -1), /truncated/],
  ['an error page', Buffer.from('<html>'.repeat(50)), /not a PMTiles/],
  ['an empty file', Buffer.alloc(0), /0 bytes/],
  ['raster tiles', createTileArchive({ tileType: 2 }), /Png must be Mvt/],
  ['too little detail', createTileArchive({ maxZoom: 12 }), /maxZoom 12/],
  [
    'another city',
    createTileArchive({ bounds: [139, 35, 140, 36] }),
    /must cover Hong Kong/,
  ],
  [
    'another schema',
    createTileArchive({ layerIds: ['water'] }),
    /layers: earth, landuse/,
  ],
])('rejects %s', async (_name, content, expectedMessage) => {
  await expect(installContent(content)).rejects.toThrow(expectedMessage);
});

it('keeps the installed archive when a new one is invalid', async () => {
  const outputPath = await installContent(createTileArchive());

  await expect(installContent(Buffer.alloc(0))).rejects.toThrow();

  expect(readFileSync(outputPath)).toEqual(createTileArchive());
});
