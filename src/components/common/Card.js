import { StyleSheet, View } from 'react-native';
import { colors, radii, shadows, spacing } from '../../theme';
import Touchable from './Touchable';

/** A white card, pressable when `onPress` is given. A `status` adds a coloured border. */
const Card = ({ status, onPress, style, ...props }) => {
  const cardStyle = [
    styles.card,
    status ? statusStyles[status] : shadows.card,
    style,
  ];
  return onPress ? (
    <Touchable onPress={onPress} style={cardStyle} {...props} />
  ) : (
    <View style={cardStyle} {...props} />
  );
};

const styles = StyleSheet.create({
  card: {
    gap: spacing.sm,
    padding: spacing.lg,
    borderRadius: radii.card,
    backgroundColor: colors.surface,
  },
});

const statusStyles = StyleSheet.create({
  normal: { borderWidth: 2, borderColor: colors.primaryBorder },
  selected: { borderWidth: 2, borderColor: colors.primary },
  warning: { borderWidth: 2, borderColor: colors.accent },
  danger: {
    borderWidth: 2,
    borderColor: colors.danger,
    backgroundColor: colors.dangerTint,
  },
});

export default Card;
