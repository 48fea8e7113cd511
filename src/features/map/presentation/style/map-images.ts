import busMarker from '../../../../../assets/map/bus-marker.png';

/** The assets that overlay layers refer to by name. */
export const MAP_IMAGES = { bus: busMarker } as const;

/** Draws a 96 px image 28 pt wide. */
export const MAP_IMAGE_SIZE = 28 / 96;
