import BellRing from 'lucide-react-native/icons/bell-ring';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Info from 'lucide-react-native/icons/info';
import RouteOff from 'lucide-react-native/icons/route-off';
import TimerOff from 'lucide-react-native/icons/timer-off';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';

import type { Glyph } from '@/core/components/icon';
import type { Language } from '@/core/i18n/language';
import type { ColorPair, Colors } from '@/core/theme/colors';
import { MINUTE_MS } from '@/core/time/durations';

import { hasPromptFired, isRideActive } from '../domain/ride-session';
import { rideMessages } from './i18n';
import {
  formatGetOffCall,
  getWrittenWording,
  type Wording,
} from './prompts/prompt-text';
import type { Ride } from './ride-store';

/** For this long after a transfer begins, the rider may still be on the bus. */
const TRANSFER_ALERT_MS = MINUTE_MS;

/** The on-screen form of a prompt. It follows the ride, so it stays true. */
export interface RideAlert {
  readonly tone: 'neutral' | 'success' | 'warning' | 'danger';
  readonly glyph: Glyph;
  readonly title: string;
  readonly message?: string;
}

export function getAlertColors(
  colors: Colors,
  tone: RideAlert['tone']
): ColorPair {
  return {
    neutral: { fill: colors.accentTint, text: colors.accent },
    success: colors.plenty,
    warning: colors.tight,
    danger: { fill: colors.dangerTint, text: colors.danger },
  }[tone];
}

function formatApproach(t: Wording, { session, status }: Ride): string {
  if (status.positionSource === 'location') {
    return hasPromptFired(session, 'distance')
      ? formatGetOffCall(t, status.remainingMeters)
      : t.getReady;
  }
  const shouldBeNear =
    hasPromptFired(session, 'estimatedApproach') ||
    status.remainingMeters === 0;
  return shouldBeNear ? t.checkPosition : t.getReady;
}

function createPassedAlert(t: Wording, stop: string): RideAlert {
  return {
    tone: 'danger',
    glyph: TriangleAlert,
    title: t.passedStop,
    message: t.joinSentences([t.wentPast(stop), t.getOffSoon]),
  };
}

function getTransferAlert(
  t: Wording,
  { session, status }: Ride
): RideAlert | null {
  if (status.previousLeg === null) return null;
  const stop = t.formatName(status.previousLeg.alightStop.name);
  if (status.hasPassedTransferStop) return createPassedAlert(t, stop);
  const transferMs = session.elapsedMs - session.legState.startElapsedMs;
  return transferMs < TRANSFER_ALERT_MS
    ? { tone: 'warning', glyph: BellRing, title: t.changeHere, message: stop }
    : null;
}

/** Returns null while the ride asks for no attention. */
export function getRideAlert(ride: Ride, language: Language): RideAlert | null {
  const { session, status } = ride;
  const t = getWrittenWording(language);
  const { arrived, stopped, offRouteTitle, offRouteMessage } =
    rideMessages[language];
  const stop = t.formatName(status.leg.alightStop.name);
  if (isRideActive(session) && status.positionSource === 'offRoute') {
    return {
      tone: 'danger',
      glyph: RouteOff,
      title: offRouteTitle,
      message: offRouteMessage,
    };
  }
  switch (status.phase) {
    case 'waiting':
      return null;
    case 'transfer':
      return getTransferAlert(t, ride);
    case 'riding': {
      if (!hasPromptFired(session, 'stopCount')) return null;
      const distance = t.formatDistance(status.remainingMeters);
      return {
        tone: 'neutral',
        glyph: Info,
        title: t.stopsToGo(status.remainingStopCount),
        message: t.joinSentences([t.stillAway(distance, stop)]),
      };
    }
    case 'approaching':
      return {
        tone: 'warning',
        glyph: BellRing,
        title: formatApproach(t, ride),
      };
    case 'arrived':
      return {
        tone: 'success',
        glyph: CircleCheck,
        title: arrived,
        message: stop,
      };
    case 'passed':
      return createPassedAlert(t, stop);
    case 'expired':
      return {
        tone: 'neutral',
        glyph: TimerOff,
        title: t.rideExpired,
        message: t.joinSentences([t.expiryReason]),
      };
    case 'cancelled':
      return { tone: 'neutral', glyph: CircleCheck, title: stopped };
  }
}
