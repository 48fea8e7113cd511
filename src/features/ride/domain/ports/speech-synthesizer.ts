import type { Result } from 'neverthrow';

import type { SpeechLanguage } from '@/features/settings/domain/settings';

export type SpeechError = 'voiceMissing' | 'speechFailed';

/** Text to speech with the phone's own voices. No method rejects. */
export interface SpeechSynthesizer {
  readonly checkVoice: (
    language: SpeechLanguage
  ) => Promise<Result<void, SpeechError>>;
  /** Speaks after any earlier text, and resolves when the speech has ended. */
  readonly speak: (
    text: string,
    language: SpeechLanguage
  ) => Promise<Result<void, SpeechError>>;
  readonly stopSpeaking: () => Promise<void>;
}
