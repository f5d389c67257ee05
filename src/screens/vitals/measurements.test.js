import { act, screen, waitFor } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import { buildMeasurement } from '../../../test/fakes/api/reports';
import { abort } from '../../../test/fakes/createFakeApi';
import { renderScreen } from '../../../test/renderScreen';
import { applyKey } from '../../components/measurements/measurementForm';
import MeasurementFormScreen from './MeasurementFormScreen';
import MeasurementTrendScreen from './MeasurementTrendScreen';
import VitalsScreen from './VitalsScreen';

const pressButtons = async (user, ...names) => {
  for (const name of names) {
    await user.press(screen.getByLabelText(name));
  }
};

const listPostedBodies = api =>
  api.findRequests('POST', '/measurements').map(({ body }) => body);

test('the keypad moves on to the bottom number by itself', async () => {
  const { api, user, hasGoneBack } = await renderScreen(MeasurementFormScreen);

  await pressButtons(user, ...'13284', 'Save reading');

  await waitFor(() => expect(hasGoneBack()).toBe(true));
  expect(listPostedBodies(api)).toMatchObject([
    { systolic: 132, diastolic: 84 },
  ]);
});

test('the keypad announces the number so far, and the move to the next one', async () => {
  const { user } = await renderScreen(MeasurementFormScreen);

  await pressButtons(user, ...'1328');

  expect(AccessibilityInfo.announceForAccessibility.mock.calls.flat()).toEqual(
    expect.arrayContaining([
      'Top number 13',
      'Bottom number',
      'Bottom number 8',
    ]),
  );
});

test('glucose takes a decimal comma, in the unit used last time', async () => {
  const { api, user } = await renderScreen(MeasurementFormScreen, {
    params: { kind: 'glucose' },
    setUp: context =>
      context.api.state.measurements.push(
        buildMeasurement({
          kind: 'glucose',
          glucose: 5,
          glucoseUnit: 'mmol/L',
        }),
      ),
  });

  await user.paste(screen.getByLabelText('The number on your meter'), '6,1');
  await pressButtons(user, 'Save reading');

  expect(listPostedBodies(api)).toMatchObject([
    { glucose: 6.1, glucoseUnit: 'mmol/L' },
  ]);
});

test('a dangerous reading gets its advice offline, and is sent on reconnection', async () => {
  const { api, user, setOnline } = await renderScreen(MeasurementFormScreen, {
    params: { kind: 'glucose' },
    isOnline: false,
  });

  await pressButtons(user, ...'48', 'Save reading');
  expect(await screen.findByText(/have a sugary drink/)).toBeOnTheScreen();
  expect(screen.getByText('Nobody has been told yet')).toBeOnTheScreen();

  await setOnline(true);
  expect(await screen.findByText('Sent as an alert')).toBeOnTheScreen();
  expect(listPostedBodies(api)).toMatchObject([{ glucose: 48 }]);
});

test('a reading in the wrong unit is questioned offline, before any advice', async () => {
  const { user } = await renderScreen(MeasurementFormScreen, {
    params: { kind: 'glucose' },
    isOnline: false,
  });

  await pressButtons(user, ...'25', 'Save reading', 'Yes, save 25 mmol/L');

  expect(await screen.findByText('Very high blood sugar')).toBeOnTheScreen();
});

test('the advice leads back to the reading that it is about', async () => {
  const { api, user, getOpenedRoute } = await renderScreen(
    MeasurementFormScreen,
  );
  await pressButtons(user, ...'23185', 'Save reading');
  await screen.findByText('Sent as an alert');

  await pressButtons(user, 'Typed it wrong? Change it');

  expect(getOpenedRoute()).toEqual({
    name: 'EditMeasurement',
    params: { measurement: listPostedBodies(api)[0] },
  });
});

test('a reading can be added offline although the list never loaded', async () => {
  const { user, getOpenedRoute } = await renderScreen(MeasurementTrendScreen, {
    params: { kind: 'glucose' },
    isOnline: false,
  });

  await pressButtons(user, 'Add a reading');

  expect(getOpenedRoute().name).toBe('AddMeasurement');
});

test('a questioned reading is not left without a confirmation', async () => {
  const { user } = await renderScreen(MeasurementFormScreen);
  await pressButtons(user, ...'80130', 'Save reading', 'Let me change it');

  await pressButtons(user, 'Back');

  expect(screen.getByText('Leave without saving?')).toBeOnTheScreen();
});

test('an implausible number is refused beside its field', async () => {
  const { api, user } = await renderScreen(MeasurementFormScreen);

  await pressButtons(user, ...'1308', 'Save reading');

  expect(screen.getByRole('alert')).toHaveTextContent(/should be from 25/);
  expect(listPostedBodies(api)).toEqual([]);
});

test('an unsent reading is listed offline, and stays listed once it is sent', async () => {
  const { services, setOnline } = await renderScreen(MeasurementTrendScreen, {
    params: { kind: 'blood_pressure' },
    isOnline: false,
  });
  const measurement = buildMeasurement({ systolic: 132, diastolic: 84 });

  await act(() => services.measurementLog.saveMeasurement(measurement));
  expect(screen.getByText('Only on this phone')).toBeOnTheScreen();

  await setOnline(true);
  await screen.findByText(/^No readings this week/);
  expect(screen.getByText('132/84 mmHg')).toBeOnTheScreen();
  expect(screen.queryByText('Not sent yet')).toBeNull();
});

test('Vitals names the kind of an unsent reading', async () => {
  const { services } = await renderScreen(VitalsScreen, { isOnline: false });
  const measurement = buildMeasurement({ systolic: 132, diastolic: 84 });

  await act(() => services.measurementLog.saveMeasurement(measurement));

  expect(screen.getByText(/^Blood pressure .*\d:\d\d/)).toBeOnTheScreen();
});

test('a chart that omits an unsent reading says so', async () => {
  const { api, services } = await renderScreen(MeasurementTrendScreen, {
    params: { kind: 'blood_pressure' },
  });
  api.post('/measurements', () => abort(503, 'unavailable', 'Please wait.'));

  await act(() =>
    services.measurementLog.saveMeasurement(
      buildMeasurement({ systolic: 132, diastolic: 84 }),
    ),
  );

  expect(
    await screen.findByText(/appears in the chart once it has been sent/),
  ).toBeOnTheScreen();
});

test('typing over a saved reading replaces its numbers', async () => {
  const measurement = buildMeasurement({ systolic: 130, diastolic: 80 });
  const { api, user, hasGoneBack } = await renderScreen(MeasurementFormScreen, {
    params: { measurement },
  });

  await pressButtons(user, ...'14291', 'Save reading');

  await waitFor(() => expect(hasGoneBack()).toBe(true));
  expect(api.state.measurements).toMatchObject([
    { ...measurement, systolic: 142, diastolic: 91 },
  ]);
});

test('an edited reading can be deleted without a question about the edit', async () => {
  const measurement = buildMeasurement({ systolic: 130, diastolic: 80 });
  const { api, user, hasGoneBack } = await renderScreen(MeasurementFormScreen, {
    params: { measurement },
    setUp: context => context.api.state.measurements.push(measurement),
  });

  await pressButtons(
    user,
    'Delete last digit',
    'Delete this reading',
    'Delete',
  );

  await waitFor(() => expect(hasGoneBack()).toBe(true));
  expect(api.state.measurements).toEqual([]);
});

test.each([
  ['', '.', '0.'],
  ['6,', '.', '6,'],
  ['6.1', '5', '6.1'],
  ['120', '5', '120'],
  ['12', 'backspace', '1'],
])('the text %j with the key %j becomes %j', (text, key, expected) => {
  expect(applyKey(text, key)).toBe(expected);
});
