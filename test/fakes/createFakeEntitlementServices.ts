export function createFakeEntitlementServices(_core) {
  return {};
}
