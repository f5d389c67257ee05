import { buildAlert } from '../../../test/fakes/api/vitals';
import { describeAlert, formatAlertSummary, formatAlertTitle } from '../alerts';

const CONTEXT = { timeZone: 'UTC', now: Date.parse('2026-03-10T14:00:00Z') };
const ALERT = buildAlert({ at: '2026-03-10T03:00:00Z' });
const LATEST = { at: '2026-03-10T13:55:00Z', isInRange: true, value: 96 };

test('a past episode is worded by its measurement time and the recovery since', () => {
  expect(describeAlert({ ...ALERT, latest: LATEST }, CONTEXT)).toBe(
    'It was under 90% for 10 min, starting at 3:00 am, and went down to 87%. ' +
      'The latest reading was back in range: 96% at 1:55 pm.',
  );
});

test.each([
  [{ ...LATEST, value: null }, 'It was back in range at 1:55 pm.'],
  [{ ...LATEST, isInRange: false, value: 88 }, 'out of range: 88% at 1:55 pm.'],
  [{ ...LATEST, at: ALERT.endAt }, 'There has been no newer reading.'],
])('the latest reading %j is described as "%s"', (latest, expectedText) => {
  expect(describeAlert({ ...ALERT, latest }, CONTEXT)).toContain(expectedText);
});

test.each([
  ['2026-03-10T13:55:00Z', '96% today at 1:55 pm.'],
  ['2026-03-09T13:55:00Z', '96% yesterday at 1:55 pm.'],
])(
  'after an earlier day’s episode, a reading at %s is "%s"',
  (at, expectedText) => {
    const alert = buildAlert({ at: '2026-03-08T15:00:00Z' });
    const latest = { ...LATEST, at };

    expect(describeAlert({ ...alert, latest }, CONTEXT)).toContain(
      expectedText,
    );
  },
);

test.each([
  [{}, 'Down to 87% at 3:00 am'],
  [{ kind: 'hr_high', value: 134 }, 'Up to 134 bpm at 3:00 am'],
  [
    { kind: 'bp_high', value: 185, secondaryValue: 110 },
    '185/110 mmHg at 3:00 am',
  ],
  [{ kind: 'glucose_low', value: 52.2 }, '52 mg/dL (2.9 mmol/L) at 3:00 am'],
  [{ at: '2026-03-09T21:30:00Z' }, 'Down to 87% yesterday at 9:30 pm'],
  [
    { kind: 'no_data', at: '2026-03-08T09:00:00Z' },
    'Nothing received since 8 March at 9:00 am',
  ],
])('an alert with %j is summarised as "%s"', (fields, expectedText) => {
  expect(formatAlertSummary({ ...ALERT, ...fields }, CONTEXT)).toBe(
    expectedText,
  );
});

test.each([
  ['UTC', 'Low blood oxygen overnight'],
  ['Asia/Shanghai', 'Low blood oxygen'],
])('in %s the title is "%s"', (timeZone, expectedTitle) => {
  expect(formatAlertTitle(ALERT, { ...CONTEXT, timeZone })).toBe(expectedTitle);
});

test('a blood pressure under the alert limit is not called in range', () => {
  const alert = { ...ALERT, kind: 'bp_high', value: 190, secondaryValue: 110 };
  const latest = { ...LATEST, value: 170, secondaryValue: 105 };

  expect(describeAlert({ ...alert, latest }, CONTEXT)).toContain(
    'no longer very high: 170/105 mmHg',
  );
});
