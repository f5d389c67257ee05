import { StyleSheet, TextInput, View } from 'react-native';
import { colors, radii, shadows, spacing, useDisplay } from '../../theme';
import Icon from './Icon';
import IconButton from './IconButton';

/** A search input with a clear button. `label` is its accessible name and default placeholder. */
const SearchBox = ({
  label,
  value,
  onChangeText,
  placeholder = label,
  ...inputProps
}) => {
  const { typography, minTapTarget } = useDisplay();
  return (
    <View style={styles.box}>
      <Icon name="magnify" color={colors.textSecondary} />
      <TextInput
        role="searchbox"
        aria-label={label}
        value={value}
        onChangeText={onChangeText}
        placeholder={placeholder}
        placeholderTextColor={colors.textSecondary}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        style={[
          styles.input,
          { fontSize: typography.label.fontSize, minHeight: minTapTarget },
        ]}
        {...inputProps}
      />
      {value ? (
        <IconButton
          icon="close-circle"
          label="Clear search"
          variant="plain"
          onPress={() => onChangeText('')}
        />
      ) : null}
    </View>
  );
};

const styles = StyleSheet.create({
  box: {
    ...shadows.card,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingLeft: spacing.lg,
    paddingVertical: 2,
    borderRadius: radii.control,
    backgroundColor: colors.surface,
  },
  input: { flex: 1, minWidth: 0, color: colors.text },
});

export default SearchBox;
