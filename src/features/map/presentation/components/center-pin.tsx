import type { ReactNode } from 'react';
import { View } from 'react-native';

import { createStyles } from '@/core/theme/theme';
import { FLOATING_SHADOW, radius } from '@/core/theme/tokens';

const HEAD_SIZE = 34;
const STEM_HEIGHT = 18;

/** A pin whose tip is at the centre of its parent. */
export function CenterPin(): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.frame}>
      <View style={styles.head}>
        <View style={styles.hole} />
      </View>
      <View style={styles.stem} />
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  frame: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: '50%',
    alignItems: 'center',
    pointerEvents: 'none',
  },
  head: {
    width: HEAD_SIZE,
    height: HEAD_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.round,
    backgroundColor: colors.text,
    boxShadow: FLOATING_SHADOW,
  },
  hole: {
    width: 12,
    height: 12,
    borderRadius: radius.round,
    backgroundColor: colors.card,
  },
  stem: {
    width: 4,
    height: STEM_HEIGHT,
    marginTop: -1,
    borderBottomLeftRadius: 2,
    borderBottomRightRadius: 2,
    backgroundColor: colors.text,
  },
}));
