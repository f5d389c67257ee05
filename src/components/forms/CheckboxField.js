import { useController } from 'react-hook-form';
import ChoiceRow from '../common/ChoiceRow';
import FieldFrame from './FieldFrame';

/** A boolean field for a `RowGroup`. Other props go to `ChoiceRow`. */
const CheckboxField = ({ control, name, rules, label, ...rowProps }) => {
  const { field, fieldState } = useController({ control, name, rules });
  return (
    <FieldFrame error={fieldState.error?.message}>
      <ChoiceRow
        title={label}
        checked={Boolean(field.value)}
        onPress={() => field.onChange(!field.value)}
        {...rowProps}
      />
    </FieldFrame>
  );
};

export default CheckboxField;
