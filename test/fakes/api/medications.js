export const buildSchedule = (times, fields) => ({
  firstDate: '2020-01-01',
  isActive: true,
  weekdays: [1, 2, 3, 4, 5, 6, 7],
  recurrence: null,
  doseTimes: times.map((time, index) => ({
    id: `00000000-0000-4000-8000-0000000008${String(index).padStart(2, '0')}`,
    time,
    units: 1,
    firstDate: '2020-01-01',
  })),
  ...fields,
});

export const buildMedication = ({ times = ['08:00'], ...fields } = {}) => ({
  id: '00000000-0000-4000-8000-0000000000d1',
  drugId: '00000000-0000-4000-8000-0000000000d2',
  name: 'Amlodipine 5 mg',
  instructions: 'One tablet each morning',
  doctorName: 'Dr. Ada Okafor',
  needsReview: false,
  isPrescriptionRevoked: false,
  unit: 'tablet',
  state: 'active',
  schedules: [buildSchedule(times)],
  supplyUnits: null,
  runsOutOn: null,
  ...fields,
});

export default api => {
  const { state } = api;
  state.medications = [];
  state.doseRecords = [];
  state.medicationDrafts = [];
  state.renewal = {
    kind: 'consultation',
    orderId: null,
    drug: null,
    qty: 1,
    consultationId: null,
    doctorId: '00000000-0000-4000-8000-0000000000d3',
    doctorName: 'Dr. Ada Okafor',
    complaint: 'I would like to renew my prescription for Amlodipine 5 mg.',
  };

  api.get('/medications', () => ({
    items: state.medications,
    doseRecords: state.doseRecords,
  }));
  api.post('/medications', () => buildMedication());
  api.put('/medications/<medicationId>', () => state.medications[0]);
  api.put('/medications/<medicationId>/supply', () => state.medications[0]);
  api.put('/medications/<medicationId>/dose-record', ({ params, body }) => ({
    takenAt: null,
    ...body,
    medicationId: params.medicationId,
    time: state.medications
      .flatMap(({ schedules }) => schedules.at(-1).doseTimes)
      .find(({ id }) => id === body.doseTimeId).time,
    units: 1,
  }));
  api.get('/medications/<medicationId>/renewal', () => state.renewal);
  api.get('/prescriptions/<prescriptionId>/medication-drafts', () => ({
    items: state.medicationDrafts,
    nextCursor: null,
  }));
};
