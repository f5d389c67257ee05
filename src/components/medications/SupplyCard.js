import { useState } from 'react';
import { useForm } from 'react-hook-form';
import {
  formatAmount,
  formatDaysLeft,
  formatRunOut,
} from '../../content/medications';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useSetMedicationSupply } from '../../hooks/useMedications';
import { isRunningLow } from '../../utils/doses';
import { AppText, Button, Card, Sheet, showToast } from '../common';
import { createSubmitHandler, FormError } from '../forms';
import { parseAmount } from './medicationForm';
import RenewButton from './RenewButton';
import SupplyBar from './SupplyBar';
import SupplyField from './SupplyField';

const SupplyForm = ({ medication, onSaved }) => {
  const setSupply = useSetMedicationSupply(medication.id);
  const form = useForm({
    defaultValues: { supplyUnits: String(medication.supplyUnits ?? '') },
  });
  const handleSave = createSubmitHandler(form, async ({ supplyUnits }) => {
    await setSupply.mutateAsync(parseAmount(supplyUnits));
    showToast('Your count is saved');
    onSaved();
  });
  return (
    <>
      <SupplyField
        control={form.control}
        unit={medication.unit}
        hint="Count every pack at home. Leave it empty to stop counting."
        autoFocus
        selectTextOnFocus
      />
      <FormError control={form.control} />
      <Button
        label="Save count"
        loading={form.formState.isSubmitting}
        onPress={handleSave}
      />
    </>
  );
};

const describeSupply = (medication, now) => {
  const { supplyUnits, unit, runsOutOn } = medication;
  if (supplyUnits === null) {
    return {
      title: 'Not counted yet',
      detail:
        'Count what you have, and we’ll tell you a week before it runs out.',
    };
  }
  const amount = formatAmount(supplyUnits, unit);
  return runsOutOn
    ? {
        title: formatDaysLeft(medication, now),
        detail: `About ${amount} · ${formatRunOut(medication, now)}`,
      }
    : { title: amount, detail: 'We count down only while reminders are on.' };
};

/** What is left of `medication`, with renewal and a correction of the count. */
const SupplyCard = ({ medication, now }) => {
  const isOnline = useIsOnline();
  const [isCounting, setIsCounting] = useState(false);
  const { title, detail } = describeSupply(medication, now);
  return (
    <Card>
      <AppText variant="heading">{title}</AppText>
      {medication.runsOutOn && <SupplyBar medication={medication} now={now} />}
      <AppText variant="caption">{detail}</AppText>
      <RenewButton
        medication={medication}
        variant={isRunningLow(medication, now) ? 'primary' : 'outline'}
        disabled={!isOnline}
      />
      <Button
        variant="text"
        icon="counter"
        label={
          medication.supplyUnits === null
            ? 'Count what I have'
            : 'Correct the count'
        }
        disabled={!isOnline}
        onPress={() => setIsCounting(true)}
      />
      <Sheet
        visible={isCounting}
        title={medication.name}
        onClose={() => setIsCounting(false)}
      >
        <SupplyForm
          medication={medication}
          onSaved={() => setIsCounting(false)}
        />
      </Sheet>
    </Card>
  );
};

export default SupplyCard;
