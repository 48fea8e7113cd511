import { err, ok } from 'neverthrow';

import type {
  SpeechError,
  SpeechSynthesizer,
} from '@/features/ride/domain/ports/speech-synthesizer';
import type { SpeechLanguage } from '@/features/settings/domain/settings';

interface Utterance {
  readonly text: string;
  readonly language: SpeechLanguage;
}

export interface FakeSpeechSynthesizer extends SpeechSynthesizer {
  readonly utterances: Utterance[];
  /** While set, nothing is spoken. */
  error: SpeechError | null;
  stopCount: number;
}

export function createFakeSpeechSynthesizer(): FakeSpeechSynthesizer {
  const synthesizer: FakeSpeechSynthesizer = {
    utterances: [],
    error: null,
    stopCount: 0,
    checkVoice: async () =>
      synthesizer.error === 'voiceMissing' ? err('voiceMissing') : ok(),
    speak: async (text, language) => {
      if (synthesizer.error) return err(synthesizer.error);
      synthesizer.utterances.push({ text, language });
      return ok();
    },
    stopSpeaking: async () => {
      synthesizer.stopCount += 1;
    },
  };
  return synthesizer;
}
