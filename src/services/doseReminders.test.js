import { onlineManager } from '@tanstack/react-query';
import { createTestServices } from '../../test/createTestServices';
import {
  buildMedication,
  buildSchedule,
} from '../../test/fakes/api/medications';
import { abort } from '../../test/fakes/createFakeApi';
import { selectUnsentDoseRecords } from '../store/doseRecordsSlice';
import * as dates from '../utils/dates';
import { listDoses } from '../utils/doses';
import {
  MEDICATIONS_KEY,
  planDoseReminders,
  refreshDoseReminders,
  scheduleDoseReminders,
} from './doseReminders';

const NEW_YORK = 'America/New_York';
const TODAY = '2027-03-01';
const DOSE_PATH = `/medications/${buildMedication().id}/dose-record`;

const planInstants = (medication, timeZone, now) =>
  planDoseReminders(
    { medications: [medication], records: [] },
    timeZone,
    Date.parse(now),
  ).reminders.map(({ at }) => at.toISOString().slice(0, 16));

describe('planDoseReminders', () => {
  test.each([
    [
      '07:00 stays at 07:00 when daylight saving begins',
      '07:00',
      '2027-03-13',
      ['2027-03-13T12:00', '2027-03-14T11:00', '2027-03-15T11:00'],
    ],
    [
      'a skipped 02:30 gives one reminder',
      '02:30',
      '2027-03-13',
      ['2027-03-13T07:30', '2027-03-14T07:30', '2027-03-15T06:30'],
    ],
    [
      'a repeated 01:30 gives one reminder',
      '01:30',
      '2027-11-06',
      ['2027-11-06T05:30', '2027-11-07T05:30', '2027-11-08T06:30'],
    ],
  ])('%s', (_, time, firstDate, expectedInstants) => {
    const instants = planInstants(
      buildMedication({ times: [time] }),
      NEW_YORK,
      `${firstDate}T05:00:00Z`,
    );

    expect(instants.slice(0, 3)).toEqual(expectedInstants);
  });

  test('a repeated 02:30 does not remind again in its second occurrence', () => {
    const [instant] = planInstants(
      buildMedication({ times: ['02:30'] }),
      'Europe/Berlin',
      '2027-10-31T01:00:00Z',
    );

    expect(instant).toBe('2027-11-01T01:30');
  });

  test('an alarm that is overdue since before midnight is kept', () => {
    const { overdueIds } = planDoseReminders(
      { medications: [buildMedication({ times: ['23:55'] })], records: [] },
      'UTC',
      Date.parse('2027-03-02T00:02:00Z'),
    );

    expect(overdueIds).toEqual(['dose:2027-03-01T23:55:00.000Z']);
  });

  test('an every-other-day medicine reminds from its start date', () => {
    const recurrence = { intervalDays: 2, startDate: '2027-03-03' };
    const schedules = [buildSchedule(['08:00'], { recurrence })];

    const instants = planInstants(
      buildMedication({ schedules }),
      'UTC',
      `${TODAY}T00:00:00Z`,
    );

    expect(instants.slice(0, 2)).toEqual([
      '2027-03-03T08:00',
      '2027-03-05T08:00',
    ]);
  });

  test('a weekly medicine reminds only on its weekday', () => {
    const schedules = [buildSchedule(['08:00'], { weekdays: [7] })];

    const instants = planInstants(
      buildMedication({ schedules }),
      'UTC',
      `${TODAY}T00:00:00Z`,
    );

    expect(instants.slice(0, 2)).toEqual([
      '2027-03-07T08:00',
      '2027-03-14T08:00',
    ]);
  });
});

describe('scheduled reminders', () => {
  let timeZoneSpy;

  beforeEach(() => {
    jest.useFakeTimers({
      now: Date.parse(`${TODAY}T06:00:00Z`),
    });
    timeZoneSpy = jest.spyOn(dates, 'getDeviceTimeZone').mockReturnValue('UTC');
  });

  afterEach(() => {
    timeZoneSpy.mockRestore();
  });

  const setUpPhone = async (times = ['16:00']) => {
    const { api, adapters, services } = await createTestServices();
    const syncMedication = async medication => {
      api.state.medications = [medication];
      await services.queryClient.invalidateQueries({
        queryKey: MEDICATIONS_KEY,
      });
      await refreshDoseReminders(services);
    };
    const medication = buildMedication({ times });
    await syncMedication(medication);
    const listScheduled = () => adapters.notifications.getState().scheduled;
    return {
      api,
      adapters,
      services,
      syncMedication,
      listScheduled,
      dose: listDoses(
        { medications: [medication], records: [] },
        TODAY,
        TODAY,
      )[0],
      listTodaysTimes: () =>
        listScheduled()
          .map(({ at }) => at.toISOString())
          .filter(instant => instant.startsWith(TODAY))
          .map(instant => instant.slice(11, 16)),
    };
  };

  test('a new phone schedules at most 50, without a medicine name', async () => {
    const { listScheduled } = await setUpPhone(['08:00', '12:00', '20:00']);

    expect(listScheduled()).toHaveLength(50);
    expect(JSON.stringify(listScheduled())).not.toMatch(/amlodipine/i);
  });

  test('moving 16:00 to 17:50 leaves one reminder, at 17:50', async () => {
    const { syncMedication, listTodaysTimes } = await setUpPhone();

    await syncMedication(buildMedication({ times: ['17:50'] }));

    expect(listTodaysTimes()).toEqual(['17:50']);
  });

  test('a taken dose is not reminded of at its new time', async () => {
    const { services, dose, syncMedication, listTodaysTimes } =
      await setUpPhone();
    await services.doseLog.recordDose(dose, 'taken');

    await syncMedication(buildMedication({ times: ['17:50'] }));

    expect(listTodaysTimes()).toEqual([]);
  });

  test('an offline background run moves reminders to a new time zone', async () => {
    const { services, listTodaysTimes } = await setUpPhone();
    onlineManager.setOnline(false);
    timeZoneSpy.mockReturnValue(NEW_YORK);

    await refreshDoseReminders(services);

    expect(listTodaysTimes()).toEqual(['21:00']);
  });

  test('pausing cancels dose reminders and no others', async () => {
    const { adapters, syncMedication, listScheduled } = await setUpPhone();
    await adapters.notifications.schedule({
      id: 'follow-up:1',
      at: new Date('2030-01-01'),
    });

    await syncMedication(
      buildMedication({
        schedules: [buildSchedule(['16:00'], { isActive: false })],
      }),
    );

    expect(listScheduled().map(({ id }) => id)).toEqual(['follow-up:1']);
  });

  test('an overdue alarm that has not fired yet is kept', async () => {
    const { services, listTodaysTimes } = await setUpPhone();
    jest.setSystemTime(Date.parse(`${TODAY}T16:02:00Z`));

    await scheduleDoseReminders(services);

    expect(listTodaysTimes()).toEqual(['16:00']);
  });

  test('a dose taken twice offline survives a restart and is sent once', async () => {
    const { api, adapters, services, dose } = await setUpPhone();
    onlineManager.setOnline(false);
    await services.doseLog.recordDose(dose, 'taken');
    await services.doseLog.recordDose(dose, 'taken');
    expect(await services.session.countUnsentItems()).toBe(1);
    services.dispose();

    const restarted = await createTestServices({ api, adapters });
    await restarted.services.doseLog.flush();

    expect(api.findRequests('PUT', DOSE_PATH)).toHaveLength(1);
    expect(await restarted.services.session.countUnsentItems()).toBe(0);
  });

  test.each([
    [503, 1],
    [422, 0],
  ])('status %i leaves %i records queued', async (status, expectedCount) => {
    const { api, services, dose } = await setUpPhone();
    api.put('/medications/<medicationId>/dose-record', () =>
      abort(status, 'failed', 'That failed.'),
    );

    await services.doseLog.recordDose(dose, 'taken');

    expect(selectUnsentDoseRecords(services.store.getState())).toHaveLength(
      expectedCount,
    );
  });

  test('a refused dose counts toward the sign-out warning', async () => {
    const { api, services, dose } = await setUpPhone();
    api.put('/medications/<medicationId>/dose-record', () =>
      abort(422, 'invalid_input', 'There is no dose on that day.'),
    );

    await services.doseLog.recordDose(dose, 'taken');

    expect(await services.session.countUnsentItems()).toBe(1);
  });
});
