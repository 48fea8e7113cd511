import { expression, validateStyleMin } from '@maplibre/maplibre-gl-style-spec';

import { LANGUAGES } from '@/core/i18n/language';

import { type BasemapOptions, createBasemapStyle } from './basemap-style';

const COAST_LAYER_IDS = ['land', 'sea', 'islands'];
const OPTIONS: BasemapOptions = {
  tilesUrl: 'pmtiles://file:///hong-kong.pmtiles',
  glyphsUrl: 'file:///glyphs/{fontstack}/{range}.pbf',
  isDark: false,
  language: 'en',
  fontScale: 1,
};

function getRoadLabel(language, properties): string {
  const layer = createBasemapStyle({ ...OPTIONS, language }).layers.find(
    ({ id }) => id === 'major-road-labels'
  );
  return expression
    .createExpression(layer.layout['text-field'], 'text-field')
    .value.evaluate({ zoom: 16 }, { properties });
}

it.each(
  LANGUAGES.flatMap((language) =>
    [false, true].map((isDark) => ({ language, isDark }))
  )
)('is a valid style in $language with isDark $isDark', (options) => {
  expect(
    validateStyleMin(createBasemapStyle({ ...OPTIONS, ...options }))
  ).toEqual([]);
});

it('names no server and needs no sprite', () => {
  expect(JSON.stringify(createBasemapStyle(OPTIONS))).not.toMatch(
    /https?:|sprite|icon-image/
  );
});

it('draws only land and sea without tiles', () => {
  const style = createBasemapStyle({ ...OPTIONS, tilesUrl: null });

  expect(style.layers.map(({ id }) => id)).toEqual(COAST_LAYER_IDS);
});

it('keeps land and sea under the tiles, for a tile that fails', () => {
  const layerIds = createBasemapStyle(OPTIONS).layers.map(({ id }) => id);

  expect(layerIds.slice(0, 3)).toEqual(COAST_LAYER_IDS);
});

it('draws streets but no text without glyphs', () => {
  const { layers } = createBasemapStyle({ ...OPTIONS, glyphsUrl: null });

  expect(new Set(layers.map(({ type }) => type))).toEqual(
    new Set(['background', 'fill', 'line'])
  );
});

it.each([
  ['en', 'Nathan Road'],
  ['zh-Hant', '彌敦道'],
  ['zh-Hans', '弥敦道'],
])('labels a road in %s only', (language, expectedLabel) => {
  expect(
    getRoadLabel(language, {
      name: '彌敦道 Nathan Road',
      'name:en': 'Nathan Road',
      'name:zh-Hant': '彌敦道',
      'name:zh-Hans': '弥敦道',
    })
  ).toBe(expectedLabel);
});

it('falls back to the local name of a road', () => {
  expect(getRoadLabel('en', { name: '彌敦道' })).toBe('彌敦道');
});
