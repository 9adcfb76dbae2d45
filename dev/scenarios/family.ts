import type { DataServices } from '../../src/data/services';
import {
  createSampleBite,
  createSampleCheck,
  createSampleChecks,
  storeSampleBites,
} from '../samples/sampleBites';
import { prepareScenario as prepareEntitled } from './entitled';

/** The user on day 4, Mia with a fever on day 12, the dog Bruno on day 7, and two ended watches. */
export async function prepareScenario(services: DataServices): Promise<void> {
  await prepareEntitled(services);
  const now = services.clock.getNow();
  const getAfternoon = (days: number): typeof now =>
    now.minus({ days }).set({ hour: 16, minute: 30 }).startOf('minute');
  const bruno = { kind: 'pet', name: 'Bruno' } as const;
  const petLocation = { bodySide: null, bodyView: null };

  await storeSampleBites(services, [
    createSampleBite(getAfternoon(3), {
      attachmentTime: 'underOneDay',
      checks: createSampleChecks(getAfternoon(3), 3),
    }),
    createSampleBite(getAfternoon(11), {
      subject: { kind: 'person', name: 'Mia' },
      bodyArea: 'leg',
      bodySide: 'left',
      attachmentTime: 'oneToTwoDays',
      genus: 'Ixodes',
      genusConfidence: 0.81,
      notes: 'Found at bath time, after a day in the forest.',
      checks: [
        ...createSampleChecks(getAfternoon(11), 6),
        ...createSampleChecks(getAfternoon(4), 4),
        createSampleCheck(now, ['fever']),
      ],
    }),
    createSampleBite(getAfternoon(6), {
      subject: bruno,
      bodyArea: 'ear',
      ...petLocation,
      attachmentTime: 'overThreeDays',
      checks: createSampleChecks(getAfternoon(6), 7),
    }),
    createSampleBite(getAfternoon(42), {
      bodyArea: 'foot',
      bodySide: 'left',
      checks: createSampleChecks(getAfternoon(42), 28),
    }),
    createSampleBite(getAfternoon(61), {
      subject: bruno,
      bodyArea: 'neck',
      ...petLocation,
      isClosed: true,
      checks: createSampleChecks(getAfternoon(61), 9),
    }),
  ]);
}
