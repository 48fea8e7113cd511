import busMarker from '../../../../../assets/map/bus-marker.png';

/** The assets that overlay layers refer to by name. */
export const MAP_IMAGES = { bus: busMarker } as const;

export const BUS_IMAGE_PIXEL_WIDTH = 96;
