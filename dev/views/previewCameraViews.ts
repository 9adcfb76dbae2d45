import type { CameraViews } from '../../src/context/cameraViews';
import { PreviewCameraView } from './PreviewCameraView';

export const previewCameraViews: CameraViews = { CameraView: PreviewCameraView };
