// These functions run inside the page, so each must be self-contained.

/** Resolves once the elements' positions are the same in consecutive frames, or after 40 frames of animation. */
export const waitForStableLayout = async () => {
  await document.fonts.ready;
  const measureLayout = () =>
    [...document.querySelectorAll('#root [dir], #root [role="dialog"]')]
      .map(element => {
        const { x, y, height } = element.getBoundingClientRect();
        return [x, y, height];
      })
      .concat(
        [...document.querySelectorAll('[data-testid$="-backdrop"]')].map(
          element => element.style.opacity,
        ),
      )
      .join();
  let previous;
  for (
    let frameCount = 0, stableCount = 0;
    frameCount < 40 && stableCount < 3;
    frameCount += 1
  ) {
    await new Promise(resolve => window.requestAnimationFrame(resolve));
    const current = measureLayout();
    stableCount = current === previous ? stableCount + 1 : 0;
    previous = current;
  }
};

/** Scrolls the frontmost vertical scroller to `pageIndex`, and returns whether content remains below. */
export const scrollToPage = pageIndex => {
  const dialog = [...document.querySelectorAll('[role="dialog"]')].at(-1);
  const container = dialog?.parentElement ?? document.getElementById('root');
  const scroller = [...container.querySelectorAll('div')].findLast(
    element =>
      element.scrollHeight > element.clientHeight + 1 &&
      /auto|scroll/.test(window.getComputedStyle(element).overflowY) &&
      !element.closest('[aria-hidden="true"]'),
  );
  if (!scroller) {
    return false;
  }
  scroller.scrollTop = pageIndex * scroller.clientHeight * 0.9;
  return (
    scroller.scrollTop + scroller.clientHeight < scroller.scrollHeight - 16
  );
};

/** Lists unnamed controls, controls under `minTapTarget`, and content that overflows horizontally. */
export const findLayoutProblems = minTapTarget => {
  const controlRoles = ['button', 'checkbox', 'link', 'radio', 'switch', 'tab'];
  const controlSelector = [
    'input',
    'textarea',
    ...controlRoles.map(role => `[role="${role}"]`),
  ].join();
  const findVisible = selector =>
    [...document.getElementById('root').querySelectorAll(selector)].filter(
      element =>
        element.checkVisibility({ visibilityProperty: true }) &&
        !element.closest('[aria-hidden="true"]'),
    );
  const getName = element =>
    (element.getAttribute('aria-label') ?? element.textContent).trim();
  const isInHorizontalScroller = element =>
    element.parentElement !== null &&
    (/auto|scroll/.test(
      window.getComputedStyle(element.parentElement).overflowX,
    ) ||
      isInHorizontalScroller(element.parentElement));
  const problems = [];

  for (const control of findVisible(controlSelector)) {
    const { width, height } = control.getBoundingClientRect();
    if (!getName(control)) {
      problems.push(`Unnamed control: ${control.outerHTML.slice(0, 160)}`);
    }
    // WCAG exempts a link inside a sentence from the minimum size.
    const isInlineLink =
      control.role === 'link' &&
      window.getComputedStyle(control).display === 'inline';
    if (!isInlineLink && Math.round(Math.min(width, height)) < minTapTarget) {
      problems.push(
        `Tap target of ${Math.round(width)}x${Math.round(height)}: ${getName(control)}`,
      );
    }
  }

  for (const element of findVisible(`div[dir], ${controlSelector}`)) {
    const { left, right } = element.getBoundingClientRect();
    const isOffScreen =
      (left < -1 || right > window.innerWidth + 1) &&
      !isInHorizontalScroller(element);
    const isTextClipped =
      element.matches('div[dir]') &&
      element.childElementCount === 0 &&
      element.scrollWidth > element.clientWidth + 1;
    if (isOffScreen || isTextClipped) {
      problems.push(`Horizontal overflow: ${getName(element)}`);
    }
  }
  return problems;
};

/** Lists texts in which a word of up to `maxWordLength` letters breaks across lines, or a heading is cut short. */
export const findTextProblems = maxWordLength => {
  const walker = document.createTreeWalker(
    document.getElementById('root'),
    window.NodeFilter.SHOW_TEXT,
  );
  const countLines = (node, { 0: word, index }) => {
    const range = document.createRange();
    range.setStart(node, index);
    range.setEnd(node, index + word.length);
    return new Set([...range.getClientRects()].map(({ top }) => top)).size;
  };
  const problems = [];

  while (walker.nextNode()) {
    const node = walker.currentNode;
    const element = node.parentElement;
    if (element.closest('[aria-hidden="true"]')) {
      continue;
    }
    for (const match of node.data.matchAll(/[\p{L}\p{N}’]+/gu)) {
      if (match[0].length <= maxWordLength && countLines(node, match) > 1) {
        problems.push(`Broken word: "${match[0]}" in "${node.data}"`);
      }
    }
    if (
      element.role === 'heading' &&
      element.scrollHeight > element.clientHeight * 1.2
    ) {
      problems.push(`Truncated heading: ${node.data}`);
    }
  }
  return problems;
};
