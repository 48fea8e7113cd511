import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import { Fragment, type ReactNode } from 'react';

import { Divider } from '@/core/components/card';
import { useLanguage, useMessages } from '@/core/i18n/use-messages';
import { formatClockTime } from '@/core/time/hong-kong-time';

import { journeyMessages } from '../i18n';
import { describeMissingConnection } from '../journey-labels';
import { getLiveTimes, type LiveLeg } from '../use-live-legs';
import { NoteLine, WarningLine } from './note-line';

/** One line for each transfer of a journey's card. */
export function JourneyCardTransfers({
  liveLegs,
}: {
  readonly liveLegs: readonly LiveLeg[];
}): ReactNode {
  const t = useMessages(journeyMessages);
  const language = useLanguage();

  return liveLegs.map(({ leg, estimate }, legIndex) => {
    const previous = liveLegs[legIndex - 1];
    if (!previous) return null;
    const stopName = previous.leg.alightStop.name[language];
    const alightMs = getLiveTimes(previous)?.alightAtMs;
    const problem = describeMissingConnection(leg, estimate, language);
    return (
      <Fragment key={legIndex}>
        {legIndex === 1 && <Divider />}
        <NoteLine
          glyph={ArrowLeftRight}
          text={
            alightMs === undefined
              ? t.changeAt(stopName)
              : t.changeAtTime(stopName, formatClockTime(alightMs))
          }
        />
        {problem !== null && <WarningLine text={problem} />}
      </Fragment>
    );
  });
}
