import { StyleSheet } from 'react-native';
import AppText from '../common/AppText';

/** One absolutely positioned line of text, at the capped size that `layout` provides. */
const AxisLabel = ({ layout, style, ...textProps }) => (
  <AppText
    testID="axis-label"
    variant="axis"
    allowFontScaling={false}
    numberOfLines={1}
    style={[styles.label, layout.labelStyle, style]}
    {...textProps}
  />
);

const styles = StyleSheet.create({ label: { position: 'absolute' } });

export default AxisLabel;
