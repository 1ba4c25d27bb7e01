import { screen } from '@testing-library/react-native';
import { DeviceEventEmitter, Linking } from 'react-native';

import {
  buildOdometer,
  buildOdometerReading,
  buildScheduleItem,
  buildTrip,
  buildVehicle,
} from '../../dev/builders';
import {
  advanceTime,
  bringToForeground,
  fillField,
  press,
  setSwitch,
  triggerEvent,
} from '../support/interactions';
import { renderApp } from '../support/renderApp';

const SYNC_DELAY_MS = 1_500;

const CIVIC = buildVehicle();
const IONIQ = buildVehicle({ id: 'vehicle-2', model: 'Ioniq 5', powertrain: 'bev' });
const WIPERS = buildScheduleItem({ date: '2026-02-10' });
const INSPECTION = buildScheduleItem({
  vehicleId: IONIQ.id,
  title: 'Inspection',
  date: '2026-03-20',
});
const INSPECTION_TARGET = { screen: 'scheduleItem', vehicleId: IONIQ.id, itemId: INSPECTION.id };

const HOUSEHOLD = {
  vehicles: [CIVIC, IONIQ],
  records: { scheduleItems: [WIPERS, INSPECTION] },
  isPro: true,
};

/** 40 miles a day, and a rotation that is due 800 miles from now. */
const FORECAST_RECORDS = {
  odometerReadings: [
    buildOdometerReading({ date: '2026-12-18', odometer: buildOdometer(51_200) }),
    buildOdometerReading({ date: '2026-11-18', odometer: buildOdometer(50_000) }),
  ],
  scheduleItems: [
    buildScheduleItem({
      title: 'Tire rotation',
      date: '2026-11-18',
      intervalDistance: buildOdometer(2_000),
      intervalMonths: null,
    }),
  ],
};

const listPendingDates = ({ notifier }) => notifier.pendingReminders.map(({ date }) => date);

async function openSettings(options = {}) {
  const app = await renderApp({ url: '/settings/reminders', ...HOUSEHOLD, ...options });
  await advanceTime(SYNC_DELAY_MS);
  return app;
}

function launchWithReminders(options = {}) {
  return openSettings({
    settings: { areRemindersEnabled: true },
    arrange: ({ notifier }) => (notifier.permission = 'granted'),
    ...options,
  });
}

describe('forecast', () => {
  it('shows on the schedule when an item should fall due', async () => {
    await renderApp({ url: '/schedule', records: FORECAST_RECORDS });
    expect(screen.getByText(/around Jan 7/)).toBeOnTheScreen();
  });

  it('shows no estimate from less than two weeks of readings', async () => {
    const [latestReading, firstReading] = FORECAST_RECORDS.odometerReadings;
    const odometerReadings = [latestReading, { ...firstReading, date: '2026-12-05' }];
    await renderApp({ url: '/schedule', records: { ...FORECAST_RECORDS, odometerReadings } });
    expect(screen.getByText('Tire rotation')).toBeOnTheScreen();
    expect(screen.queryByText(/around/)).toBeNull();
  });
});

describe('turning reminders on and off', () => {
  it('asks and schedules nothing until the user turns them on', async () => {
    const { services } = await openSettings();
    expect(services.notifier).toMatchObject({ permission: 'undetermined', pendingReminders: [] });
  });

  it('schedules the reminders of every vehicle', async () => {
    const { services } = await openSettings();
    await setSwitch('Remind me', true);
    expect(listPendingDates(services)).toEqual([
      '2027-02-03',
      '2027-02-11',
      '2027-03-13',
      '2027-03-21',
    ]);
  });

  it('lists what is coming up', async () => {
    await launchWithReminders();
    expect(screen.getByText('Wiper blades due in a week')).toBeOnTheScreen();
  });

  it('cancels every reminder when turned off', async () => {
    const { services } = await launchWithReminders();
    await setSwitch('Remind me', false);
    expect(services.notifier.pendingReminders).toEqual([]);
  });

  it('can be turned on from the schedule', async () => {
    const { services } = await openSettings({ url: '/schedule' });
    await press('Turn on reminders');
    expect(services.notifier.pendingReminders).toHaveLength(4);
  });

  it('prompts a business driver for the odometer on January 1', async () => {
    const { services } = await launchWithReminders({
      records: { ...HOUSEHOLD.records, trips: [buildTrip()] },
    });
    expect(services.notifier.pendingReminders[0]).toMatchObject({
      date: '2027-01-01',
      title: "Record today's odometer",
    });
  });
});

describe('denied permission', () => {
  async function denyPermission() {
    const app = await openSettings({
      arrange: ({ notifier }) => (notifier.promptAnswer = 'denied'),
    });
    await setSwitch('Remind me', true);
    return app;
  }

  it('links to the system settings', async () => {
    const openSystemSettings = jest.spyOn(Linking, 'openSettings').mockResolvedValue();
    await denyPermission();
    await press('Open settings');
    expect(openSystemSettings).toHaveBeenCalledTimes(1);
  });

  it('schedules the reminders once the user returns with permission', async () => {
    const { services } = await denyPermission();
    services.notifier.permission = 'granted';
    await bringToForeground();
    expect(services.notifier.pendingReminders).toHaveLength(4);
  });
});

describe('rebuilding', () => {
  async function saveOdometerReading() {
    const app = await launchWithReminders({
      url: '/',
      vehicles: [CIVIC],
      records: FORECAST_RECORDS,
    });
    await press(/^Update/);
    await fillField('Odometer', '51,500');
    await press('Save reading');
    return app;
  }

  it('moves the reminders after a new odometer reading', async () => {
    const { services } = await saveOdometerReading();
    await advanceTime(SYNC_DELAY_MS);
    expect(listPendingDates(services)).toEqual(['2026-12-21', '2026-12-29']);
  });

  it('does not wait for its delay when the app leaves the foreground', async () => {
    const { services } = await saveOdometerReading();
    await triggerEvent(() => DeviceEventEmitter.emit('AppState.change', 'background'));
    expect(listPendingDates(services)).toEqual(['2026-12-21', '2026-12-29']);
  });

  it('leaves an unchanged plan alone', async () => {
    const { services } = await launchWithReminders();
    const replaceReminders = jest.spyOn(services.notifier, 'replaceReminders');
    await bringToForeground();
    expect(replaceReminders).not.toHaveBeenCalled();
  });

  it('offers a retry after a scheduling failure', async () => {
    const { services } = await openSettings();
    services.notifier.shouldFailScheduling = true;
    await setSwitch('Remind me', true);
    services.notifier.shouldFailScheduling = false;
    await press('Try again');
    expect(services.notifier.pendingReminders).toHaveLength(4);
  });
});

describe('a tap', () => {
  async function tapReminder(target) {
    const app = await launchWithReminders({ url: '/' });
    await triggerEvent(() => app.services.notifier.tapReminder({ target }));
    return app;
  }

  it('opens the item', async () => {
    await tapReminder(INSPECTION_TARGET);
    expect(screen.getByRole('heading', { name: 'Inspection' })).toBeOnTheScreen();
  });

  it("makes the item's vehicle active", async () => {
    const app = await tapReminder(INSPECTION_TARGET);
    expect((await app.readStoredData()).settings.activeVehicleId).toBe(IONIQ.id);
  });

  it('opens the item from a cold start', async () => {
    await renderApp({
      ...HOUSEHOLD,
      arrange: ({ notifier }) => notifier.tapReminder({ target: INSPECTION_TARGET }),
    });
    expect(await screen.findByRole('heading', { name: 'Inspection' })).toBeOnTheScreen();
  });

  it('changes nothing when its vehicle has been deleted', async () => {
    const app = await tapReminder({ ...INSPECTION_TARGET, vehicleId: 'deleted' });
    expect((await app.readStoredData()).settings.activeVehicleId).toBe(CIVIC.id);
  });
});
