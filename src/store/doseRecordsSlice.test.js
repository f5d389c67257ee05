import { getDoseKey } from '../utils/doses';
import { doseRecorded, doseRecordsReducer } from './doseRecordsSlice';

const buildRecord = (medicationId, date, status = 'taken') => ({
  medicationId,
  doseTimeId: `${medicationId}-time`,
  date,
  status,
});

test('of the old records, only the last taken dose of each medicine is kept', () => {
  const lastTaken = buildRecord('monthly', '2027-02-10');
  const oldRecords = [
    buildRecord('monthly', '2027-01-11'),
    lastTaken,
    buildRecord('monthly', '2027-02-11', 'skipped'),
    buildRecord('daily', '2027-02-10'),
  ];
  const newRecord = buildRecord('daily', '2027-03-01');

  const recordsByKey = doseRecordsReducer(
    Object.fromEntries(oldRecords.map(record => [getDoseKey(record), record])),
    doseRecorded(newRecord),
  );

  expect(Object.values(recordsByKey)).toMatchObject([lastTaken, newRecord]);
});
