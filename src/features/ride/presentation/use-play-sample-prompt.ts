import { useCore } from '@/core/core-context';
import { useSettingsStore } from '@/features/settings/presentation/settings-context';

import { formatSampleSpeech } from './prompts/prompt-text';
import { useRideContext } from './ride-context';
import { SPEECH_ERROR_NOTICES } from './ride-notices';

/** Returns the action that plays the first prompt with the current settings. */
export function usePlaySamplePrompt(): () => void {
  const { haptics, noticeStore } = useCore();
  const { speechSynthesizer } = useRideContext();
  const { promptStopsBefore, speechLang } = useSettingsStore(
    (state) => state.settings
  );

  async function playSamplePrompt(): Promise<void> {
    void haptics.playAlert();
    await speechSynthesizer.stopSpeaking();
    const text = formatSampleSpeech(promptStopsBefore, speechLang);
    const result = await speechSynthesizer.speak(text, speechLang);
    if (result.isErr()) {
      noticeStore.getState().showNotice(SPEECH_ERROR_NOTICES[result.error]);
    }
  }

  return () => void playSamplePrompt();
}
