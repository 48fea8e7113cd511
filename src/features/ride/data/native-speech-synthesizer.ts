import { setAudioModeAsync, setIsAudioActiveAsync } from 'expo-audio';
import * as Speech from 'expo-speech';
import { err, ok, type Result } from 'neverthrow';
import { Platform } from 'react-native';

import { ignoreError } from '@/core/errors/ignore-error';
import { SECOND_MS } from '@/core/time/durations';
import type { SpeechLanguage } from '@/features/settings/domain/settings';

import type {
  SpeechError,
  SpeechSynthesizer,
} from '../domain/ports/speech-synthesizer';
import { selectVoice } from './select-voice';

/** `Speech.speak` calls no callback if the native call itself fails. */
const UTTERANCE_TIMEOUT_MS = 30 * SECOND_MS;

let pendingUtteranceCount = 0;

async function findVoice(
  language: SpeechLanguage
): Promise<Result<Speech.Voice, SpeechError>> {
  try {
    const voice = selectVoice(await Speech.getAvailableVoicesAsync(), language);
    return voice ? ok(voice) : err('voiceMissing');
  } catch {
    return err('speechFailed');
  }
}

function speakUtterance(
  text: string,
  options: Speech.SpeechOptions
): Promise<Result<void, SpeechError>> {
  return new Promise((resolve) => {
    const timeout = setTimeout(reportFailure, UTTERANCE_TIMEOUT_MS);
    function reportEnd(): void {
      clearTimeout(timeout);
      resolve(ok());
    }
    function reportFailure(): void {
      clearTimeout(timeout);
      resolve(err('speechFailed'));
    }
    Speech.speak(text, {
      ...options,
      onDone: reportEnd,
      onStopped: reportEnd,
      onError: reportFailure,
    });
  });
}

/** Lets iOS speak in silent mode and in the background, over lowered music. */
async function activateAudioSession(): Promise<void> {
  await setAudioModeAsync({
    playsInSilentMode: true,
    shouldPlayInBackground: true,
    interruptionMode: 'duckOthers',
  });
  await setIsAudioActiveAsync(true);
}

async function speakInAudioSession(
  text: string,
  options: Speech.SpeechOptions
): Promise<Result<void, SpeechError>> {
  pendingUtteranceCount += 1;
  // The default session can still be audible, so a failure stops nothing.
  await activateAudioSession().catch(ignoreError);
  const result = await speakUtterance(text, options);
  pendingUtteranceCount -= 1;
  if (pendingUtteranceCount === 0) {
    await setIsAudioActiveAsync(false).catch(ignoreError);
  }
  return result;
}

export const nativeSpeechSynthesizer: SpeechSynthesizer = {
  checkVoice: async (language) =>
    (await findVoice(language)).map(() => undefined),

  speak: async (text, language) => {
    const voice = await findVoice(language);
    if (voice.isErr()) return err(voice.error);
    // For a tag, iOS uses the rider's own voice; its list has novelty voices.
    // Android ignores a tag's region, and expo-audio would set its speakerphone.
    return Platform.OS === 'ios'
      ? speakInAudioSession(text, { language: voice.value.language })
      : speakUtterance(text, { voice: voice.value.identifier });
  },

  stopSpeaking: () => Speech.stop().catch(ignoreError),
};
