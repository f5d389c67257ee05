import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useSetMedicationSupply } from '../../hooks/useMedications';
import { Button, Sheet, showToast } from '../common';
import { createSubmitHandler, FormError } from '../forms';
import DeliveryDialog from './DeliveryDialog';
import { parseAmount } from './medicationForm';
import SupplyField from './SupplyField';

/** Corrects the supply count of `medication`. */
const SupplySheet = ({ visible, medication, onClose }) => {
  const setSupply = useSetMedicationSupply(medication.id);
  const form = useForm({
    defaultValues: { supplyUnits: String(medication.supplyUnits ?? '') },
  });
  const [isAsking, setIsAsking] = useState(false);

  const submitCount = async (supplyUnits, includesDelivery) => {
    try {
      await setSupply.mutateAsync({ supplyUnits, includesDelivery });
      showToast('Your count is saved');
      onClose();
      setIsAsking(false);
    } catch (error) {
      const isQuestion = error.code === 'delivery_in_transit';
      setIsAsking(isQuestion);
      if (!isQuestion) {
        throw error;
      }
    }
  };

  const saveForm = includesDelivery =>
    createSubmitHandler(form, ({ supplyUnits }) =>
      submitCount(parseAmount(supplyUnits), includesDelivery),
    )();

  return (
    <>
      <Sheet
        visible={visible && !isAsking}
        title="Your supply"
        onClose={onClose}
      >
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
          onPress={() => saveForm()}
        />
      </Sheet>
      <DeliveryDialog
        visible={isAsking}
        loading={form.formState.isSubmitting}
        onAnswer={saveForm}
        onCancel={() => setIsAsking(false)}
      />
    </>
  );
};

export default SupplySheet;
