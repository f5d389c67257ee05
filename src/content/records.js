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

/** @param {import('../api/schema').MedicalRecord} record */
export const getRecordTitle = record =>
  record.title ?? RECORD_TYPES[record.type].label;
