import { StyleSheet, View } from 'react-native';
import { spacing, tones } from '../../theme';
import { AppText, Icon } from '../common';

/** An icon and a text in the colour of `tone`. */
const IconLabel = ({ icon, iconSize = 20, tone, text, ...textProps }) => (
  <View style={styles.row}>
    <Icon name={icon} size={iconSize} color={tones[tone].color} />
    <AppText
      color={tones[tone].color}
      weight="medium"
      style={styles.text}
      {...textProps}
    >
      {text}
    </AppText>
  </View>
);

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs + 2 },
  text: { flexShrink: 1 },
});

export default IconLabel;
