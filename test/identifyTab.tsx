import { fireEvent, screen } from '@testing-library/react-native';
import { createScores, LABELS } from '../src/data/identification/pipeline/model';
import { readImage } from '../tools/classifier/readImage';
import { createTestServices } from './createTestServices';
import { loadShippedModel } from './loadShippedModel';
import { advanceTimers, openTab, press, renderApp } from './renderApp';

/** For `beforeAll`: LiteRT reads its files in real time, so it loads before timers are faked. */
export async function preloadShippedModel() {
  // It warns that Node has no WebGPU.
  const warn = jest.spyOn(console, 'warn').mockImplementation(() => {});
  await loadShippedModel();
  warn.mockRestore();
}

export function readTestImage(name) {
  return readImage(`test/images/${name}.jpg`);
}

/** Replaces the shipped model with one that always returns `scores`; missing labels score 0. */
export function fixModelScores(services, scores) {
  const completeScores = createScores((label) => scores[label] ?? 0);
  const output = Float32Array.from(LABELS, (label) => completeScores[label]);
  const runModel = jest.fn(async () => output);
  services.classifier.loadModel.mockResolvedValue(runModel);
  return runModel;
}

/** Has the camera permission, and a camera that points at a tick. */
export async function createIdentifyServices(options) {
  const services = await createTestServices(options);
  services.permissions.statuses.camera = 'granted';
  services.camera.scene = await readTestImage('ixodes');
  return services;
}

export async function openIdentifyTab(services) {
  await renderApp(services);
  await openTab('Identify');
}

export async function capture() {
  const layout = { x: 0, y: 0, width: 390, height: 600 };
  fireEvent(screen.getByTestId('viewfinder'), 'layout', { nativeEvent: { layout } });
  await press('Identify the tick');
  await advanceTimers();
}

export function getCameraProps() {
  return screen.getByTestId('camera', { includeHiddenElements: true }).props;
}
