import type { CameraViews } from '../../context/cameraViews';

export const nativeCameraViews: CameraViews = {};
