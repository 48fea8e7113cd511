import { createTileArchive } from '../../../../tests/support/create-tile-archive';
import { createNativeBasemapLoader } from './native-basemap-loader';

const ARCHIVE_ASSET_ID = 99;
const ARCHIVE_URI = `file:///bundle/${ARCHIVE_ASSET_ID}`;
const GLYPH_DIRECTORY_URI = 'file:///cache/map-glyphs/';
const GLYPH_CONTENT = Buffer.from('glyphs');

const mockDisk = {
  files: new Map<string, Buffer>(),
  assetHash: '',
  isFull: false,
  writeCount: 0,
};

jest.mock('expo-asset', () => ({
  Asset: {
    fromModule: (assetId: number) => ({
      hash: mockDisk.assetHash,
      downloadAsync: async () => ({ localUri: `file:///bundle/${assetId}` }),
    }),
  },
}));

// As in the native module, a directory's URI ends with a slash, and a bundled
// file opens only for reading.
jest.mock('expo-file-system', () => {
  const joinUri = (parts) => parts.map((part) => part.uri ?? part).join('');
  const readFile = (uri) => {
    if (!mockDisk.files.has(uri)) throw new Error(`${uri} does not exist`);
    return mockDisk.files.get(uri);
  };
  class File {
    constructor(...parts) {
      this.uri = joinUri(parts);
    }
    get exists() {
      return mockDisk.files.has(this.uri);
    }
    get size() {
      return readFile(this.uri).length;
    }
    bytes = async () => readFile(this.uri);
    textSync = () => readFile(this.uri).toString();
    create = () => this.write('');
    write(content) {
      if (mockDisk.isFull) throw new Error('No space left on device');
      mockDisk.writeCount += 1;
      mockDisk.files.set(this.uri, Buffer.from(content));
    }
    open(mode) {
      if (mode !== 'r') throw new Error(`${this.uri} is read-only`);
      const content = readFile(this.uri);
      return { readBytes: (count) => content.subarray(0, count), close() {} };
    }
  }
  class Directory {
    constructor(...parts) {
      this.uri = `${joinUri(parts)}/`;
    }
    get exists() {
      return this.list().length > 0;
    }
    create() {}
    list = () =>
      [...mockDisk.files.keys()].filter((uri) => uri.startsWith(this.uri));
    delete = () => this.list().forEach((uri) => mockDisk.files.delete(uri));
  }
  return {
    File,
    Directory,
    FileMode: { ReadOnly: 'r' },
    Paths: { cache: { uri: 'file:///cache/' } },
  };
});

const loadOnLaunch = () => createNativeBasemapLoader(ARCHIVE_ASSET_ID)();
const readRange = (range: string) =>
  mockDisk.files.get(`${GLYPH_DIRECTORY_URI}labels/${range}.pbf`);

beforeEach(() => {
  // Jest gives every imported asset the id 1.
  mockDisk.files = new Map([
    ['file:///bundle/1', GLYPH_CONTENT],
    [ARCHIVE_URI, createTileArchive()],
  ]);
  Object.assign(mockDisk, { assetHash: 'a', isFull: false, writeCount: 0 });
  jest.spyOn(console, 'warn').mockImplementation();
});

afterEach(() => jest.restoreAllMocks());

it('returns file URLs for the archive and the glyphs', async () => {
  expect(await loadOnLaunch()).toEqual({
    tilesUrl: `pmtiles://${ARCHIVE_URI}`,
    glyphsUrl: `${GLYPH_DIRECTORY_URI}{fontstack}/{range}.pbf`,
  });
});

it('has labels but no tiles when no archive is bundled', async () => {
  expect(await createNativeBasemapLoader(undefined)()).toEqual({
    tilesUrl: null,
    glyphsUrl: expect.any(String),
  });
});

it('withholds a truncated archive from the map library', async () => {
  mockDisk.files.set(ARCHIVE_URI, createTileArchive().subarray(0, -1));

  expect((await loadOnLaunch()).tilesUrl).toBeNull();
});

it('has no tiles when the archive cannot be read', async () => {
  mockDisk.files.delete(ARCHIVE_URI);

  expect((await loadOnLaunch()).tilesUrl).toBeNull();
});

it('copies a bundled glyph range', async () => {
  await loadOnLaunch();

  expect(readRange('0-255')).toEqual(GLYPH_CONTENT);
});

it('writes an empty file for a range that is not bundled', async () => {
  await loadOnLaunch();

  expect(readRange('3584-3839')).toHaveLength(0);
});

it('writes nothing on a later launch', async () => {
  await loadOnLaunch();
  mockDisk.writeCount = 0;

  await loadOnLaunch();

  expect(mockDisk.writeCount).toBe(0);
});

it('restores a range that the system has deleted', async () => {
  await loadOnLaunch();
  mockDisk.files.delete(`${GLYPH_DIRECTORY_URI}labels/0-255.pbf`);

  await loadOnLaunch();

  expect(readRange('0-255')).toEqual(GLYPH_CONTENT);
});

it('replaces the glyphs after an update changes them', async () => {
  await loadOnLaunch();
  mockDisk.assetHash = 'b';
  mockDisk.files.set('file:///bundle/1', Buffer.from('new glyphs'));

  await loadOnLaunch();

  expect(readRange('0-255')?.toString()).toBe('new glyphs');
});

it('keeps the tiles when the glyphs cannot be written', async () => {
  mockDisk.isFull = true;

  expect(await loadOnLaunch()).toEqual({
    tilesUrl: expect.any(String),
    glyphsUrl: null,
  });
});
