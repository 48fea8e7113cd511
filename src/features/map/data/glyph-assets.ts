import basicLatin from '../../../../assets/map/glyphs/0-255.pbf';
import extendedLatin from '../../../../assets/map/glyphs/256-511.pbf';
import punctuation from '../../../../assets/map/glyphs/8192-8447.pbf';
import cjkPunctuation from '../../../../assets/map/glyphs/12288-12543.pbf';
import rareHan3600 from '../../../../assets/map/glyphs/13824-14079.pbf';
import rareHan4000 from '../../../../assets/map/glyphs/16384-16639.pbf';
import fullWidthForms from '../../../../assets/map/glyphs/65280-65535.pbf';

/**
 * The bundled glyph ranges. The map libraries draw common Chinese characters
 * with a system font, and every other range is served empty.
 */
export const GLYPH_ASSETS: Readonly<Record<string, number>> = {
  '0-255': basicLatin,
  '256-511': extendedLatin,
  '8192-8447': punctuation,
  '12288-12543': cjkPunctuation,
  '13824-14079': rareHan3600,
  '16384-16639': rareHan4000,
  '65280-65535': fullWidthForms,
};
