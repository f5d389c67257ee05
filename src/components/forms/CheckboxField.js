import { useController } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { spacing } from '../../theme';
import ChoiceRow from '../common/ChoiceRow';
import FieldFrame from './FieldFrame';

/** A boolean field for a `RowGroup`. Other props go to `ChoiceRow`. */
const CheckboxField = ({ control, name, rules, label, ...rowProps }) => {
  const { field, fieldState } = useController({ control, name, rules });
  return (
    <FieldFrame
      error={fieldState.error?.message}
      style={fieldState.invalid && styles.invalid}
    >
      <ChoiceRow
        title={label}
        checked={Boolean(field.value)}
        onPress={() => field.onChange(!field.value)}
        {...rowProps}
      />
    </FieldFrame>
  );
};

const styles = StyleSheet.create({
  invalid: { gap: 0, paddingBottom: spacing.md },
});

export default CheckboxField;
