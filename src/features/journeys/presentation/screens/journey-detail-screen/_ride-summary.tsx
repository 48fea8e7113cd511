import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/core/components/app-text';
import { Touchable } from '@/core/components/touchable';
import { commonMessages } from '@/core/i18n/common-messages';
import { useLanguage, useMessages } from '@/core/i18n/use-messages';
import { hrefs } from '@/core/navigation/hrefs';
import { useTheme } from '@/core/theme/theme';
import { spacing } from '@/core/theme/tokens';
import {
  ChipSkeleton,
  CountdownChip,
} from '@/features/arrivals/presentation/components/countdown-chip';
import {
  useArrivalsNote,
  useSpokenEtas,
} from '@/features/arrivals/presentation/use-arrival-display';
import { catalogMessages } from '@/features/catalog/presentation/i18n';

import { getLegTarget, getStopCount } from '../../../domain/journey-leg';
import { LegBadge } from '../../components/leg-badge';
import { describeMissingConnection } from '../../journey-labels';
import type { LiveLeg } from '../../use-live-legs';

/** A leg's route, length and countdown. It opens the route. */
export function RideSummary({
  liveLeg: { leg, arrivals, estimate },
}: {
  readonly liveLeg: LiveLeg;
}): ReactNode {
  const common = useMessages(commonMessages);
  const language = useLanguage();
  const { colors } = useTheme();
  const etas = estimate.kind === 'timed' ? [estimate.eta] : [];
  const spokenEta = useSpokenEtas(etas);
  const arrivalsNote = useArrivalsNote(arrivals, getLegTarget(leg));
  const problem =
    leg.index > 0 ? describeMissingConnection(leg, estimate, language) : null;
  // "No scheduled departures" would contradict a bus from the timetable.
  const isNoteOverruled = etas.length > 0 && arrivals.etas.length === 0;
  const note =
    isNoteOverruled || (problem !== null && estimate.kind === 'unavailable')
      ? null
      : arrivalsNote;

  const destination = catalogMessages[language].toDestination(
    leg.routeDestName[language]
  );
  const length = [
    common.stops(getStopCount(leg)),
    common.minutes(Math.round(leg.rideMinutesEstimate)),
  ].join(' · ');
  return (
    <Touchable
      aria-label={[
        leg.routeNumber,
        destination,
        length,
        spokenEta,
        problem,
        note,
      ]
        .filter(Boolean)
        .join(', ')}
      onPress={() =>
        router.navigate(hrefs.route(leg.routeId, leg.boardStopIndex))
      }
      style={styles.summary}
    >
      <View style={styles.row}>
        <View style={styles.route}>
          <LegBadge leg={leg} />
          <AppText variant="secondary" style={styles.length}>
            {length}
          </AppText>
        </View>
        {etas[0] && <CountdownChip eta={etas[0]} />}
        {estimate.kind === 'loading' && <ChipSkeleton />}
      </View>
      {problem !== null && (
        <AppText variant="secondary" weight={600} color={colors.tight.text}>
          {problem}
        </AppText>
      )}
      {note !== null && <AppText variant="secondary">{note}</AppText>}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  summary: { justifyContent: 'center', gap: spacing.xs },
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.sm,
  },
  route: {
    flexDirection: 'row',
    flexShrink: 1,
    alignItems: 'center',
    gap: spacing.sm,
  },
  length: { flexShrink: 1 },
});
