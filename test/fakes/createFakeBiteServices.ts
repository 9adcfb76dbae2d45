export function createFakeBiteServices(_core) {
  return {};
}
