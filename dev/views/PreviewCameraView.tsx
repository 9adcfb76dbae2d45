import { useEffect, useEffectEvent, useImperativeHandle, useRef, type ReactElement } from 'react';
import type { CameraViewProps } from '../../src/context/cameraView';
import {
  getGuideCrop,
  STILL_SIZE,
  type GuideLayout,
} from '../../src/data/identification/camera/guideCrop';
import { convertFromRgba } from '../../src/data/identification/image/rgba';
import type { RgbImage } from '../../src/data/identification/pipeline/rgbImage';

const CONSTRAINTS = { video: { facingMode: 'environment', width: 1920, height: 1080 } };

function getVideoTrack(video: HTMLVideoElement): MediaStreamTrack | undefined {
  return (video.srcObject as MediaStream | null)?.getVideoTracks()[0];
}

function hasTorch(video: HTMLVideoElement): boolean {
  return 'torch' in (getVideoTrack(video)?.getCapabilities() ?? {});
}

function readStill(video: HTMLVideoElement, layout: GuideLayout): RgbImage {
  const frame = { width: video.videoWidth, height: video.videoHeight };
  const { x, y, width, height } = getGuideCrop(frame, false, layout);
  const context = new OffscreenCanvas(STILL_SIZE, STILL_SIZE).getContext('2d')!;
  context.drawImage(video, x, y, width, height, 0, 0, STILL_SIZE, STILL_SIZE);
  const { data } = context.getImageData(0, 0, STILL_SIZE, STILL_SIZE);
  return convertFromRgba(data, STILL_SIZE, STILL_SIZE);
}

/** Shows the webcam. Its zoom is digital, and it has no focus control. */
export function PreviewCameraView({
  ref,
  isActive,
  isTorchOn,
  isInverted,
  zoomFactor,
  onReady,
  onUnavailable,
}: CameraViewProps): ReactElement {
  const videoRef = useRef<HTMLVideoElement>(null);
  const reportError = useEffectEvent((error: Error) =>
    onUnavailable(error.name === 'NotFoundError' ? 'noCamera' : 'cameraFailed'),
  );

  useEffect(() => {
    if (!isActive) return;
    const video = videoRef.current!;
    const streamRequest = navigator.mediaDevices.getUserMedia(CONSTRAINTS);
    streamRequest.then((stream) => (video.srcObject = stream), reportError);
    return () => {
      streamRequest.then(
        (stream) => stream.getTracks().forEach((track) => track.stop()),
        () => {},
      );
    };
  }, [isActive]);

  useEffect(() => {
    const video = videoRef.current!;
    const constraints = { advanced: [{ torch: isTorchOn } as MediaTrackConstraintSet] };
    if (isActive && hasTorch(video)) void getVideoTrack(video)?.applyConstraints(constraints);
  }, [isActive, isTorchOn]);

  useImperativeHandle(ref, () => ({
    captureStill: async (layout) =>
      readStill(videoRef.current!, { ...layout, guideSide: layout.guideSide / zoomFactor }),
    focusAt() {},
  }));

  return (
    <div aria-hidden style={{ position: 'absolute', inset: 0, overflow: 'hidden' }}>
      <video
        ref={videoRef}
        autoPlay
        muted
        playsInline
        onPlaying={({ currentTarget }) => onReady({ hasTorch: hasTorch(currentTarget) })}
        style={{
          width: '100%',
          height: '100%',
          objectFit: 'cover',
          scale: zoomFactor,
          filter: isInverted ? 'invert(1)' : undefined,
        }}
      />
    </div>
  );
}
