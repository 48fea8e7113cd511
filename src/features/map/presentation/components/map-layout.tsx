import Scan from 'lucide-react-native/icons/scan';
import { type ReactNode, useMemo } from 'react';
import { useWindowDimensions, View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
} from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { IconButton } from '@/core/components/icon-button';
import { Sheet } from '@/core/components/sheet';
import { useMessages } from '@/core/i18n/use-messages';
import { useLayoutHeight } from '@/core/react/use-layout-height';
import { createStyles } from '@/core/theme/theme';
import { MIN_TOUCH_SIZE, spacing } from '@/core/theme/tokens';

import type { MapFocus, MapScene } from '../../domain/map-scene';
import { mapMessages } from '../i18n';
import { getMapFrame, MAP_BUTTON_HEIGHT } from '../map-frame';
import { useMapFocus } from '../use-map-focus';
import { MapAttribution } from './map-attribution';
import { type MapListeners, TransitMap } from './transit-map';

const NO_PADDING = { top: 0, right: 0, bottom: 0, left: 0 };

interface MapLayoutProps extends MapScene, MapListeners {
  /** Defaults to fitting the lines. Null leaves the camera where it is. */
  readonly focus?: MapFocus | null;
  /** A row that floats below the status bar. */
  readonly controls: ReactNode;
  /** Replaces the button that restores the focus after a pan. */
  readonly mapButton?: ReactNode;
  /** Marks the map's centre, which the camera then uses without padding. */
  readonly centerPin?: ReactNode;
  /** Stays fixed below the sheet. */
  readonly footer?: ReactNode;
  /** The share of the height that the collapsed sheet and the footer cover. */
  readonly sheetRatio?: number;
  /** Whether a tab bar, not this layout, covers the bottom inset. */
  readonly hasTabBar?: boolean;
  /** The sheet's content. Without it there is no sheet. */
  readonly children?: ReactNode;
}

/**
 * A whole screen: the map under floating controls and a sheet. The camera keeps
 * its focus in the part of the map that they leave uncovered.
 */
export function MapLayout({
  focus,
  controls,
  mapButton,
  centerPin,
  footer,
  sheetRatio = 0.55,
  hasTabBar = false,
  children,
  ...mapProps
}: MapLayoutProps): ReactNode {
  const t = useMessages(mapMessages);
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const windowHeight = useWindowDimensions().height;
  const [screenHeight, measureScreen] = useLayoutHeight(windowHeight);
  const [footerHeight, measureFooter] = useLayoutHeight(0);
  const [controlsHeight, measureControls] = useLayoutHeight(MIN_TOUCH_SIZE);

  const hasSheet = Boolean(children);
  const controlsTop = insets.top + spacing.md;
  const controlsBottom = controlsTop + controlsHeight;
  const hasMapButton = Boolean(mapButton);
  const { collapsedHeight, expandedHeight, padding } = useMemo(
    () =>
      getMapFrame({
        screenHeight,
        controlsBottom,
        footerHeight,
        sheetRatio: hasSheet ? sheetRatio : null,
        hasMapButton,
      }),
    [
      screenHeight,
      controlsBottom,
      footerHeight,
      hasSheet,
      sheetRatio,
      hasMapButton,
    ]
  );

  const { lines } = mapProps;
  const lineFocus = useMemo(
    (): MapFocus => ({
      kind: 'fit',
      coords: lines?.flatMap(({ coords }) => coords) ?? [],
    }),
    [lines]
  );
  const { activeFocus, suspendFocus, resumeFocus } = useMapFocus(
    focus === undefined ? lineFocus : focus
  );

  const mapHeight = screenHeight - footerHeight;
  const sheetTop = useSharedValue(windowHeight);
  const aboveSheetStyle = useAnimatedStyle(() => ({
    transform: [
      { translateY: hasSheet ? Math.min(0, sheetTop.get() - mapHeight) : 0 },
    ],
  }));
  // An expanded sheet leaves room for the attribution only.
  const mapButtonStyle = useAnimatedStyle(() => ({
    display:
      hasSheet && sheetTop.get() < controlsBottom + MAP_BUTTON_HEIGHT
        ? 'none'
        : 'flex',
  }));

  return (
    <View style={styles.screen} onLayout={measureScreen}>
      <View style={styles.mapArea}>
        <TransitMap
          {...mapProps}
          focus={activeFocus}
          padding={centerPin ? NO_PADDING : padding}
          onGestureStart={suspendFocus}
        />
        {centerPin}
        <Animated.View style={[styles.aboveSheet, aboveSheetStyle]}>
          <MapAttribution />
          <Animated.View style={[styles.mapButton, mapButtonStyle]}>
            {mapButton ??
              (activeFocus === null && (
                <IconButton
                  variant="floating"
                  glyph={Scan}
                  label={t.recenter}
                  onPress={resumeFocus}
                />
              ))}
          </Animated.View>
        </Animated.View>
        <View
          style={[styles.controls, { top: controlsTop }]}
          onLayout={measureControls}
        >
          {controls}
        </View>
      </View>
      {hasSheet && (
        <Sheet
          parentHeight={screenHeight}
          collapsedHeight={collapsedHeight}
          expandedHeight={expandedHeight}
          footerHeight={footerHeight}
          animatedTop={sheetTop}
        >
          {children}
        </Sheet>
      )}
      <View
        style={[
          styles.bottomBar,
          { paddingBottom: hasTabBar ? 0 : insets.bottom },
        ]}
        onLayout={measureFooter}
      >
        {Boolean(footer) && <View style={styles.footer}>{footer}</View>}
      </View>
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  screen: { flex: 1, overflow: 'hidden' },
  mapArea: { flex: 1 },
  bottomBar: { backgroundColor: colors.card },
  controls: {
    position: 'absolute',
    left: spacing.gutter,
    right: spacing.gutter,
    flexDirection: 'row',
    alignItems: 'flex-start',
    justifyContent: 'space-between',
    gap: spacing.sm,
    pointerEvents: 'box-none',
  },
  aboveSheet: {
    position: 'absolute',
    left: spacing.gutter,
    right: spacing.gutter,
    bottom: 6,
    flexDirection: 'row',
    alignItems: 'flex-end',
    justifyContent: 'space-between',
    pointerEvents: 'box-none',
  },
  mapButton: { marginBottom: 6 },
  footer: {
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
}));
