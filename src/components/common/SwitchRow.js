import { StyleSheet, View } from 'react-native';
import { colors, radii } from '../../theme';
import ListRow from './ListRow';

/** A `ListRow` that is one switch, so the whole row is the tap target. */
const SwitchRow = ({ checked, onChange, disabled = false, ...rowProps }) => (
  <ListRow
    role="switch"
    aria-checked={checked}
    disabled={disabled}
    haptic="light"
    onPress={() => onChange(!checked)}
    trailing={
      <View
        style={[
          styles.track,
          checked && styles.checkedTrack,
          disabled && styles.disabled,
        ]}
      >
        <View style={styles.thumb} />
      </View>
    }
    {...rowProps}
  />
);

const styles = StyleSheet.create({
  track: {
    width: 52,
    padding: 3,
    borderRadius: radii.full,
    backgroundColor: colors.outline,
  },
  checkedTrack: { alignItems: 'flex-end', backgroundColor: colors.primary },
  disabled: { opacity: 0.4 },
  thumb: {
    width: 26,
    height: 26,
    borderRadius: radii.full,
    backgroundColor: colors.surface,
  },
});

export default SwitchRow;
