import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/core/components/app-text';
import { Divider } from '@/core/components/card';
import { useLanguage, useMessages } from '@/core/i18n/use-messages';
import { getLegColor } from '@/core/theme/colors';
import { useTheme } from '@/core/theme/theme';
import { radius, spacing } from '@/core/theme/tokens';

import type { LegStop } from '../../../domain/leg-path';
import { activeRideMessages } from './_i18n';
import { getLegStopName } from './_leg-stop-name';

const MARKER_SIZE = 14;
const LINE_WIDTH = 3;

interface StopTimelineProps {
  readonly stops: readonly LegStop[];
  readonly remainingStopCount: number;
  readonly legIndex: number;
}

/** The stops still to come. It renders again at a stop, not on every fix. */
export const StopTimeline = memo(function StopTimeline({
  stops,
  remainingStopCount,
  legIndex,
}: StopTimelineProps): ReactNode {
  const t = useMessages(activeRideMessages);
  const language = useLanguage();
  const { colors } = useTheme();
  const color = getLegColor(colors, legIndex);
  return (
    <View>
      <Divider />
      <AppText role="heading" variant="secondary" style={styles.title}>
        {t.remainingStops}
      </AppText>
      {stops.slice(-remainingStopCount).map((stop, index) => {
        const isLast = index === remainingStopCount - 1;
        return (
          <View key={stop.stopIndex} style={styles.row}>
            <View style={styles.rail}>
              <View
                style={[styles.line, index > 0 && { backgroundColor: color }]}
              />
              <View
                style={[
                  styles.marker,
                  { borderColor: color },
                  isLast && { backgroundColor: color },
                ]}
              />
              <View
                style={[styles.line, !isLast && { backgroundColor: color }]}
              />
            </View>
            <AppText
              variant="rowTitle"
              weight={isLast ? 700 : 400}
              style={styles.name}
            >
              {getLegStopName(stop, language)}
            </AppText>
          </View>
        );
      })}
    </View>
  );
});

const styles = StyleSheet.create({
  title: { paddingTop: spacing.md },
  row: { flexDirection: 'row', gap: spacing.md },
  rail: { alignItems: 'center' },
  line: { flex: 1, width: LINE_WIDTH },
  marker: {
    width: MARKER_SIZE,
    height: MARKER_SIZE,
    borderWidth: LINE_WIDTH,
    borderRadius: radius.round,
  },
  name: { flex: 1, paddingVertical: spacing.sm },
});
