import { screen } from '@testing-library/react-native';
import { prepareScenario as prepareExpiredTrial } from '../../../dev/scenarios/expired-trial';
import { createTestServices } from '../../createTestServices';
import { press, renderApp } from '../../renderApp';
import { openBite } from './openBite';

async function openSummary(fields) {
  const { services } = await openBite(fields);
  await press('Summary for the doctor');
  const getSharedContent = () => services.sharing.openShareSheet.mock.lastCall[0];
  return { services, getSharedContent };
}

async function chooseLanguage(languageName) {
  await press(/^Language of the summary/);
  await press(languageName, 'radio');
}

test('the genus is marked as an unverified suggestion', async () => {
  await openSummary({ genus: 'Ixodes', genusConfidence: 0.99 });

  expect(screen.getByText('unverified suggestion')).toBeOnTheScreen();
});

test('days without a check are shown as unanswered', async () => {
  await openSummary({ day: 10 });

  expect(screen.getByText('Days 1–10')).toBeOnTheScreen();
  expect(screen.getByText('Not answered')).toBeOnTheScreen();
});

test('another language changes the summary, and not the app', async () => {
  await openSummary();

  await chooseLanguage('Deutsch');

  expect(screen.getByRole('heading', { name: 'Beschwerden nach Datum' })).toBeOnTheScreen();
  expect(screen.getByText(/^5\. Mai 2027/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Share' })).toBeOnTheScreen();
});

test('the shared text is in the chosen language', async () => {
  const { getSharedContent } = await openSummary();
  await chooseLanguage('Deutsch');

  await press('Share');

  expect(getSharedContent().text).toContain('Beschwerden nach Datum\n5. Mai');
});

describe('with a photo', () => {
  const observations = [{ day: 2, hasPhoto: true }];

  test('sharing sends the photo', async () => {
    const { getSharedContent } = await openSummary({ observations });

    await press('Share with photos');

    expect(getSharedContent().photos).toMatchObject([{ fileName: '1_2027-05-06.jpg' }]);
  });

  test('the text can be shared without it', async () => {
    const { getSharedContent } = await openSummary({ observations });

    await press('Share text only');

    expect(getSharedContent().photos).toEqual([]);
  });
});

test('a failed share says so', async () => {
  const { services } = await openSummary();
  services.sharing.openShareSheet.mockRejectedValueOnce(new Error('No activity'));

  await press('Share');

  expect(screen.getByText(/could not be shared/)).toBeOnTheScreen();
});

test('sharing needs no premium', async () => {
  const services = await createTestServices({ scenario: prepareExpiredTrial });
  await renderApp(services);
  await press(/Right arm/);
  await press('Summary for the doctor');

  await press('Share');

  expect(services.sharing.openShareSheet).toHaveBeenCalledTimes(1);
});

test('temporary files of an interrupted share are removed at launch', async () => {
  const services = await createTestServices();

  await renderApp(services);

  expect(services.sharing.removeTemporaryFiles).toHaveBeenCalledTimes(1);
});

test.each(['👩‍👧 美亜 مريم', '<b>Mia</b> &amp; *_[a](b)', '{{x}} {{name}} $t(day) $&'])(
  'the name and the note "%s" stay plain text',
  async (userText) => {
    const note = `Note ${userText}`;
    const subject = { kind: 'person', name: userText };
    const { getSharedContent } = await openSummary({ subject, observations: [{ day: 2, note }] });

    await press('Share');

    expect(screen.getByRole('heading', { name: userText })).toBeOnTheScreen();
    expect(screen.getByText(note)).toBeOnTheScreen();
    expect(getSharedContent().text).toContain(`Who: ${userText}\n`);
    expect(getSharedContent().text).toContain(`\n${note}\n`);
  },
);
