import type { CameraViews } from '../../src/context/cameraViews';

export const previewCameraViews: CameraViews = {};
