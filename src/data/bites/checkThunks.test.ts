import { createSampleBite } from '../../../dev/samples/sampleBites';
import { createServicesWithBites, getDetails, getStoredBite } from '../../../test/biteLog';
import { launchStore } from '../../../test/launchStore';
import { getBiteKey } from './biteRecords';
import { saveBite } from './biteThunks';
import { answerCheck, completeTodaysChecks } from './checkThunks';

const TODAY = '2027-05-14';
const mia = { kind: 'person', name: 'Mia' };
const noSymptoms = { type: 'noSymptoms' };
const addSymptom = (symptom) => ({ type: 'symptomAdded', symptom });
const removeSymptom = (symptom) => ({ type: 'symptomRemoved', symptom });

async function launchWithBites(descriptions) {
  const { services, bites } = await createServicesWithBites(descriptions);
  const { dispatch } = await launchStore(services);
  return {
    services,
    bites,
    dispatch,
    answer: (bite, answer, date = TODAY) => dispatch(answerCheck(bite.id, date, answer)),
    getChecks: (bite) => getStoredBite(services, bite.id).checks,
  };
}

test('a later answer replaces the day’s check', async () => {
  const { bites, answer, getChecks } = await launchWithBites([{}]);

  await answer(bites[0], addSymptom('fever'));
  await answer(bites[0], noSymptoms);

  expect(getChecks(bites[0])).toMatchObject([{ date: TODAY, symptoms: [] }]);
});

test('symptoms tapped during a write are all kept', async () => {
  const { bites, answer, getChecks } = await launchWithBites([{}]);

  await Promise.all([answer(bites[0], addSymptom('fever')), answer(bites[0], addSymptom('rash'))]);

  expect(getChecks(bites[0])).toMatchObject([{ symptoms: ['rash', 'fever'] }]);
});

test('removing the last symptom leaves the day unanswered on every bite', async () => {
  const { bites, answer, getChecks } = await launchWithBites([{}, {}]);

  await answer(bites[0], addSymptom('fever'));
  await answer(bites[0], removeSymptom('fever'));

  expect(bites.map(getChecks)).toEqual([[], []]);
});

test('a general symptom is written only to the same person’s running watches', async () => {
  const { services, bites, answer } = await launchWithBites([
    {},
    {},
    { isClosed: true },
    { daysAgo: 40 },
    { subject: mia },
  ]);
  services.storage.setItem.mockClear();

  await answer(bites[0], addSymptom('fever'));

  const writtenKeys = services.storage.setItem.mock.calls.map(([key]) => key);
  expect(writtenKeys).toEqual([getBiteKey(bites[1].id), getBiteKey(bites[0].id)]);
});

test.each([
  ['rash', mia],
  ['expandingRedness', mia],
  ['biteSwelling', { kind: 'pet', name: 'Bruno' }],
])('the skin sign %s is written to its own bite only', async (symptom, subject) => {
  const { bites, answer, getChecks } = await launchWithBites([{ subject }, { subject }]);

  await answer(bites[0], addSymptom(symptom));

  expect(bites.map(getChecks)).toMatchObject([[{ symptoms: [symptom] }], []]);
});

test('a general symptom is not written to a bite that had not yet happened', async () => {
  const { bites, answer, getChecks } = await launchWithBites([{}, { daysAgo: 0 }]);

  await answer(bites[0], addSymptom('fever'), '2027-05-12');

  expect(getChecks(bites[1])).toEqual([]);
});

test('a skin sign stays with its bite', async () => {
  const { bites, answer, getChecks } = await launchWithBites([{}, {}]);

  await answer(bites[0], addSymptom('rash'));

  expect(getChecks(bites[1])).toEqual([]);
});

test('"no symptoms" on one bite keeps the skin signs of another', async () => {
  const { bites, answer, getChecks } = await launchWithBites([{}, {}]);
  await answer(bites[1], addSymptom('rash'));

  await answer(bites[0], noSymptoms);

  expect(getChecks(bites[1])).toMatchObject([{ symptoms: ['rash'] }]);
});

test('the list’s one-tap answer removes no symptom', async () => {
  const { bites, dispatch, answer, getChecks } = await launchWithBites([{}, {}]);
  await answer(bites[0], addSymptom('fever'));

  await dispatch(completeTodaysChecks([bites[1].id]));

  expect(getChecks(bites[1])).toMatchObject([{ symptoms: ['fever'], isSkinChecked: true }]);
});

test('names that differ only in case are one person', async () => {
  const { bites, answer, getChecks } = await launchWithBites([
    { subject: mia },
    { subject: { kind: 'person', name: 'MIA' } },
  ]);

  await answer(bites[0], addSymptom('fever'));

  expect(getChecks(bites[1])).toMatchObject([{ symptoms: ['fever'] }]);
});

test('unnamed people who were bitten at different times share nothing', async () => {
  const subject = { kind: 'person', name: '' };
  const { bites, answer, getChecks } = await launchWithBites([
    { subject },
    { subject, daysAgo: 5 },
  ]);

  await answer(bites[0], addSymptom('fever'));

  expect(getChecks(bites[1])).toEqual([]);
});

test('a new bite starts with the general answer of the day', async () => {
  const { services, bites, dispatch, answer, getChecks } = await launchWithBites([{}]);
  await answer(bites[0], addSymptom('fever'));
  await answer(bites[0], addSymptom('rash'));
  const newBite = createSampleBite(services.clock.getNow());

  await dispatch(saveBite(getDetails(newBite)));

  expect(getChecks(newBite)).toMatchObject([{ symptoms: ['fever'], isSkinChecked: false }]);
});

test('a bite that is moved to another person drops the first person’s shared answers', async () => {
  const { bites, dispatch, answer, getChecks } = await launchWithBites([{}, {}]);
  await answer(bites[0], addSymptom('fever'));

  await dispatch(saveBite({ ...getDetails(bites[1]), subject: mia }));

  expect(getChecks(bites[1])).toEqual([]);
});
