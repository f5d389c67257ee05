// Fixed advice for dangerous readings. The limits repeat those of the server's
// measurement_checks.py, because the advice must also appear offline.
import { formatValue } from './measures';

const SYSTOLIC_LIMIT = 180;
const DIASTOLIC_LIMIT = 120;
const GLUCOSE_LOW_LIMIT_MG_DL = 54;
const GLUCOSE_HIGH_LIMIT_MG_DL = 400;
const MG_DL_PER_MMOL_L = 18.016;

/** Formats as "54 mg/dL (3.0 mmol/L)". */
export const formatInBothGlucoseUnits = mgDl =>
  `${formatValue(mgDl, 'mg/dL')} (${formatValue(mgDl / MG_DL_PER_MMOL_L, 'mmol/L')})`;

/** The limits in words, by measurement kind. */
export const MEASUREMENT_LIMIT_TEXTS = {
  blood_pressure: `A top number of ${SYSTOLIC_LIMIT} or more, or a bottom number of ${DIASTOLIC_LIMIT} or more`,
  glucose: `Under ${formatInBothGlucoseUnits(GLUCOSE_LOW_LIMIT_MG_DL)} or over ${formatInBothGlucoseUnits(GLUCOSE_HIGH_LIMIT_MG_DL)}`,
};

/** Steps by alert kind. */
export const SAFETY_STEPS = {
  bp_high: [
    'If you have chest or back pain, shortness of breath, numbness, weakness, or changes in your sight or speech, call for emergency help now.',
    'Otherwise, sit quietly for five minutes and measure again.',
    'If it is still this high, speak to a doctor straight away. Don’t take extra medicine unless a doctor tells you to.',
  ],
  glucose_low: [
    'If you can swallow safely, have a sugary drink now, such as half a glass of fruit juice.',
    'Test again after 15 minutes. Don’t drive, and stay with someone if you can.',
    'If it is still low, or you feel confused, drowsy or faint, call for emergency help.',
  ],
  glucose_high: [
    'If you are vomiting, short of breath, confused or very drowsy, call for emergency help now.',
    'Otherwise, wash and dry your hands, test again, and drink some water.',
    'If it is still this high, speak to a doctor straight away. Don’t change your medicine unless a doctor has told you how.',
  ],
};

/** Returns the kind of alert that the reading raises, or null. */
export const getAlertKind = measurement => {
  const { kind, systolic, diastolic, glucose, glucoseUnit } = measurement;
  if (kind === 'blood_pressure') {
    return systolic >= SYSTOLIC_LIMIT || diastolic >= DIASTOLIC_LIMIT
      ? 'bp_high'
      : null;
  }
  const mgDl = glucoseUnit === 'mmol/L' ? glucose * MG_DL_PER_MMOL_L : glucose;
  if (mgDl < GLUCOSE_LOW_LIMIT_MG_DL) {
    return 'glucose_low';
  }
  return mgDl > GLUCOSE_HIGH_LIMIT_MG_DL ? 'glucose_high' : null;
};
