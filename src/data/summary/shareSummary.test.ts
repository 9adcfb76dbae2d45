import fc from 'fast-check';
import { DateTime } from 'luxon';
import {
  createSampleBite,
  createSampleCheck,
  createSampleChecks,
} from '../../../dev/samples/sampleBites';
import { createSampleObservation } from '../../../dev/samples/sampleObservations';
import { createI18n, initializeI18n } from '../content/i18n/createI18n';
import { shareSummary } from './shareSummary';

const occurredAt = DateTime.fromISO('2027-05-03T16:30', { zone: 'Europe/Berlin' });
const getDay = (day) => occurredAt.plus({ days: day - 1 });
const i18n = createI18n();

const withPhotos = {
  photoFileName: 'tick.jpg',
  observations: [createSampleObservation(getDay(9), { photoFileName: 'mark.png' })],
};

beforeAll(() => initializeI18n(i18n, 'en-GB'));

async function getSharedContent(
  fields,
  { storedPhotos = ['tick.jpg', 'mark.png'], ...options } = {},
) {
  const services = {
    sharing: { openShareSheet: jest.fn() },
    photoStorage: {
      listPhotos: async () => storedPhotos,
      getPhotoUri: (name) => `file:///${name}`,
    },
  };
  await shareSummary(services, createSampleBite(occurredAt, fields), {
    i18n,
    locale: 'en-GB',
    uses24HourClock: true,
    widthUnit: 'centimetres',
    today: '2027-05-14',
    includesPhotos: true,
    ...options,
  });
  return services.sharing.openShareSheet.mock.calls[0][0];
}

test('the text holds everything that a doctor asks', async () => {
  const { text } = await getSharedContent({
    subject: { kind: 'person', name: 'Mia' },
    removedAt: occurredAt.plus({ hours: 2 }).toISO(),
    attachmentTime: 'oneToTwoDays',
    genus: 'Ixodes',
    notes: 'Found at bath time.',
    checks: [...createSampleChecks(occurredAt, 6), createSampleCheck(getDay(12), ['fever'])],
    observations: [
      createSampleObservation(getDay(9), { widthMillimetres: 45, photoFileName: 'mark.png' }),
    ],
  });

  expect(text).toBe(`Tick bite

Who: Mia
When: 3 May 2027 at 16:30
Tick removed: 3 May 2027 at 18:30
Body area: Right arm
Country: Germany
Time attached: 1–2 days (rough estimate)
Tick genus: Ixodes (unverified suggestion)
Width of the mark: 4.5 cm (11 May)

Fever: First noted 14 May (day 12)

Symptoms by date
3 May – 8 May (Days 1–6): No symptoms noted
9 May – 13 May (Days 7–11): Not answered
14 May (Day 12): Fever

Photos and notes

3 May · Day 1
Found at bath time.

11 May · Day 9
Width of the mark: 4.5 cm
Photo 1

Self-recorded in the Bracken app, as of 14 May 2027. Day 1 is the day of the bite. This is not a diagnosis.`);
});

test('a pet is marked as a pet, also when it has a name', async () => {
  const { subject } = await getSharedContent({ subject: { kind: 'pet', name: 'Bruno' } });

  expect(subject).toBe('Tick bite on a pet');
});

test('the three latest widths stand with the main facts', async () => {
  const observations = [10, 15, 35, 60].map((widthMillimetres, index) =>
    createSampleObservation(getDay(index + 1), { widthMillimetres }),
  );

  const { text } = await getSharedContent({ observations });

  expect(text).toContain('Width of the mark: 1.5 → 3.5 → 6 cm (4 May → 5 May → 6 May)');
});

test('a user of inches shares centimetres too', async () => {
  const observations = [createSampleObservation(getDay(2), { widthMillimetres: 50.8 })];

  const { text } = await getSharedContent({ observations }, { widthUnit: 'inches' });

  expect(text).toContain('5.1 cm (2 in)');
});

test('photos are numbered and dated in the order of the text', async () => {
  const { photos } = await getSharedContent(withPhotos);

  expect(photos).toEqual([
    { uri: 'file:///tick.jpg', fileName: '1_2027-05-03.jpg' },
    { uri: 'file:///mark.png', fileName: '2_2027-05-11.png' },
  ]);
});

test('a text-only share neither sends nor names a photo', async () => {
  const { photos, text } = await getSharedContent(withPhotos, { includesPhotos: false });

  expect(photos).toEqual([]);
  expect(text).not.toContain('Photo');
});

test('a missing photo file does not stop the other photos', async () => {
  const { photos } = await getSharedContent(withPhotos, { storedPhotos: ['mark.png'] });

  expect(photos).toEqual([{ uri: 'file:///mark.png', fileName: '1_2027-05-11.png' }]);
});

test('any name and note is shared exactly as it was typed', async () => {
  const fragments = ['{{label}}', '{{x}}', '$t(day)', '$&', '<b>', '&amp;', '👩‍👧', 'مريم', '美亜'];
  const userText = fc
    .array(fc.oneof(fc.constantFrom(...fragments), fc.string({ unit: 'grapheme', minLength: 1 })), {
      minLength: 1,
    })
    .map((parts) => parts.join(''));

  await fc.assert(
    fc.asyncProperty(userText, userText, async (name, notes) => {
      const { text } = await getSharedContent({ subject: { kind: 'person', name }, notes });

      expect(text).toContain(`\nWho: ${name}\n`);
      expect(text).toContain(`\n${notes}\n`);
    }),
    { seed: 6 },
  );
});
