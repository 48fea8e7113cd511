import { err, ok, type Result } from 'neverthrow';

export interface PurchaseError {
  readonly kind: 'refused' | 'unavailable';
  readonly message: string;
}

export interface Entitlements {
  readonly isActive: () => Promise<boolean>;
  readonly purchase: (
    productId: string
  ) => Promise<Result<void, PurchaseError>>;
  readonly restore: () => Promise<Result<void, PurchaseError>>;
}

/** The release sells nothing, so no entitlement can be active. */
export const inactiveEntitlements: Entitlements = {
  isActive: async () => false,
  purchase: async (productId) =>
    err({
      kind: 'unavailable',
      message: `productId ${productId} is not for sale`,
    }),
  restore: async () => ok(),
};
