import { join } from 'node:path';
import sharp from 'sharp';
import { identifyTick } from '../../src/data/identification/pipeline/identifyTick';
import { loadModel } from './loadModel';
import { readImage } from './readImage';

let runModel;

const openImage = (name) => sharp(join(__dirname, `../../test/images/${name}.jpg`));
const identifyImage = async (image) =>
  identifyTick(await readImage(await image.toBuffer()), runModel);

beforeAll(async () => {
  runModel = await loadModel();
});

test.each(['Ixodes', 'Dermacentor', 'Amblyomma'])('names a rendered %s', async (genus) => {
  expect(await identifyImage(openImage(genus.toLowerCase()))).toMatchObject({
    topLabel: genus,
    outcome: 'genus',
  });
});

test.each(['skin', 'mole', 'fur', 'spider'])('names no genus for %s', async (name) => {
  expect((await identifyImage(openImage(name))).outcome).not.toBe('genus');
});

test.each([
  ['rotated', (image) => image.rotate(90)],
  ['tiny', (image) => image.resize(96)],
  ['very large', (image) => image.resize(4000)],
  ['transparent', (image) => image.ensureAlpha(0.9).png()],
  ['wide', (image) => image.extend({ right: 700, background: '#c89673' })],
])('names the genus in a %s image', async (_, transform) => {
  expect((await identifyImage(transform(openImage('ixodes')))).topLabel).toBe('Ixodes');
});

test('recognizes a tick in a greyscale image', async () => {
  const { topLabel } = await identifyImage(openImage('ixodes').toColourspace('b-w'));

  expect(topLabel).not.toBe('not_a_tick');
});
