const HEADER_BYTE_COUNT = 127;
const LAYER_IDS = [
  'earth',
  'water',
  'landuse',
  'roads',
  'buildings',
  'places',
  'pois',
];

/** Creates an uncompressed PMTiles v3 archive whose directory lists no tile. */
export function createTileArchive({
  layerIds = LAYER_IDS,
  tileType = 1,
  maxZoom = 15,
  bounds = [113.8, 22.1, 114.5, 22.6],
} = {}): Buffer {
  const rootDirectory = Buffer.from([0]);
  const metadata = Buffer.from(
    JSON.stringify({ vector_layers: layerIds.map((id) => ({ id })) })
  );
  const leafDirectories = Buffer.alloc(0);
  const tileData = Buffer.alloc(64);
  const sections = [rootDirectory, metadata, leafDirectories, tileData];

  const header = Buffer.alloc(HEADER_BYTE_COUNT);
  header.write('PMTiles\x03');
  let offset = HEADER_BYTE_COUNT;
  sections.forEach(({ length }, index) => {
    header.writeUInt32LE(offset, 8 + index * 16);
    header.writeUInt32LE(length, 16 + index * 16);
    offset += length;
  });
  const noCompression = 1;
  header.set([noCompression, noCompression, tileType, 0, maxZoom], 97);
  bounds.forEach((degrees, index) =>
    header.writeInt32LE(Math.round(degrees * 1e7), 102 + index * 4)
  );
  return Buffer.concat([header, ...sections]);
}
