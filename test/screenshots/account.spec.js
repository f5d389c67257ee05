import { test } from '../playwright/fixtures';

test('tabs', async ({ app, server }) => {
  await app.open(await server.createPatient(), 'Care');
  await app.captureScene('tabs');
});
