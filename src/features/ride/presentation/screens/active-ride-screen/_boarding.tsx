import { type ReactNode, useMemo } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { AppText } from '@/core/components/app-text';
import { ButtonRow } from '@/core/components/button-row';
import { commonMessages } from '@/core/i18n/common-messages';
import { useLanguage, useMessages } from '@/core/i18n/use-messages';
import { useTheme } from '@/core/theme/theme';
import { spacing } from '@/core/theme/tokens';
import { SpokenEtaChips } from '@/features/arrivals/presentation/components/eta-chips';
import { useArrivals } from '@/features/arrivals/presentation/use-arrivals';
import { getLegTarget } from '@/features/journeys/domain/journey-leg';
import { getTransfer, isSameStop } from '@/features/journeys/domain/transfer';

import type { RideStatus } from '../../../domain/ride-status';
import { rideMessages } from '../../i18n';
import { useRideStore } from '../../ride-context';
import type { Ride } from '../../ride-store';
import { activeRideMessages } from './_i18n';
import { LabelledStop } from './_labelled-stop';

function BoardStop({ status }: { readonly status: RideStatus }): ReactNode {
  const { leg, previousLeg } = status;
  const t = useMessages(activeRideMessages);
  const common = useMessages(commonMessages);
  const language = useLanguage();
  const target = useMemo(() => getLegTarget(leg), [leg]);
  const arrivals = useArrivals(target, { scope: 'leg' });
  const walkMeters = previousLeg ? getTransfer(previousLeg, leg).walkMeters : 0;
  return (
    <>
      <LabelledStop
        label={t.boardAt}
        name={leg.boardStop.name[language]}
        walkText={
          isSameStop(walkMeters)
            ? undefined
            : t.walk(common.distance(walkMeters))
        }
      />
      <SpokenEtaChips
        arrivals={arrivals}
        target={target}
        sizes={['large', 'small', 'small']}
      />
    </>
  );
}

interface BoardingProps {
  readonly ride: Ride;
  readonly onChooseStop: () => void;
}

/**
 * The time before the bus leaves. Without location, the footer has the main
 * way to start, and this part has the other one.
 */
export function Boarding({ ride, onChooseStop }: BoardingProps): ReactNode {
  const t = useMessages(activeRideMessages);
  const { findingBus } = useMessages(rideMessages);
  const { colors } = useTheme();
  const hasLocation = useRideStore((state) => state.locationError === null);
  const correctProgress = useRideStore((state) => state.correctProgress);
  const chooseAction = { label: t.chooseStop, onPress: onChooseStop };
  const boardAction = {
    label: t.onBoard,
    onPress: () => void correctProgress({ type: 'board' }),
  };

  if (ride.session.journeyId === null) {
    return (
      hasLocation && (
        <>
          <View style={styles.search}>
            <ActivityIndicator aria-hidden color={colors.accent} />
            <AppText variant="cardTitle" maxScale={1.6} style={styles.title}>
              {findingBus}
            </AppText>
          </View>
          <AppText variant="secondary">{t.autoStart}</AppText>
          <ButtonRow actions={[chooseAction]} />
        </>
      )
    );
  }
  return (
    <>
      <BoardStop status={ride.status} />
      {hasLocation && <AppText variant="secondary">{t.autoStart}</AppText>}
      <ButtonRow actions={[hasLocation ? boardAction : chooseAction]} />
    </>
  );
}

const styles = StyleSheet.create({
  search: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  title: { flex: 1 },
});
