import { v4 as createUuid } from 'uuid';
import { createSampleBite } from '../../../dev/samples/sampleBites';
import { createSampleObservation } from '../../../dev/samples/sampleObservations';
import { createServicesWithBites, getDetails, samplePhoto } from '../../../test/biteLog';
import { flushPromises, launchStore } from '../../../test/launchStore';
import { planReminders } from '../reminders/planReminders';
import { getPhotoFileNames } from './bite';
import { writeBite } from './biteRecords';
import { selectAllBites } from './biteSelectors';
import {
  attachIdentifiedTick,
  deleteAllBites,
  deleteBite,
  saveBite,
  setWatchClosed,
} from './biteThunks';
import { answerCheck, completeTodaysChecks } from './checkThunks';
import { deleteObservation, saveObservation } from './observationThunks';

const TODAY = '2027-05-14';

const operations = {
  'a save': (_bites, now) =>
    saveBite(getDetails(createSampleBite(now.minus({ days: 23 }))), samplePhoto),
  'an edit': ([bite], now) =>
    saveBite({ ...getDetails(bite), occurredAt: now.minus({ days: 28 }).toISO() }, samplePhoto),
  'a check': ([bite]) => answerCheck(bite.id, TODAY, { type: 'symptomAdded', symptom: 'fever' }),
  'a check from the list': (bites) => completeTodaysChecks(bites.map(({ id }) => id)),
  'an observation': ([bite]) =>
    saveObservation(
      bite.id,
      { id: createUuid(), date: TODAY, widthMillimetres: 20, note: '' },
      samplePhoto,
    ),
  'a delete of an observation': ([bite]) => deleteObservation(bite.id, bite.observations[0].id),
  'a removal of the photo': ([bite]) => saveBite(getDetails(bite), null),
  'an attachment': ([bite]) =>
    attachIdentifiedTick(bite.id, { photo: samplePhoto, genus: 'Ixodes', genusConfidence: 0.9 }),
  'a close': ([bite]) => setWatchClosed(bite.id, true),
  'a delete': ([bite]) => deleteBite(bite.id),
  'a delete of everything': () => deleteAllBites(),
};

/** Rejects each storage, file, permission and notification call whose index `shouldFail`. */
function injectFaults({ storage, photoStorage, permissions, reminders }, shouldFail) {
  const mocks = [storage, photoStorage, permissions, reminders]
    .flatMap(Object.values)
    .filter(jest.isMockFunction);
  const implementations = mocks.map((mock) => mock.getMockImplementation());
  let callCount = 0;
  mocks.forEach((mock, index) =>
    mock.mockImplementation(async (...values) => {
      if (shouldFail(callCount++)) throw new Error('Injected fault.');
      return implementations[index](...values);
    }),
  );
  return function removeFaults() {
    mocks.forEach((mock, index) => mock.mockImplementation(implementations[index]));
    return callCount;
  };
}

/** Stores two bites of one person. Each has a photo, and the first has an observation with another. */
async function prepareLog() {
  const { services, bites } = await createServicesWithBites([
    { daysAgo: 25, hasPhoto: true },
    { daysAgo: 27, hasPhoto: true },
  ]);
  const photoFileName = `${bites[0].id}_observation.jpg`;
  services.photoStorage.files.set(photoFileName, samplePhoto.base64);
  bites[0].observations.push(createSampleObservation(services.clock.getNow(), { photoFileName }));
  await writeBite(services.storage, bites[0]);
  return { services, bites };
}

async function runAndRelaunch(createThunk, shouldFail) {
  const { services, bites } = await prepareLog();
  const store = await launchStore(services);
  const removeFaults = injectFaults(services, shouldFail);
  const [{ status }] = await Promise.allSettled([
    store.dispatch(createThunk(bites, services.clock.getNow())),
  ]);
  await flushPromises();
  const callCount = removeFaults();
  return {
    services,
    callCount,
    status,
    initialBites: bites,
    shownBites: selectAllBites(store.getState()),
    relaunchedBites: selectAllBites((await launchStore(services)).getState()),
  };
}

describe.each([
  ['each call fails in turn', (faultIndex) => (index) => index === faultIndex],
  ['the app is terminated at each call in turn', (faultIndex) => (index) => index >= faultIndex],
])('when %s', (_description, createPredicate) => {
  describe.each(Object.entries(operations))('during %s', (_name, createThunk) => {
    const runs = [];
    beforeAll(async () => {
      const { callCount } = await runAndRelaunch(createThunk, () => false);
      expect(callCount).toBeGreaterThan(2);
      for (let faultIndex = 0; faultIndex < callCount; faultIndex++) {
        runs.push(await runAndRelaunch(createThunk, createPredicate(faultIndex)));
      }
    });

    test('a relaunch shows exactly what was shown as saved', () => {
      for (const { shownBites, relaunchedBites } of runs)
        expect(relaunchedBites).toEqual(shownBites);
    });

    test('a change that was not written is reported', () => {
      for (const { status, initialBites, relaunchedBites } of runs) {
        if (status === 'fulfilled') expect(relaunchedBites).not.toEqual(initialBites);
      }
      expect(runs.map(({ status }) => status)).toContain('rejected');
    });

    test('no photo is missing or orphaned', () => {
      for (const { services, relaunchedBites } of runs) {
        expect([...services.photoStorage.files.keys()].sort()).toEqual(
          relaunchedBites.flatMap(getPhotoFileNames).sort(),
        );
      }
    });

    test('no reminder is missing or orphaned', () => {
      for (const { services, relaunchedBites } of runs) {
        expect(services.reminders.getPending()).toMatchObject(
          planReminders(relaunchedBites, 19, services.clock.getNow()),
        );
      }
    });
  });
});
