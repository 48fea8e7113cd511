import busMarker from '../../../../../assets/map/bus-marker.png';

/** The assets that overlay layers refer to by name. */
export const MAP_IMAGES = { bus: busMarker } as const;

/** The images have three pixels for each point. */
export const MAP_IMAGE_SIZE = 1 / 3;
