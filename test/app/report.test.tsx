import { fireEvent, screen } from '@testing-library/react-native';
import { POSITION_TIMEOUT_MS } from '../../src/data/device/requestPosition';
import {
  createMapServices,
  fireMapEvent,
  FREIBURG_CELL,
  getMapView,
  openMap,
  previewReport,
  sendReport,
  setOnline,
  settleRequests,
} from '../mapSteps';
import { advanceTimers, openTab, pickDateTime, press, relaunchApp, resumeApp } from '../renderApp';

const OLD_LYME = { latitude: 41.3159, longitude: -72.329 };
const OLD_LYME_CELL = { cellCentreLat: 41.315, cellCentreLon: -72.328089 };
const getSendButton = () => screen.getByRole('button', { name: 'Send report' });

async function queueReportOffline() {
  const services = await createMapServices();
  services.connectivity.setOnline(false);
  await openMap(services);
  await sendReport(services);
  await press('Done');
  return services;
}

describe('choosing the area', () => {
  test('opening the sheet asks for no location', async () => {
    const services = await createMapServices();
    await openMap(services);
    await press('Report a tick');
    expect(services.permissions.requestPermission).not.toHaveBeenCalled();
  });

  test('the preview lists the payload and sends nothing yet', async () => {
    const services = await createMapServices();
    await openMap(services);
    await previewReport('Ixodes');
    expect(screen.getByText('47.995°, 7.853°')).toBeOnTheScreen();
    expect(screen.getByText('14 May 2027')).toBeOnTheScreen();
    expect(services.server.listPostedBodies()).toEqual([]);
  });

  test('a tap on the preview moves the cell', async () => {
    const services = await createMapServices();
    await openMap(services);
    await previewReport();
    await fireMapEvent('mapPress', OLD_LYME);
    await press('Send report');
    expect(services.server.listPostedBodies()).toEqual([{ ...OLD_LYME_CELL, date: '2027-05-14' }]);
  });

  test('a screen reader action moves the cell', async () => {
    await openMap(await createMapServices());
    await previewReport();
    fireEvent(screen.getByLabelText('Map for choosing the area'), 'accessibilityAction', {
      nativeEvent: { actionName: 'north' },
    });
    expect(screen.getByText(/^48\.005°/)).toBeOnTheScreen();
  });

  test('a tap on a wide view zooms in without choosing a cell', async () => {
    await openMap(await createMapServices());
    await press('Report a tick');
    await press('Choose on the map');
    await fireMapEvent('mapPress', OLD_LYME);
    expect(getMapView().props.camera.center).toEqual([OLD_LYME.longitude, OLD_LYME.latitude]);
    expect(getSendButton()).toBeDisabled();
  });

  test('denied location leads to picking the cell on the map', async () => {
    const services = await createMapServices();
    services.permissions.statuses.location = 'denied';
    await openMap(services);
    await previewReport();
    expect(screen.getByText(/Location access is off/)).toBeOnTheScreen();
    await fireMapEvent('pan', { center: [OLD_LYME.longitude, OLD_LYME.latitude], zoom: 10 });
    await fireMapEvent('mapPress', OLD_LYME);
    await press('Send report');
    expect(services.server.listPostedBodies()).toEqual([{ ...OLD_LYME_CELL, date: '2027-05-14' }]);
  });

  test('a location request without a fix times out with a notice and sends nothing', async () => {
    const services = await createMapServices();
    services.location.getCoarsePosition.mockReturnValue(new Promise(() => {}));
    await openMap(services);
    await previewReport();
    await advanceTimers(POSITION_TIMEOUT_MS);
    expect(screen.getByText(/Your location could not be found/)).toBeOnTheScreen();
    expect(getSendButton()).toBeDisabled();
    expect(services.server.listPostedBodies()).toEqual([]);
  });

  test('a late fix is ignored once the user has chosen the map', async () => {
    const services = await createMapServices();
    let deliverFix;
    services.location.getCoarsePosition.mockReturnValue(
      new Promise((resolve) => (deliverFix = resolve)),
    );
    await openMap(services);
    await previewReport();
    await press('Choose on the map');
    deliverFix(OLD_LYME);
    await advanceTimers();
    expect(screen.getByText('Not chosen yet')).toBeOnTheScreen();
  });
});

describe('sending', () => {
  test.each([
    { timeZone: 'Asia/Tokyo', now: '2027-05-15T07:00', day: 15 },
    { timeZone: 'America/Los_Angeles', now: '2027-05-15T20:00', day: 1 },
  ])('the server accepts May $day at $now in $timeZone', async ({ day, ...options }) => {
    const services = await createMapServices(options);
    await openMap(services);
    await press('Report a tick');
    await press('Another day', 'radio');
    await pickDateTime({ day });
    await press('Use my location');
    await press('Send report');
    await settleRequests(services);
    expect(await services.server.listStoredReports()).toHaveLength(1);
  });

  test('five taps on Send make one report and use one daily slot', async () => {
    const services = await createMapServices();
    await openMap(services);
    await previewReport();
    const sendButton = getSendButton();
    for (let tapCount = 0; tapCount < 5; tapCount++) fireEvent.press(sendButton);
    await advanceTimers();
    await settleRequests(services);
    expect(services.server.listPostedBodies()).toHaveLength(1);
    expect(JSON.parse(services.storage.values.get('reportQueue')).dailyCount.count).toBe(1);
  });

  test('the sixth report of a day is refused before the form', async () => {
    const services = await createMapServices();
    await openMap(services);
    for (let reportCount = 0; reportCount < 5; reportCount++) {
      await sendReport(services);
      await press('Done');
    }
    await press('Report a tick');
    expect(screen.getByText('That is all for today')).toBeOnTheScreen();
  });

  test('a failed write shows an error and keeps the draft', async () => {
    const services = await createMapServices();
    await openMap(services);
    services.storage.setItem.mockRejectedValue(new Error('disk full'));
    await sendReport(services);
    expect(screen.getByText(/could not be saved/)).toBeOnTheScreen();
    expect(getSendButton()).toBeEnabled();
  });

  test('a sent report appears on the map', async () => {
    const services = await createMapServices();
    await openMap(services);
    await sendReport(services);
    await press('Done');
    expect(screen.getByText('1 report')).toBeOnTheScreen();
  });
});

describe('the queue', () => {
  test('a queued report survives an offline relaunch and is sent on reconnect', async () => {
    const services = await queueReportOffline();
    await relaunchApp(services);
    await openTab('Map');
    expect(screen.getByText('1 report waiting to be sent')).toBeOnTheScreen();
    await setOnline(services, true);
    expect(services.server.listPostedBodies()).toEqual([{ ...FREIBURG_CELL, date: '2027-05-14' }]);
    expect(screen.queryAllByText(/waiting to be sent/)).toHaveLength(0);
  });

  test('a deleted report is never sent', async () => {
    const services = await queueReportOffline();
    await press('1 report waiting to be sent');
    await press('Delete the report dated 14 May');
    await setOnline(services, true);
    expect(services.server.listPostedBodies()).toEqual([]);
  });

  test('the user is told of an expired report until they close the notice', async () => {
    const services = await queueReportOffline();
    services.clock.advanceTime({ days: 15 });
    await resumeApp();
    expect(screen.getByText(/dated 14 May waited too long/)).toBeOnTheScreen();
    await press('Close');
    expect(screen.queryAllByText('A report was not sent')).toHaveLength(0);
  });

  test('the user is told of a rejected report', async () => {
    const services = await createMapServices();
    await openMap(services);
    services.server.fetch.mockResolvedValueOnce(new Response(null, { status: 422 }));
    await sendReport(services);
    await press('Done');
    expect(screen.getByText(/dated 14 May was not accepted/)).toBeOnTheScreen();
  });
});
