/** Returns the sample doctor whose name contains `surname`. */
export const findDoctor = async (server, account, surname) =>
  (await server.get('/doctors', account)).items.find(({ name }) =>
    name.includes(surname),
  );

export const setPaymentMode = (server, account, mode) =>
  server.post('/dev/payment-gateway', { mode, userId: account.profile.id });

export const runDoctorAction = (server, account, action) =>
  server.post(`/dev/care-team/${action}`, { userId: account.profile.id });

/** Opens an unpaid consultation with Dr. Okafor through the API, and returns its id. */
export const createConsultation = async (
  server,
  account,
  complaint = 'My blood pressure is higher in the mornings, and my amlodipine runs out next week.',
) => {
  const doctor = await findDoctor(server, account, 'Okafor');
  const body = { doctorId: doctor.id, complaint };
  return (await server.post('/consultations', body, account)).id;
};

export const payConsultation = (server, account, consultationId) =>
  server.post('/payments', { consultationId, applyCredits: true }, account);

/** Passes the JSON of each response to `path` through `transform`, for states that would affect parallel tests. */
export const transformResponses = (page, path, transform) =>
  page.route(`/api${path}`, async route => {
    const response = await route.fetch();
    await route.fulfill({ response, json: transform(await response.json()) });
  });
