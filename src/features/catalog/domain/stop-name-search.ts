/** Lower is better. */
const RANKS = { exact: 0, prefix: 1, wordStart: 2, other: 3 } as const;

/** Whitespace and punctuation, including every regular expression symbol. */
const SEPARATORS = /[\s!-/:-@[-`{-~’、。]+/;
const CHINESE_CHARACTER = /[\u2e80-\uffff]/;
const STEM_LENGTH = 2;

export interface NameMatcher {
  /** Whether to search the Chinese names instead of the English ones. */
  readonly isChinese: boolean;
  /** A substring of every match, which rules out most names cheaply. */
  readonly stem: string;
  /** Returns how well a lower-case name matches, or undefined if it does not. */
  readonly rankName: (name: string) => number | undefined;
}

/**
 * Matches names that hold every word of `query` in any order, or its letters
 * with other spacing: "mongkok" finds "Mong Kok".
 *
 * @returns Undefined if `query` has no word.
 */
export function createNameMatcher(query: string): NameMatcher | undefined {
  const words = query
    .normalize('NFKC')
    .toLowerCase()
    .split(SEPARATORS)
    .filter((word) => word !== '');
  if (!words[0]) return undefined;
  const phrase = words.join(' ');
  const isChinese = CHINESE_CHARACTER.test(phrase);
  const spacedLetters = new RegExp([...words.join('')].join("[ '’]?"));

  return {
    isChinese,
    stem: words[0].slice(0, STEM_LENGTH),
    rankName: (name) => {
      const index = name.indexOf(phrase);
      if (index === 0) return name === phrase ? RANKS.exact : RANKS.prefix;
      if (index > 0) {
        return isChinese || name[index - 1] === ' '
          ? RANKS.wordStart
          : RANKS.other;
      }
      const spacedIndex = name.search(spacedLetters);
      if (spacedIndex === 0) return RANKS.prefix;
      return spacedIndex > 0 || words.every((word) => name.includes(word))
        ? RANKS.other
        : undefined;
    },
  };
}
