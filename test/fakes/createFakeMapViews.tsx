export function createFakeMapViews() {
  return {};
}
