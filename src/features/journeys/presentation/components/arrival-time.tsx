import type { ReactNode } from 'react';

import { AppText } from '@/core/components/app-text';
import { useMessages } from '@/core/i18n/use-messages';
import { formatClockTime } from '@/core/time/hong-kong-time';

import { journeyMessages } from '../i18n';

/** "Arrive about 8:52", with the time in bold. */
export function ArrivalTime({
  timeMs,
}: {
  readonly timeMs: number;
}): ReactNode {
  const t = useMessages(journeyMessages);
  return (
    <AppText variant="secondary">
      {`${t.arriveAbout} `}
      <AppText variant="rowTitle" weight={700} isNumeric>
        {formatClockTime(timeMs)}
      </AppText>
    </AppText>
  );
}
