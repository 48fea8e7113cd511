import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/core/components/app-text';
import { spacing } from '@/core/theme/tokens';

import type { Arrivals, ArrivalTarget, Eta } from '../../domain/models';
import { useArrivalsNote, useUpcomingEtas } from '../use-arrival-display';
import { type ChipSize, ChipSkeleton, CountdownChip } from './countdown-chip';

interface EtaChipsProps {
  readonly etas: readonly Eta[];
  readonly note: string | null;
  /** The size of each chip. */
  readonly sizes: readonly ChipSize[];
  /** For chips outside a row whose own label speaks the times. */
  readonly isSpoken?: boolean;
}

/** The next arrivals as chips that wrap, with a note or a loading state. */
export function EtaChips({
  etas,
  note,
  sizes,
  isSpoken,
}: EtaChipsProps): ReactNode {
  return (
    <View style={styles.column}>
      {etas.length > 0 && (
        <View style={styles.chips}>
          {etas.map((eta, index) => (
            <CountdownChip
              key={index}
              eta={eta}
              size={sizes[index]}
              isSpoken={isSpoken}
            />
          ))}
        </View>
      )}
      {note !== null && <AppText variant="secondary">{note}</AppText>}
      {note === null && etas.length === 0 && <ChipSkeleton size={sizes[0]} />}
    </View>
  );
}

interface SpokenEtaChipsProps extends Pick<EtaChipsProps, 'sizes'> {
  readonly arrivals: Arrivals;
  readonly target: ArrivalTarget;
}

/** {@link EtaChips} outside a labelled row, with one chip for each size. */
export function SpokenEtaChips({
  arrivals,
  target,
  sizes,
}: SpokenEtaChipsProps): ReactNode {
  const etas = useUpcomingEtas(arrivals).slice(0, sizes.length);
  const note = useArrivalsNote(arrivals, target);
  return <EtaChips etas={etas} note={note} sizes={sizes} isSpoken />;
}

const styles = StyleSheet.create({
  column: { gap: spacing.xs },
  chips: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: 6,
  },
});
