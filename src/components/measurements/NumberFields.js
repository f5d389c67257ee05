import { useController, useFormState } from 'react-hook-form';
import { StyleSheet, TextInput, View } from 'react-native';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { colors, spacing, useDisplay } from '../../theme';
import { AppText } from '../common';
import { FieldFrame } from '../forms';
import { boxStyles } from '../forms/InputBox';

const NumberField = ({
  control,
  name,
  rules,
  label,
  shortLabel = label,
  caption,
  isActive,
  onActivate,
}) => {
  const { typography, minTapTarget, isNarrow, isVeryNarrow, isTextOnly } =
    useDisplay();
  const { field, fieldState } = useController({ control, name, rules });
  // The keypad changes the value and the active field without moving the screen reader's focus.
  useAnnouncement(isActive && `${label} ${field.value}`.trim());
  const visibleLabel = isNarrow ? shortLabel : label;
  const { fontSize } = typography[isVeryNarrow ? 'title' : 'metric'];
  return (
    <FieldFrame label={!isTextOnly && visibleLabel} style={styles.field}>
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
          style={[styles.input, { fontSize, minHeight: minTapTarget }]}
        />
        <AppText variant="caption" align="center">
          {caption}
        </AppText>
      </View>
    </FieldFrame>
  );
};

/** A row of large numbers that `Keypad` fills. Pasting and a hardware keyboard work too. */
const NumberFields = ({ control, fields, activeName, onActivate }) => {
  const { errors } = useFormState({ control });
  const invalidField = fields.find(({ name }) => errors[name]);
  return (
    <FieldFrame error={errors[invalidField?.name]?.message}>
      <View style={styles.row}>
        {fields.map(field => (
          <NumberField
            key={field.name}
            {...field}
            control={control}
            isActive={field.name === activeName}
            onActivate={() => onActivate?.(field.name)}
          />
        ))}
      </View>
    </FieldFrame>
  );
};

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.md },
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

export default NumberFields;
