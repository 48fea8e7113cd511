import type { ReactNode } from 'react';

import { Banner } from '@/core/components/banner';
import { Divider } from '@/core/components/card';
import { useLanguage } from '@/core/i18n/use-messages';
import { useTheme } from '@/core/theme/theme';

import { getRideAlert } from '../../ride-alert';
import type { Ride } from '../../ride-store';
import { AlightStop } from './_alight-stop';
import { Boarding } from './_boarding';
import { ConditionBanners } from './_condition-banners';
import { LegHeader } from './_leg-header';
import { Progress } from './_progress';
import { StopTimeline } from './_stop-timeline';

interface RideDetailsProps {
  readonly ride: Ride;
  readonly onChooseStop: () => void;
}

/** The sheet of a running ride, most urgent first. */
export function RideDetails({
  ride,
  onChooseStop,
}: RideDetailsProps): ReactNode {
  const { session, status } = ride;
  const alert = getRideAlert(ride, useLanguage());
  const header = <LegHeader leg={status.leg} legCount={session.legs.length} />;
  // With large text, a prompt and the count come before the route.
  const isHeaderLowered =
    useTheme().isLargeText && (alert !== null || session.state !== 'idle');
  return (
    <>
      {!isHeaderLowered && header}
      {alert && (
        <Banner
          {...alert}
          tone={alert.tone === 'success' ? 'neutral' : alert.tone}
        />
      )}
      {session.state === 'idle' ? (
        <>
          {isHeaderLowered && header}
          <Boarding ride={ride} onChooseStop={onChooseStop} />
          <ConditionBanners positionSource={status.positionSource} />
          <Divider />
          <AlightStop leg={status.leg} nextLeg={status.nextLeg} />
        </>
      ) : (
        <>
          <Progress ride={ride} />
          <AlightStop leg={status.leg} nextLeg={status.nextLeg} />
          {isHeaderLowered && header}
          <ConditionBanners positionSource={status.positionSource} />
          <StopTimeline
            stops={status.stops}
            remainingStopCount={status.remainingStopCount}
            legIndex={session.legIndex}
          />
        </>
      )}
    </>
  );
}
