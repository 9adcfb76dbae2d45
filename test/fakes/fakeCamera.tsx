import { useEffect, useEffectEvent, useImperativeHandle } from 'react';
import { View } from 'react-native';

/** `camera.scene` is the RgbImage that a capture returns. `camera.problem` fails the next start. */
export function createFakeCamera() {
  const camera = {
    scene: undefined,
    problem: undefined,
    hasTorch: true,
    captureStill: jest.fn(async () => camera.scene),
    focusAt: jest.fn(),
  };

  function CameraView({ ref, onReady, onUnavailable, ...settings }) {
    useImperativeHandle(ref, () => camera);
    const start = useEffectEvent(() =>
      camera.problem ? onUnavailable(camera.problem) : onReady({ hasTorch: camera.hasTorch }),
    );
    useEffect(() => start(), []);
    return <View testID="camera" {...settings} />;
  }

  return { camera, CameraView };
}
