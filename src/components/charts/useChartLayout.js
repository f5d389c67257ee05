import { useState } from 'react';
import { spacing, textVariants, useDisplay } from '../../theme';

const MAX_LABEL_SCALE = 1.3;
// The mean width of a character, as a fraction of the font size.
const CHARACTER_WIDTH_RATIO = 0.58;

const countCharacters = labels =>
  Math.max(0, ...labels.map(label => label.length));

/**
 * Measures a chart and returns its plot rectangle, which leaves room for the given axis labels.
 * Labels grow with large mode and the system font scale, up to `MAX_LABEL_SCALE` combined.
 */
export const useChartLayout = ({
  plotHeight,
  leftLabels = [],
  rightLabels = [],
}) => {
  const display = useDisplay();
  const [measuredWidth, setMeasuredWidth] = useState(null);
  // Until it is measured, a chart is assumed to be inside a card on a padded screen.
  const width = measuredWidth ?? display.width - 4 * spacing.lg;

  const labelScale = Math.min(
    display.typeScale * display.fontScale,
    MAX_LABEL_SCALE,
  );
  const labelStyle = {
    fontSize: textVariants.axis.fontSize * labelScale,
    lineHeight: textVariants.axis.lineHeight * labelScale,
  };
  const characterWidth = labelStyle.fontSize * CHARACTER_WIDTH_RATIO;
  const getGutter = labels =>
    labels.length ? countCharacters(labels) * characterWidth + spacing.md : 0;

  const top = labelStyle.lineHeight / 2;
  const bottom = top + plotHeight;
  return {
    width,
    height: bottom + spacing.sm + labelStyle.lineHeight,
    plot: {
      left: getGutter(leftLabels),
      right: width - getGutter(rightLabels),
      top,
      bottom,
    },
    labelStyle,
    characterWidth,
    // A screen that is covered by another one can report a width of 0.
    onLayout: event => setMeasuredWidth(event.nativeEvent.layout.width || null),
  };
};
