import AxeBuilder from '@axe-core/playwright';
import { expect } from '@playwright/test';
import {
  findLayoutProblems,
  scrollToPage,
  waitForStableLayout,
} from './pageScripts';

const MIN_TAP_TARGETS = { standard: 48, large: 64 };
const PHONE = { width: 390, height: 844 };
const SMALL_PHONE = { width: 320, height: 568 };
const MAX_PAGE_COUNT = 5;

const findAxeViolations = async page => {
  const { violations } = await new AxeBuilder({ page })
    .setLegacyMode()
    .options({ resultTypes: ['violations'] })
    // Scrolling by keyboard concerns browsers only.
    .disableRules(['scrollable-region-focusable'])
    .analyze();
  return violations
    .filter(({ impact }) => ['serious', 'critical'].includes(impact))
    .flatMap(({ id, nodes }) =>
      nodes.map(
        node => `${id}: ${node.failureSummary} ${node.html.slice(0, 160)}`,
      ),
    );
};

const applyVariant = async (page, displayMode, viewport) => {
  await page.setViewportSize(viewport);
  await page.evaluate(
    mode => window.ringwell.setDisplayMode(mode),
    displayMode,
  );
  await page.evaluate(waitForStableLayout);
};

const savePages = async (page, fileStem) => {
  for (let pageIndex = 0; pageIndex < MAX_PAGE_COUNT; pageIndex += 1) {
    const hasMore = await page.evaluate(scrollToPage, pageIndex);
    await page.evaluate(waitForStableLayout);
    await page.screenshot({
      path: `screenshots/${fileStem}.${pageIndex + 1}.png`,
    });
    if (!hasMore) {
      break;
    }
  }
  await page.evaluate(scrollToPage, 0);
};

/** Writes screenshots/<scene>.<mode>.<width>.<page>.png, and soft-asserts accessibility and layout. */
export const captureScene = async (page, sceneName) => {
  const initialMode = await page.evaluate(
    () => window.ringwell.services.store.getState().preferences.displayMode,
  );

  for (const [displayMode, minTapTarget] of Object.entries(MIN_TAP_TARGETS)) {
    for (const viewport of [PHONE, SMALL_PHONE]) {
      const fileStem = `${sceneName}.${displayMode}.${viewport.width}`;
      await applyVariant(page, displayMode, viewport);
      const problems = await page.evaluate(findLayoutProblems, minTapTarget);
      // The findings of axe do not depend on the viewport.
      const violations =
        viewport === PHONE ? await findAxeViolations(page) : [];
      await savePages(page, fileStem);
      expect.soft([...problems, ...violations], fileStem).toEqual([]);
    }
  }

  await applyVariant(page, initialMode, PHONE);
};
