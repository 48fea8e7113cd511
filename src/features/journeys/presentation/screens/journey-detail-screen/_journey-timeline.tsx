import Footprints from 'lucide-react-native/icons/footprints';
import { Fragment, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/core/components/app-text';
import { commonMessages } from '@/core/i18n/common-messages';
import { useLanguage, useMessages } from '@/core/i18n/use-messages';
import { getLegColor } from '@/core/theme/colors';
import { useTheme } from '@/core/theme/theme';
import { spacing } from '@/core/theme/tokens';
import { useCatalog } from '@/features/catalog/presentation/catalog-context';
import { formatFare } from '@/features/catalog/presentation/catalog-labels';

import {
  getTotalFare,
  getTotalMinutes,
} from '../../../domain/journey-estimate';
import type { Journey } from '../../../domain/models';
import { getTransfer } from '../../../domain/transfer';
import { NoteLine } from '../../components/note-line';
import { describeWalk, joinFacts } from '../../journey-labels';
import { getLiveTimes, type LiveLeg, useLiveLegs } from '../../use-live-legs';
import { detailMessages } from './_i18n';
import { RideSummary } from './_ride-summary';
import { StopHeading } from './_stop-heading';
import { TimelineRow } from './_timeline-row';

interface JourneyTimelineProps {
  readonly journey: Journey;
  /** Banners, between the title and the first stop. */
  readonly children: ReactNode;
}

function TransferNote({
  from,
  to,
}: {
  readonly from: LiveLeg;
  readonly to: LiveLeg;
}): ReactNode {
  const t = useMessages(detailMessages);
  const language = useLanguage();
  const { walkMeters } = getTransfer(from.leg, to.leg);
  const spareMinutes = getLiveTimes(to)?.spareMinutes ?? null;
  const parts = [describeWalk(walkMeters, language)];
  if (spareMinutes !== null) parts.push(t.spare(Math.floor(spareMinutes)));
  return <NoteLine glyph={Footprints} text={joinFacts(parts)} />;
}

/** The journey's name and totals, then each stop with its live time. */
export function JourneyTimeline({
  journey,
  children,
}: JourneyTimelineProps): ReactNode {
  const common = useMessages(commonMessages);
  const { colors } = useTheme();
  const catalog = useCatalog();
  const liveLegs = useLiveLegs(journey.legs);

  const totalMinutes = getTotalMinutes(
    liveLegs.map(({ leg }) => leg),
    liveLegs.map(({ estimate }) => estimate)
  );
  const totalFare = getTotalFare(catalog, journey.legs);
  const totals = [common.minutes(Math.round(totalMinutes))];
  if (totalFare !== null) totals.push(formatFare(totalFare));

  return (
    <View>
      <View style={styles.heading}>
        <AppText
          role="heading"
          variant="screenTitle"
          maxScale={1.3}
          style={styles.name}
        >
          {journey.name}
        </AppText>
        <AppText variant="secondary">{joinFacts(totals)}</AppText>
      </View>
      {children}
      <View>
        {liveLegs.map((liveLeg, legIndex) => {
          const color = getLegColor(colors, legIndex);
          const times = getLiveTimes(liveLeg);
          const nextLeg = liveLegs[legIndex + 1];
          return (
            <Fragment key={legIndex}>
              <TimelineRow color={color} line="ride">
                <StopHeading
                  stop={liveLeg.leg.boardStop}
                  timeMs={times?.boardAtMs}
                  isApproximate={times?.eta.isScheduled ?? false}
                />
                <RideSummary liveLeg={liveLeg} />
              </TimelineRow>
              <TimelineRow color={color} line={nextLeg ? 'walk' : 'none'}>
                <StopHeading
                  stop={liveLeg.leg.alightStop}
                  timeMs={times?.alightAtMs}
                  isApproximate
                />
                {nextLeg && <TransferNote from={liveLeg} to={nextLeg} />}
              </TimelineRow>
            </Fragment>
          );
        })}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  heading: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: spacing.md,
    marginBottom: spacing.md,
  },
  name: { maxWidth: '100%' },
});
