export function createFakeSummaryServices(_core) {
  return {};
}
