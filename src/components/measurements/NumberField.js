import { useController } from 'react-hook-form';
import { StyleSheet, TextInput, View } from 'react-native';
import { colors, spacing, useDisplay } from '../../theme';
import { AppText } from '../common';
import { FieldFrame } from '../forms';
import { boxStyles } from '../forms/InputBox';

/** A large number that `Keypad` fills. Pasting and a hardware keyboard work too. */
const NumberField = ({
  control,
  name,
  rules,
  label,
  caption,
  isActive,
  onActivate,
}) => {
  const { typography } = useDisplay();
  const { field, fieldState } = useController({ control, name, rules });
  return (
    <FieldFrame
      label={label}
      error={fieldState.error?.message}
      style={styles.field}
    >
      <View
        style={[
          boxStyles.box,
          styles.box,
          isActive && styles.activeBox,
          fieldState.invalid && boxStyles.invalid,
        ]}
      >
        <TextInput
          ref={field.ref}
          aria-label={label}
          value={field.value}
          inputMode="decimal"
          showSoftInputOnFocus={false}
          caretHidden
          maxLength={6}
          placeholder="–"
          placeholderTextColor={colors.outline}
          onFocus={onActivate}
          onPressIn={onActivate}
          onChangeText={field.onChange}
          style={[styles.input, { fontSize: typography.metric.fontSize }]}
        />
        <AppText variant="caption" align="center">
          {caption}
        </AppText>
      </View>
    </FieldFrame>
  );
};

const styles = StyleSheet.create({
  field: { flex: 1 },
  box: {
    flexDirection: 'column',
    alignItems: 'stretch',
    paddingBottom: spacing.sm,
    borderWidth: 3,
    borderColor: colors.divider,
  },
  activeBox: { borderColor: colors.primary },
  input: {
    minWidth: 0,
    paddingTop: spacing.sm,
    paddingBottom: spacing.xs,
    fontWeight: '700',
    textAlign: 'center',
    color: colors.text,
  },
});

export default NumberField;
