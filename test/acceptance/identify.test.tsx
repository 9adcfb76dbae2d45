import { screen } from '@testing-library/react-native';
import {
  capture,
  createIdentifyServices,
  openIdentifyTab,
  preloadShippedModel,
  readTestImage,
} from '../identifyTab';

const NO_GENUS_HEADING = /^(Not a tick|Uncertain — compare with the guide)$/;

beforeAll(preloadShippedModel);

async function photograph(imageName) {
  const services = await createIdentifyServices();
  services.camera.scene = await readTestImage(imageName);
  await openIdentifyTab(services);
  services.storage.setItem.mockClear();
  await capture();
  return services;
}

test('11. Low confidence', async () => {
  const { photoStorage, storage } = await photograph('spider');

  expect(screen.getByRole('heading', { name: NO_GENUS_HEADING })).toBeOnTheScreen();
  expect(photoStorage.writePhoto).not.toHaveBeenCalled();
  expect(storage.setItem).not.toHaveBeenCalled();
});

test.each(['skin', 'mole', 'fur'])('the shipped model names no genus for %s', async (imageName) => {
  await photograph(imageName);

  expect(screen.getByRole('heading', { name: NO_GENUS_HEADING })).toBeOnTheScreen();
});

test('the shipped model recognises a clear Ixodes', async () => {
  await photograph('ixodes');

  expect(screen.getByRole('heading', { name: 'Ixodes' })).toBeOnTheScreen();
});
