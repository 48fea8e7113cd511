import type { ReactNode } from 'react';

import { commonMessages } from '@/core/i18n/common-messages';
import { useLanguage, useMessages } from '@/core/i18n/use-messages';
import type { JourneyLeg } from '@/features/journeys/domain/models';
import { getTransfer, isSameStop } from '@/features/journeys/domain/transfer';

import { activeRideMessages } from './_i18n';
import { LabelledStop } from './_labelled-stop';

interface AlightStopProps {
  readonly leg: JourneyLeg;
  readonly nextLeg: JourneyLeg | null;
}

export function AlightStop({ leg, nextLeg }: AlightStopProps): ReactNode {
  const t = useMessages(activeRideMessages);
  const common = useMessages(commonMessages);
  const language = useLanguage();

  function formatTransfer(toLeg: JourneyLeg): string {
    const { walkMeters } = getTransfer(leg, toLeg);
    return isSameStop(walkMeters)
      ? t.thenChange(toLeg.routeNumber)
      : t.thenWalk(common.distance(walkMeters), toLeg.routeNumber);
  }

  return (
    <LabelledStop
      label={t.alightAt}
      name={leg.alightStop.name[language]}
      walkText={nextLeg ? formatTransfer(nextLeg) : undefined}
    />
  );
}
