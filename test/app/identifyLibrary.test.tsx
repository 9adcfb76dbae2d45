import { screen } from '@testing-library/react-native';
import sharp from 'sharp';
import { createIdentifyServices, openIdentifyTab, preloadShippedModel } from '../identifyTab';
import { advanceTimers, press } from '../renderApp';

const openTickImage = () => sharp('test/images/ixodes.jpg');

beforeAll(preloadShippedModel);

async function choosePhoto(file) {
  const services = await createIdentifyServices();
  services.photoPicker.pickImage.mockResolvedValue(file && file.toString('base64'));
  await openIdentifyTab(services);
  await press('Choose a photo');
  await advanceTimers();
  return services;
}

test.each([
  ['an upright JPEG', () => openTickImage()],
  ['a rotated JPEG', () => openTickImage().rotate(270).withMetadata({ orientation: 6 })],
  ['a progressive JPEG', () => openTickImage().jpeg({ progressive: true })],
  ['a PNG', () => openTickImage().png()],
])('%s from the library is identified', async (_, createFile) => {
  await choosePhoto(await createFile().toBuffer());

  expect(screen.getByRole('heading', { name: 'Ixodes' })).toBeOnTheScreen();
});

test('a greyscale photo gets a result', async () => {
  await choosePhoto(await openTickImage().toColourspace('b-w').toBuffer());

  expect(screen.getByText(/may be wrong/)).toBeOnTheScreen();
});

test.each([
  [24, 'This photo is too small'],
  [6000, 'This photo is too large'],
])('a photo of %i pixels a side gets a clear message', async (side, expectedTitle) => {
  await choosePhoto(await openTickImage().resize(side, side).toBuffer());

  expect(screen.getByText(expectedTitle)).toBeOnTheScreen();
});

test('a file that is no photo gets a clear message', async () => {
  await choosePhoto(Buffer.from('plain text'));

  expect(screen.getByText('This photo could not be opened')).toBeOnTheScreen();
});

test('cancelling the picker returns to the camera', async () => {
  await choosePhoto(null);

  expect(screen.getByText('Fit the tick in the frame')).toBeOnTheScreen();
});

test('identifying a library photo writes no file', async () => {
  const { photoStorage } = await choosePhoto(await openTickImage().toBuffer());

  expect(photoStorage.writePhoto).not.toHaveBeenCalled();
});
