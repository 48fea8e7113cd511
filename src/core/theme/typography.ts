/** The name under which each weight of Inter is loaded. */
export const FONT_FAMILIES = {
  400: 'Inter-Regular',
  500: 'Inter-Medium',
  600: 'Inter-SemiBold',
  700: 'Inter-Bold',
} as const;

export type FontWeight = keyof typeof FONT_FAMILIES;

export interface TextToken {
  readonly fontSize: number;
  readonly lineHeight: number;
  readonly weight: FontWeight;
}

export const TEXT_TOKENS = {
  display: { fontSize: 60, lineHeight: 66, weight: 700 },
  screenTitle: { fontSize: 32, lineHeight: 38, weight: 700 },
  routeNumber: { fontSize: 24, lineHeight: 28, weight: 700 },
  cardTitle: { fontSize: 22, lineHeight: 28, weight: 700 },
  section: { fontSize: 20, lineHeight: 25, weight: 600 },
  body: { fontSize: 18, lineHeight: 23, weight: 400 },
  rowTitle: { fontSize: 17, lineHeight: 22, weight: 600 },
  secondary: { fontSize: 15, lineHeight: 20, weight: 400 },
  caption: { fontSize: 13, lineHeight: 17, weight: 600 },
} as const satisfies Record<string, TextToken>;

export type TextVariant = keyof typeof TEXT_TOKENS;
