import type { ColorPair } from '@/core/theme/colors';

import type { OperatorId } from '../domain/models';

/** The same in both themes. */
export const OPERATOR_COLORS: Readonly<Record<OperatorId, ColorPair>> = {
  kmb: { fill: '#C8102E', text: '#FFFFFF' },
  lwb: { fill: '#B84A00', text: '#FFFFFF' },
  ctb: { fill: '#FFD100', text: '#12285C' },
  mtrbus: { fill: '#17356B', text: '#FFFFFF' },
  gmb: { fill: '#0B6E3A', text: '#FFFFFF' },
};
