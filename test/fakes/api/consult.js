import { createPage } from '../createFakeApi';

export const DOCTOR = {
  id: '00000000-0000-4000-8000-0000000000d1',
  name: 'Dr. Ada Okafor',
  title: 'Cardiologist',
  areas: ['heart', 'blood_pressure'],
  fee: 1800,
  online: true,
  isAvailable: true,
};

export const CONSULTATION_ID = '00000000-0000-4000-8000-0000000000c1';

export const buildPrescription = fields => ({
  id: '00000000-0000-4000-8000-0000000000e1',
  consultationId: CONSULTATION_ID,
  doctorId: DOCTOR.id,
  doctorName: DOCTOR.name,
  status: 'valid',
  items: [
    {
      drugId: '00000000-0000-4000-8000-0000000000f1',
      name: 'Amlodipine',
      strength: '5 mg',
      displayName: 'Amlodipine 5 mg',
      pack: '30 tablets',
      dose: 'One tablet each morning',
      qty: 2,
    },
  ],
  issuedAt: '2026-03-02T10:00:00Z',
  expiresAt: '2099-03-05T10:00:00Z',
  reissuedAt: null,
  ...fields,
});

export const buildConsultation = fields => ({
  id: CONSULTATION_ID,
  doctorId: DOCTOR.id,
  doctor: DOCTOR,
  complaint: 'My ankles are swollen.',
  fee: DOCTOR.fee,
  creditsUsed: 0,
  paymentId: null,
  state: 'unpaid',
  hasUnread: false,
  openedAt: '2026-03-02T09:00:00Z',
  paidAt: null,
  refundDueAt: null,
  lastReplyAt: null,
  closedAt: null,
  recordIds: [],
  includeHealthSummary: true,
  prescriptions: [],
  pendingPayment: null,
  refund: null,
  emergencyAdvice: null,
  ...fields,
});

const DETAIL_KEYS = [
  'recordIds',
  'includeHealthSummary',
  'prescriptions',
  'pendingPayment',
  'refund',
  'emergencyAdvice',
];

const toListItem = consultation =>
  Object.fromEntries(
    Object.entries(consultation).filter(([key]) => !DETAIL_KEYS.includes(key)),
  );

/** The routes of one consultation answer with `api.state.consultation`. */
export default api => {
  api.state.doctors = [DOCTOR];
  api.state.consultation = buildConsultation();
  api.state.consultations = [];
  api.state.prescriptions = [];

  api.get('/doctors', ({ query }) =>
    createPage(
      api.state.doctors.filter(({ areas }) => areas.includes(query.area)),
    ),
  );
  api.get('/doctors/<doctorId>', ({ params }) =>
    api.state.doctors.find(({ id }) => id === params.doctorId),
  );
  api.get('/consultations', ({ query }) =>
    createPage(
      api.state.consultations
        .filter(({ closedAt }) => !closedAt === query.isOngoing)
        .map(toListItem),
    ),
  );
  api.post('/consultations', () => api.state.consultation);
  api.get('/consultations/<consultationId>', () => api.state.consultation);
  api.get('/consultations/<consultationId>/messages', () => createPage([]));
  api.post('/consultations/<consultationId>/read', () => {
    api.state.consultation.hasUnread = false;
  });
  api.get('/prescriptions/<prescriptionId>', ({ params }) =>
    api.state.prescriptions.find(({ id }) => id === params.prescriptionId),
  );
};
