import { test as base, expect } from '@playwright/test';
import { AppDriver } from './AppDriver';
import { ServerDriver } from './ServerDriver';

const ALLOWED_CONSOLE_ERRORS = [
  // Chromium logs every failed request, which the offline and error tests cause on purpose.
  /^Failed to load resource/,
  /^WebSocket connection to .* failed/,
];

const collectErrors = (page, errors) => {
  page.on('pageerror', error => errors.push(error.stack ?? error.message));
  page.on('console', message => {
    if (
      message.type() === 'error' &&
      !ALLOWED_CONSOLE_ERRORS.some(pattern => pattern.test(message.text()))
    ) {
      errors.push(message.text());
    }
  });
};

export const test = base.extend({
  /** Fails the test on a page error or a `console.error`. */
  pageErrors: [
    async ({ page }, use) => {
      const errors = [];
      collectErrors(page, errors);
      await use(errors);
      expect(errors).toEqual([]);
    },
    { auto: true },
  ],

  server: ({ request }, use) => use(new ServerDriver(request)),

  app: ({ page }, use) => use(new AppDriver(page)),

  /** Another phone: a browser with its own storage. Its page is `secondApp.page`. */
  secondApp: async ({ browser, pageErrors }, use) => {
    const context = await browser.newContext();
    const page = await context.newPage();
    collectErrors(page, pageErrors);
    await use(new AppDriver(page));
    await context.close();
  },
});

export { expect };
