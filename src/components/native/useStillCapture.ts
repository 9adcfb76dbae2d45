import { useRef } from 'react';
import {
  useFrameProcessor,
  type Orientation,
  type ReadonlyFrameProcessor,
} from 'react-native-vision-camera';
import { useRunOnJS, useSharedValue } from 'react-native-worklets-core';
import { useResizePlugin } from 'vision-camera-resize-plugin';
import type { CameraHandle } from '../../context/cameraView';
import {
  getGuideCrop,
  STILL_SIZE,
  type GuideLayout,
} from '../../data/identification/camera/guideCrop';
import { packPixels, unpackPixels } from '../../data/identification/camera/pixelChunks';
import type { RgbImage } from '../../data/identification/pipeline/rgbImage';

const CAPTURE_TIMEOUT_MS = 5000;

/** The clockwise rotation that makes a frame upright in a portrait window. */
const UPRIGHT_ROTATIONS = {
  portrait: '0deg',
  'landscape-right': '90deg',
  'portrait-upside-down': '180deg',
  'landscape-left': '270deg',
} as const satisfies Record<Orientation, string>;

interface StillCapture {
  frameProcessor: ReadonlyFrameProcessor;
  captureStill: CameraHandle['captureStill'];
}

interface PendingCapture {
  resolve(chunks: string[]): void;
  reject(error: Error): void;
}

/** Takes a still from the frame stream, because `takePhoto` and `takeSnapshot` write a file. */
export function useStillCapture(): StillCapture {
  // The worklets plugin must find the frame processor as it is written.
  'use no memo';
  const { resize } = useResizePlugin();
  // The requested GuideLayout as JSON, or ''. A shared object would be a proxy that changes in place.
  const request = useSharedValue('');
  const pendingCapture = useRef<PendingCapture>(null);
  const resolveCapture = useRunOnJS(
    (chunks: string[]) => pendingCapture.current?.resolve(chunks),
    [],
  );
  const rejectCapture = useRunOnJS(
    (message: string) => pendingCapture.current?.reject(new Error(message)),
    [],
  );

  const frameProcessor = useFrameProcessor(
    (frame) => {
      'worklet';
      const layoutJson = request.value;
      if (layoutJson === '') return;
      request.value = '';
      // An exception that leaves a frame processor terminates the app.
      try {
        const rotation = UPRIGHT_ROTATIONS[frame.orientation];
        const isSideways = rotation === '90deg' || rotation === '270deg';
        const pixels = resize(frame, {
          crop: getGuideCrop(frame, isSideways, JSON.parse(layoutJson)),
          scale: { width: STILL_SIZE, height: STILL_SIZE },
          rotation,
          pixelFormat: 'rgb',
          dataType: 'uint8',
        });
        void resolveCapture(packPixels(pixels));
      } catch (error) {
        void rejectCapture(String(error));
      }
    },
    [request, resize, resolveCapture, rejectCapture],
  );

  async function captureStill(layout: GuideLayout): Promise<RgbImage> {
    const timeout = setTimeout(
      () => pendingCapture.current?.reject(new Error(`No frame in ${CAPTURE_TIMEOUT_MS} ms.`)),
      CAPTURE_TIMEOUT_MS,
    );
    try {
      const chunks = await new Promise<string[]>((resolve, reject) => {
        pendingCapture.current = { resolve, reject };
        request.value = JSON.stringify(layout);
      });
      return { width: STILL_SIZE, height: STILL_SIZE, pixels: unpackPixels(chunks) };
    } finally {
      clearTimeout(timeout);
      request.value = '';
      pendingCapture.current = null;
    }
  }

  return { frameProcessor, captureStill };
}
