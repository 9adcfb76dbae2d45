import { createPhotoFile } from '../../src/data/bites/biteTransactions';
import type { DataServices } from '../../src/data/services';
import { createSampleBite, createSampleChecks, storeSampleBites } from '../samples/sampleBites';
import { createSampleObservation } from '../samples/sampleObservations';
import { prepareScenario as prepareEntitled } from './entitled';

const PIXELS_PER_MILLIMETRE = 6;

/** Returns a JPEG in base64 of a red mark on skin. */
function drawMark(widthMillimetres: number): string {
  const canvas = Object.assign(document.createElement('canvas'), { width: 640, height: 480 });
  const context = canvas.getContext('2d');
  if (!context) throw new Error('The canvas has no 2d context.');
  const radius = (widthMillimetres * PIXELS_PER_MILLIMETRE) / 2;
  const gradient = context.createRadialGradient(320, 240, 0, 320, 240, radius * 1.1);
  gradient.addColorStop(0, '#A5363E');
  gradient.addColorStop(0.12, '#D0705F');
  gradient.addColorStop(0.8, '#D98A73');
  gradient.addColorStop(1, '#E4B99B');
  context.fillStyle = gradient;
  context.fillRect(0, 0, canvas.width, canvas.height);
  return canvas.toDataURL('image/jpeg', 0.9).replace(/^.*?,/, '');
}

/** The user's own bite on day 10, with three photos of a mark that grows. */
export async function prepareScenario(services: DataServices): Promise<void> {
  await prepareEntitled(services);
  const occurredAt = services.clock.getNow().minus({ days: 9 }).set({ hour: 16, minute: 30 });
  const bite = createSampleBite(occurredAt, { checks: createSampleChecks(occurredAt, 8) });
  const measurements = [
    { days: 1, widthMillimetres: 15, note: 'A small bump, a little itchy.' },
    { days: 6, widthMillimetres: 35, note: '' },
    { days: 9, widthMillimetres: 60, note: 'Flat, and no longer itchy.' },
  ];
  for (const { days, ...fields } of measurements) {
    const base64 = drawMark(fields.widthMillimetres);
    const { fileName } = createPhotoFile(bite.id, { format: 'jpeg', base64 });
    await services.photoStorage.writePhoto(fileName, base64);
    const time = occurredAt.plus({ days });
    bite.observations.push(createSampleObservation(time, { ...fields, photoFileName: fileName }));
  }
  await storeSampleBites(services, [bite]);
}
