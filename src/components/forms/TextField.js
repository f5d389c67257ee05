import { useController } from 'react-hook-form';
import { normalizeDigits } from '../../utils/digits';
import FieldFrame from './FieldFrame';
import InputBox from './InputBox';

const NUMERIC_INPUT_MODES = ['numeric', 'decimal'];

/** A react-hook-form text field. Other props go to `TextInput`; numeric modes get ASCII digits. */
const TextField = ({
  control,
  name,
  rules,
  label,
  hideLabel = false,
  hint,
  style,
  ...inputProps
}) => {
  const { field, fieldState } = useController({ control, name, rules });
  const isNumeric = NUMERIC_INPUT_MODES.includes(inputProps.inputMode);
  return (
    <FieldFrame
      label={hideLabel ? undefined : label}
      hint={hint}
      error={fieldState.error?.message}
      style={style}
    >
      <InputBox
        ref={field.ref}
        aria-label={label}
        value={field.value ?? ''}
        invalid={fieldState.invalid}
        onBlur={field.onBlur}
        onChangeText={text =>
          field.onChange(isNumeric ? normalizeDigits(text) : text)
        }
        {...inputProps}
      />
    </FieldFrame>
  );
};

export default TextField;
