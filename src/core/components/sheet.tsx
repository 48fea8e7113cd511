import BottomSheet, { BottomSheetScrollView } from '@gorhom/bottom-sheet';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import { type ReactNode, useMemo, useRef, useState } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';
import Animated, {
  type SharedValue,
  useAnimatedStyle,
} from 'react-native-reanimated';

import { defineMessages } from '../i18n/define-messages';
import { useMessages } from '../i18n/use-messages';
import { createStyles, useTheme } from '../theme/theme';
import { radius, spacing } from '../theme/tokens';
import { FloatingPanel } from './floating-panel';
import { Touchable } from './touchable';

const HANDLE_HEIGHT = 28;

const sheetMessages = defineMessages({
  en: { expand: 'Expand', collapse: 'Collapse' },
  'zh-Hant': { expand: '展開', collapse: '收起' },
  'zh-Hans': { expand: '展开', collapse: '收起' },
});

interface SheetProps {
  /** The height of the parent, which the sheet rises from the bottom of. */
  readonly parentHeight: number;
  readonly collapsedHeight: number;
  readonly expandedHeight: number;
  /** Receives the distance from the parent's top to the sheet's on each frame. */
  readonly animatedTop: SharedValue<number>;
  readonly children: ReactNode;
}

function SheetBackground(): ReactNode {
  return <FloatingPanel style={staticStyles.background} />;
}

/** A translucent sheet with two heights. Its handle is also a button. */
export function Sheet({
  parentHeight,
  collapsedHeight,
  expandedHeight,
  animatedTop,
  children,
}: SheetProps): ReactNode {
  const t = useMessages(sheetMessages);
  const { colors } = useTheme();
  const styles = useStyles();
  const sheetRef = useRef<BottomSheet>(null);
  const [isExpanded, setIsExpanded] = useState(false);
  const snapPoints = useMemo(
    () => [collapsedHeight, expandedHeight],
    [collapsedHeight, expandedHeight]
  );
  // The library lays content out at the expanded height. Limiting it to the
  // visible part lets a list tell which of its rows are on screen.
  const visibleAreaStyle = useAnimatedStyle(() => ({
    height: Math.max(collapsedHeight, parentHeight - animatedTop.get()),
  }));
  const Chevron = isExpanded ? ChevronDown : ChevronUp;

  return (
    <BottomSheet
      ref={sheetRef}
      accessible={false}
      accessibilityRole={null}
      accessibilityLabel={null}
      snapPoints={snapPoints}
      enableDynamicSizing={false}
      animatedPosition={animatedTop}
      handleComponent={null}
      backgroundComponent={SheetBackground}
      onChange={(snapIndex) => setIsExpanded(snapIndex > 0)}
    >
      <Animated.View style={[styles.content, visibleAreaStyle]}>
        {children}
      </Animated.View>
      <Touchable
        aria-label={isExpanded ? t.collapse : t.expand}
        aria-expanded={isExpanded}
        onPress={() => sheetRef.current?.snapToIndex(isExpanded ? 0 : 1)}
        style={styles.handle}
      >
        <View style={styles.handleBar} />
        <Chevron size={16} strokeWidth={2.5} color={colors.secondaryText} />
      </Touchable>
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
      <View style={[staticStyles.scrollContent, contentContainerStyle]}>
        {children}
      </View>
    </BottomSheetScrollView>
  );
}

const staticStyles = StyleSheet.create({
  background: {
    position: 'absolute',
    inset: 0,
    borderRadius: 0,
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
  },
  scrollContent: { paddingHorizontal: spacing.lg, paddingBottom: spacing.lg },
});

const useStyles = createStyles(({ colors }) => ({
  content: { paddingTop: HANDLE_HEIGHT },
  handle: {
    position: 'absolute',
    top: 0,
    alignSelf: 'center',
    alignItems: 'center',
    width: 96,
    paddingTop: 7,
  },
  handleBar: {
    width: 36,
    height: 5,
    borderRadius: radius.round,
    backgroundColor: colors.secondaryText,
    opacity: 0.35,
  },
}));
