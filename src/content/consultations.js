export const CONDITION_AREAS = [
  {
    value: 'heart',
    label: 'Heart',
    listTitle: 'Heart doctors',
    icon: 'heart-pulse',
    tone: 'heartRate',
    conditionPattern: /heart|atrial|coronary/i,
  },
  {
    value: 'blood_pressure',
    label: 'Blood pressure',
    listTitle: 'Blood pressure doctors',
    icon: 'gauge',
    tone: 'primary',
    conditionPattern: /blood pressure|hypertension/i,
  },
  {
    value: 'diabetes',
    label: 'Diabetes',
    listTitle: 'Diabetes doctors',
    icon: 'water-outline',
    tone: 'accent',
    conditionPattern: /diabet/i,
  },
  {
    value: 'lungs',
    label: 'Lungs',
    listTitle: 'Lung doctors',
    icon: 'lungs',
    tone: 'bloodOxygen',
    conditionPattern: /copd|asthma|lung/i,
  },
  {
    value: 'joints',
    label: 'Joints',
    listTitle: 'Joint doctors',
    icon: 'bone',
    tone: 'sleep',
    conditionPattern: /arthritis|joint|gout/i,
  },
  {
    value: 'general',
    label: 'General',
    listTitle: 'General doctors',
    icon: 'stethoscope',
    tone: 'primary',
  },
];

export const GENERAL_AREA = CONDITION_AREAS.at(-1);

/** Returns the first area that matches one of the patient's `conditions`, or else the general one. */
export const suggestArea = conditions =>
  CONDITION_AREAS.find(({ conditionPattern }) =>
    conditionPattern?.test(conditions.join()),
  ) ?? GENERAL_AREA;

export const CONSULTATION_STATES = {
  unpaid: {
    label: 'Not paid yet',
    icon: 'credit-card-outline',
    tone: 'accent',
  },
  waiting: {
    label: 'Waiting for reply',
    icon: 'clock-outline',
    tone: 'accent',
  },
  active: {
    label: 'In progress',
    icon: 'message-text-outline',
    tone: 'primary',
  },
  closed: { label: 'Finished', icon: 'check', tone: 'primary' },
  cancelled: { label: 'Cancelled', icon: 'close', tone: 'neutral' },
  refunded: { label: 'Refunded', icon: 'cash-refund', tone: 'neutral' },
};

/** Returns the status at `now`, because a cached prescription can expire while the phone is offline. */
export const getPrescriptionStatus = ({ status, expiresAt }, now) =>
  status === 'valid' && new Date(expiresAt) <= now ? 'expired' : status;

export const REFUND_PROMISE =
  'If the doctor does not reply within 24 hours, you get your money and credits back.';

export const describeDoctorReply = (doctor, { text }) =>
  `${doctor.name} wrote: ${text}`;

const describePrescription = (prescription, now) => {
  const status = getPrescriptionStatus(prescription, now);
  if (status === 'revoked') {
    return 'The doctor has withdrawn a prescription.';
  }
  const items = prescription.items.map(
    ({ displayName, dose }) => `${displayName}: ${dose}.`,
  );
  return `${status === 'expired' ? 'Expired prescription' : 'Prescription'}. ${items.join(' ')}`;
};

/** Returns the text for read-aloud: any emergency advice, the state, the last reply and the prescriptions. */
export const describeConsultation = (consultation, latestReply, now) => {
  const { doctor, emergencyAdvice, prescriptions, state } = consultation;
  return [
    emergencyAdvice,
    `${CONSULTATION_STATES[state].label}.`,
    state === 'waiting' && REFUND_PROMISE,
    latestReply && describeDoctorReply(doctor, latestReply),
    ...prescriptions
      .filter(({ reissuedAt }) => !reissuedAt)
      .map(prescription => describePrescription(prescription, now)),
  ]
    .filter(Boolean)
    .join(' ');
};
