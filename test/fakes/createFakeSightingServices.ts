export function createFakeSightingServices(_core) {
  return {};
}
