import type { Voice } from 'expo-speech';

import type { SpeechLanguage } from '@/features/settings/domain/settings';

/**
 * Language tags, best first. Cantonese is `yue-HK` with Google's engine and
 * `zh-HK` with the others, so no `zh-HK` voice speaks Mandarin.
 */
const TAG_PATTERNS: Record<SpeechLanguage, readonly RegExp[]> = {
  cantonese: [/^yue\b/i, /^zh-(hant-)?(hk|mo)$/i],
  mandarin: [/^(zh|cmn)-(hans-)?cn$/i, /^(zh|cmn)(-hans|-(hant-)?tw|-sg)?$/i],
  english: [/^en-gb$/i, /^en-us$/i, /^en\b/i],
};

function needsNetwork({ identifier }: Voice): boolean {
  return identifier.endsWith('-network');
}

/** Returns the best voice for `language`, preferring one that works offline. */
export function selectVoice(
  voices: readonly Voice[],
  language: SpeechLanguage
): Voice | undefined {
  const matches = TAG_PATTERNS[language].flatMap((pattern) =>
    voices.filter((voice) => pattern.test(voice.language))
  );
  return matches.find((voice) => !needsNetwork(voice)) ?? matches[0];
}
