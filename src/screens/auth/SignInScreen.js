import { useForm } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { useSelector } from 'react-redux';
import {
  AppText,
  Button,
  GradientHeader,
  Logo,
  Notice,
  RingIllustration,
  Screen,
  SectionTitle,
  Touchable,
} from '../../components/common';
import {
  createSubmitHandler,
  FormError,
  PhoneField,
} from '../../components/forms';
import { useDisplayMode } from '../../hooks/useDisplayMode';
import { useRequestCode } from '../../hooks/useSignIn';
import { colors, spacing, useDisplay } from '../../theme';

const Hero = () => {
  const { isLarge, isVeryNarrow, width } = useDisplay();
  const isKeyboardVisible = useKeyboardState(keyboard => keyboard.isVisible);
  const isCompact = isKeyboardVisible || isLarge || isVeryNarrow || width < 360;

  const name = (
    <AppText
      variant={isCompact ? 'headline' : 'metric'}
      role="heading"
      color={colors.onPrimary}
      style={isCompact && styles.compactName}
    >
      Ringwell
    </AppText>
  );

  return isCompact ? (
    <GradientHeader style={styles.compactHero}>
      <Logo size={48} />
      {name}
    </GradientHeader>
  ) : (
    <GradientHeader style={styles.hero}>
      <View style={styles.illustration}>
        <RingIllustration size={176} haloColor={colors.primaryBorder} />
      </View>
      {name}
      <AppText
        variant="label"
        weight="regular"
        align="center"
        color={colors.onPrimaryMuted}
        style={styles.tagline}
      >
        Your readings, your doctor and your medicines, together.
      </AppText>
    </GradientHeader>
  );
};

const SignInScreen = ({ navigation }) => {
  const hasExpired = useSelector(state => state.session.hasExpired);
  const form = useForm({ defaultValues: { phone: '' } });
  const [displayMode, chooseDisplayMode] = useDisplayMode();
  const isLarge = displayMode === 'large';
  const requestCode = useRequestCode();

  const handleSendCode = createSubmitHandler(form, async ({ phone }) => {
    await requestCode.mutateAsync(phone);
    navigation.navigate('VerifyCode', { phone });
  });

  return (
    <Screen
      header={<Hero />}
      offlineMessage="You need a connection to sign in."
    >
      {hasExpired && (
        <Notice message="You’ve been signed out, so readings and reminders have stopped. Sign in with the same number. Nothing is lost." />
      )}
      <View style={styles.intro}>
        <SectionTitle>Sign in with your phone</SectionTitle>
        <AppText color={colors.textSecondary}>
          We will text you a six-digit code.
        </AppText>
      </View>
      <PhoneField
        control={form.control}
        name="phone"
        hideLabel
        onSubmitEditing={handleSendCode}
      />
      <FormError control={form.control} />
      <Button
        label="Send code"
        loading={form.formState.isSubmitting}
        onPress={handleSendCode}
      />
      <View>
        <AppText variant="caption" align="center" style={styles.welcome}>
          New here? You get 100 welcome credits.
        </AppText>
        <Touchable
          role="link"
          onPress={() => navigation.navigate('PrivacyNotice')}
        >
          <AppText variant="caption" align="center" style={styles.link}>
            How we protect your health data
          </AppText>
        </Touchable>
      </View>
      <Button
        variant="text"
        icon="format-size"
        label={isLarge ? 'Use standard text' : 'Use large text'}
        onPress={() => chooseDisplayMode(isLarge ? 'standard' : 'large')}
        style={styles.textSizeButton}
      />
    </Screen>
  );
};

const styles = StyleSheet.create({
  hero: { alignItems: 'center', paddingBottom: spacing.xxl + spacing.sm },
  textSizeButton: { marginTop: 'auto' },
  illustration: { paddingTop: spacing.xxl },
  tagline: { maxWidth: 260 },
  compactHero: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  compactName: { flex: 1 },
  intro: { gap: spacing.xs, paddingBottom: spacing.xs },
  welcome: { paddingTop: spacing.sm },
  link: { paddingTop: spacing.xs, textDecorationLine: 'underline' },
});

export default SignInScreen;
