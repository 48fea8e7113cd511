import { err, ok } from 'neverthrow';

import type { Entitlements } from '@/core/entitlements/entitlements';

export const fakeEntitlements: Entitlements = {
  isActive: async () => false,
  purchase: async (productId) =>
    err({
      kind: 'refused',
      message: `Purchase of productId ${productId} was refused`,
    }),
  restore: async () => ok(),
};
