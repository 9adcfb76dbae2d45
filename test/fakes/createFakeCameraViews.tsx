export function createFakeCameraViews() {
  return {};
}
