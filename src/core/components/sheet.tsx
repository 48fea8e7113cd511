import BottomSheet, { BottomSheetScrollView } from '@gorhom/bottom-sheet';
import { type ReactNode, useMemo } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';
import Animated, {
  type SharedValue,
  useAnimatedStyle,
} from 'react-native-reanimated';

import { radius, spacing } from '../theme/tokens';
import { FloatingPanel } from './floating-panel';
import { SHEET_HANDLE_HEIGHT, SheetHandle } from './sheet-handle';

interface SheetProps {
  /** The height of the parent, which the sheet rises from the bottom of. */
  readonly parentHeight: number;
  readonly collapsedHeight: number;
  readonly expandedHeight: number;
  /** The height of a view that lies over the bottom of the sheet. */
  readonly footerHeight: number;
  /** Receives the distance from the parent's top to the sheet's on each frame. */
  readonly animatedTop: SharedValue<number>;
  readonly children: ReactNode;
}

function SheetBackground(): ReactNode {
  return <FloatingPanel style={styles.background} />;
}

/** A translucent sheet with two heights. */
export function Sheet({
  parentHeight,
  collapsedHeight,
  expandedHeight,
  footerHeight,
  animatedTop,
  children,
}: SheetProps): ReactNode {
  const snapPoints = useMemo(
    () => [collapsedHeight, expandedHeight],
    [collapsedHeight, expandedHeight]
  );
  // The library lays content out at the expanded height. Limiting it to the
  // visible part lets a list tell which of its rows are on screen.
  const visibleAreaStyle = useAnimatedStyle(() => {
    const height = Math.max(collapsedHeight, parentHeight - animatedTop.get());
    return { height: height - SHEET_HANDLE_HEIGHT - footerHeight };
  });

  return (
    <BottomSheet
      accessible={false}
      accessibilityRole={null}
      accessibilityLabel={null}
      snapPoints={snapPoints}
      enableDynamicSizing={false}
      animatedPosition={animatedTop}
      handleComponent={SheetHandle}
      backgroundComponent={SheetBackground}
    >
      <Animated.View style={visibleAreaStyle}>{children}</Animated.View>
    </BottomSheet>
  );
}

interface SheetScrollViewProps {
  readonly contentContainerStyle?: StyleProp<ViewStyle>;
  readonly children: ReactNode;
}

/** Padded content of a `Sheet`, which expands the sheet before it scrolls. */
export function SheetScrollView({
  contentContainerStyle,
  children,
}: SheetScrollViewProps): ReactNode {
  return (
    <BottomSheetScrollView>
      <View style={[styles.scrollContent, contentContainerStyle]}>
        {children}
      </View>
    </BottomSheetScrollView>
  );
}

const styles = StyleSheet.create({
  background: {
    position: 'absolute',
    inset: 0,
    borderRadius: 0,
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
  },
  scrollContent: { paddingHorizontal: spacing.lg, paddingBottom: spacing.lg },
});
