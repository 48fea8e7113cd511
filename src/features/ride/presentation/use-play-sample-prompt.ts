import { useCore } from '@/core/core-context';
import { useMessages } from '@/core/i18n/use-messages';
import { useSettingsStore } from '@/features/settings/presentation/settings-context';

import { rideMessages } from './i18n';
import { formatSampleSpeech } from './prompts/prompt-text';
import { useRideContext } from './ride-context';

/** Returns the action that plays the first prompt with the current settings. */
export function usePlaySamplePrompt(): () => void {
  const t = useMessages(rideMessages);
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
      noticeStore
        .getState()
        .showNotice({ tone: 'error', text: t.speechErrors[result.error] });
    }
  }

  return () => void playSamplePrompt();
}
