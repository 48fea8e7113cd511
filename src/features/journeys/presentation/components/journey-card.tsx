import { router } from 'expo-router';
import Navigation from 'lucide-react-native/icons/navigation';
import { memo, type ReactNode } from 'react';
import { View } from 'react-native';

import { Button } from '@/core/components/button';
import { Card } from '@/core/components/card';
import { IconButton } from '@/core/components/icon-button';
import { useMessages } from '@/core/i18n/use-messages';
import { createStyles, useTheme } from '@/core/theme/theme';
import { MIN_TOUCH_SIZE, spacing } from '@/core/theme/tokens';
import { EtaChips } from '@/features/arrivals/presentation/components/eta-chips';
import {
  useArrivalsNote,
  useSpokenEtas,
  useUpcomingEtas,
} from '@/features/arrivals/presentation/use-arrival-display';

import { getLegTarget } from '../../domain/journey-leg';
import type { Journey } from '../../domain/models';
import { journeyMessages } from '../i18n';
import { journeyHrefs } from '../journey-hrefs';
import { useBrokenLeg } from '../use-broken-leg';
import { getLiveTimes, type LiveLeg, useLiveLegs } from '../use-live-legs';
import { JourneyCardSummary } from './journey-card-summary';
import { JourneyCardTransfers } from './journey-card-transfers';
import { RepairBanner } from './repair-banner';

const CHIP_SIZES = ['large', 'medium'] as const;

interface JourneyCardProps {
  readonly journey: Journey;
  /** Whether the card is in the viewport, and so polls. */
  readonly isVisible: boolean;
  readonly onStartRide: (journeyId: string) => void;
}

interface LiveSummaryProps {
  readonly journey: Journey;
  readonly firstLeg: LiveLeg;
  readonly arrivalMs: number | null;
}

function LiveSummary({
  journey,
  firstLeg: { leg, arrivals },
  arrivalMs,
}: LiveSummaryProps): ReactNode {
  const styles = useStyles();
  const target = getLegTarget(leg);
  const etas = useUpcomingEtas(arrivals).slice(0, CHIP_SIZES.length);
  const note = useArrivalsNote(arrivals, target);
  const spokenParts = [useSpokenEtas(etas), note];
  return (
    <JourneyCardSummary
      journey={journey}
      arrivalMs={arrivalMs}
      spokenStatus={spokenParts.filter(Boolean).join(', ')}
    >
      <View style={styles.chips}>
        <EtaChips etas={etas} note={note} sizes={CHIP_SIZES} />
      </View>
    </JourneyCardSummary>
  );
}

function LiveCard({
  journey,
  isVisible,
  onStartRide,
}: JourneyCardProps): ReactNode {
  const t = useMessages(journeyMessages);
  const styles = useStyles();
  const { isLargeText } = useTheme();
  const liveLegs = useLiveLegs(journey.legs, isVisible);
  const [firstLeg] = liveLegs;
  const startAction = {
    glyph: Navigation,
    onPress: () => onStartRide(journey.id),
  };
  return (
    <Card style={styles.card}>
      <View>
        {firstLeg && (
          <LiveSummary
            journey={journey}
            firstLeg={firstLeg}
            arrivalMs={getLiveTimes(liveLegs.at(-1))?.alightAtMs ?? null}
          />
        )}
        {!isLargeText && (
          <View style={styles.startButton}>
            <IconButton
              variant="filled"
              label={t.startNamedRide(journey.name)}
              {...startAction}
            />
          </View>
        )}
      </View>
      <JourneyCardTransfers liveLegs={liveLegs} />
      {isLargeText && (
        <Button variant="tinted" label={t.startRide} {...startAction} />
      )}
    </Card>
  );
}

/** A saved journey on Home: its next two buses, its transfers and its arrival. */
export const JourneyCard = memo(function JourneyCard(
  props: JourneyCardProps
): ReactNode {
  const { journey } = props;
  const t = useMessages(journeyMessages);
  const styles = useStyles();
  const brokenLeg = useBrokenLeg(journey.legs);
  if (!brokenLeg) return <LiveCard {...props} />;
  return (
    <Card style={styles.card}>
      <JourneyCardSummary
        journey={journey}
        arrivalMs={null}
        spokenStatus={t.needsRepair}
      >
        <RepairBanner brokenLeg={brokenLeg} />
      </JourneyCardSummary>
      <Button
        isCompact
        variant="tinted"
        label={t.repair}
        onPress={() => router.navigate(journeyHrefs.edit(journey.id))}
      />
    </Card>
  );
});

const useStyles = createStyles(({ isLargeText }) => ({
  card: {
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.gutter,
  },
  chips: {
    justifyContent: 'center',
    minHeight: MIN_TOUCH_SIZE,
    marginTop: spacing.xs,
    paddingRight: isLargeText ? 0 : MIN_TOUCH_SIZE + spacing.xs,
  },
  startButton: { position: 'absolute', right: 0, bottom: 1 },
}));
