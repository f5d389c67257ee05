export const MAX_TEXT_LENGTH = 80;
const MAX_AGE_YEARS = 120;

const splitEntries = text =>
  text
    .split(/[,;\n，、،]/)
    .map(entry => entry.trim())
    .filter(Boolean);

/** Appends the entries typed in `text` to `chosenEntries`, ignoring repeats in any letter case. */
const mergeEntries = (chosenEntries, text) =>
  [...chosenEntries, ...splitEntries(text)].filter(
    (entry, index, entries) =>
      entries.findIndex(
        other => other.toLowerCase() === entry.toLowerCase(),
      ) === index,
  );

const validateBirthYear = text => {
  const currentYear = new Date().getFullYear();
  const earliestYear = currentYear - MAX_AGE_YEARS;
  const year = Number(text);
  const isValid =
    /^\d{4}$/.test(text.trim()) && year >= earliestYear && year <= currentYear;
  return (
    !text.trim() ||
    isValid ||
    `Enter a year from ${earliestYear} to ${currentYear}, with four digits.`
  );
};

export const NAME_RULES = {
  validate: name => name.trim() !== '' || 'Enter your name.',
};

export const BIRTH_YEAR_RULES = { validate: validateBirthYear };

export const OTHER_ENTRIES_RULES = {
  validate: text =>
    splitEntries(text).every(entry => entry.length <= MAX_TEXT_LENGTH) ||
    `Keep each one under ${MAX_TEXT_LENGTH} letters, with commas between them.`,
};

/** @param {import('../../api/schema').Profile} profile */
export const toFormValues = profile => ({
  name: profile.name ?? '',
  birthYear: String(profile.birthYear ?? ''),
  sex: profile.sex,
  conditions: profile.conditions,
  otherConditions: '',
  allergies: profile.allergies,
  otherAllergies: '',
  isViewerOnly: profile.isViewerOnly,
});

/** Returns the body of PATCH /me. Someone who only follows a relative sends no health details. */
export const toProfileChanges = values => ({
  name: values.name.trim(),
  isViewerOnly: values.isViewerOnly,
  ...(!values.isViewerOnly && {
    birthYear: values.birthYear.trim() ? Number(values.birthYear) : null,
    sex: values.sex,
    conditions: mergeEntries(values.conditions, values.otherConditions),
    allergies: mergeEntries(values.allergies, values.otherAllergies),
  }),
});
