/** Formats as "1 item" or "2 items". */
export const formatCount = (count, singular, plural = `${singular}s`) =>
  `${count.toLocaleString('en-US')} ${count === 1 ? singular : plural}`;

/** Formats as "vitals, alerts and reports". */
export const formatList = items =>
  items.length < 2
    ? items.join('')
    : `${items.slice(0, -1).join(', ')} and ${items.at(-1)}`;

const UNIT_PATTERN =
  '(?:am|pm|bpm|mmHg|mmol|mg|mcg|g|units|mL|min|minutes|seconds|h)\\b';
const MONTH_PATTERN = 'Jan|Feb|Mar|Apr|May|Jun|Jul|Aug|Sep|Oct|Nov|Dec';
const SPACE_BEFORE_UNIT_PATTERN = new RegExp(
  `(\\d) (?=${UNIT_PATTERN}|${MONTH_PATTERN})`,
  'g',
);
const SPACE_IN_DURATION_PATTERN = /(\d h) (?=\d+ min)/g;

/** Replaces the spaces in "3:00 am", "72 bpm", "7 h 02 min" or "9 January" with no-break spaces. */
export const joinValuesToUnits = text =>
  text
    .replace(SPACE_IN_DURATION_PATTERN, '$1\u00a0')
    .replace(SPACE_BEFORE_UNIT_PATTERN, '$1\u00a0');

export const preventLineBreaks = text => text.replaceAll(' ', '\u00a0');

export const allowLineBreaks = text => text.replaceAll('\u00a0', ' ');

export const capitalize = text => text.charAt(0).toUpperCase() + text.slice(1);

const splitName = name =>
  (name ?? '')
    .trim()
    .replace(/^(dr|mrs?|ms|prof)\.?\s+/i, '')
    .split(/\s+/);

export const getFirstName = name => splitName(name)[0];

/** Returns "Dr. Okafor" for "Dr. Ada Okafor". */
export const getShortDoctorName = name => name.replace(/^(Dr\.?) .* /, '$1 ');

/** Returns "AO" for "Dr. Ada Okafor". */
export const getInitials = name => {
  const words = splitName(name);
  const outerWords = words.length > 1 ? [words[0], words.at(-1)] : words;
  return outerWords
    .map(word => Array.from(word)[0])
    .join('')
    .toUpperCase();
};
