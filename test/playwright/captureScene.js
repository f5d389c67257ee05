import AxeBuilder from '@axe-core/playwright';
import { expect } from '@playwright/test';
import {
  findLayoutProblems,
  findTextProblems,
  scrollToPage,
  waitForStableLayout,
} from './pageScripts';

const MIN_TAP_TARGETS = { standard: 48, large: 64 };
const PHONE = { width: 390, height: 844 };
const SMALL_PHONE = { width: 320, height: 568 };

/** `maxWordLength` is the longest word that must fit on one line. */
const createVariant = (displayMode, viewport) => ({
  name: `${displayMode}.${viewport.width}`,
  displayMode,
  viewport,
  fontScale: 1,
  maxWordLength: 14,
  maxPageCount: 5,
});

/** Large mode and a 200% system font on the smallest phone, where a line holds about nine letters. */
export const LARGEST_VARIANT = {
  ...createVariant('large', SMALL_PHONE),
  name: `largest.${SMALL_PHONE.width}`,
  fontScale: 2,
  maxWordLength: 7,
  maxPageCount: 2,
};

const VARIANTS = [
  createVariant('standard', PHONE),
  createVariant('standard', SMALL_PHONE),
  createVariant('large', PHONE),
  createVariant('large', SMALL_PHONE),
  LARGEST_VARIANT,
];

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

export const applyVariant = async (page, variant) => {
  await page.setViewportSize(variant.viewport);
  await page.evaluate(({ displayMode, fontScale }) => {
    window.ringwell.setFontScale(fontScale);
    window.ringwell.setDisplayMode(displayMode);
  }, variant);
};

export const findProblems = async (page, { displayMode, maxWordLength }) => {
  await page.evaluate(waitForStableLayout);
  return [
    ...(await page.evaluate(findLayoutProblems, MIN_TAP_TARGETS[displayMode])),
    ...(await page.evaluate(findTextProblems, maxWordLength)),
  ];
};

const savePages = async (page, fileStem, maxPageCount) => {
  for (let pageIndex = 0; pageIndex < maxPageCount; pageIndex += 1) {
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

/** Writes screenshots/<scene>.<variant>.<page>.png, and soft-asserts accessibility and layout. */
export const captureScene = async (page, sceneName) => {
  const initialMode = await page.evaluate(
    () => window.ringwell.services.store.getState().preferences.displayMode,
  );

  for (const variant of VARIANTS) {
    const fileStem = `${sceneName}.${variant.name}`;
    await applyVariant(page, variant);
    const problems = await findProblems(page, variant);
    // The findings of axe do not depend on the viewport.
    const violations =
      variant.viewport === PHONE ? await findAxeViolations(page) : [];
    await savePages(page, fileStem, variant.maxPageCount);
    expect.soft([...problems, ...violations], fileStem).toEqual([]);
  }

  await applyVariant(page, createVariant(initialMode, PHONE));
  await page.evaluate(waitForStableLayout);
};
