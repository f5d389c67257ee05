import cases from '../../../test/measurementCases.json';
import { findMeasurementProblem } from '../measurementChecks';
import { getAlertKind } from '../measurementSafety';

test.each(cases.accepted)(
  '$body is accepted with the alert kind $alertKind',
  ({ body, alertKind }) => {
    expect(findMeasurementProblem(body)).toBeNull();
    expect(getAlertKind(body)).toBe(alertKind);
  },
);

test.each([...cases.invalid, ...cases.questioned])(
  '$body has the problem that the server reports',
  ({ body, ...expectedProblem }) => {
    expect(findMeasurementProblem(body)).toEqual(expectedProblem);
  },
);
