import { extractDigits } from './digits';
import { formatMoney } from './money';
import { parsePhone } from './phone';
import {
  formatCount,
  formatList,
  getInitials,
  joinValuesToUnits,
} from './text';

test.each([
  ['１２３４５６', '123456'],
  ['١٢٣٤٥٦', '123456'],
  ['۱۲۳۴۵۶', '123456'],
  ['123 456', '123456'],
  ['012345', '012345'],
])('extractDigits reads %s as %s', (text, expected) => {
  expect(extractDigits(text)).toBe(expected);
});

test.each([
  '(202) 555-0101',
  '1 202 555 0101',
  '+1 202.555.0101',
  '＋１２０２５５５０１０１',
  '٢٠٢٥٥٥٠١٠١',
])('parsePhone reads %s as one number', text => {
  expect(parsePhone(text, 'US').number).toBe('+12025550101');
});

test.each([
  [420, '$4.20'],
  [-100, '−$1.00'],
  [123456, '$1,234.56'],
])('formatMoney writes %d cents as %s', (cents, expected) => {
  expect(formatMoney(cents, 'USD')).toBe(expected);
});

test.each([
  [0, '0 items'],
  [1, '1 item'],
  [1200, '1,200 items'],
])('formatCount writes %d as "%s"', (count, expected) => {
  expect(formatCount(count, 'item')).toBe(expected);
});

test('formatList joins the last item with "and"', () => {
  expect(formatList(['vitals', 'alerts', 'reports'])).toBe(
    'vitals, alerts and reports',
  );
});

test.each([
  ['Dr. Ada Okafor', 'AO'],
  ['ruth', 'R'],
  [null, ''],
])('getInitials of %s is "%s"', (name, expected) => {
  expect(getInitials(name)).toBe(expected);
});

test.each([
  ['Down to 87% at 3:20 am', 'Down to 87% at 3:20\u00a0am'],
  ['7 h 02 min on 9 January', '7\u00a0h\u00a002\u00a0min on 9\u00a0January'],
  ['Take 1 amlodipine tablet', 'Take 1 amlodipine tablet'],
])('joinValuesToUnits joins only the units in "%s"', (text, expected) => {
  expect(joinValuesToUnits(text)).toBe(expected);
});
