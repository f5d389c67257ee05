import { useFormContext, useFormState, useWatch } from 'react-hook-form';
import { Keyboard, StyleSheet, View } from 'react-native';
import { useDispatch } from 'react-redux';
import { toProfileChanges } from '../../components/account/profileForm';
import {
  AppText,
  Button,
  IconBadge,
  ProgressBar,
  Screen,
} from '../../components/common';
import { createSubmitHandler, FormError } from '../../components/forms';
import { useUpdateProfile } from '../../hooks/useProfile';
import { useServices } from '../../hooks/useServices';
import { tourRequested } from '../../store/preferencesSlice';
import { colors, spacing, useDisplay } from '../../theme';
import { listSteps } from './steps';

/** One question of onboarding. The steps share one form, which the last step saves. */
const OnboardingStepScreen = ({ navigation, route }) => {
  const dispatch = useDispatch();
  const { session } = useServices();
  const updateProfile = useUpdateProfile();
  const { isNarrow, isVeryNarrow, isShort } = useDisplay();
  const form = useFormContext();
  const { control } = form;
  const { isSubmitting } = useFormState({ control });
  const steps = listSteps(useWatch({ control, name: 'isViewerOnly' }));
  const allSteps = listSteps(false);
  const stepIndex = allSteps.findIndex(step => step.routeName === route.name);
  const { icon, tone, question, explanation, fieldNames, renderFields } =
    allSteps[stepIndex];
  const nextStep = steps[stepIndex + 1];
  const position = `${stepIndex + 1} of ${steps.length}`;

  const handleFinish = createSubmitHandler(form, async values => {
    dispatch(tourRequested());
    await updateProfile.mutateAsync(toProfileChanges(values));
  });

  const handleContinue = async () => {
    if (!nextStep) {
      await handleFinish();
      // The server may refuse an answer of an earlier step.
      const invalidStep = steps.find(step =>
        step.fieldNames.some(name => form.getFieldState(name).invalid),
      );
      if (invalidStep) {
        navigation.popTo(invalidStep.routeName);
      }
    } else if (await form.trigger(fieldNames)) {
      Keyboard.dismiss();
      navigation.navigate(nextStep.routeName);
    }
  };

  return (
    <Screen
      title={isVeryNarrow ? position : `Step ${position}`}
      readAloudText={`${question} ${explanation ?? ''}`}
      offlineMessage="Your answers stay here. You need a connection for the last step."
      footer={
        <>
          {!nextStep && <FormError control={control} />}
          <Button
            label={nextStep ? 'Continue' : 'Finish'}
            loading={isSubmitting}
            onPress={handleContinue}
          />
        </>
      }
    >
      <ProgressBar
        progress={(stepIndex + 1) / steps.length}
        label={`Step ${position}`}
      />
      <View style={styles.question}>
        {!isNarrow && !isShort && (
          <View style={styles.badge}>
            <IconBadge icon={icon} tone={tone} size={56} round solid />
          </View>
        )}
        <AppText variant="headline" role="heading">
          {question}
        </AppText>
        {explanation && (
          <AppText color={colors.textSecondary}>{explanation}</AppText>
        )}
      </View>
      {renderFields({ control, onSubmitEditing: handleContinue })}
      {stepIndex === 0 && (
        <Button
          label="Use a different number"
          variant="text"
          onPress={session.signOut}
        />
      )}
    </Screen>
  );
};

const styles = StyleSheet.create({
  badge: { alignItems: 'flex-start', paddingBottom: spacing.sm },
  question: {
    gap: spacing.xs,
    paddingTop: spacing.md,
    paddingBottom: spacing.xs,
  },
});

export default OnboardingStepScreen;
