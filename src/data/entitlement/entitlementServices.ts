export type EntitlementServices = object;
