import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  withTiming,
} from 'react-native-reanimated';

import { useTheme } from '@/core/theme/theme';
import { radius, TRANSITION_MS } from '@/core/theme/tokens';

const THUMB_SIZE = 26;
const THUMB_TRAVEL = 22;
const TRACK_PADDING = 3;

/** Shows the state of a row that is itself the switch. */
export function SwitchIndicator({
  isOn,
}: {
  readonly isOn: boolean;
}): ReactNode {
  const { colors } = useTheme();
  const thumbPosition = useAnimatedStyle(() => {
    const offset = isOn ? THUMB_TRAVEL : 0;
    return {
      transform: [
        { translateX: withTiming(offset, { duration: TRANSITION_MS }) },
      ],
    };
  });
  const trackColor = isOn ? colors.accent : colors.track;
  const thumbColor = isOn ? colors.onAccent : colors.secondaryText;
  return (
    <View style={[styles.track, { backgroundColor: trackColor }]}>
      <Animated.View
        style={[styles.thumb, { backgroundColor: thumbColor }, thumbPosition]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  track: {
    width: THUMB_SIZE + THUMB_TRAVEL + 2 * TRACK_PADDING,
    padding: TRACK_PADDING,
    borderRadius: radius.round,
  },
  thumb: { width: THUMB_SIZE, height: THUMB_SIZE, borderRadius: radius.round },
});
