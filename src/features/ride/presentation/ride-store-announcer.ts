import type { Result } from 'neverthrow';

import type { Haptics } from '@/core/device/haptics';
import type { ClockStore } from '@/core/time/clock-store';
import { MINUTE_MS } from '@/core/time/durations';
import { isStale } from '@/features/arrivals/domain/countdown';
import type { ArrivalsStore } from '@/features/arrivals/presentation/arrivals-store';
import { getLegTarget } from '@/features/journeys/domain/journey-leg';
import { getTransfer } from '@/features/journeys/domain/transfer';
import type { SettingsStore } from '@/features/settings/presentation/settings-store';

import type { RidePrompt, RideSession } from '../domain/models';
import type { Notifier } from '../domain/ports/notifier';
import type {
  SpeechError,
  SpeechSynthesizer,
} from '../domain/ports/speech-synthesizer';
import {
  type Announcement,
  formatPromptNotification,
  formatPromptSpeech,
} from './prompts/prompt-text';

export interface AnnouncerOptions {
  readonly speechSynthesizer: SpeechSynthesizer;
  readonly notifier: Notifier;
  readonly haptics: Haptics;
  readonly arrivalsStore: ArrivalsStore;
  readonly clockStore: ClockStore;
  readonly settingsStore: SettingsStore;
}

export interface Announcer {
  /** Speaks, vibrates and notifies; none of the three waits for another. */
  readonly announce: (prompt: RidePrompt) => Promise<void>;
  /** Fetches the next leg's times ahead, so that no prompt waits for a feed. */
  readonly prefetchNextLeg: (session: RideSession) => Promise<void>;
}

export function createAnnouncer(
  {
    speechSynthesizer,
    notifier,
    haptics,
    arrivalsStore,
    clockStore,
    settingsStore,
  }: AnnouncerOptions,
  onSpeechResult: (result: Result<void, SpeechError>) => void
): Announcer {
  /** Returns the wait for the first bus that the rider can walk to in time. */
  function findNextBusMinutes(prompt: RidePrompt): number | null {
    if (prompt.kind !== 'transfer') return null;
    const { leg, nextLeg } = prompt;
    const nowMs = clockStore.getState().getNowMs();
    const { getArrivals } = arrivalsStore.getState();
    const { etas, fetchedAt } = getArrivals(getLegTarget(nextLeg));
    if (isStale(fetchedAt, nowMs)) return null;
    const { bufferMinutes } = getTransfer(leg, nextLeg);
    const waitMinutes = etas
      .map(({ arrivalAt }) => (Date.parse(arrivalAt) - nowMs) / MINUTE_MS)
      .find((minutes) => minutes >= bufferMinutes);
    return waitMinutes === undefined ? null : Math.floor(waitMinutes);
  }

  async function speakAnnouncement(announcement: Announcement): Promise<void> {
    const { voiceOn, speechLang } = settingsStore.getState().settings;
    // Expiry is silent: it comes hours later, when speech could be unwelcome.
    if (!voiceOn || announcement.kind === 'expired') return;
    const text = formatPromptSpeech(announcement, speechLang);
    onSpeechResult(await speechSynthesizer.speak(text, speechLang));
  }

  return {
    announce: async (prompt) => {
      const { language } = settingsStore.getState();
      const announcement = {
        ...prompt,
        nextBusMinutes: findNextBusMinutes(prompt),
      };
      await Promise.allSettled([
        speakAnnouncement(announcement),
        haptics.playAlert(),
        notifier.postNotification(
          formatPromptNotification(announcement, language)
        ),
      ]);
    },

    prefetchNextLeg: async ({ state, legs, legIndex }) => {
      const nextLeg = legs[legIndex + 1];
      if (state !== 'approaching' || !nextLeg) return;
      await arrivalsStore.getState().fetchArrivals(getLegTarget(nextLeg));
    },
  };
}
