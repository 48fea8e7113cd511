import type { ReactNode } from 'react';

import { Banner } from '@/core/components/banner';
import { useLanguage } from '@/core/i18n/use-messages';

import { getRideAlert } from '../../ride-alert';
import type { Ride } from '../../ride-store';
import { AlightStop } from './_alight-stop';
import { Boarding } from './_boarding';
import { PositionBanner, PromptChannelBanners } from './_condition-banners';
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
  return (
    <>
      <LegHeader leg={status.leg} legCount={session.legs.length} />
      {alert && (
        <Banner
          {...alert}
          tone={alert.tone === 'success' ? 'neutral' : alert.tone}
        />
      )}
      {session.state === 'idle' ? (
        <Boarding ride={ride} onChooseStop={onChooseStop} />
      ) : (
        <Progress ride={ride} />
      )}
      <PositionBanner positionSource={status.positionSource} />
      <AlightStop leg={status.leg} nextLeg={status.nextLeg} />
      <PromptChannelBanners />
      {session.state !== 'idle' && status.remainingStopCount > 1 && (
        <StopTimeline
          stops={status.stops}
          remainingStopCount={status.remainingStopCount}
          legIndex={session.legIndex}
        />
      )}
    </>
  );
}
