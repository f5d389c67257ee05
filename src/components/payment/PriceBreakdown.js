import { StyleSheet, View } from 'react-native';
import { useFormatMoney } from '../../hooks/useConfig';
import { colors, spacing } from '../../theme';
import { AppText, Card, Divider } from '../common';

const PriceRow = ({ label, value, ...textProps }) => (
  <View accessible style={styles.row}>
    <AppText style={styles.label} {...textProps}>
      {label}
    </AppText>
    <AppText {...textProps}>{value}</AppText>
  </View>
);

/** The price, the credits and what remains. Amounts are in cents, and one credit is one cent. */
const PriceBreakdown = ({ priceLabel, price, creditsUsed, totalLabel }) => {
  const formatMoney = useFormatMoney();
  return (
    <Card>
      <PriceRow label={priceLabel} value={formatMoney(price)} />
      {creditsUsed > 0 && (
        <PriceRow
          label="Credits"
          value={`−${formatMoney(creditsUsed)}`}
          color={colors.primary}
        />
      )}
      <Divider />
      <PriceRow
        label={totalLabel}
        value={formatMoney(price - creditsUsed)}
        variant="heading"
        weight="medium"
      />
    </Card>
  );
};

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: spacing.md,
  },
  label: { flexShrink: 1 },
});

export default PriceBreakdown;
