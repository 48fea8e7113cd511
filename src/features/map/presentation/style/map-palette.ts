export interface MapPalette {
  readonly land: string;
  readonly water: string;
  readonly park: string;
  readonly minorRoad: string;
  readonly majorRoad: string;
  readonly casing: string;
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
  building: '#E0DCD3',
  roadLabel: '#5D6470',
  placeLabel: '#39414D',
  stationLabel: '#1F5FAE',
  parkLabel: '#2E6B3C',
};

const DARK_PALETTE: MapPalette = {
  land: '#1B2028',
  water: '#0E2A40',
  park: '#1B2E28',
  minorRoad: '#333B48',
  majorRoad: '#475162',
  casing: '#1B2028',
  building: '#262D38',
  roadLabel: '#A9B3C1',
  placeLabel: '#D3DAE4',
  stationLabel: '#93BBF5',
  parkLabel: '#8CC79C',
};

export function getMapPalette(isDark: boolean): MapPalette {
  return isDark ? DARK_PALETTE : LIGHT_PALETTE;
}
