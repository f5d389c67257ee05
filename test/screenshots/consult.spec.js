import { sendMessage } from '../playwright/care';
import {
  createConsultation,
  findDoctor,
  payConsultation,
  runDoctorAction,
  setPaymentMode,
  transformResponses,
} from '../playwright/consultations';
import { expect, test } from '../playwright/fixtures';
import { pressButton, waitForText } from '../playwright/locators';

const LONG_DOCTOR_NAME = 'Dr. Maria-Guadalupe Wojciechowski';
const LONG_DRUG_NAME =
  'Amlodipine / Valsartan / Hydrochlorothiazide 10 mg / 320 mg / 25 mg';

const findClosedConsultation = async (server, patient) => {
  const { items } = await server.get('/consultations', patient);
  return items.find(({ state }) => state === 'closed');
};

test('Consult tab and list', async ({ app, page, server }) => {
  const ruth = await server.createPatient({ seeds: ['consultations'] });
  await payConsultation(server, ruth, await createConsultation(server, ruth));
  await runDoctorAction(server, ruth, 'reply_as_doctor');
  await app.open(ruth, 'Consult');
  await waitForText(page, 'Dr. Luis Moreno');
  await app.captureScene('consult-tab');

  await pressButton(page, 'My consultations');
  await waitForText(page, 'Unread');
  await app.captureScene('consult-list-ongoing');

  await page.getByRole('tab', { name: 'Past' }).click();
  await waitForText(page, 'Refunded');
  await app.captureScene('consult-list');
});

test('doctors with long names offline, and no doctors', async ({
  app,
  page,
  server,
}) => {
  await transformResponses(
    page,
    '/doctors?area=heart',
    ({ items, ...fields }) => ({
      ...fields,
      items: [{ ...items[0], name: LONG_DOCTOR_NAME }],
    }),
  );
  await transformResponses(page, '/doctors?area=joints', fields => ({
    ...fields,
    items: [],
  }));
  await app.open(await server.createPatient(), 'Consult');
  await page.getByRole('radio', { name: 'Joints' }).click();
  await waitForText(page, 'No doctors here yet');
  await app.captureScene('consult-tab-empty');

  await page.getByRole('radio', { name: 'Heart' }).click();
  await waitForText(page, LONG_DOCTOR_NAME);
  await app.setOffline(true);
  await waitForText(page, 'You can start a consultation when');
  await app.captureScene('consult-tab-offline');
});

test('choosing a subject in large mode', async ({ app, page, server }) => {
  await app.open(
    await server.createPatient({ displayMode: 'large' }),
    'Consult',
  );
  await waitForText(page, 'Dr. Luis Moreno');
  await pressButton(page, /Change subject/);
  await waitForText(page, 'Joints');
  await app.captureScene('consult-subjects');
});

test('an unavailable doctor with a long name', async ({
  app,
  page,
  server,
}) => {
  const ruth = await server.createPatient();
  const { id } = await findDoctor(server, ruth, 'Okafor');
  await transformResponses(page, `/doctors/${id}`, doctor => ({
    ...doctor,
    name: LONG_DOCTOR_NAME,
    isAvailable: false,
  }));
  await app.open(ruth, 'NewConsultation', { doctorId: id });
  await waitForText(page, 'is no longer available');
  await app.captureScene('consult-doctor-unavailable');
});

test('a payment in progress, then without a result', async ({
  app,
  page,
  server,
}) => {
  const ruth = await server.createPatient();
  await payConsultation(server, ruth, await createConsultation(server, ruth));
  const { id } = await findDoctor(server, ruth, 'Okafor');
  const stalledRoutes = [];
  await page.route('/api/payments', route => stalledRoutes.push(route));
  await app.open(ruth, 'NewConsultation', {
    doctorId: id,
    complaint: 'My ankles are swollen.',
  });
  await waitForText(page, 'Your chat is still open');
  await pressButton(page, 'Pay $18.00');
  await expect.poll(() => stalledRoutes.length).toBe(1);
  await app.captureScene('consult-paying');

  await stalledRoutes[0].abort();
  await waitForText(page, 'Payment not confirmed');
  await app.captureScene('consult-payment-unknown');
});

for (const [status, label] of [
  ['expired', 'Expired'],
  ['revoked', 'Withdrawn'],
]) {
  test(`a prescription that is ${status}, with long names`, async ({
    app,
    page,
    server,
  }) => {
    const ruth = await server.createPatient({ seeds: ['consultations'] });
    const { id } = await findClosedConsultation(server, ruth);
    await transformResponses(
      page,
      `/consultations/${id}`,
      ({ doctor, prescriptions: [prescription], ...fields }) => ({
        ...fields,
        doctor: { ...doctor, name: LONG_DOCTOR_NAME },
        prescriptions: [
          {
            ...prescription,
            status,
            doctorName: LONG_DOCTOR_NAME,
            expiresAt: prescription.issuedAt,
            items: [{ ...prescription.items[0], displayName: LONG_DRUG_NAME }],
          },
        ],
      }),
    );
    await app.open(ruth, 'Consultation', { consultationId: id });
    await waitForText(page, label);
    await app.captureScene(`consult-prescription-${status}`);
  });
}

test('a prescription in an active consultation', async ({
  app,
  page,
  server,
}) => {
  const ruth = await server.createPatient({ seeds: ['consultations'] });
  const { id } = await findClosedConsultation(server, ruth);
  await transformResponses(page, `/consultations/${id}`, fields => ({
    ...fields,
    state: 'active',
    closedAt: null,
  }));
  await app.open(ruth, 'Consultation', { consultationId: id });
  await waitForText(page, 'One tablet each morning');
  await app.captureScene('consult-prescription-active');
});

test('no consultations', async ({ app, page, server }) => {
  await app.open(await server.createPatient(), 'Consultations');
  await waitForText(page, 'No past consultations');
  await app.captureScene('consult-list-empty');
});

test('new consultation', async ({ app, page, server }) => {
  const ruth = await server.createPatient({ seeds: ['records'] });
  const doctor = await findDoctor(server, ruth, 'Okafor');
  const complaint = 'I need my amlodipine 5 mg again.';
  await app.open(ruth, 'NewConsultation', { doctorId: doctor.id, complaint });
  await waitForText(page, 'Pay $17.00');
  await app.captureScene('consult-new');

  await pressButton(page, /Attach records/);
  await page.getByRole('checkbox').first().click();
  await app.captureScene('consult-new-records');

  await pressButton(page, 'Done');
  await app.failRequests('/consultations');
  await pressButton(page, 'Pay $17.00');
  await waitForText(page, 'We couldn’t confirm');
  await app.captureScene('consult-new-failed');

  await app.setOffline(true);
  await waitForText(page, 'Paying needs a connection.');
  await app.captureScene('consult-new-offline');
});

test('declined, pending and cancelled', async ({ app, page, server }) => {
  const ruth = await server.createPatient();
  const consultationId = await createConsultation(server, ruth);
  await setPaymentMode(server, ruth, 'decline');
  await app.open(ruth, 'Consultation', { consultationId });
  await pressButton(page, 'Pay $17.00');
  await waitForText(page, 'Your payment was declined');
  await app.captureScene('consult-declined');

  await setPaymentMode(server, ruth, 'pending');
  const checkoutPage = page.context().waitForEvent('page');
  await pressButton(page, 'Pay $17.00');
  await (await checkoutPage).close();
  await waitForText(page, 'Waiting for your payment');
  await app.captureScene('consult-pending');

  await server.post(`/consultations/${consultationId}/cancel`, {}, ruth);
  await waitForText(page, 'it cost you nothing');
  await app.captureScene('consult-cancelled');
});

test('red-flag advice', async ({ app, page, server }) => {
  const ruth = await server.createPatient();
  const complaint = 'I have had chest pain since this morning.';
  const consultationId = await createConsultation(server, ruth, complaint);
  await app.open(ruth, 'Consultation', { consultationId });
  await waitForText(page, 'Please get help now');
  await app.captureScene('consult-red-flag');
});

test('waiting and refunded', async ({ app, page, server }) => {
  const ruth = await server.createPatient();
  const consultationId = await createConsultation(server, ruth);
  await payConsultation(server, ruth, consultationId);
  await app.open(ruth, 'Consultation', { consultationId });
  await waitForText(page, 'Your request');
  await app.captureScene('consult-waiting');

  await pressButton(page, 'Cancel and get a refund');
  await waitForText(page, 'Cancel this consultation?');
  await app.captureScene('consult-cancel-dialog');

  const stalledRoutes = [];
  await page.route('**/cancel', route => stalledRoutes.push(route), {
    times: 1,
  });
  await pressButton(page, 'Cancel and refund');
  await expect.poll(() => stalledRoutes.length).toBe(1);
  await app.captureScene('consult-cancelling');

  await stalledRoutes[0].abort();
  await waitForText(page, 'We can’t reach Ringwell');
  await app.captureScene('consult-cancel-failed');

  await pressButton(page, 'Cancel and refund');
  await waitForText(page, 'Refunded');
  await app.captureScene('consult-refunded');
});

test('active and closed', async ({ app, page, server }) => {
  const ruth = await server.createPatient();
  const consultationId = await createConsultation(server, ruth);
  await payConsultation(server, ruth, consultationId);
  await runDoctorAction(server, ruth, 'reply_as_doctor');
  await app.open(ruth, 'Consultation', { consultationId });
  await waitForText(page, 'any side effects');
  await app.captureScene('consult-active');

  await pressButton(page, 'End consultation');
  await app.captureScene('consult-end-dialog');
  await pressButton(page, 'Keep it open');

  await sendMessage(page, 'None, I feel well.');
  await waitForText(page, 'We will tell you when');
  await app.captureScene('consult-awaiting-reply');

  await runDoctorAction(server, ruth, 'prescribe_and_close');
  await waitForText(page, 'Finished on');
  await app.captureScene('consult-closed');
});

test('a message that is unsent when the doctor closes', async ({
  app,
  page,
  server,
}) => {
  const ruth = await server.createPatient();
  const consultationId = await createConsultation(server, ruth);
  await payConsultation(server, ruth, consultationId);
  await runDoctorAction(server, ruth, 'reply_as_doctor');
  await app.open(ruth, 'Consultation', { consultationId });
  await waitForText(page, 'any side effects');
  await app.setOffline(true);
  await sendMessage(page, 'Only a dry cough.');
  await waitForText(page, 'Not sent yet');
  await app.captureScene('consult-offline');

  await server.post(`/consultations/${consultationId}/close`, {}, ruth);
  await app.setOffline(false);
  await waitForText(page, 'Send to my health manager');
  await app.captureScene('consult-closed-unsent');
});

test('health summary', async ({ app, page, server }) => {
  await app.open(await server.createPatient({ seeds: 'all' }), 'HealthSummary');
  await waitForText(page, 'Penicillin');
  await app.captureScene('consult-health-summary');

  await app.stallRequests('/health-summary/pdf');
  await pressButton(page, 'Share as PDF');
  await app.captureScene('consult-health-summary-sharing');
});
