import BusFront from 'lucide-react-native/icons/bus-front';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from '@/core/components/app-text';
import { useMessages } from '@/core/i18n/use-messages';
import { createStyles, useTheme } from '@/core/theme/theme';
import { radius, spacing } from '@/core/theme/tokens';

import { routeDetailMessages } from '../../i18n';

const MARKER_SIZE = 30;
const MARKER_LEFT = spacing.gutter;
const MARKER_TOP = 8;
const LINE_WIDTH = 4;

/** The space at the leading edge of a row that the timeline takes. */
export const TIMELINE_WIDTH = MARKER_LEFT + MARKER_SIZE + spacing.md;

interface StopTimelineProps {
  readonly stopIndex: number;
  readonly isLast: boolean;
  readonly isSelected: boolean;
}

/** The line and the numbered marker behind one stop's row. */
export function StopTimeline({
  stopIndex,
  isLast,
  isSelected,
}: StopTimelineProps): ReactNode {
  const styles = useStyles();
  const { colors } = useTheme();
  return (
    <View aria-hidden style={styles.layer}>
      {stopIndex > 0 && <View style={[styles.line, styles.lineAbove]} />}
      {!isLast && <View style={[styles.line, styles.lineBelow]} />}
      <View style={[styles.marker, isSelected && styles.selectedMarker]}>
        <AppText
          variant="caption"
          weight={700}
          isNumeric
          maxScale={1.15}
          color={isSelected ? colors.onAccent : colors.accent}
        >
          {stopIndex + 1}
        </AppText>
      </View>
    </View>
  );
}

/** A bus on the line between two stops. */
export function BusPositionRow(): ReactNode {
  const styles = useStyles();
  const { colors } = useTheme();
  const t = useMessages(routeDetailMessages);
  return (
    <View style={styles.busRow}>
      <View style={[styles.line, styles.fullLine]} />
      <View aria-hidden style={styles.bus}>
        <BusFront size={18} color={colors.onAccent} />
      </View>
      <AppText
        variant="secondary"
        weight={600}
        color={colors.accent}
        style={styles.busText}
      >
        {t.busPosition}
      </AppText>
    </View>
  );
}

const useStyles = createStyles(({ colors, fontScale }) => {
  // Keeps the marker level with the first line of the stop's name.
  const markerTop = MARKER_TOP + (fontScale - 1) * 11;
  const disc = {
    width: MARKER_SIZE,
    height: MARKER_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  } as const;
  return {
    layer: { position: 'absolute', inset: 0, pointerEvents: 'none' },
    line: {
      position: 'absolute',
      left: MARKER_LEFT + (MARKER_SIZE - LINE_WIDTH) / 2,
      width: LINE_WIDTH,
      backgroundColor: colors.accent,
    },
    lineAbove: { top: 0, height: markerTop + MARKER_SIZE / 2 },
    lineBelow: { top: markerTop + MARKER_SIZE / 2, bottom: 0 },
    fullLine: { top: 0, bottom: 0 },
    marker: {
      ...disc,
      marginLeft: MARKER_LEFT,
      marginTop: markerTop,
      borderRadius: radius.round,
      borderWidth: 2,
      borderColor: colors.accent,
      backgroundColor: colors.card,
    },
    selectedMarker: {
      backgroundColor: colors.accent,
      boxShadow: `0px 0px 0px 5px ${colors.accentTint}`,
    },
    busRow: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: spacing.md,
      paddingHorizontal: MARKER_LEFT,
      paddingVertical: spacing.xxs,
    },
    bus: { ...disc, borderRadius: radius.chip, backgroundColor: colors.accent },
    busText: { flex: 1 },
  };
});
