import type { LocalizedText } from '@/core/i18n/language';

/** KMB's pole code, such as `(WT916)`; one name lacks the last parenthesis. */
const POLE_CODE_PATTERN = /\s*\([A-Z]{2}\d{3}[a-z]?\)?$/;
const CHINESE_PREFIX_PATTERN = /^[^\t]*[\u4e00-\u9fff][^\t]*\t(?=.*[A-Za-z])/;
const WORD_PATTERN = /[A-Za-z\d]+(?:['’][A-Za-z]+)?/g;
const UPPERCASE_PHRASE_PATTERN = /\b[A-Z]{2,} [A-Z]{2,}\b/;
const ROMAN_NUMERAL_PATTERN = /^X{0,2}(?:IX|IV|V?I{0,3})$/;
const ORDINAL_PATTERN = /^\d+(?:ST|ND|RD|TH)$/;

/** Acronyms with a vowel. A word without one is an acronym by default. */
const ACRONYMS = new Set(
  'AM APM BBI CAD CUHK EKCC EMSD ICAC ICC IFC IVE MOKO OSH PTI SKYCITY SPCA TKO UC YMCA YOHO YWCA'.split(
    ' '
  )
);
const WORDS_WITHOUT_VOWEL = new Set(
  'BLDG BLK CRT CTR DR GDN GDNS LTD MT ND NG RD SCH SQ ST STN TSZ'.split(' ')
);
/** `ON` and `TO` are absent because they are syllables of place names. */
const LOWERCASE_WORDS = new Set('AND AT BY FOR OF THE VIA'.split(' '));

/** In a name in normal case, any other word in capitals is a brand or acronym. */
const ORDINARY_WORD_PATTERN = /\b(?:AIRPORT|CIRCULAR|JORDAN)\b/g;

function isAcronym(word: string): boolean {
  return (
    ACRONYMS.has(word) ||
    word.startsWith('HK') ||
    ROMAN_NUMERAL_PATTERN.test(word) ||
    /\d/.test(word) ||
    !(/[AEIOUY]/.test(word) || WORDS_WITHOUT_VOWEL.has(word))
  );
}

function convertWordCase(word: string, offset: number, name: string): string {
  if (word !== word.toUpperCase()) return word;
  if (ORDINAL_PATTERN.test(word)) return word.toLowerCase();
  if (isAcronym(word)) return word;
  if (LOWERCASE_WORDS.has(word) && /[\w.] $/.test(name.slice(0, offset))) {
    return word.toLowerCase();
  }
  const capitalCount = /^O['’]/.test(word) ? 3 : 1;
  return word.slice(0, capitalCount) + word.slice(capitalCount).toLowerCase();
}

function isUppercaseName(name: string): boolean {
  const uppercaseCount = name.match(/[A-Z]/g)?.length ?? 0;
  const lowercaseCount = name.match(/[a-z]/g)?.length ?? 0;
  return uppercaseCount > lowercaseCount || UPPERCASE_PHRASE_PATTERN.test(name);
}

function cleanName(name: string): string {
  return name.replace(/\s+/g, ' ').trim().replace(POLE_CODE_PATTERN, '');
}

/** Returns `name` in normal case, without a pole code or stray whitespace. */
export function normalizeEnglishName(name: string): string {
  const cleanedName = cleanName(name.replace(CHINESE_PREFIX_PATTERN, ''))
    .replace(/(\w)\(/g, '$1 (')
    .replace(/\( /g, '(');
  return cleanedName.replace(
    isUppercaseName(cleanedName) ? WORD_PATTERN : ORDINARY_WORD_PATTERN,
    convertWordCase
  );
}

type OptionalName = string | null | undefined;

/** Normalizes a feed's names. A language with no name takes another's. */
export function createLocalizedName(
  english: OptionalName,
  traditional: OptionalName,
  simplified?: OptionalName
): LocalizedText {
  const en = normalizeEnglishName(english ?? '');
  const zhHant = cleanName(traditional ?? '');
  const zhHans = cleanName(simplified ?? '');
  return {
    en: en || zhHant || zhHans,
    'zh-Hant': zhHant || zhHans || en,
    'zh-Hans': zhHans || zhHant || en,
  };
}
