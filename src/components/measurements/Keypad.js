import { StyleSheet, View } from 'react-native';
import { useSafeAreaFrame } from 'react-native-safe-area-context';
import { colors, radii, shadows, spacing, useDisplay } from '../../theme';
import { AppText, Icon, Touchable } from '../common';
import { BACKSPACE_KEY } from './measurementForm';

// "Next" for blood pressure, and the decimal separator for glucose.
const ACTION_KEY = 'action';

const TALL_ROWS = [
  ['1', '2', '3'],
  ['4', '5', '6'],
  ['7', '8', '9'],
  [ACTION_KEY, '0', BACKSPACE_KEY],
];
// Three rows keep the numbers and every key in view on a small phone.
const WIDE_ROWS = [
  ['1', '2', '3', BACKSPACE_KEY],
  ['4', '5', '6', ACTION_KEY],
  ['7', '8', '9', '0'],
];
const TALL_KEY_HEIGHT = 64;
const TALL_LAYOUT_MIN_HEIGHT = 700;

const Key = ({ label, icon, text, minHeight, isSecondary, onPress }) => {
  const color = isSecondary ? colors.primary : colors.text;
  return (
    <Touchable
      aria-label={label}
      haptic="light"
      onPress={onPress}
      style={[
        styles.key,
        isSecondary ? styles.secondaryKey : shadows.card,
        { minHeight },
      ]}
    >
      {icon ? (
        <Icon name={icon} size={28} color={color} />
      ) : (
        <AppText variant="title" weight="medium" color={color}>
          {text}
        </AppText>
      )}
    </Touchable>
  );
};

/** A large number pad. It has a decimal separator, or with `onNext` a key for the next number. */
const Keypad = ({ onKey, onNext }) => {
  const { minTapTarget } = useDisplay();
  const isTall = useSafeAreaFrame().height >= TALL_LAYOUT_MIN_HEIGHT;
  const separator = (1.1).toLocaleString().includes(',') ? ',' : '.';
  const secondaryKeys = {
    [BACKSPACE_KEY]: { label: 'Delete last digit', icon: 'backspace-outline' },
    [ACTION_KEY]: onNext
      ? { label: 'Next number', icon: 'arrow-right', onPress: onNext }
      : {
          label: 'Decimal point',
          text: separator,
          onPress: () => onKey(separator),
        },
  };

  return (
    <View style={styles.keypad}>
      {(isTall ? TALL_ROWS : WIDE_ROWS).map(keys => (
        <View key={keys[0]} style={styles.row}>
          {keys.map(key => (
            <Key
              key={key}
              label={key}
              text={key}
              minHeight={isTall ? TALL_KEY_HEIGHT : minTapTarget}
              isSecondary={key in secondaryKeys}
              onPress={() => onKey(key)}
              {...secondaryKeys[key]}
            />
          ))}
        </View>
      ))}
    </View>
  );
};

const styles = StyleSheet.create({
  keypad: { gap: spacing.sm },
  row: { flexDirection: 'row', gap: spacing.sm },
  key: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.control,
    backgroundColor: colors.surface,
  },
  secondaryKey: { backgroundColor: colors.primaryTint },
});

export default Keypad;
