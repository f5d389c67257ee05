import { useState } from 'react';
import { useForm } from 'react-hook-form';
import {
  BirthYearField,
  NameField,
} from '../../components/account/ProfileFields';
import { BIRTH_YEAR_RULES } from '../../components/account/profileForm';
import {
  AppText,
  Button,
  ConfirmDialog,
  Screen,
} from '../../components/common';
import { createSubmitHandler, FormError } from '../../components/forms';
import { useSignIn } from '../../hooks/useSignIn';
import { colors } from '../../theme';

const EXPLANATION =
  'This number’s account hasn’t been used for a while. If it’s yours, tell us what you gave when you signed up.';
const REQUIRED_BIRTH_YEAR_RULES = {
  ...BIRTH_YEAR_RULES,
  required: 'Enter the year you were born.',
};

/** The second check of a dormant account. It repeats the sign-in with `phone`, `code` and the answers. */
const IdentityCheckStep = ({ phone, code, needsBirthYear, onCodeExpired }) => {
  const form = useForm({ defaultValues: { firstName: '', birthYear: '' } });
  const handleError = error => error.code === 'wrong_code' && onCodeExpired();
  const signIn = useSignIn({ onError: handleError });
  const signUp = useSignIn({ onError: handleError });
  const [isConfirmingSignUp, setIsConfirmingSignUp] = useState(false);

  const handleSubmit = createSubmitHandler(form, ({ firstName, birthYear }) =>
    signIn.mutateAsync({
      phone,
      code,
      firstName,
      birthYear: needsBirthYear ? Number(birthYear) : undefined,
    }),
  );

  return (
    <Screen
      title="Is this you?"
      readAloudText={EXPLANATION}
      offlineMessage="You need a connection to sign in."
    >
      <AppText color={colors.textSecondary}>{EXPLANATION}</AppText>
      <NameField
        control={form.control}
        name="firstName"
        label="Your first name"
        autoComplete="given-name"
      />
      {needsBirthYear && (
        <BirthYearField
          control={form.control}
          rules={REQUIRED_BIRTH_YEAR_RULES}
          onSubmitEditing={handleSubmit}
        />
      )}
      <FormError control={form.control} />
      <Button
        label="Sign in"
        loading={form.formState.isSubmitting}
        onPress={handleSubmit}
      />
      <Button
        variant="text"
        label="I’ve never used Ringwell"
        onPress={() => setIsConfirmingSignUp(true)}
      />
      <ConfirmDialog
        visible={isConfirmingSignUp}
        title="Start a new account?"
        message="Someone may have had this number before you. You get an empty account, and the old one can no longer be opened with this number."
        confirmLabel="Start a new account"
        cancelLabel="Go back"
        destructive
        loading={signUp.isPending}
        error={signUp.error}
        onConfirm={() => signUp.mutate({ phone, code, isNewHolder: true })}
        onCancel={() => setIsConfirmingSignUp(false)}
      />
    </Screen>
  );
};

export default IdentityCheckStep;
