import { StyleSheet, View } from 'react-native';
import { colors, spacing } from '../../theme';
import { formatDateTime } from '../../utils/dates';
import { AppText, Card, Icon } from '../common';

const listSteps = order => {
  const steps = [
    { label: 'Paid', at: order.paidAt },
    { label: 'Packed', at: order.packedAt },
    { label: 'Shipped', at: order.shippedAt },
    { label: 'Delivered', at: order.deliveredAt },
  ];
  return order.cancelledAt
    ? [
        ...steps.filter(step => step.at),
        { label: 'Cancelled', at: order.cancelledAt, icon: 'close-circle' },
      ]
    : steps;
};

const OrderTimeline = ({ order, timeZone }) => {
  const steps = listSteps(order);
  return (
    <Card style={styles.card}>
      {steps.map(({ label, at, icon = 'check-circle' }, index) => {
        const nextStep = steps[index + 1];
        return (
          <View key={label} accessible style={styles.step}>
            <View style={styles.track}>
              <Icon
                name={at ? icon : 'circle-outline'}
                size={26}
                color={at ? colors.primary : colors.outline}
              />
              {nextStep && (
                <View
                  style={[
                    styles.connector,
                    nextStep.at && styles.doneConnector,
                  ]}
                />
              )}
            </View>
            <View style={[styles.texts, nextStep && styles.textsBeforeNext]}>
              <AppText variant="label">{label}</AppText>
              <AppText variant="caption">
                {at ? formatDateTime(at, timeZone) : 'Not yet'}
              </AppText>
            </View>
          </View>
        );
      })}
    </Card>
  );
};

const styles = StyleSheet.create({
  card: { gap: 0 },
  step: { flexDirection: 'row', gap: spacing.md },
  track: { alignItems: 'center' },
  connector: {
    flex: 1,
    width: 3,
    borderRadius: 2,
    backgroundColor: colors.divider,
  },
  doneConnector: { backgroundColor: colors.primary },
  texts: { flex: 1 },
  textsBeforeNext: { paddingBottom: spacing.lg },
});

export default OrderTimeline;
