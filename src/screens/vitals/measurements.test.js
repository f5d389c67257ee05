import { screen, waitFor } from '@testing-library/react-native';
import { buildMeasurement } from '../../../test/fakes/api/reports';
import { renderScreen } from '../../../test/renderScreen';
import { applyKey } from '../../components/measurements/measurementForm';
import { getAlertKind } from '../../content/measurementSafety';
import MeasurementFormScreen from './MeasurementFormScreen';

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

test('a dangerous reading gets its advice offline, and can be saved later', async () => {
  const { api, user, setOnline } = await renderScreen(MeasurementFormScreen, {
    params: { kind: 'glucose' },
    isOnline: false,
  });

  await pressButtons(user, ...'48', 'Save reading');
  expect(await screen.findByText(/have a sugary drink/)).toBeOnTheScreen();
  expect(screen.getByText(/^Not saved/)).toBeOnTheScreen();

  await setOnline(true);
  await pressButtons(user, 'Back to the reading', 'Save reading');
  expect(await screen.findByText(/^Saved as an alert/)).toBeOnTheScreen();
  expect(listPostedBodies(api)).toMatchObject([{ glucose: 48 }]);
});

test('typing over a saved reading replaces its numbers', async () => {
  const measurement = buildMeasurement({ systolic: 130, diastolic: 80 });
  const { api, user, hasGoneBack } = await renderScreen(MeasurementFormScreen, {
    params: { measurement },
  });

  await pressButtons(user, ...'14291', 'Save reading');

  await waitFor(() => expect(hasGoneBack()).toBe(true));
  expect(api.state.measurements).toMatchObject([
    { id: measurement.id, systolic: 142, diastolic: 91 },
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

test.each([
  [{ kind: 'blood_pressure', systolic: 179, diastolic: 119 }, null],
  [{ kind: 'blood_pressure', systolic: 180, diastolic: 90 }, 'bp_high'],
  [{ kind: 'blood_pressure', systolic: 170, diastolic: 120 }, 'bp_high'],
  [{ glucose: 54, glucoseUnit: 'mg/dL' }, null],
  [{ glucose: 53, glucoseUnit: 'mg/dL' }, 'glucose_low'],
  [{ glucose: 400, glucoseUnit: 'mg/dL' }, null],
  [{ glucose: 3, glucoseUnit: 'mmol/L' }, null],
  [{ glucose: 22.3, glucoseUnit: 'mmol/L' }, 'glucose_high'],
])('the advice for %j is %s', (measurement, expected) => {
  expect(getAlertKind(measurement)).toBe(expected);
});
