import { useForm } from 'react-hook-form';
import { colors } from '../../theme';
import { formatPhone } from '../../utils/phone';
import { AppText, Button } from '../common';
import { CodeField, createSubmitHandler, FormError } from '../forms';
import ResendCodeButton from './ResendCodeButton';

/** Takes the code that was texted to `phone`, and passes it to `submit`. */
const CodeForm = ({
  phone,
  submit,
  resend,
  submitLabel,
  submitVariant,
  submitsWhenComplete = false,
}) => {
  const form = useForm({
    defaultValues: { code: '' },
    reValidateMode: 'onSubmit',
  });
  const { isSubmitting } = form.formState;

  const handleSubmit = createSubmitHandler(form, async ({ code }) => {
    try {
      await submit(code);
    } catch (error) {
      if (error.code !== 'wrong_code') {
        throw error;
      }
      form.setValue('code', '');
      form.setError('code', { message: error.message }, { shouldFocus: true });
    }
  });

  const handleComplete = () => {
    if (submitsWhenComplete && !isSubmitting) {
      handleSubmit();
    }
  };

  return (
    <>
      <AppText color={colors.textSecondary}>
        We texted a code to{'\n'}
        <AppText weight="bold">{formatPhone(phone)}</AppText>
        {'\n'}It works for 10 minutes.
      </AppText>
      <CodeField
        control={form.control}
        name="code"
        onEdit={() => form.clearErrors()}
        onComplete={handleComplete}
      />
      <FormError control={form.control} />
      <Button
        label={submitLabel}
        variant={submitVariant}
        loading={isSubmitting}
        onPress={handleSubmit}
      />
      <ResendCodeButton resend={resend} />
    </>
  );
};

export default CodeForm;
