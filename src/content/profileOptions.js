export const PURPOSE_OPTIONS = [
  {
    value: false,
    icon: 'heart-pulse',
    tone: 'heartRate',
    label: 'My own health',
    description:
      'Readings, doctors and medicines. You can follow relatives too.',
  },
  {
    value: true,
    icon: 'account-heart-outline',
    label: 'Following a relative',
    description: 'See what they share with you. We only need your name.',
  },
];

export const SEX_OPTIONS = [
  { value: 'female', label: 'Female' },
  { value: 'male', label: 'Male' },
  { value: 'other', label: 'Other' },
];

export const COMMON_CONDITIONS = [
  'High blood pressure',
  'Type 2 diabetes',
  'Heart disease',
  'High cholesterol',
  'Asthma',
  'COPD',
  'Arthritis',
  'Kidney disease',
  'Sleep apnea',
];

export const COMMON_ALLERGIES = [
  'Penicillin',
  'Sulfa drugs',
  'Aspirin',
  'Ibuprofen',
  'Codeine',
  'Latex',
];
