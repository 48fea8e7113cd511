import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/core/components/app-text';
import { useLanguage, useMessages } from '@/core/i18n/use-messages';
import { useTheme } from '@/core/theme/theme';
import { spacing } from '@/core/theme/tokens';
import { formatClockTime } from '@/core/time/hong-kong-time';

import type { SavedStop } from '../../../domain/models';
import { detailMessages } from './_i18n';

interface StopHeadingProps {
  readonly stop: SavedStop;
  readonly timeMs: number | undefined;
  readonly isApproximate: boolean;
}

/** A stop's name and the time at which the rider is there. */
export function StopHeading({
  stop,
  timeMs,
  isApproximate,
}: StopHeadingProps): ReactNode {
  const t = useMessages(detailMessages);
  const { isLargeText } = useTheme();
  const name = stop.name[useLanguage()];
  const time = timeMs === undefined ? null : formatClockTime(timeMs);
  const spokenTime = time && isApproximate ? t.approximateTime(time) : time;
  return (
    <View
      accessible
      aria-label={spokenTime ? `${name}, ${spokenTime}` : name}
      style={!isLargeText && styles.row}
    >
      <AppText variant="rowTitle" style={styles.name}>
        {name}
      </AppText>
      {time !== null && (
        <AppText variant="rowTitle" weight={700} isNumeric style={styles.time}>
          {isApproximate ? `≈ ${time}` : time}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    justifyContent: 'space-between',
    gap: spacing.md,
  },
  name: { flexShrink: 1 },
  time: { flexShrink: 0 },
});
