import { MIN_TOUCH_SIZE, spacing } from '@/core/theme/tokens';

import type { MapPadding } from '../domain/map-camera';

/** The strip above the sheet that holds the attribution. */
const ATTRIBUTION_HEIGHT = 32;
/** The same strip where it also holds a button. */
export const MAP_BUTTON_HEIGHT = MIN_TOUCH_SIZE + spacing.md;
/** Room for the marker at the end of a fitted line. */
const MARKER_MARGIN = 16;
const MIN_FOCUS_HEIGHT = 32;
const MIN_SHEET_CONTENT_HEIGHT = 96;

export interface MapFrameInput {
  readonly screenHeight: number;
  /** The distance from the top of the screen to the controls' lower edge. */
  readonly controlsBottom: number;
  readonly footerHeight: number;
  /** The share of the screen that the sheet covers at rest; null for no sheet. */
  readonly sheetRatio: number | null;
  readonly hasMapButton: boolean;
}

/** Sheet heights count from the bottom of the screen, behind the footer. */
interface MapFrame {
  readonly collapsedHeight: number;
  readonly expandedHeight: number;
  /** For the map, which ends at the top of the footer. */
  readonly padding: MapPadding;
}

/** Divides the screen so that some of the map always stays uncovered. */
export function getMapFrame({
  screenHeight,
  controlsBottom,
  footerHeight,
  sheetRatio,
  hasMapButton,
}: MapFrameInput): MapFrame {
  const top = controlsBottom + MARKER_MARGIN;
  const clearance =
    (hasMapButton ? MAP_BUTTON_HEIGHT : ATTRIBUTION_HEIGHT) + MARKER_MARGIN;
  const preferredHeight = Math.max(
    Math.round(screenHeight * (sheetRatio ?? 0)),
    footerHeight + MIN_SHEET_CONTENT_HEIGHT
  );
  const collapsedHeight = Math.min(
    preferredHeight,
    screenHeight - top - MIN_FOCUS_HEIGHT - clearance
  );
  const coveredHeight =
    sheetRatio === null ? 0 : Math.max(0, collapsedHeight - footerHeight);
  return {
    collapsedHeight,
    expandedHeight: screenHeight - controlsBottom - ATTRIBUTION_HEIGHT,
    padding: {
      top,
      right: spacing.xxl,
      bottom: coveredHeight + clearance,
      left: spacing.xxl,
    },
  };
}
