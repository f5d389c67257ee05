import { StyleSheet, View } from 'react-native';
import { getDrugBadge, hasListedPrice } from '../../content/pharmacy';
import { useFormatMoney } from '../../hooks/useConfig';
import { colors, spacing, useDisplay } from '../../theme';
import { AppText, Card, IconBadge, StatusPill } from '../common';
import DrugStatusPill from './DrugStatusPill';

const DrugSummary = ({ drug, isPrescribed }) => {
  const formatMoney = useFormatMoney();
  const { isVeryNarrow } = useDisplay();
  const isFreelyAvailable =
    drug.availability === 'in_stock' && !drug.rxOnly && !isPrescribed;
  return (
    <Card>
      {!isVeryNarrow && <IconBadge {...getDrugBadge(drug)} size={56} />}
      <View>
        <AppText
          variant={isVeryNarrow ? 'label' : 'heading'}
          weight="bold"
          role="heading"
        >
          {drug.displayName}
        </AppText>
        <AppText color={colors.textSecondary}>{drug.packLabel}</AppText>
      </View>
      <View style={styles.priceRow}>
        {hasListedPrice(drug) && (
          <AppText variant="title" color={colors.primary}>
            {formatMoney(drug.price)}
          </AppText>
        )}
        <View style={styles.pill}>
          {isFreelyAvailable ? (
            <StatusPill icon="check" label="No prescription needed" />
          ) : (
            <DrugStatusPill drug={drug} isPrescribed={isPrescribed} />
          )}
        </View>
      </View>
    </Card>
  );
};

const styles = StyleSheet.create({
  priceRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.sm,
  },
  pill: { maxWidth: '100%' },
});

export default DrugSummary;
