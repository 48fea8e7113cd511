/** Lower is better. */
export const MATCH_RANKS = {
  exact: 0,
  prefix: 1,
  phrase: 2,
  words: 3,
} as const;

const SEPARATORS = /[ ,.'’()\-，、（）\u3000]/g;

export interface NameQuery {
  readonly phrase: string;
  readonly words: readonly string[];
  readonly isChinese: boolean;
}

/** Drops case, spaces and punctuation, so that "mongkok" finds "Mong Kok". */
export function normalizeNames(names: readonly string[]): string[] {
  // One pass over the joined text is several times faster than one a name.
  return names.join('\n').toLowerCase().replace(SEPARATORS, '').split('\n');
}

export function parseNameQuery(query: string): NameQuery {
  const words = normalizeNames(query.normalize('NFKC').split(/\s+/)).filter(
    (word) => word !== ''
  );
  return {
    phrase: words.join(''),
    words,
    isChinese: /[\u2e80-\uffff]/.test(query.normalize('NFKC')),
  };
}

/** Returns how well a normalized name matches, or undefined if it does not. */
export function rankName(
  name: string,
  { phrase, words }: NameQuery
): number | undefined {
  const phraseIndex = name.indexOf(phrase);
  if (phraseIndex > 0) return MATCH_RANKS.phrase;
  if (phraseIndex === 0) {
    return name === phrase ? MATCH_RANKS.exact : MATCH_RANKS.prefix;
  }
  return words.every((word) => name.includes(word))
    ? MATCH_RANKS.words
    : undefined;
}
