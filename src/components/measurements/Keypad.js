import { StyleSheet, View } from 'react-native';
import { useSafeAreaFrame } from 'react-native-safe-area-context';
import { colors, radii, shadows, spacing, useDisplay } from '../../theme';
import { AppText, Icon, Touchable } from '../common';
import { BACKSPACE_KEY } from './measurementForm';

const DIGIT_ROWS = [
  ['1', '2', '3'],
  ['4', '5', '6'],
  ['7', '8', '9'],
];
const KEY_HEIGHT = 64;
const TALL_KEYS_MIN_HEIGHT = 700;

const Key = ({ label, isSecondary = false, onPress, children }) => {
  const { minTapTarget } = useDisplay();
  const { height } = useSafeAreaFrame();
  return (
    <Touchable
      aria-label={label}
      haptic="light"
      onPress={onPress}
      style={[
        styles.key,
        isSecondary ? styles.secondaryKey : shadows.card,
        {
          minHeight: height < TALL_KEYS_MIN_HEIGHT ? minTapTarget : KEY_HEIGHT,
        },
      ]}
    >
      {children}
    </Touchable>
  );
};

/** A large number pad. Its bottom-left key is a decimal separator, or with `onNext` "Next". */
const Keypad = ({ onKey, onNext }) => {
  const decimalSeparator = (1.1).toLocaleString().includes(',') ? ',' : '.';
  const renderDigit = digit => (
    <Key key={digit} label={digit} onPress={() => onKey(digit)}>
      <AppText variant="title" weight="medium">
        {digit}
      </AppText>
    </Key>
  );

  return (
    <View style={styles.keypad}>
      {DIGIT_ROWS.map(digits => (
        <View key={digits[0]} style={styles.row}>
          {digits.map(renderDigit)}
        </View>
      ))}
      <View style={styles.row}>
        {onNext ? (
          <Key isSecondary label="Next number" onPress={onNext}>
            <AppText variant="label" color={colors.primary}>
              Next
            </AppText>
          </Key>
        ) : (
          <Key
            isSecondary
            label="Decimal point"
            onPress={() => onKey(decimalSeparator)}
          >
            <AppText variant="title" color={colors.primary}>
              {decimalSeparator}
            </AppText>
          </Key>
        )}
        {renderDigit('0')}
        <Key
          isSecondary
          label="Delete last digit"
          onPress={() => onKey(BACKSPACE_KEY)}
        >
          <Icon name="backspace-outline" size={28} color={colors.primary} />
        </Key>
      </View>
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
