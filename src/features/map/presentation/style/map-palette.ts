export interface MapPalette {
  readonly land: string;
  readonly water: string;
  readonly park: string;
  readonly minorRoad: string;
  readonly majorRoad: string;
  readonly casing: string;
  /** A bus route that stands in for a street where there are no tiles. */
  readonly corridor: string;
  readonly building: string;
  readonly roadLabel: string;
  readonly placeLabel: string;
  readonly stationLabel: string;
  readonly parkLabel: string;
}

const LIGHT_PALETTE: MapPalette = {
  land: '#F3F1EC',
  water: '#B5D9F0',
  park: '#D3E8CB',
  minorRoad: '#FFFFFF',
  majorRoad: '#FFFFFF',
  casing: '#DCD8CF',
  corridor: '#BCC6EA',
  building: '#E0DCD3',
  roadLabel: '#5D6470',
  placeLabel: '#39414D',
  stationLabel: '#1F5FAE',
  parkLabel: '#2E6B3C',
};

/** The land is darker than the panels that float over it. */
const DARK_PALETTE: MapPalette = {
  land: '#0F141B',
  water: '#0D2940',
  park: '#13251F',
  minorRoad: '#2B333F',
  majorRoad: '#3F4959',
  casing: '#0F141B',
  corridor: '#3D4A73',
  building: '#1D242E',
  roadLabel: '#A9B3C1',
  placeLabel: '#D3DAE4',
  stationLabel: '#93BBF5',
  parkLabel: '#8CC79C',
};

export function getMapPalette(isDark: boolean): MapPalette {
  return isDark ? DARK_PALETTE : LIGHT_PALETTE;
}
