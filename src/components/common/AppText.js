import { Children } from 'react';
import { Text } from 'react-native';
import { colors, useDisplay } from '../../theme';
import { allowLineBreaks, joinValuesToUnits } from '../../utils/text';

const FONT_WEIGHTS = { regular: '400', medium: '500', bold: '700' };
const SECONDARY_VARIANTS = ['caption', 'axis'];

/**
 * All text goes through this component, which applies the display mode's type scale and
 * keeps a value on the same line as its unit, unless a line holds only one word.
 * @param {object} props
 * @param {'metric'|'title'|'headline'|'heading'|'label'|'body'|'caption'|'axis'} [props.variant]
 * @param {string} [props.color] A value of `colors`.
 * @param {'regular'|'medium'|'bold'} [props.weight]
 * @param {'left'|'center'|'right'} [props.align]
 */
const AppText = ({
  variant = 'body',
  color,
  weight,
  align,
  style,
  children,
  ...textProps
}) => {
  const { typography, isTextOnly } = useDisplay();
  const formatText = isTextOnly ? allowLineBreaks : joinValuesToUnits;
  const defaultColor = SECONDARY_VARIANTS.includes(variant)
    ? colors.textSecondary
    : colors.text;
  return (
    <Text
      style={[
        typography[variant],
        { color: color ?? defaultColor, textAlign: align },
        weight && { fontWeight: FONT_WEIGHTS[weight] },
        style,
      ]}
      {...textProps}
    >
      {Children.map(children, child =>
        typeof child === 'string' ? formatText(child) : child,
      )}
    </Text>
  );
};

export default AppText;
