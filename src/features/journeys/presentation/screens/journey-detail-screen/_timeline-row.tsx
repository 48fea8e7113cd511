import type { ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Line } from 'react-native-svg';

import { createStyles, useTheme } from '@/core/theme/theme';
import { radius, spacing } from '@/core/theme/tokens';
import { TEXT_TOKENS } from '@/core/theme/typography';

const NODE_SIZE = 20;
const LINE_WIDTH = 4;

interface TimelineRowProps {
  /** The colour of the stop's node, and of a `ride` line. */
  readonly color: string;
  /** The line from this stop to the next. The last stop has none. */
  readonly line: 'ride' | 'walk' | 'none';
  readonly children: ReactNode;
}

/** One stop of the timeline, with what happens until the next stop. */
export function TimelineRow({
  color,
  line,
  children,
}: TimelineRowProps): ReactNode {
  const styles = useStyles();
  const { colors } = useTheme();
  return (
    <View style={styles.row}>
      <View aria-hidden style={styles.rail}>
        {line === 'ride' && (
          <View style={[styles.line, { backgroundColor: color }]} />
        )}
        {line === 'walk' && (
          <View style={styles.line}>
            <Svg width="100%" height="100%" style={styles.dots}>
              <Line
                x1="50%"
                x2="50%"
                y1={7}
                y2="100%"
                stroke={colors.secondaryText}
                strokeOpacity={0.6}
                strokeWidth={LINE_WIDTH}
                strokeLinecap="round"
                strokeDasharray={[0.1, 9]}
              />
            </Svg>
          </View>
        )}
        <View
          style={[
            styles.node,
            { borderColor: color },
            line === 'none' && { backgroundColor: color },
          ]}
        />
      </View>
      <View style={styles.content}>{children}</View>
    </View>
  );
}

const useStyles = createStyles(({ colors, fontScale }) => {
  // Centres the node on the first line of the stop's name.
  const nodeTop = (TEXT_TOKENS.rowTitle.lineHeight * fontScale - NODE_SIZE) / 2;
  return {
    row: { flexDirection: 'row', gap: spacing.md },
    rail: { width: NODE_SIZE, alignItems: 'center' },
    node: {
      width: NODE_SIZE,
      height: NODE_SIZE,
      marginTop: nodeTop,
      borderWidth: LINE_WIDTH,
      borderRadius: radius.round,
      backgroundColor: colors.card,
    },
    line: {
      position: 'absolute',
      top: nodeTop + NODE_SIZE - 1,
      bottom: -nodeTop - 1,
      width: LINE_WIDTH,
    },
    dots: { position: 'absolute' },
    content: { flex: 1, gap: spacing.xs, paddingBottom: spacing.gutter },
  };
});
