import { act, render, screen } from '@testing-library/react-native';
import { createRef } from 'react';
import { Platform } from 'react-native';
import { STILL_SIZE } from '../../data/identification/camera/guideCrop';
import { NativeCameraView } from './NativeCameraView';

const mockResize = jest.fn();
let mockDevices;
let mockDevicesListener;

// The device selection is the library's own. Only the parts that need a phone are replaced.
jest.mock('react-native-vision-camera', () => {
  const { View } = jest.requireActual('react-native');
  const { getCameraDevice } = jest.requireActual(
    'react-native-vision-camera/src/devices/getCameraDevice',
  );
  return {
    Camera: Object.assign((props) => <View testID="camera" {...props} />, {
      getAvailableCameraDevices: () => mockDevices,
      addCameraDevicesChangedListener(listener) {
        mockDevicesListener = listener;
        return { remove() {} };
      },
    }),
    getCameraDevice,
    useCameraFormat: () => undefined,
    useFrameProcessor: (processFrame) => processFrame,
  };
});
jest.mock('react-native-worklets-core', () => ({
  useRunOnJS: (callback) => callback,
  useSharedValue: (value) => jest.requireActual('react').useRef({ value }).current,
}));
jest.mock('vision-camera-resize-plugin', () => ({
  useResizePlugin: () => ({ resize: mockResize }),
}));

const backCamera = { position: 'back', hardwareLevel: 'full', hasTorch: true, maxZoom: 6 };
const mainLens = { ...backCamera, physicalDevices: ['wide-angle-camera'], neutralZoom: 1 };
const dualLens = {
  ...backCamera,
  physicalDevices: ['ultra-wide-angle-camera', 'wide-angle-camera'],
  neutralZoom: 2,
};
const layout = { width: 360, height: 600, guideSide: 240 };
const frame = { width: 1920, height: 1080, orientation: 'landscape-right' };
const pixels = new Uint8Array(STILL_SIZE ** 2 * 3).fill(200);

function renderCamera(props) {
  const ref = createRef();
  render(<NativeCameraView ref={ref} isActive zoomFactor={1} {...props} />);
  return ref.current;
}

const getCameraProps = () => screen.getByTestId('camera').props;

beforeEach(() => {
  mockDevices = [mainLens, dualLens];
  mockResize.mockReset().mockReturnValue(pixels);
});
afterEach(() => {
  jest.restoreAllMocks();
  jest.useRealTimers();
});

test('selects the multi-lens camera, which focuses close', () => {
  renderCamera();

  expect(getCameraProps().device).toBe(dualLens);
});

test.each([
  [2, 4],
  [4, 6],
])('maps zoomFactor %i to zoom %i, from the main lens up to the limit', (zoomFactor, zoom) => {
  renderCamera({ zoomFactor });

  expect(getCameraProps().zoom).toBe(zoom);
});

test('reports a phone without a back camera', () => {
  jest.useFakeTimers();
  mockDevices = [];
  const onUnavailable = jest.fn();

  renderCamera({ onUnavailable });
  jest.runAllTimers();

  expect(onUnavailable).toHaveBeenCalledWith('noCamera');
});

test('uses a camera that is listed after the first render', () => {
  jest.useFakeTimers();
  mockDevices = [];
  const onUnavailable = jest.fn();
  renderCamera({ onUnavailable });

  mockDevices = [mainLens];
  act(() => mockDevicesListener());
  jest.runAllTimers();

  expect(getCameraProps().device).toBe(mainLens);
  expect(onUnavailable).not.toHaveBeenCalled();
});

test.each([
  ['ios', '"mixBlendMode":"difference"'],
  ['android', '"filter":[{"invert":1}]'],
])('inverts the preview on %s', (platform, expectedStyle) => {
  jest.replaceProperty(Platform, 'OS', platform);

  renderCamera({ isInverted: true });

  expect(JSON.stringify(screen.toJSON())).toContain(expectedStyle);
});

test('reads only the one frame that follows a capture', async () => {
  const camera = renderCamera();
  getCameraProps().frameProcessor(frame);

  const capture = camera.captureStill(layout);
  getCameraProps().frameProcessor(frame);
  getCameraProps().frameProcessor(frame);

  expect(Buffer.compare((await capture).pixels, pixels)).toBe(0);
  expect(mockResize).toHaveBeenCalledTimes(1);
});

test('crops to the guide and turns a sideways frame upright', async () => {
  const capture = renderCamera().captureStill(layout);

  getCameraProps().frameProcessor(frame);
  await capture;

  expect(mockResize.mock.calls[0][1]).toMatchObject({
    crop: { x: 600, y: 180, width: 720, height: 720 },
    rotation: '90deg',
  });
});

test('rejects the capture when the frame cannot be read', async () => {
  mockResize.mockImplementation(() => {
    throw new Error('Invalid PixelFormat');
  });
  const capture = renderCamera().captureStill(layout);

  getCameraProps().frameProcessor(frame);

  await expect(capture).rejects.toThrow('Invalid PixelFormat');
});

test('rejects the capture when no frame arrives', async () => {
  jest.useFakeTimers();
  const capture = renderCamera().captureStill(layout);

  jest.runAllTimers();

  await expect(capture).rejects.toThrow('No frame');
});
