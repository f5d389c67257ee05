import { createContext, useContext, useMemo } from 'react';
import { useWindowDimensions } from 'react-native';
import { useSafeAreaFrame } from 'react-native-safe-area-context';
import { textVariants } from './tokens';

const LARGE_TYPE_SCALE = 1.5;

const COMPACT_WIDTH = 375;
const SMALL_PHONE_WIDTH = 385;

// Breakpoints, in points divided by the combined type scale.
const NARROW_WIDTH = 300;
const VERY_NARROW_WIDTH = 235;
const TEXT_ONLY_WIDTH = 140;
const SHORT_HEIGHT = 450;

// Widths of bold letters, in em.
const LETTER_WIDTH = 0.57;
const WIDE_LETTER_WIDTH = 0.87;

/**
 * @typedef {object} Display
 * @property {boolean} isLarge Large mode is on.
 * @property {number} typeScale 1, or 1.5 in large mode.
 * @property {number} fontScale The system font scale, which applies on top of `typeScale`.
 * @property {number} minTapTarget 48, or 64 in large mode.
 * @property {number} width The width of the app's frame.
 * @property {boolean} isSmallPhone Narrower than an ordinary phone after the system font scale, in either display mode.
 * @property {boolean} isCompact An icon, a text and a control do not fit side by side.
 * @property {boolean} isNarrow Two texts do not fit side by side.
 * @property {boolean} isVeryNarrow A text needs the full width, so decoration is dropped.
 * @property {boolean} isTextOnly One word needs the full width, so nothing stands beside a text.
 * @property {boolean} isShort Fixed bars would leave too little space for content.
 * @property {typeof textVariants} typography Text styles multiplied by `typeScale`.
 * @property {(text: string, variant: string) => number} estimateMinWidth The width that bold `text` needs to wrap only between words.
 */

// Where a line holds one word, headings differ from labels by weight alone.
const TEXT_ONLY_HEADING = { ...textVariants.label, fontWeight: '700' };
const TEXT_ONLY_VARIANTS = {
  ...textVariants,
  title: TEXT_ONLY_HEADING,
  headline: TEXT_ONLY_HEADING,
  heading: TEXT_ONLY_HEADING,
};

const scaleTypography = (variants, typeScale) =>
  Object.fromEntries(
    Object.entries(variants).map(([name, variant]) => [
      name,
      {
        ...variant,
        fontSize: variant.fontSize * typeScale,
        lineHeight: variant.lineHeight * typeScale,
      },
    ]),
  );

const estimateWordWidth = word =>
  [...word].reduce(
    (width, letter) =>
      width + (/[mw]/i.test(letter) ? WIDE_LETTER_WIDTH : LETTER_WIDTH),
    0,
  );

/** @returns {Display} */
const getDisplay = ({ displayMode, width, height, fontScale }) => {
  const isLarge = displayMode === 'large';
  const typeScale = isLarge ? LARGE_TYPE_SCALE : 1;
  const combinedScale = typeScale * fontScale;
  const isTextOnly = width / combinedScale < TEXT_ONLY_WIDTH;
  const variants = isTextOnly ? TEXT_ONLY_VARIANTS : textVariants;
  return {
    isLarge,
    typeScale,
    fontScale,
    width,
    minTapTarget: isLarge ? 64 : 48,
    isSmallPhone: width / fontScale < SMALL_PHONE_WIDTH,
    isCompact: width < COMPACT_WIDTH || width / combinedScale < NARROW_WIDTH,
    isNarrow: width / combinedScale < NARROW_WIDTH,
    isVeryNarrow: width / combinedScale < VERY_NARROW_WIDTH,
    isTextOnly,
    isShort: height / combinedScale < SHORT_HEIGHT,
    typography: scaleTypography(variants, typeScale),
    estimateMinWidth: (text, variant) =>
      Math.max(...text.split(/[ -]/).map(estimateWordWidth)) *
      variants[variant].fontSize *
      combinedScale,
  };
};

const DisplayContext = createContext(
  getDisplay({
    displayMode: 'standard',
    width: 390,
    height: 844,
    fontScale: 1,
  }),
);

export const DisplayProvider = ({ displayMode, children }) => {
  const { width, height } = useSafeAreaFrame();
  const { fontScale } = useWindowDimensions();
  const display = useMemo(
    () => getDisplay({ displayMode, width, height, fontScale }),
    [displayMode, width, height, fontScale],
  );
  return <DisplayContext value={display}>{children}</DisplayContext>;
};

/** @returns {Display} */
export const useDisplay = () => useContext(DisplayContext);
