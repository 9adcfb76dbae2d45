import { screen } from '@testing-library/react-native';
import { createTestServices } from '../../createTestServices';
import { advanceTimers, openTab, press, renderApp, resumeApp } from '../../renderApp';
import { openBite } from './openBite';

const PROPHYLAXIS_TITLE = 'Call a doctor about this bite';

async function logBite({ isPet = false, ...options } = {}) {
  await renderApp(await createTestServices(options));
  await openTab('Bites');
  await press('Add bite');
  if (isPet) await press('Pet', 'radio');
  await press('Choose from a list');
  await press('Neck', 'radio');
  await press('Save');
}

describe('after saving a bite', () => {
  test('the advice is that of the bite’s country', async () => {
    await logBite({ timeZone: 'Asia/Tokyo' });

    expect(screen.getByRole('heading', { name: 'Saved' })).toBeOnTheScreen();
    expect(screen.getByText(/can be SFTS/)).toBeOnTheScreen();
  });

  test('a bite in the US shows the deadline for a preventive antibiotic', async () => {
    await logBite({ timeZone: 'America/New_York' });

    expect(screen.getByText(PROPHYLAXIS_TITLE)).toBeOnTheScreen();
    expect(screen.getByText(/Mon,? 17 May.*10:00/)).toBeOnTheScreen();
  });

  test('a bite in the UK does not prompt a call', async () => {
    await logBite();

    expect(screen.queryByText(PROPHYLAXIS_TITLE)).not.toBeOnTheScreen();
  });

  test('a pet gets the permethrin warning', async () => {
    await logBite({ isPet: true });

    expect(screen.getByText(/permethrin/)).toBeOnTheScreen();
  });

  test('a pet is sent to a vet, and never to a doctor or a doctor’s number', async () => {
    await logBite({ isPet: true, timeZone: 'America/Toronto' });

    expect(screen.getByText(/Ask your vet/)).toBeOnTheScreen();
    expect(screen.queryByText(/doctor|^Call \d/)).not.toBeOnTheScreen();
  });

  test('"Done" opens the watch', async () => {
    await logBite();

    await press('Done');

    expect(screen.getByText('Day 1 of 30')).toBeOnTheScreen();
  });

  test('"Add another bite" opens the editor for the same subject', async () => {
    await logBite({ isPet: true });

    await press('Add another bite');

    expect(screen.getByRole('radio', { name: 'Pet' })).toBeChecked();
  });
});

describe('back home in the UK after a bite in the US', () => {
  const biteInUs = { country: 'US', day: 2 };

  test('the disease hints are those of the US', async () => {
    await openBite(biteInUs);

    await press('What to do today');

    expect(screen.getByRole('button', { name: /^Rocky Mountain/ })).toBeOnTheScreen();
  });

  test('the prompt dials the UK’s number', async () => {
    const { services } = await openBite(biteInUs);

    await press('Call 111');

    expect(services.links.openUrl).toHaveBeenCalledWith('tel:111');
  });

  test('the prompt is gone when the app resumes after the deadline', async () => {
    const { services } = await openBite({ ...biteInUs, day: 4 });
    expect(screen.getByText(PROPHYLAXIS_TITLE)).toBeOnTheScreen();

    services.clock.advanceTime({ minutes: 1 });
    await resumeApp();

    expect(screen.queryByText(PROPHYLAXIS_TITLE)).not.toBeOnTheScreen();
  });

  test('the prompt disappears when the deadline passes on screen', async () => {
    const { services } = await openBite({ ...biteInUs, day: 4 });
    expect(screen.getByText(PROPHYLAXIS_TITLE)).toBeOnTheScreen();

    services.clock.advanceTime({ seconds: 2 });
    await advanceTimers(2000);

    expect(screen.queryByText(PROPHYLAXIS_TITLE)).not.toBeOnTheScreen();
  });
});
