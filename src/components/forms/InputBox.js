import { useState } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';
import { colors, radii, spacing, useDisplay } from '../../theme';
import AppText from '../common/AppText';

/** A bordered text input, with an optional `prefix` element and `suffix` text. */
const InputBox = ({
  invalid = false,
  prefix,
  suffix,
  multiline = false,
  onBlur,
  ...inputProps
}) => {
  const { typography, minTapTarget } = useDisplay();
  const [isFocused, setIsFocused] = useState(false);
  const minHeight = multiline
    ? typography.body.lineHeight * 5
    : minTapTarget + spacing.xs;

  const handleBlur = () => {
    setIsFocused(false);
    onBlur?.();
  };

  return (
    <View
      style={[
        boxStyles.box,
        isFocused && boxStyles.focused,
        invalid && boxStyles.invalid,
      ]}
    >
      {prefix}
      <TextInput
        multiline={multiline}
        placeholderTextColor={colors.outline}
        onFocus={() => setIsFocused(true)}
        onBlur={handleBlur}
        style={[
          styles.input,
          multiline && styles.multiline,
          { fontSize: typography.label.fontSize, minHeight },
        ]}
        {...inputProps}
      />
      {suffix ? (
        <AppText color={colors.textSecondary} style={styles.suffix}>
          {suffix}
        </AppText>
      ) : null}
    </View>
  );
};

export const boxStyles = StyleSheet.create({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: radii.control,
    borderWidth: 2,
    borderColor: colors.primaryBorder,
    backgroundColor: colors.surface,
  },
  focused: { borderColor: colors.primary },
  invalid: { borderColor: colors.danger },
});

const styles = StyleSheet.create({
  input: {
    flex: 1,
    minWidth: 0,
    paddingHorizontal: 14,
    paddingVertical: spacing.md,
    color: colors.text,
  },
  multiline: { textAlignVertical: 'top' },
  suffix: { paddingRight: spacing.lg },
});

export default InputBox;
