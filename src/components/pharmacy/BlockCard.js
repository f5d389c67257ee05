import { StyleSheet, View } from 'react-native';
import { useDispatch } from 'react-redux';
import { getConsultationParams } from '../../content/pharmacy';
import { useOpenRoute } from '../../hooks/useOpenRoute';
import {
  drugRemoved,
  drugReplaced,
  qtyChanged,
  savedForLaterChanged,
} from '../../store/cartSlice';
import { colors, spacing, useDisplay } from '../../theme';
import { formatCount } from '../../utils/text';
import { AppText, Button, Card, Icon } from '../common';

/** Names why a cart `line` cannot be ordered, and offers the ways out. */
const BlockCard = ({ line, canSaveForLater }) => {
  const { drug, qty, block } = line;
  const dispatch = useDispatch();
  const openRoute = useOpenRoute();
  const { isNarrow } = useDisplay();
  const drugId = drug.id;

  const saveForLater = () =>
    dispatch(savedForLaterChanged({ drugId, isSavedForLater: true }));
  const remedy = {
    consult_doctor: {
      label: 'Consult a doctor',
      icon: 'stethoscope',
      onPress: () => openRoute('NewConsultation', getConsultationParams(drug)),
    },
    lower_qty: {
      label: `Change to ${formatCount(block.maxQty, 'pack')}`,
      onPress: () => dispatch(qtyChanged({ drugId, qty: block.maxQty })),
    },
    order_separately: {
      label: 'Save for the next order',
      onPress: saveForLater,
    },
    replace: {
      label: `Use the prescribed pack: ${block.replacement?.pack}`,
      onPress: () =>
        dispatch(
          drugReplaced({
            drugId,
            replacement: block.replacement,
            qty: Math.min(qty, block.maxQty),
          }),
        ),
    },
  }[block.remedy];

  return (
    <Card status="danger" style={remedy && styles.cardWithRemedy}>
      <View style={[styles.cause, !isNarrow && styles.causeInRow]}>
        <Icon name="alert" color={colors.danger} />
        <AppText
          role="alert"
          variant="label"
          color={colors.danger}
          style={!isNarrow && styles.message}
        >
          {block.message}
        </AppText>
      </View>
      {remedy && <Button {...remedy} />}
      <View style={styles.otherActions}>
        {canSaveForLater && block.remedy === 'consult_doctor' && (
          <Button
            compact
            variant="text"
            label="Save for later"
            onPress={saveForLater}
          />
        )}
        <Button
          compact
          variant={remedy ? 'dangerText' : 'dangerOutline'}
          label="Remove it"
          aria-label={`Remove ${drug.displayName}`}
          onPress={() => dispatch(drugRemoved(drugId))}
        />
      </View>
    </Card>
  );
};

const styles = StyleSheet.create({
  cause: { gap: spacing.sm, paddingBottom: spacing.xs },
  causeInRow: { flexDirection: 'row' },
  cardWithRemedy: { paddingBottom: spacing.sm },
  message: { flex: 1 },
  otherActions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
  },
});

export default BlockCard;
