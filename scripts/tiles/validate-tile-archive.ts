import { PMTiles, TileType } from 'pmtiles';
import { array, object, string } from 'yup';

import { isArchiveComplete } from '@/features/map/data/tile-archive';
import { HARBOR_VIEW } from '@/features/map/domain/map-camera';

const MIN_MAX_ZOOM = 14;
const REQUIRED_LAYER_IDS = [
  'earth',
  'water',
  'landuse',
  'roads',
  'buildings',
  'places',
  'pois',
];

const metadataSchema = object({
  vector_layers: array(object({ id: string().required() })).default([]),
});

/** Rejects unless `content` is a whole street-level basemap of Hong Kong. */
export async function validateTileArchive(content: Uint8Array): Promise<void> {
  if (!isArchiveComplete(content, content.length)) {
    throw new Error(
      `The file (${content.length} bytes) is truncated or is not a PMTiles v3 archive`
    );
  }
  const archive = new PMTiles({
    getKey: () => 'archive',
    getBytes: async (offset, length) => ({
      data: new Uint8Array(content.subarray(offset, offset + length)).buffer,
    }),
  });

  const { tileType, maxZoom, minLon, minLat, maxLon, maxLat } =
    await archive.getHeader();
  if (tileType !== TileType.Mvt) {
    throw new Error(`tileType ${TileType[tileType]} must be Mvt`);
  }
  if (maxZoom < MIN_MAX_ZOOM) {
    throw new Error(`maxZoom ${maxZoom} must be at least ${MIN_MAX_ZOOM}`);
  }
  const { lat, lng } = HARBOR_VIEW.center;
  if (lng < minLon || lng > maxLon || lat < minLat || lat > maxLat) {
    throw new Error(
      `Bounds ${[minLon, minLat, maxLon, maxLat].join()} must cover Hong Kong`
    );
  }

  const metadata = await metadataSchema.validate(await archive.getMetadata());
  const missingLayerIds = REQUIRED_LAYER_IDS.filter(
    (layerId) => !metadata.vector_layers.some(({ id }) => id === layerId)
  );
  if (missingLayerIds.length > 0) {
    throw new Error(
      `Missing Protomaps basemap layers: ${missingLayerIds.join(', ')}`
    );
  }
}
