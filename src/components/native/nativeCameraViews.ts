import type { CameraViews } from '../../context/cameraViews';
import { NativeCameraView } from './NativeCameraView';

export const nativeCameraViews: CameraViews = { CameraView: NativeCameraView };
