import { act, fireEvent, screen } from '@testing-library/react-native';
import {
  capture,
  createIdentifyServices,
  fixModelScores,
  getCameraProps,
  openIdentifyTab,
} from '../identifyTab';
import { createImage } from '../images/createImage';
import { advanceTimers, openTab, press, renderApp, resumeApp, setAppState } from '../renderApp';

let services;
let runModel;

beforeEach(async () => {
  services = await createIdentifyServices();
  runModel = fixModelScores(services, { Ixodes: 1 });
});

/** Returns a function that lets the next call of `mock` resolve to `value`. */
function delayNextCall(mock, value) {
  let resolveCall;
  mock.mockReturnValueOnce(new Promise((resolve) => (resolveCall = resolve)));
  return async () => {
    await act(async () => resolveCall(value));
    await advanceTimers();
  };
}

describe('permission', () => {
  test('is requested only when the user continues', async () => {
    services.permissions.statuses.camera = 'requestable';
    await openIdentifyTab(services);
    expect(services.permissions.requestPermission).not.toHaveBeenCalled();

    await press('Continue');

    expect(getCameraProps().isActive).toBe(true);
  });

  test('when denied, offers the phone settings', async () => {
    services.permissions.statuses.camera = 'denied';
    await openIdentifyTab(services);

    await press('Open phone settings');

    expect(screen.getByText('Camera access is off')).toBeOnTheScreen();
    expect(services.permissions.openSettings).toHaveBeenCalled();
  });

  test('granted in the phone settings starts the camera on resume', async () => {
    services.permissions.statuses.camera = 'denied';
    await openIdentifyTab(services);

    services.permissions.statuses.camera = 'granted';
    await resumeApp();

    expect(getCameraProps().isActive).toBe(true);
  });
});

describe('camera and torch', () => {
  beforeEach(async () => {
    await openIdentifyTab(services);
    await press('Torch', 'switch');
  });

  test('run while the tab is in front', () => {
    expect(getCameraProps()).toMatchObject({ isActive: true, isTorchOn: true });
  });

  test.each([
    ['on another tab', () => openTab('Diseases')],
    ['in the background', () => setAppState('background')],
    ['behind a result', capture],
  ])('stop %s', async (_, leaveCamera) => {
    await leaveCamera();

    expect(getCameraProps()).toMatchObject({ isActive: false, isTorchOn: false });
  });

  test('stop while the photo picker is open', async () => {
    delayNextCall(services.photoPicker.pickImage, null);

    await press('Choose a photo');

    expect(getCameraProps()).toMatchObject({ isActive: false, isTorchOn: false });
  });

  test('resume without the torch', async () => {
    await resumeApp();

    expect(getCameraProps()).toMatchObject({ isActive: true, isTorchOn: false });
  });
});

describe('controls', () => {
  test('a camera without a torch has no torch switch', async () => {
    services.camera.hasTorch = false;
    await openIdentifyTab(services);

    expect(screen.queryAllByRole('switch', { name: 'Torch' })).toHaveLength(0);
  });

  test('the zoom button steps to the next magnification', async () => {
    await openIdentifyTab(services);

    await press('Zoom, now 2×');

    expect(getCameraProps().zoomFactor).toBe(4);
  });

  test('a tap on the picture focuses there', async () => {
    await openIdentifyTab(services);

    const nativeEvent = { locationX: 120, locationY: 300 };
    fireEvent(screen.getByTestId('focus-target'), 'responderRelease', { nativeEvent });

    expect(services.camera.focusAt).toHaveBeenCalledWith({ x: 120, y: 300 });
  });

  test('invert shows the fur tip and refers to a vet', async () => {
    await openIdentifyTab(services);

    await press(/^Invert/, 'switch');

    expect(getCameraProps().isInverted).toBe(true);
    expect(screen.getByText(/Part the fur.*Ask a vet/)).toBeOnTheScreen();
  });
});

describe('model', () => {
  test('is not loaded before the tab opens', async () => {
    await renderApp(services);

    expect(services.classifier.loadModel).not.toHaveBeenCalled();
  });

  test('is loaded once, however often the tab opens', async () => {
    await openIdentifyTab(services);
    await openTab('Diseases');
    await openTab('Identify');

    expect(services.classifier.loadModel).toHaveBeenCalledTimes(1);
  });

  test('while loading, says so and takes no capture', async () => {
    delayNextCall(services.classifier.loadModel, runModel);
    await openIdentifyTab(services);

    await capture();

    expect(screen.getByText('Getting ready')).toBeOnTheScreen();
    expect(services.camera.captureStill).not.toHaveBeenCalled();
  });

  test('after a failure, loads on a second try', async () => {
    services.classifier.loadModel.mockRejectedValueOnce(new Error('Out of memory'));
    await openIdentifyTab(services);
    expect(screen.getByText('The identifier did not start')).toBeOnTheScreen();

    await press('Try again');

    expect(screen.getByText('Fit the tick in the frame')).toBeOnTheScreen();
  });
});

describe('camera failure', () => {
  test('without a camera, the library and the guide remain', async () => {
    services.camera.problem = 'noCamera';
    await openIdentifyTab(services);

    expect(screen.getByText('No camera found')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Choose a photo' })).toBeEnabled();
    expect(screen.getByRole('button', { name: 'Compare with the guide' })).toBeEnabled();
  });

  test('a busy camera starts on a second try', async () => {
    services.camera.problem = 'cameraFailed';
    await openIdentifyTab(services);

    services.camera.problem = undefined;
    await press('Try again');

    expect(getCameraProps().isActive).toBe(true);
  });
});

describe('capture', () => {
  test.each([
    ['dark', () => 10, 'Too dark to tell'],
    ['blurred', (x) => 60 + x / 2, 'Too blurred to tell'],
  ])('of a %s frame asks for another', async (_, getValue, expectedTitle) => {
    services.camera.scene = createImage(320, 320, getValue);
    await openIdentifyTab(services);

    await capture();

    expect(screen.getByText(expectedTitle)).toBeOnTheScreen();
    expect(runModel).not.toHaveBeenCalled();
  });

  test('that fails says so', async () => {
    runModel.mockRejectedValueOnce(new Error('Inference failed'));
    await openIdentifyTab(services);

    await capture();

    expect(screen.getByText('That did not work')).toBeOnTheScreen();
  });

  test('in progress says so and ignores a second press', async () => {
    delayNextCall(services.camera.captureStill, services.camera.scene);
    await openIdentifyTab(services);

    await capture();
    await capture();

    expect(screen.getByText('Looking at the photo')).toBeOnTheScreen();
    expect(services.camera.captureStill).toHaveBeenCalledTimes(1);
  });

  test('that ends after a tab change leaves the user on that tab', async () => {
    const finishCapture = delayNextCall(services.camera.captureStill, services.camera.scene);
    await openIdentifyTab(services);
    await capture();
    await openTab('Diseases');

    await finishCapture();

    expect(screen.getByRole('button', { name: 'Diseases' })).toBeSelected();
  });
});
