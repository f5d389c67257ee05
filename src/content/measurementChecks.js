// The plausibility checks of the server's measurement_checks.py, repeated so that they work offline.
// Both sides are tested against test/measurementCases.json.

// Inclusive ranges.
const SYSTOLIC_RANGE = [50, 300];
const DIASTOLIC_RANGE = [25, 200];
const GLUCOSE_RANGES = { 'mg/dL': [10, 900], 'mmol/L': [0.6, 33.3] };

/**
 * An invalid `field`, or a probable mistake with the fields of a `suggestion` that would correct it.
 * @typedef {{message: string, field?: string, suggestion?: object, canConfirm?: boolean}} MeasurementProblem
 */

const isWithin = (value, [min, max]) => value >= min && value <= max;

const createRangeProblem = (field, subject, [min, max]) => ({
  field,
  message: `${subject} should be from ${min} to ${max}. Could you check it again?`,
});

const findBloodPressureProblem = ({ systolic, diastolic }) => {
  const isPlausibleWhenSwapped =
    isWithin(diastolic, SYSTOLIC_RANGE) && isWithin(systolic, DIASTOLIC_RANGE);
  if (systolic < diastolic && isPlausibleWhenSwapped) {
    return {
      message: `The top number is always the larger one. Did you mean ${diastolic} over ${systolic}?`,
      suggestion: { systolic: diastolic, diastolic: systolic },
      canConfirm: false,
    };
  }
  if (!isWithin(systolic, SYSTOLIC_RANGE)) {
    return createRangeProblem('systolic', 'The top number', SYSTOLIC_RANGE);
  }
  if (!isWithin(diastolic, DIASTOLIC_RANGE)) {
    return createRangeProblem(
      'diastolic',
      'The bottom number',
      DIASTOLIC_RANGE,
    );
  }
  return systolic <= diastolic
    ? {
        field: 'diastolic',
        message: 'The bottom number should be the smaller one.',
      }
    : null;
};

const findGlucoseProblem = ({ glucose, glucoseUnit: unit, isConfirmed }) => {
  const otherUnit = unit === 'mg/dL' ? 'mmol/L' : 'mg/dL';
  const fitsUnit = isWithin(glucose, GLUCOSE_RANGES[unit]);
  const fitsOtherUnit = isWithin(glucose, GLUCOSE_RANGES[otherUnit]);
  if (!fitsUnit && !fitsOtherUnit) {
    return createRangeProblem('glucose', `In ${unit} it`, GLUCOSE_RANGES[unit]);
  }
  const isAmbiguous = fitsOtherUnit && unit === 'mg/dL' && !isConfirmed;
  return !fitsUnit || isAmbiguous
    ? {
        message: `${glucose} would be very unusual in ${unit}. Does your meter show ${otherUnit}?`,
        suggestion: { glucoseUnit: otherUnit },
        canConfirm: fitsUnit,
      }
    : null;
};

/** @returns {MeasurementProblem | null} */
export const findMeasurementProblem = measurement =>
  measurement.kind === 'glucose'
    ? findGlucoseProblem(measurement)
    : findBloodPressureProblem(measurement);
