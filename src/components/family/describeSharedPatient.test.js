import { describeSharedPatient } from './describeSharedPatient';

const NOW = Date.parse('2026-03-10T12:00:00Z');

const getStatusLabel = fields =>
  describeSharedPatient(
    {
      timeZone: 'UTC',
      scopes: ['vitals', 'alerts'],
      lastReadingAt: '2026-03-10T11:55:00Z',
      openAlertCount: 0,
      acknowledgedAlertCount: 0,
      ...fields,
    },
    NOW,
  ).status?.label;

test('an open alert leads the status', () => {
  expect(getStatusLabel({ openAlertCount: 1 })).toBe('1 new alert');
});

test('an acknowledged alert is not shown as no alerts', () => {
  expect(getStatusLabel({ acknowledgedAlertCount: 1 })).toBe(
    'Alert acknowledged',
  );
});

test.each([null, '2026-03-09T12:00:00Z'])(
  'a last reading of %s is not shown as reassuring',
  lastReadingAt => {
    expect(getStatusLabel({ lastReadingAt })).toBe('No recent readings');
  },
);

test('the vitals scope alone says nothing about alerts', () => {
  expect(
    getStatusLabel({
      scopes: ['vitals'],
      openAlertCount: null,
      acknowledgedAlertCount: null,
    }),
  ).toBe('Ring is working');
});
