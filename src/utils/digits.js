// Code points of the digit zero: Arabic-Indic, Persian, Devanagari, Bengali, Thai and full-width.
const ZERO_CODE_POINTS = [0x0660, 0x06f0, 0x0966, 0x09e6, 0x0e50, 0xff10];

const toAsciiDigit = character => {
  const codePoint = character.codePointAt(0);
  const zero = ZERO_CODE_POINTS.find(
    candidate => codePoint >= candidate && codePoint <= candidate + 9,
  );
  return zero ? String(codePoint - zero) : character;
};

/** Replaces the digits of other scripts with ASCII digits and keeps every other character. */
export const normalizeDigits = text => Array.from(text, toAsciiDigit).join('');

/** Returns only the digits of `text`, as ASCII. */
export const extractDigits = text => normalizeDigits(text).replace(/\D/g, '');
