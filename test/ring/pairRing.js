import { expect } from '@playwright/test';

export const SYNC_TIMEOUT = { timeout: 30_000 };

/** Pairs the simulator's first ring from the open pairing screen, and waits for its first sync. */
export const pairRing = async page => {
  await page.getByRole('button', { name: /R02_4C1A/ }).click();
  await expect(page.getByText('Your ring is paired')).toBeVisible(SYNC_TIMEOUT);
};
