import { parsePhoneNumberFromString } from 'libphonenumber-js';
import { normalizeDigits } from './digits';

/** Returns the parsed number, or undefined; `region` applies when `text` has no calling code. */
export const parsePhone = (text, region) =>
  parsePhoneNumberFromString(normalizeDigits(text).replace('＋', '+'), region);

/** Formats an E.164 number as "+1 202 555 0142". */
export const formatPhone = phone =>
  parsePhone(phone)?.formatInternational() ?? phone;

export const isPossiblePhone = phone =>
  parsePhone(phone)?.isPossible() ?? false;
