import { formatDateTime } from '../utils/dates';

// In the order of the category chips. A category that is not listed follows under its own name.
const CATEGORIES = [
  { name: 'Diabetes', label: 'Diabetes', tone: 'accent' },
  { name: 'Heart & blood pressure', label: 'Heart', tone: 'heartRate' },
  { name: 'Asthma & COPD', label: 'Lungs', tone: 'bloodOxygen' },
  { name: 'Pain, fever & arthritis', label: 'Pain', tone: 'sleep' },
  { name: 'Cholesterol', label: 'Cholesterol', tone: 'heartRate' },
  { name: 'Stomach & digestion', label: 'Stomach', tone: 'accent' },
  {
    name: 'Allergy, cough & cold',
    label: 'Allergy & cold',
    tone: 'bloodOxygen',
  },
  { name: 'Mental health & sleep', label: 'Mood & sleep', tone: 'sleep' },
  { name: 'Brain & nerves', label: 'Brain & nerves', tone: 'sleep' },
  {
    name: 'Hormones, thyroid & bones',
    label: 'Thyroid & bones',
    tone: 'primary',
  },
  {
    name: 'Kidney, bladder & sexual health',
    label: 'Kidney & bladder',
    tone: 'primary',
  },
];

const FORM_ICONS = [
  [/inhal|aerosol/, 'lungs'],
  [/spray/, 'spray'],
  [/inject/, 'needle'],
  [/drops/, 'eyedropper'],
  [/patch/, 'bandage'],
  [/^(cream|ointment|gel|lotion|shampoo)/, 'lotion-outline'],
  [/^(solution|suspension|liquid|syrup)/, 'bottle-tonic-plus-outline'],
  [/extended release/, 'pill-multiple'],
];

/** Returns `{name, label}` for the server's `categories`, those of long-term conditions first. */
export const arrangeCategories = categories => {
  const names = categories.map(category => category.name);
  const otherNames = names.filter(
    name => !CATEGORIES.some(known => known.name === name),
  );
  return [
    ...CATEGORIES.filter(known => names.includes(known.name)),
    ...otherNames.map(name => ({ name, label: name })),
  ];
};

export const getDrugBadge = drug => ({
  icon:
    FORM_ICONS.find(([pattern]) => pattern.test(drug.dosageForm))?.[1] ??
    'pill',
  tone:
    CATEGORIES.find(({ name }) => name === drug.category)?.tone ?? 'primary',
});

/** By a drug's `availability`; a drug in stock has no entry. */
export const UNAVAILABLE_TEXTS = {
  out_of_stock: {
    label: 'Out of stock',
    explanation:
      'This pack is out of stock. Try another pack size, or check again soon.',
  },
  unavailable: {
    label: 'Unavailable',
    explanation: 'We can’t supply this pack at the moment.',
  },
  controlled: {
    label: 'Not sold online',
    explanation:
      'This is a controlled medicine, which we don’t sell. Please ask at a local pharmacy.',
  },
};

export const ORDER_STATES = {
  unpaid: { label: 'Not paid yet', icon: 'clock-outline', tone: 'accent' },
  paid: {
    label: 'Being prepared',
    icon: 'clipboard-check-outline',
    tone: 'bloodOxygen',
  },
  packed: {
    label: 'Packed and ready',
    icon: 'package-variant-closed',
    tone: 'bloodOxygen',
  },
  shipped: {
    label: 'On its way',
    icon: 'truck-fast-outline',
    tone: 'bloodOxygen',
  },
  delivered: { label: 'Delivered', icon: 'home-heart', tone: 'primary' },
  cancelled: {
    label: 'Cancelled',
    icon: 'close-circle-outline',
    tone: 'neutral',
  },
  refunded: {
    label: 'Cancelled and refunded',
    icon: 'cash-refund',
    tone: 'neutral',
  },
};

export const formatAddress = ({ line, city, postcode }) =>
  `${line}, ${city} ${postcode}`.trim();

/** Formats as "Metformin 500 mg × 2", with the count kept on one line. */
export const formatLineTitle = (displayName, qty) =>
  `${displayName} ×\u00a0${qty}`;

export const getDailyMedUrl = labelSetId =>
  `https://dailymed.nlm.nih.gov/dailymed/drugInfo.cfm?setid=${encodeURIComponent(labelSetId)}`;

/** Formats as "Friday, 9:44 am" or "tomorrow, 9:44 am", to follow "valid until". */
export const formatValidity = (expiresAt, timeZone) =>
  formatDateTime(expiresAt, timeZone).replace(/^To(day|morrow)/, 'to$1');

export const hasListedPrice = drug =>
  ['in_stock', 'out_of_stock'].includes(drug.availability);

/** The read-aloud text of a drug's page. */
export const describeDrug = (drug, formatMoney) =>
  [
    `${drug.displayName}, ${drug.packLabel}`,
    hasListedPrice(drug) && formatMoney(drug.price),
    UNAVAILABLE_TEXTS[drug.availability]?.label ??
      (drug.rxOnly ? 'Prescription only' : 'No prescription needed'),
    drug.labelSummary,
  ]
    .filter(Boolean)
    .join('. ');

/** Returns the route params of a consultation in which the patient asks for `drug`. */
export const getConsultationParams = drug => ({
  complaint: `I would like a prescription for ${drug.displayName} (${drug.pack}).`,
});
