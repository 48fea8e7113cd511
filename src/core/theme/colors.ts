export interface ColorPair {
  readonly fill: string;
  readonly text: string;
}

export interface Colors {
  readonly background: string;
  readonly card: string;
  /** The tint of a surface over the map; legible without blur. */
  readonly floating: string;
  readonly scrim: string;
  readonly text: string;
  readonly secondaryText: string;
  readonly divider: string;
  readonly track: string;
  /** The selected segment or key on `track`. */
  readonly thumb: string;
  readonly accent: string;
  readonly onAccent: string;
  readonly accentTint: string;
  readonly danger: string;
  readonly dangerTint: string;
  /** For marks only; too light for text. */
  readonly amber: string;
  readonly imminent: ColorPair;
  readonly tight: ColorPair;
  readonly plenty: ColorPair;
  readonly stale: ColorPair;
  /** One colour for each leg of a journey; text on it is `onAccent`. */
  readonly legs: readonly [string, string, string, string];
}

export const LIGHT_COLORS: Colors = {
  background: '#F3F4F8',
  card: '#FFFFFF',
  floating: 'rgba(255, 255, 255, 0.96)',
  scrim: 'rgba(16, 20, 27, 0.45)',
  text: '#12161F',
  secondaryText: '#5A6272',
  divider: '#E4E6EC',
  track: '#E4E7EF',
  thumb: '#FFFFFF',
  accent: '#2447D6',
  onAccent: '#FFFFFF',
  accentTint: '#E8ECFC',
  danger: '#B3261E',
  dangerTint: '#FCE9E7',
  amber: '#E09600',
  imminent: { fill: '#B3261E', text: '#FFFFFF' },
  tight: { fill: '#FFE7AE', text: '#6B4300' },
  plenty: { fill: '#DCF3E3', text: '#11612F' },
  stale: { fill: '#E7E9EE', text: '#565E6D' },
  legs: ['#2447D6', '#8A36C9', '#00727D', '#B02A78'],
};

export const DARK_COLORS: Colors = {
  background: '#10141B',
  card: '#1B212B',
  floating: 'rgba(27, 33, 43, 0.96)',
  scrim: 'rgba(0, 0, 0, 0.6)',
  text: '#F2F4F8',
  secondaryText: '#A4ADBD',
  divider: '#2C3442',
  track: '#2C3442',
  thumb: '#161B24',
  accent: '#8FA8FF',
  onAccent: '#10141B',
  accentTint: '#252F4D',
  danger: '#FF8A80',
  dangerTint: '#3F1F1F',
  amber: '#FFD479',
  imminent: { fill: '#FF8A80', text: '#3A0905' },
  tight: { fill: '#43310A', text: '#FFD479' },
  plenty: { fill: '#12351F', text: '#86E0A4' },
  stale: { fill: '#2C3442', text: '#A4ADBD' },
  legs: ['#8FA8FF', '#D0A2F7', '#62D3DE', '#F79BCB'],
};

export function getLegColor(colors: Colors, legIndex: number): string {
  return colors.legs[legIndex] ?? colors.accent;
}
