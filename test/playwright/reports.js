/** Returns the patient's newest report of `period`. */
export const findReport = async (server, patient, period) =>
  (await server.get(`/reports?period=${period}`, patient)).items[0];

/** Runs `action` while the AI gateway fails report explanations. */
export const withFailingExplanations = async (server, action) => {
  await server.post('/dev/ai', { isReportFailing: true });
  try {
    await action();
  } finally {
    await server.post('/dev/ai', { isReportFailing: false });
  }
};

/** Creates Anna, who has accepted an invite from `patient` with `scopes`. */
export const createViewerOf = async (server, patient, scopes) => {
  const fields = { name: 'Anna Adler', isViewerOnly: true };
  const viewer = await server.createPatient(fields);
  const viewerPhone = viewer.profile.phone;
  await server.post('/share-grants', { viewerPhone, scopes }, patient);
  await server.get('/shared-patients', viewer);
  return viewer;
};
