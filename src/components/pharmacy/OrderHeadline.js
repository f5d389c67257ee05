import { StyleSheet } from 'react-native';
import { formatAddress, ORDER_STATES } from '../../content/pharmacy';
import { colors, spacing, useDisplay } from '../../theme';
import { AppText, GradientCard, Icon } from '../common';

const OrderHeadline = ({ order, refundText }) => {
  const { label, icon } = ORDER_STATES[order.state];
  const { isVeryNarrow } = useDisplay();
  const details = {
    cancelled: 'You were not charged.',
    refunded: `We are returning ${refundText}. A bank can take a few days to show it.`,
  };
  return (
    <GradientCard style={!isVeryNarrow && styles.card} aria-live="polite">
      <Icon name={icon} size={40} color={colors.accentLight} />
      <AppText variant="headline" role="heading" color={colors.onPrimary}>
        {label}
      </AppText>
      <AppText variant="caption" color={colors.onPrimary}>
        {details[order.state] ?? `To ${formatAddress(order.address)}`}
      </AppText>
    </GradientCard>
  );
};

const styles = StyleSheet.create({ card: { padding: spacing.xl } });

export default OrderHeadline;
