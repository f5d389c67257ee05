import { StyleSheet, View } from 'react-native';
import { radii, spacing, tones } from '../../theme';
import AppText from './AppText';
import Icon from './Icon';

const StatusPill = ({ label, icon, tone = 'primary', style }) => {
  const { color, tint } = tones[tone];
  return (
    <View style={[styles.pill, { backgroundColor: tint }, style]}>
      {icon && <Icon name={icon} size={16} color={color} />}
      <AppText
        variant="caption"
        weight="medium"
        color={color}
        style={styles.label}
      >
        {label}
      </AppText>
    </View>
  );
};

const styles = StyleSheet.create({
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'flex-start',
    maxWidth: '100%',
    gap: spacing.xs,
    paddingHorizontal: 10,
    paddingVertical: spacing.xs,
    borderRadius: radii.control,
  },
  label: { flexShrink: 1, minWidth: 0 },
});

export default StatusPill;
