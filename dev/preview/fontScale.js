import { Dimensions } from 'react-native';

const TEXT_SELECTOR = '#root :is([dir="auto"], input, textarea)';
// Icons, and the texts that set `allowFontScaling={false}`.
const UNSCALED_SELECTOR = [
  '[aria-hidden="true"] > *',
  '[style*="MaterialDesignIcons"]',
  '[data-testid="tab-bar"] *',
  '[data-testid="section-bar"] *',
  '[data-testid="axis-label"]',
].join();

/** Returns a function that simulates the system font scale of a phone, which a browser lacks. */
export const createFontScaleSetter = () => {
  const styleSheet = new window.CSSStyleSheet();
  document.adoptedStyleSheets.push(styleSheet);
  let currentScale = 1;
  Dimensions.addEventListener('change', dimensions => {
    dimensions.window.fontScale = currentScale;
  });

  return fontScale => {
    currentScale = fontScale;
    styleSheet.replaceSync(
      `${TEXT_SELECTOR}:not(${UNSCALED_SELECTOR}) { zoom: ${fontScale}; }`,
    );
    window.visualViewport.dispatchEvent(new Event('resize'));
  };
};
