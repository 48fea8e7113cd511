/**
 * The bundled glyph ranges. The map libraries draw common Chinese characters
 * with a system font, and every other range is served empty.
 */
export const GLYPH_ASSETS: Readonly<Record<string, number>> = {
  '0-255': require('../../../../assets/map/glyphs/0-255.pbf'),
  '256-511': require('../../../../assets/map/glyphs/256-511.pbf'),
  '8192-8447': require('../../../../assets/map/glyphs/8192-8447.pbf'),
  '12288-12543': require('../../../../assets/map/glyphs/12288-12543.pbf'),
  '13824-14079': require('../../../../assets/map/glyphs/13824-14079.pbf'),
  '16384-16639': require('../../../../assets/map/glyphs/16384-16639.pbf'),
  '65280-65535': require('../../../../assets/map/glyphs/65280-65535.pbf'),
};
