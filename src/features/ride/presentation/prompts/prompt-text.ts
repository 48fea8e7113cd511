import { commonMessages } from '@/core/i18n/common-messages';
import type { Language, LocalizedText } from '@/core/i18n/language';
import type { JourneyLeg } from '@/features/journeys/domain/models';
import { getTransfer, isSameStop } from '@/features/journeys/domain/transfer';
import type { SpeechLanguage } from '@/features/settings/domain/settings';

import type { RidePrompt } from '../../domain/models';
import type { NotificationContent } from '../../domain/ports/notifier';
import {
  CANTONESE_PHRASEBOOK,
  type Phrasebook,
  WRITTEN_PHRASEBOOKS,
} from './phrasebooks';
import {
  formatSpokenDistance,
  formatSpokenRouteNumber,
  formatSpokenStopName,
} from './speech-text';

/** Under this distance, the call is to get off here. */
const AT_STOP_METERS = 50;

const NAME_LANGUAGES: Record<SpeechLanguage, Language> = {
  cantonese: 'zh-Hant',
  mandarin: 'zh-Hans',
  english: 'en',
};

const SAMPLE_STOP_NAME: LocalizedText = {
  en: 'Star Ferry',
  'zh-Hant': '尖沙咀碼頭',
  'zh-Hans': '尖沙咀码头',
};

export type Announcement = RidePrompt & {
  /** At a transfer, the wait for the next leg's bus, if it is known. */
  readonly nextBusMinutes: number | null;
};

/** The sentences and the formats of one written or spoken language. */
export interface Wording extends Phrasebook {
  readonly formatName: (name: LocalizedText) => string;
  readonly formatRouteNumber: (routeNumber: string) => string;
  readonly formatDistance: (distanceMeters: number) => string;
}

type Sentences = readonly [headline: string, ...details: string[]];

export function getWrittenWording(language: Language): Wording {
  return {
    ...WRITTEN_PHRASEBOOKS[language],
    formatName: (name) => name[language],
    formatRouteNumber: (routeNumber) => routeNumber,
    formatDistance: commonMessages[language].distance,
  };
}

function getSpokenWording(language: SpeechLanguage): Wording {
  const nameLanguage = NAME_LANGUAGES[language];
  return {
    ...(language === 'cantonese'
      ? CANTONESE_PHRASEBOOK
      : WRITTEN_PHRASEBOOKS[nameLanguage]),
    formatName: (name) => formatSpokenStopName(name[nameLanguage], language),
    formatRouteNumber: (number) => formatSpokenRouteNumber(number, language),
    formatDistance: (meters) => formatSpokenDistance(meters, language),
  };
}

export function formatGetOffCall(t: Wording, distanceMeters: number): string {
  return distanceMeters < AT_STOP_METERS
    ? t.getOffHere
    : t.getOffIn(t.formatDistance(distanceMeters));
}

function describeTransfer(
  t: Wording,
  leg: JourneyLeg,
  nextLeg: JourneyLeg
): string {
  const route = t.formatRouteNumber(nextLeg.routeNumber);
  const { walkMeters } = getTransfer(leg, nextLeg);
  if (isSameStop(walkMeters)) return t.takeRouteHere(route);
  const boardStop = t.formatName(nextLeg.boardStop.name);
  return t.walkToRoute(t.formatDistance(walkMeters), boardStop, route);
}

function composeSentences(t: Wording, prompt: Announcement): Sentences {
  const stop = t.formatName(prompt.leg.alightStop.name);
  switch (prompt.kind) {
    case 'stopCount': {
      const { remainingStopCount: count, distanceMeters } = prompt;
      if (distanceMeters !== null) {
        const distance = t.formatDistance(distanceMeters);
        return [t.stopsToGo(count), t.stillAway(distance, stop)];
      }
      const describeCount = prompt.isEstimated ? t.estimatedStopsTo : t.stopsTo;
      return [t.getReady, describeCount(count, stop)];
    }
    case 'distance': {
      const { remainingStopCount, distanceMeters } = prompt;
      const headline = formatGetOffCall(t, distanceMeters);
      return remainingStopCount > 1
        ? [headline, t.yourStopIs(stop), t.stopsBefore(remainingStopCount - 1)]
        : [headline, t.yourStopIs(stop)];
    }
    case 'estimatedApproach':
      return [t.checkPosition, t.shouldBeNear(stop)];
    case 'arrived':
      return [t.getOffHere, t.arrivedAt(stop)];
    case 'transfer': {
      const { leg, nextLeg, nextBusMinutes } = prompt;
      return [
        t.changeHere,
        t.arrivedAt(stop),
        describeTransfer(t, leg, nextLeg),
        ...(nextBusMinutes === null ? [] : [t.nextBusIn(nextBusMinutes)]),
      ];
    }
    case 'passed': {
      const { nextLeg } = prompt;
      const sentences = [t.passedStop, t.wentPast(stop), t.getOffSoon] as const;
      if (nextLeg === null) return sentences;
      const boardStop = t.formatName(nextLeg.boardStop.name);
      const route = t.formatRouteNumber(nextLeg.routeNumber);
      return [...sentences, t.takeRouteFrom(boardStop, route)];
    }
    case 'expired':
      return [t.rideExpired, t.expiryReason];
  }
}

export function formatPromptNotification(
  announcement: Announcement,
  language: Language
): NotificationContent {
  const t = getWrittenWording(language);
  const [title, ...details] = composeSentences(t, announcement);
  return { title, body: t.joinSentences(details) };
}

export function formatPromptSpeech(
  announcement: Announcement,
  language: SpeechLanguage
): string {
  const t = getSpokenWording(language);
  return t.joinSentences(composeSentences(t, announcement));
}

/** Returns the first prompt as it sounds on a ride to a well-known stop. */
export function formatSampleSpeech(
  stopCount: number,
  language: SpeechLanguage
): string {
  const t = getSpokenWording(language);
  const stop = t.formatName(SAMPLE_STOP_NAME);
  return t.joinSentences([t.getReady, t.stopsTo(stopCount, stop)]);
}
