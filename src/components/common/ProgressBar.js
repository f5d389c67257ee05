import { StyleSheet, View } from 'react-native';
import { colors, radii } from '../../theme';

/** `progress` runs from 0 to 1; `label` is the accessible name. */
const ProgressBar = ({
  progress,
  label,
  color = colors.primary,
  trackColor = colors.accentLight,
  style,
}) => {
  const percent = Math.round(Math.min(Math.max(progress, 0), 1) * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={[styles.track, { backgroundColor: trackColor }, style]}
    >
      <View
        style={[styles.fill, { width: `${percent}%`, backgroundColor: color }]}
      />
    </View>
  );
};

const styles = StyleSheet.create({
  track: { height: 8, borderRadius: radii.full },
  fill: { height: '100%', borderRadius: radii.full },
});

export default ProgressBar;
