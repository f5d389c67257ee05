import { expect } from '@playwright/test';

export const pressButton = (page, name) =>
  page.getByRole('button', { name }).click();

export const getPayButton = page => page.getByRole('button', { name: /^Pay / });

/** Ignores matches on the screens below the current one, which stay mounted. */
export const waitUntilVisible = locator =>
  expect(locator.filter({ visible: true }).first()).toBeVisible();

export const waitForText = (page, text) =>
  waitUntilVisible(page.getByText(text));
