import { splitGraphemes } from 'unicode-segmenter/grapheme';
import { object, string } from 'yup';

export const MAX_NAME_LENGTH = 30;

/** Bounds the stored size: one character can hold any number of marks. */
const MAX_NAME_CODE_UNITS = 20 * MAX_NAME_LENGTH;
const SUFFIX_PATTERN = / \(\d+\)$/;
/** Zero-width spaces and direction marks. The emoji joiner U+200D stays. */
const INVISIBLE_PATTERN = /[\u200B\u200E\u200F\u202A-\u202E\u2060-\u2069]/g;
const WHITESPACE_PATTERN = /[\s\p{Cc}]+/gu;

export type NameError = 'nameEmpty' | 'nameTooLong';

/** Trims `name`, collapses its whitespace and removes invisible characters. */
function normalizeName(name: string): string {
  return name
    .replace(INVISIBLE_PATTERN, '')
    .replace(WHITESPACE_PATTERN, ' ')
    .trim();
}

/** Counts the characters that a reader sees, so any one emoji counts as 1. */
export function countNameCharacters(name: string): number {
  return [...splitGraphemes(normalizeName(name))].length;
}

export function findNameError(name: string): NameError | null {
  const characterCount = countNameCharacters(name);
  if (characterCount === 0) return 'nameEmpty';
  const isTooLong =
    characterCount > MAX_NAME_LENGTH ||
    normalizeName(name).length > MAX_NAME_CODE_UNITS;
  return isTooLong ? 'nameTooLong' : null;
}

/** The message of a validation error is its {@link NameError}. */
export const nameFormSchema = object({
  name: string()
    .defined()
    .test((name, { createError }) => {
      const nameError = findNameError(name);
      return nameError === null || createError({ message: nameError });
    }),
});

/** Shortens `name` so that it fits in 30 characters together with `suffix`. */
export function truncateName(name: string, suffix = ''): string {
  const characters = [...splitGraphemes(normalizeName(name))];
  const keptCharacters = characters.slice(0, MAX_NAME_LENGTH - suffix.length);
  return keptCharacters.join('').trimEnd() + suffix;
}

/** Names that differ only in case or character width are the same name. */
function getComparisonKey(name: string): string {
  return normalizeName(name.normalize('NFKC')).toLowerCase();
}

/** Returns `name`, with the first free suffix from "(2)" if it is taken. */
export function createUniqueName(
  name: string,
  takenNames: readonly string[]
): string {
  const takenKeys = new Set(takenNames.map(getComparisonKey));
  let uniqueName = normalizeName(name);
  const baseName = uniqueName.replace(SUFFIX_PATTERN, '');
  for (let number = 2; takenKeys.has(getComparisonKey(uniqueName)); number++) {
    uniqueName = truncateName(baseName, ` (${number})`);
  }
  return uniqueName;
}
