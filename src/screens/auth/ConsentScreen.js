import { useForm } from 'react-hook-form';
import SignOutButton from '../../components/account/SignOutButton';
import { Button, ListRow, RowGroup, Screen } from '../../components/common';
import {
  CheckboxField,
  createSubmitHandler,
  FormError,
} from '../../components/forms';
import {
  PRIVACY_NOTICE_VERSION,
  PRIVACY_SUMMARY,
} from '../../content/privacyNotice';
import { useRecordConsent } from '../../hooks/usePrivacy';
import { colors } from '../../theme';

const CONSENT_RULES = { required: 'Tick this box to continue.' };
const SPOKEN_SUMMARY = PRIVACY_SUMMARY.map(
  ({ title, text }) => `${title}. ${text}`,
).join(' ');

const ConsentScreen = ({ navigation }) => {
  const form = useForm({
    defaultValues: { hasReadNotice: false, allowsHealthData: false },
  });
  const recordConsent = useRecordConsent();
  const handleAgree = createSubmitHandler(form, () =>
    recordConsent.mutateAsync(PRIVACY_NOTICE_VERSION),
  );

  return (
    <Screen
      title="Your health data"
      readAloudText={SPOKEN_SUMMARY}
      offlineMessage="You need a connection to continue."
    >
      <RowGroup>
        {PRIVACY_SUMMARY.map(({ icon, tone, title, text }) => (
          <ListRow
            key={title}
            icon={icon}
            tone={tone}
            title={title}
            subtitle={text}
          />
        ))}
        <ListRow
          title="Read the privacy notice"
          titleColor={colors.primary}
          onPress={() => navigation.navigate('PrivacyNotice')}
        />
      </RowGroup>
      <RowGroup>
        <CheckboxField
          control={form.control}
          name="hasReadNotice"
          rules={CONSENT_RULES}
          label="I have read and accept the privacy notice"
        />
        <CheckboxField
          control={form.control}
          name="allowsHealthData"
          rules={CONSENT_RULES}
          label="Ringwell may use my health data as the notice describes"
        />
      </RowGroup>
      <FormError control={form.control} />
      <Button
        label="Agree and continue"
        loading={form.formState.isSubmitting}
        onPress={handleAgree}
      />
      <SignOutButton
        label="I don’t agree"
        variant="text"
        reason="Ringwell can’t be used without your agreement."
      />
    </Screen>
  );
};

export default ConsentScreen;
