import { fireEvent, screen, within } from '@testing-library/react-native';
import { prepareScenario as prepareFamily } from '../../dev/scenarios/family';
import { capture, createIdentifyServices, fixModelScores, openIdentifyTab } from '../identifyTab';
import { press } from '../renderApp';

const CONFIDENT = {
  Ixodes: 0.875,
  Dermacentor: 0.0625,
  Haemaphysalis: 0.03125,
  not_a_tick: 0.03125,
};
const DOUBTFUL = { Ixodes: 0.625, Dermacentor: 0.375 };
const UNCERTAIN = { Ixodes: 0.45, Dermacentor: 0.35, Haemaphysalis: 0.2 };
const NOT_A_TICK = { not_a_tick: 1 };

async function showResult(scores, options) {
  const services = await createIdentifyServices(options);
  fixModelScores(services, scores);
  await openIdentifyTab(services);
  await capture();
  return services;
}

function findStoredBite({ storage }, subjectName) {
  return [...storage.values.values()]
    .map((value) => JSON.parse(value))
    .find((record) => record.subject?.name === subjectName);
}

describe('result', () => {
  test('lists the top three genera with percentages', async () => {
    await showResult(CONFIDENT);

    expect(screen.getAllByLabelText(/%$/).map((row) => row.props['aria-label'])).toEqual([
      'Ixodes, 87%',
      'Dermacentor, 6%',
      'Haemaphysalis, 3%',
    ]);
  });

  test.each([
    [CONFIDENT, 0],
    [DOUBTFUL, 1],
  ])('warns of low confidence for %j: %i', async (scores, expectedCount) => {
    await showResult(scores);

    expect(screen.queryAllByText(/^Low confidence/)).toHaveLength(expectedCount);
  });

  test('is uncertain below 0.5', async () => {
    await showResult(UNCERTAIN);

    expect(screen.getByText('Uncertain — compare with the guide')).toBeOnTheScreen();
  });

  test.each([CONFIDENT, UNCERTAIN, NOT_A_TICK])(
    'says that it may be wrong and to keep watching for %j',
    async (scores) => {
      await showResult(scores);

      expect(screen.getByText(/may be wrong.*watch for symptoms whatever/)).toBeOnTheScreen();
    },
  );

  test('keeps a genus from outside the region, and says that it was ranked lower', async () => {
    await showResult({ Amblyomma: 0.9, Ixodes: 0.1 });

    expect(screen.getByLabelText('Amblyomma, 69%')).toBeOnTheScreen();
    expect(screen.getByText(/^Ranked lower.*Amblyomma/)).toBeOnTheScreen();
  });

  test('leads back to the camera', async () => {
    await showResult(CONFIDENT);

    await press('Try another photo');

    expect(screen.getByRole('button', { name: 'Identify the tick' })).toBeEnabled();
  });
});

describe('attaching to a logged bite', () => {
  async function attachToMia(scores, prepareServices) {
    const services = await showResult(scores, { scenario: prepareFamily });
    prepareServices?.(services);
    await press('Attach to bite');
    await press(/^Mia/);
    return services;
  }

  test('stores the still and the genus', async () => {
    const services = await attachToMia({ Dermacentor: 0.75, Ixodes: 0.25 });

    const bite = findStoredBite(services, 'Mia');
    expect(bite).toMatchObject({ genus: 'Dermacentor', genusConfidence: 0.75 });
    expect([...services.photoStorage.files.keys()]).toEqual([bite.photoFileName]);
  });

  test('says beforehand which genus it replaces', async () => {
    await showResult({ Dermacentor: 1 }, { scenario: prepareFamily });

    await press('Attach to bite');

    expect(screen.getByRole('button', { name: /^Mia.*Replaces Ixodes$/s })).toBeOnTheScreen();
  });

  test('keeps the bite’s genus when the result is uncertain', async () => {
    const services = await attachToMia(UNCERTAIN);

    expect(findStoredBite(services, 'Mia')).toMatchObject({
      genus: 'Ixodes',
      genusConfidence: 0.81,
      photoFileName: expect.any(String),
    });
  });

  test('shows a failed write and changes nothing', async () => {
    const services = await attachToMia({ Dermacentor: 1 }, ({ photoStorage }) =>
      photoStorage.writePhoto.mockRejectedValueOnce(new Error('Disk full')),
    );

    expect(screen.getByText(/could not be saved/)).toBeOnTheScreen();
    expect(findStoredBite(services, 'Mia')).toMatchObject({ genus: 'Ixodes', photoFileName: null });
  });
});

describe('attaching to a new bite', () => {
  async function openEditor() {
    const services = await showResult(CONFIDENT);
    await press('Attach to bite');
    await press('Choose from a list');
    await press('Neck', 'radio');
    return services;
  }

  test('writes no file before the bite is saved', async () => {
    const { photoStorage } = await openEditor();

    expect(photoStorage.writePhoto).not.toHaveBeenCalled();
  });

  test('saves the still and the genus with the bite', async () => {
    const services = await openEditor();

    await press('Save');

    const bite = findStoredBite(services, '');
    expect(bite).toMatchObject({ genus: 'Ixodes', genusConfidence: 0.87 });
    expect([...services.photoStorage.files.keys()]).toEqual([bite.photoFileName]);
  });

  test('lets the user clear the genus', async () => {
    const services = await openEditor();

    const genusChoices = within(screen.getByLabelText('Which tick was it?'));
    fireEvent.press(genusChoices.getByRole('radio', { name: 'Not sure' }));
    await press('Save');

    expect(findStoredBite(services, '')).toMatchObject({ genus: null, genusConfidence: null });
  });
});

describe('key', () => {
  async function answerKey(answers) {
    const services = await createIdentifyServices();
    fixModelScores(services, CONFIDENT);
    services.permissions.statuses.camera = 'denied';
    await openIdentifyTab(services);
    await press('Compare with the guide');
    for (const answer of answers) await press(answer);
  }

  test('narrows the genera without the camera', async () => {
    await answerKey(['One plain colour', 'Long and narrow']);

    expect(screen.getByLabelText('Still possible: Ixodes, Hyalomma')).toBeOnTheScreen();
  });

  test('ends with the field marks of what remains', async () => {
    await answerKey(['One plain colour', 'Long and narrow', 'No bands', 'Can’t tell']);

    expect(screen.getByRole('heading', { name: 'Ixodes' })).toBeOnTheScreen();
    expect(screen.getByText('Smooth, without folds')).toBeOnTheScreen();
  });

  test('undoes an answer', async () => {
    await answerKey(['Marbled or patterned', 'Short and blunt', 'Previous question']);

    expect(screen.getByLabelText('Still possible: Dermacentor, Amblyomma')).toBeOnTheScreen();
  });

  test('attaches the photo with the genus that it found', async () => {
    const services = await showResult(UNCERTAIN, { scenario: prepareFamily });
    await press('Compare with the guide');
    for (const answer of ['Marbled or patterned', 'Short and blunt', 'Can’t tell', 'Can’t tell'])
      await press(answer);

    await press('Attach to bite');
    await press(/^Mia/);

    expect(findStoredBite(services, 'Mia')).toMatchObject({
      genus: 'Dermacentor',
      genusConfidence: null,
      photoFileName: expect.any(String),
    });
  });

  test('shows the photo of the result that opened it', async () => {
    await showResult(UNCERTAIN);

    await press('Compare with the guide');

    expect(screen.getByRole('button', { name: 'Enlarge your photo' })).toBeOnTheScreen();
  });
});
