import { useState } from 'react';

/** The first is the default: a tick is too small at the distance where a main lens can focus. */
const ZOOM_FACTORS = [2, 4, 1];

export interface CameraSettings {
  isTorchOn: boolean;
  isInverted: boolean;
  zoomFactor: number;
  toggleTorch(): void;
  toggleInvert(): void;
  cycleZoom(): void;
}

/** The torch goes off with the camera, and stays off when the camera starts again. */
export function useCameraSettings(isCameraActive: boolean): CameraSettings {
  const [isTorchOn, setIsTorchOn] = useState(false);
  const [isInverted, setIsInverted] = useState(false);
  const [zoomIndex, setZoomIndex] = useState(0);
  if (isTorchOn && !isCameraActive) setIsTorchOn(false);

  return {
    isTorchOn,
    isInverted,
    zoomFactor: ZOOM_FACTORS[zoomIndex]!,
    toggleTorch: () => setIsTorchOn(!isTorchOn),
    toggleInvert: () => setIsInverted(!isInverted),
    cycleZoom: () => setZoomIndex((zoomIndex + 1) % ZOOM_FACTORS.length),
  };
}
