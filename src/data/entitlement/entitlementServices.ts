import type { Entitlements } from './entitlements';

export interface EntitlementServices {
  entitlements: Entitlements;
}
