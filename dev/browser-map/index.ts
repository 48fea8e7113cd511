import 'maplibre-gl/dist/maplibre-gl.css';

import { addProtocol } from 'maplibre-gl';
import { PMTiles, Protocol } from 'pmtiles';

import { memoize } from '@/features/catalog/domain/memoize';
import { GLYPH_ASSETS } from '@/features/map/data/glyph-assets';
import type { MapServices } from '@/features/map/presentation/map-context';

import { getAssetUrl } from './asset-url';
import { BrowserMapRenderer } from './browser-map-renderer';
import { preventClippedScroll } from './prevent-clipped-scroll';

function registerGlyphProtocol(): string {
  addProtocol('glyphs', async ({ url }, { signal }) => {
    const asset = GLYPH_ASSETS[url.slice(url.lastIndexOf('/') + 1)];
    if (asset === undefined) return { data: new ArrayBuffer(0) };
    const response = await fetch(getAssetUrl(asset), { signal });
    return { data: await response.arrayBuffer() };
  });
  return 'glyphs://{fontstack}/{range}';
}

/** Rejects if the archive's header cannot be read. */
async function registerTileProtocol(archiveAsset: unknown): Promise<string> {
  const archiveUrl = getAssetUrl(archiveAsset);
  const archive = new PMTiles(archiveUrl);
  await archive.getHeader();
  const protocol = new Protocol();
  protocol.add(archive);
  addProtocol('pmtiles', protocol.tile);
  return `pmtiles://${archiveUrl}`;
}

/** @param archiveAsset - The archive's asset, or undefined to draw no tiles. */
export function createBrowserMap(archiveAsset: unknown): MapServices {
  preventClippedScroll();
  return {
    MapRenderer: BrowserMapRenderer,
    loadBasemapFiles: memoize(async () => ({
      glyphsUrl: registerGlyphProtocol(),
      tilesUrl:
        archiveAsset === undefined
          ? null
          : await registerTileProtocol(archiveAsset).catch(() => null),
    })),
  };
}
