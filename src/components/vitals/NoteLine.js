import { StyleSheet, View } from 'react-native';
import { colors, spacing, useDisplay } from '../../theme';
import { AppText, Icon } from '../common';

/** One short fact after an icon. */
const NoteLine = ({ icon, text, variant = 'body', color = colors.primary }) => {
  const { isTextOnly } = useDisplay();
  return (
    <View style={[styles.line, variant === 'caption' && styles.compact]}>
      {!isTextOnly && (
        <Icon
          name={icon}
          size={variant === 'caption' ? 16 : 20}
          color={color}
        />
      )}
      <AppText variant={variant} style={styles.text}>
        {text}
      </AppText>
    </View>
  );
};

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  compact: { gap: spacing.xs },
  text: { flex: 1 },
});

export default NoteLine;
