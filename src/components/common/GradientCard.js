import { StyleSheet } from 'react-native';
import { colors, spacing } from '../../theme';
import Card from './Card';
import GradientBackground from './GradientBackground';

/** A green card; text inside uses `colors.onPrimary` or `colors.onPrimaryMuted`. */
const GradientCard = ({ children, style, ...cardProps }) => (
  <Card style={[styles.card, style]} {...cardProps}>
    <GradientBackground />
    {children}
  </Card>
);

const styles = StyleSheet.create({
  card: {
    gap: spacing.xs,
    overflow: 'hidden',
    backgroundColor: colors.primary,
  },
});

export default GradientCard;
