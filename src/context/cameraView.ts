import type { Ref } from 'react';
import type { GuideLayout } from '../data/identification/camera/guideCrop';
import type { RgbImage } from '../data/identification/pipeline/rgbImage';

export interface CameraHandle {
  /** Resolves to the upright pixels inside the guide. Writes no file and ignores `isInverted`. */
  captureStill(layout: GuideLayout): Promise<RgbImage>;
  /** `point` is in the view's coordinates. Does nothing on a fixed-focus camera. */
  focusAt(point: { x: number; y: number }): void;
}

export interface CameraCapabilities {
  hasTorch: boolean;
}

export type CameraProblem = 'noCamera' | 'cameraFailed';

export interface CameraViewProps {
  ref: Ref<CameraHandle>;
  isActive: boolean;
  isTorchOn: boolean;
  isInverted: boolean;
  /** The magnification relative to the main lens. */
  zoomFactor: number;
  onReady(capabilities: CameraCapabilities): void;
  onUnavailable(problem: CameraProblem): void;
}
