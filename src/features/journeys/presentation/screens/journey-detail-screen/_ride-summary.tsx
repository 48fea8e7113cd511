import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/core/components/app-text';
import { Touchable } from '@/core/components/touchable';
import { useLanguage } from '@/core/i18n/use-messages';
import { hrefs } from '@/core/navigation/hrefs';
import { spacing } from '@/core/theme/tokens';
import {
  ChipSkeleton,
  CountdownChip,
} from '@/features/arrivals/presentation/components/countdown-chip';
import { useSpokenEtas } from '@/features/arrivals/presentation/use-arrival-display';
import { catalogMessages } from '@/features/catalog/presentation/i18n';

import { LegBadge } from '../../components/leg-badge';
import { LegNotes } from '../../components/leg-notes';
import { describeLegLength } from '../../journey-labels';
import { useLegNotes } from '../../use-leg-notes';
import type { LiveLeg } from '../../use-live-legs';

/** A leg's route, length and countdown. It opens the route. */
export function RideSummary({
  liveLeg,
}: {
  readonly liveLeg: LiveLeg;
}): ReactNode {
  const { leg, estimate } = liveLeg;
  const language = useLanguage();
  const etas = estimate.kind === 'timed' ? [estimate.eta] : [];
  const spokenEta = useSpokenEtas(etas);
  const { warning, status } = useLegNotes(liveLeg);

  const destination = catalogMessages[language].toDestination(
    leg.routeDestName[language]
  );
  const length = describeLegLength(leg, language);
  return (
    <Touchable
      aria-label={[
        leg.routeNumber,
        destination,
        length,
        spokenEta,
        warning,
        status,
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
      <LegNotes warning={warning} status={status} />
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
    flexWrap: 'wrap',
    flexShrink: 1,
    alignItems: 'center',
    columnGap: spacing.sm,
  },
  length: { flexShrink: 1 },
});
