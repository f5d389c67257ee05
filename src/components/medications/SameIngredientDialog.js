import { formatList } from '../../utils/text';
import { Button, ConfirmDialog } from '../common';

/** Asks whether a new medicine replaces the listed `medicationNames`. `onAnswer` takes "replace" or "keep". */
const SameIngredientDialog = ({
  visible,
  name,
  medicationNames,
  onAnswer,
  onCancel,
}) => (
  <ConfirmDialog
    visible={visible}
    title="Does this replace one you take?"
    message={`Your list has ${formatList(medicationNames)}${medicationNames.includes(name.trim()) ? ' already' : ', which seems to have the same active ingredient'}. Taking both could be a double dose. Replacing stops the old reminders.`}
    confirmLabel="Yes, replace it"
    cancelLabel="Go back"
    onConfirm={() => onAnswer('replace')}
    onCancel={onCancel}
    extraAction={
      <Button
        variant="outline"
        label="No, my doctor said to take both"
        onPress={() => onAnswer('keep')}
      />
    }
  />
);

export default SameIngredientDialog;
