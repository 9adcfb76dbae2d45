import { fireEvent, screen } from '@testing-library/react-native';
import { advanceTimers, openTab, pickDateTime, press, relaunchApp } from '../../renderApp';
import { openBite } from './openBite';

const QUESTION = 'Is the redness expanding?';

const typeWidth = (text) => fireEvent.changeText(screen.getByLabelText('Width of the mark'), text);
const typeNote = (text) => fireEvent.changeText(screen.getByLabelText('Note'), text);

async function openNewEntry(fields) {
  const app = await openBite(fields);
  await press('Add a photo or note');
  return app;
}

async function openTimeline(fields) {
  const app = await openBite(fields);
  await press('Is it spreading?');
  return app;
}

describe('a new entry', () => {
  test('stores its photo, its width with a decimal comma, and its note', async () => {
    const { services, getStoredBite } = await openNewEntry();

    await press('Take photo');
    typeWidth('4,5');
    typeNote('Warm');
    await press('Save');

    const [photoFileName] = services.photoStorage.files.keys();
    expect(getStoredBite().observations).toMatchObject([
      { date: '2027-05-14', widthMillimetres: 45, note: 'Warm', photoFileName },
    ]);
  });

  test('for an earlier day is listed in date order', async () => {
    await openNewEntry({ observations: [{ day: 8, note: 'Later' }] });

    await press(/^Date/);
    await pickDateTime({ day: 7 });
    typeNote('Earlier');
    await press('Save');

    const headings = screen.getAllByText(/· Day \d+$/).map(({ props }) => props.children);
    expect(headings).toEqual(['7 May · Day 3', '12 May · Day 8']);
  });

  test('is accepted after day 30', async () => {
    await openNewEntry({ day: 45 });

    typeNote('Sore knee');
    await press('Save');

    expect(screen.getByRole('button', { name: '14 May · Day 45, Sore knee' })).toBeOnTheScreen();
  });

  test('uses inches on a phone that is not metric', async () => {
    const { services, getStoredBite } = await openBite();
    services.device.preferences.usesMetricSystem = false;
    await relaunchApp(services);
    await openTab('Bites');
    await press(/Right arm/);
    await press('Add a photo or note');

    typeWidth('2');
    await press('Save');

    expect(getStoredBite().observations[0].widthMillimetres).toBe(50.8);
  });

  test('keeps the unit that was chosen last', async () => {
    await openNewEntry();
    await press('Inches', 'radio');
    typeWidth('1.25');
    await press('Save');

    await press('Add a photo or note');

    expect(screen.getByRole('radio', { name: 'Inches' })).toBeChecked();
  });

  test.each([
    ['about 4', 'Enter only a number, such as 2.5.'],
    ['250', 'Enter a width between 0.1 cm and 100 cm.'],
    ['', 'Add a photo, a width or a note first.'],
  ])('with the width "%s" is refused, and keeps its text', async (text, message) => {
    const { getStoredBite } = await openNewEntry();

    typeWidth(text);
    await press('Save');

    expect(screen.getByText(message)).toBeOnTheScreen();
    expect(screen.getByLabelText('Width of the mark')).toHaveDisplayValue(text);
    expect(getStoredBite().observations).toEqual([]);
  });

  test('that fails to save keeps the form and leaves no photo file', async () => {
    const { services } = await openNewEntry();
    await press('Take photo');
    typeNote('Warm');
    services.storage.setItem.mockRejectedValueOnce(new Error('Disk full'));

    await press('Save');

    expect(screen.getByText(/could not be saved/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Note')).toHaveDisplayValue('Warm');
    expect(services.photoStorage.files.size).toBe(0);
  });

  test('is discarded only after a question, and leaves no photo file', async () => {
    const { services } = await openNewEntry();
    await press('Take photo');

    await press('Back');
    await press('Discard');

    expect(screen.getByText('Day 10 of 30')).toBeOnTheScreen();
    expect(services.photoStorage.files.size).toBe(0);
  });
});

describe('an existing entry', () => {
  const observations = [{ day: 2, widthMillimetres: 31.75, hasPhoto: true }];

  test('keeps its exact width and its photo when only the note changes', async () => {
    const { getStoredBite } = await openTimeline({ observations });
    const [original] = getStoredBite().observations;

    await press(/Day 2, 3.2 cm/);
    typeNote('Itchy');
    await press('Save');

    expect(getStoredBite().observations).toEqual([{ ...original, note: 'Itchy' }]);
  });

  test('converts its width when the unit changes', async () => {
    await openTimeline({ observations });

    await press(/Day 2, 3.2 cm/);
    await press('Inches', 'radio');

    expect(screen.getByLabelText('Width of the mark')).toHaveDisplayValue('1.25');
  });

  test('is deleted with its photo', async () => {
    const { services } = await openTimeline({ observations });

    await press(/Day 2, 3.2 cm/);
    await press('Delete this entry');
    await press('Delete');
    await advanceTimers();

    expect(screen.getByText('See how the skin changes')).toBeOnTheScreen();
    expect(services.photoStorage.files.size).toBe(0);
  });
});

describe('with three photos', () => {
  const observations = [2, 5, 9].map((day) => ({ day, hasPhoto: true }));
  const getComparedDays = () =>
    screen.getAllByTestId('comparison-pane').map(({ props }) => {
      const label = props.accessibilityLabel ?? props['aria-label'];
      return Number(/Day (\d+)/.exec(label)[1]);
    });

  test('the first and the latest are side by side', async () => {
    await openTimeline({ observations });

    expect(getComparedDays()).toEqual([2, 9]);
  });

  test('either side can show another photo', async () => {
    await openTimeline({ observations });

    await press(/Day 2. Choose another photo/);
    await press(/Day 5/, 'radio');

    expect(getComparedDays()).toEqual([5, 9]);
  });

  test('deleting the bite removes every photo', async () => {
    const { services } = await openBite({ observations });
    await press('Edit');
    await press('Take photo');
    await press('Save');
    expect(services.photoStorage.files.size).toBe(4);

    await press('Delete bite');
    await press('Delete');

    expect(services.photoStorage.files.size).toBe(0);
  });
});

describe('a growing width', () => {
  async function measureGrowth(fields) {
    const observations = [{ day: 2, widthMillimetres: 20 }];
    const app = await openNewEntry({ observations, ...fields });
    typeWidth('6');
    await press('Save');
    return app;
  }

  test('prompts the question, with both widths', async () => {
    await measureGrowth();

    expect(screen.getByText(QUESTION)).toBeOnTheScreen();
    expect(screen.getByText(/from 2 cm \(6 May\) to 6 cm \(14 May\)/)).toBeOnTheScreen();
  });

  test('"yes" records expanding redness and says to contact a doctor', async () => {
    const { getStoredBite } = await measureGrowth();

    await press('Yes, it is expanding');

    expect(getStoredBite().checks).toMatchObject([
      { date: '2027-05-14', symptoms: ['expandingRedness'] },
    ]);
    expect(screen.getByText('Contact a doctor today')).toBeOnTheScreen();
  });

  test('"no" ends the question without answering the day’s check', async () => {
    const { getStoredBite } = await measureGrowth();

    await press('No');

    expect(screen.queryByText(QUESTION)).not.toBeOnTheScreen();
    expect(getStoredBite().checks).toEqual([]);
  });

  test('asks again when a dismissed width is corrected', async () => {
    await measureGrowth();
    await press('No');

    await press(/Day 10, 6 cm/);
    typeWidth('9');
    await press('Save');

    expect(screen.getByText(QUESTION)).toBeOnTheScreen();
  });

  test('after day 30 says to contact a doctor', async () => {
    await measureGrowth({ day: 45 });

    expect(screen.getByText('Contact a doctor today')).toBeOnTheScreen();
  });

  test('on a pet says to contact a vet, without a doctor’s number', async () => {
    await measureGrowth({ subject: { kind: 'pet', name: 'Bruno' } });

    expect(screen.getByText('Contact a vet today')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: /^Call/ })).not.toBeOnTheScreen();
  });
});

test('the rash guide draws the reaction and both rash patterns on three skin tones', async () => {
  await openBite();

  await press('Reaction or rash?');

  expect(screen.getAllByRole('img', { name: /light, medium and dark skin/ })).toHaveLength(3);
});
