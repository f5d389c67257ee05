import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast from 'react-native-toast-message';
import { colors, radii, shadows, spacing } from '../../theme';
import AppText from './AppText';
import Icon from './Icon';

const VISIBILITY_MS = 5000;

const createRenderer =
  (icon, backgroundColor) =>
  ({ text1, isVisible }) =>
    isVisible && (
      <View style={[styles.toast, { backgroundColor }]}>
        <Icon name={icon} color={colors.onPrimary} />
        <AppText color={colors.onPrimary} style={styles.text}>
          {text1}
        </AppText>
      </View>
    );

const RENDERERS = {
  success: createRenderer('check-circle', colors.primaryDark),
  info: createRenderer('information', colors.primaryDark),
  error: createRenderer('alert-circle', colors.danger),
};

/** Displays the messages of `showToast`, below the header so that Back stays reachable. */
const ToastHost = ({ autoHide = true }) => {
  const insets = useSafeAreaInsets();
  return (
    <Toast
      config={RENDERERS}
      topOffset={insets.top + 80}
      visibilityTime={VISIBILITY_MS}
      autoHide={autoHide}
    />
  );
};

const styles = StyleSheet.create({
  toast: {
    ...shadows.card,
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'stretch',
    gap: spacing.md,
    marginHorizontal: spacing.lg,
    padding: spacing.lg,
    borderRadius: radii.control,
  },
  text: { flex: 1 },
});

export default ToastHost;
