import type { SpeechLanguage } from '@/features/settings/domain/settings';

const ENGLISH_LAMP_POST_PATTERN =
  /(?:(?:near|outside|opposite(?: to)?|at) )?(?:L\/P|lamp ?post) ?(?:No\.? ?)?[A-Z]{0,3} ?\d+[A-Z]?\b/gi;
const CHINESE_LAMP_POST_PATTERN =
  /近?(?:[電电]?[燈灯]柱(?:[編编][號号])? ?[A-Z]{0,3} ?\d+[A-Z]?[號号]?|[A-Z]{1,3} ?\d+[A-Z]?[號号]?[燈灯]柱)(?:外|[對对]面)?/g;
const SYMBOL_PATTERN = /\s-\s|[–()/+•·‧]/g;

/** A longer name keeps only its first part, so the prompt ends in time. */
const MAX_NAME_LENGTHS: Record<SpeechLanguage, number> = {
  english: 90,
  cantonese: 26,
  mandarin: 26,
};

const ENGLISH_ABBREVIATIONS: readonly (readonly [RegExp, string])[] = [
  [/\bBBI\b/g, 'Interchange'],
  [/\bPTI\b/g, 'Public Transport Interchange'],
  [/\bB\/T\b/gi, 'Bus Terminus'],
  [/\bO\/S\b/gi, 'outside'],
  [/\bOpp\b\.?/gi, 'opposite'],
  [/\bNo\.\s*(?=\d)/gi, 'number '],
  [/\bHZMB\b/g, 'Hong Kong Zhuhai Macao Bridge'],
  [/\bHK\b|\bH\.K\.(?![A-Z])/g, 'Hong Kong'],
  [/\bLR\b/g, 'Light Rail'],
  [/\bRd\b\.?/g, 'Road'],
  [/\bEst\b\.?/g, 'Estate'],
  [/\bHse\b\.?/g, 'House'],
  [/\bStn\b\.?/g, 'Station'],
  [/\bGovt\b\.?/g, 'Government'],
  [/\bSec\b\.?/g, 'Secondary'],
  [/\bSch\b\.?/g, 'School'],
  [/\s*&\s*/g, ' and '],
];

const CHINESE_DIGITS = '零一二三四五六七八九';

function expandAbbreviations(name: string): string {
  return ENGLISH_ABBREVIATIONS.reduce(
    (text, [pattern, expansion]) => text.replace(pattern, expansion),
    name
  );
}

/** Drops lamp post numbers and symbols, and spells out abbreviations. */
export function formatSpokenStopName(
  name: string,
  language: SpeechLanguage
): string {
  const isEnglish = language === 'english';
  const separator = isEnglish ? ', ' : '，';
  // NFKC turns full-width punctuation, letters and digits into plain ones.
  const parts = name
    .normalize('NFKC')
    .replace(ENGLISH_LAMP_POST_PATTERN, '')
    .replace(CHINESE_LAMP_POST_PATTERN, '')
    .split(',')
    .map((part) => (isEnglish ? expandAbbreviations(part) : part))
    .map((part) =>
      part.replace(SYMBOL_PATTERN, ' ').replace(/\s+/g, ' ').trim()
    )
    .filter((part) => part !== '');
  const fullName = parts.join(separator);
  const isTooLong = fullName.length > MAX_NAME_LENGTHS[language];
  return (isTooLong ? parts[0] : fullName) || name;
}

function formatChineseNumber(digits: string): string {
  const characters = [...digits].map((digit) => CHINESE_DIGITS[Number(digit)]);
  if (digits.length !== 2) return characters.join('');
  return characters.join('十').replace(/^一|零$/g, '');
}

/**
 * Returns a route number as riders say it: 104 digit by digit, 21 as a number,
 * and each letter apart, so that 81M is not read as 81 meters.
 */
export function formatSpokenRouteNumber(
  routeNumber: string,
  language: SpeechLanguage
): string {
  if (language !== 'english') {
    return routeNumber.replace(/\d+/g, formatChineseNumber);
  }
  return (routeNumber.match(/\d+|[A-Z]/gi) ?? [])
    .map((part) => (part.length > 2 ? [...part].join('-') : part))
    .join('-');
}

const DISTANCE_UNITS: Record<
  SpeechLanguage,
  { readonly meters: string; readonly kilometers: string }
> = {
  english: { meters: ' metres', kilometers: ' kilometres' },
  cantonese: { meters: '米', kilometers: '公里' },
  mandarin: { meters: '米', kilometers: '公里' },
};

/** Rounds to 10 m, or from 2 km to whole kilometers, and spells out the unit. */
export function formatSpokenDistance(
  distanceMeters: number,
  language: SpeechLanguage
): string {
  const units = DISTANCE_UNITS[language];
  return distanceMeters < 2_000
    ? `${Math.round(distanceMeters / 10) * 10}${units.meters}`
    : `${Math.round(distanceMeters / 1_000)}${units.kilometers}`;
}
