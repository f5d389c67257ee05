/** @import {MedicalRecord} from '../api/schema' */
import { formatDate } from '../utils/dates';
import { formatCount, preventLineBreaks } from '../utils/text';

export const RECORD_TYPES = {
  lab: { label: 'Lab result', icon: 'flask-outline', tone: 'bloodOxygen' },
  imaging: {
    label: 'Scan or X-ray',
    icon: 'radiology-box-outline',
    tone: 'sleep',
  },
  discharge: {
    label: 'Hospital letter',
    icon: 'hospital-building',
    tone: 'heartRate',
  },
  prescription: { label: 'Prescription', icon: 'pill', tone: 'accent' },
  other: {
    label: 'Other record',
    icon: 'file-document-outline',
    tone: 'primary',
  },
};

export const SUMMARY_PROMISE =
  'Your health manager will read it. We will let you know when the summary is ready.';

/** @param {MedicalRecord} record */
export const getRecordTitle = record =>
  record.title || RECORD_TYPES[record.type].label;

/** @param {MedicalRecord} record */
export const listRecordFacts = ({ date, images, title, type }) =>
  [
    title && RECORD_TYPES[type].label,
    formatDate(date),
    images.length > 1 && preventLineBreaks(formatCount(images.length, 'photo')),
  ].filter(Boolean);

/**
 * Returns the text for read-aloud.
 * @param {MedicalRecord} record
 */
export const describeRecord = record =>
  [
    getRecordTitle(record),
    ...listRecordFacts(record),
    record.staffSummary ?? SUMMARY_PROMISE,
  ].join('. ');
