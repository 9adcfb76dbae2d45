export function createFakeIdentificationServices(_core) {
  return {};
}
