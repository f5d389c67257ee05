import { useController } from 'react-hook-form';
import { Platform, StyleSheet, View } from 'react-native';
import { CodeField as CellInput } from 'react-native-confirmation-code-field';
import { spacing, useDisplay } from '../../theme';
import { extractDigits } from '../../utils/digits';
import AppText from '../common/AppText';
import FieldFrame from './FieldFrame';
import { boxStyles } from './InputBox';

const CODE_LENGTH = 6;
// Longer than the code, so that a pasted "123 456" is not cut before it is normalised.
const MAX_INPUT_LENGTH = 200;
const INCOMPLETE_MESSAGE = 'Enter all six digits of the code.';
const CODE_RULES = {
  required: INCOMPLETE_MESSAGE,
  minLength: { value: CODE_LENGTH, message: INCOMPLETE_MESSAGE },
};

/** A six-digit SMS code with autofill. `onEdit` runs on every change, and `onComplete` when the last digit arrives. */
const CodeField = ({
  control,
  name,
  label = 'Six-digit code',
  onEdit,
  onComplete,
  autoFocus = true,
}) => {
  const { field, fieldState } = useController({
    control,
    name,
    rules: CODE_RULES,
  });
  const { minTapTarget } = useDisplay();

  const handleChangeText = text => {
    const code = extractDigits(text).slice(0, CODE_LENGTH);
    field.onChange(code);
    onEdit?.();
    if (code.length === CODE_LENGTH && code !== field.value) {
      onComplete?.();
    }
  };

  return (
    <FieldFrame error={fieldState.error?.message}>
      <CellInput
        ref={field.ref}
        aria-label={label}
        value={field.value}
        onChangeText={handleChangeText}
        cellCount={CODE_LENGTH}
        maxLength={MAX_INPUT_LENGTH}
        autoFocus={autoFocus}
        keyboardType="number-pad"
        textContentType="oneTimeCode"
        autoComplete={Platform.select({
          android: 'sms-otp',
          default: 'one-time-code',
        })}
        rootStyle={styles.cells}
        renderCell={({ index, symbol, isFocused }) => (
          <View
            key={index}
            aria-hidden
            style={[
              boxStyles.box,
              styles.cell,
              { minHeight: minTapTarget + spacing.md },
              isFocused && boxStyles.focused,
              fieldState.invalid && boxStyles.invalid,
            ]}
          >
            <AppText variant="headline" maxFontSizeMultiplier={1.3}>
              {symbol}
            </AppText>
          </View>
        )}
      />
    </FieldFrame>
  );
};

const styles = StyleSheet.create({
  cells: { gap: 6 },
  cell: { flex: 1, justifyContent: 'center' },
});

export default CodeField;
