import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { getPrescriptionStatus } from '../../content/consultations';
import { useNow } from '../../hooks/useNow';
import { useUsablePrescriptions } from '../../hooks/useOrders';
import { colors, spacing, useDisplay } from '../../theme';
import { formatDate, formatLongDate, formatTime } from '../../utils/dates';
import { formatCount } from '../../utils/text';
import { AppText, Button, Card, Divider, Notice, StatusPill } from '../common';

const STATUSES = {
  valid: { label: 'Ready to order', icon: 'check', tone: 'primary' },
  ordered: {
    label: 'Ordered',
    icon: 'package-variant-closed',
    tone: 'primary',
  },
  expired: { label: 'Expired', icon: 'clock-alert-outline', tone: 'neutral' },
  revoked: { label: 'Withdrawn', icon: 'cancel', tone: 'danger' },
};

const describeValidity = (status, { doctorName, expiresAt, reissuedAt }) => {
  if (status === 'revoked') {
    return `${doctorName} has withdrawn this prescription, so it cannot be ordered. If you already have these medicines, ask a doctor before you take them.`;
  }
  if (status === 'ordered') {
    return 'You have ordered everything on this prescription.';
  }
  if (status === 'valid') {
    return `Order by ${formatTime(expiresAt)} on ${formatLongDate(expiresAt)}.`;
  }
  return `It expired on ${formatDate(expiresAt)}.${reissuedAt ? ' A new one replaces it.' : ''}`;
};

const useShownStatus = prescription => {
  const status = getPrescriptionStatus(prescription, useNow());
  const usableQuery = useUsablePrescriptions({ staleTime: 0 });
  // Only a fresh list can rule a prescription out.
  const isOrdered =
    usableQuery.isSuccess &&
    usableQuery.fetchStatus === 'idle' &&
    !usableQuery.data.some(({ id }) => id === prescription.id);
  return status === 'valid' && isOrdered ? 'ordered' : status;
};

const PrescriptionCard = ({ prescription }) => {
  const navigation = useNavigation();
  const { isVeryNarrow } = useDisplay();
  const status = useShownStatus(prescription);
  const validityText = describeValidity(status, prescription);
  const prescriptionId = prescription.id;

  return (
    <Card status={status === 'valid' ? 'selected' : undefined}>
      <View style={styles.header}>
        <AppText variant="heading" role="heading" color={colors.primary}>
          Prescription
        </AppText>
        <StatusPill {...STATUSES[status]} />
      </View>
      {prescription.items.map(({ drugId, displayName, dose, pack, qty }) => (
        <View key={drugId} style={styles.item}>
          <Divider />
          <AppText variant="label" style={styles.name}>
            {displayName}
          </AppText>
          <AppText>{dose}</AppText>
          <AppText variant="caption">
            {formatCount(qty, 'pack')} of {pack}
          </AppText>
          {status !== 'revoked' && (
            <Button
              compact={!isVeryNarrow}
              variant="outline"
              icon="bell-plus-outline"
              label="Add to my medicines"
              aria-label={`Add to my medicines: ${displayName}`}
              onPress={() =>
                navigation.navigate('MedicationForm', {
                  prescriptionId,
                  drugId,
                })
              }
              style={[styles.addButton, !isVeryNarrow && styles.compactButton]}
            />
          )}
        </View>
      ))}
      {status === 'revoked' ? (
        <Notice tone="danger" message={validityText} />
      ) : (
        <>
          <Divider />
          <AppText variant="caption">{validityText}</AppText>
        </>
      )}
      {status === 'valid' && (
        <Button
          icon="cart-outline"
          label="Order these medicines"
          onPress={() => navigation.navigate('Cart', { prescriptionId })}
        />
      )}
      {status === 'ordered' && (
        <Button
          variant="outline"
          label="See my orders"
          onPress={() => navigation.navigate('Orders')}
        />
      )}
    </Card>
  );
};

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.sm,
  },
  item: { gap: 2, paddingVertical: spacing.xs },
  name: { paddingTop: spacing.sm },
  addButton: { marginTop: spacing.sm },
  compactButton: { alignSelf: 'flex-start', maxWidth: '100%' },
});

export default PrescriptionCard;
