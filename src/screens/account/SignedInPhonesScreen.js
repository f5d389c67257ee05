import { useState } from 'react';
import {
  AppText,
  Button,
  ConfirmDialog,
  ListRow,
  PagedList,
  Screen,
  showToast,
  StatusPill,
} from '../../components/common';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useSignedInPhones, useSignOutPhone } from '../../hooks/usePrivacy';
import { colors, useDisplay } from '../../theme';
import { formatAge, formatDate } from '../../utils/dates';

const getPhoneName = phone => phone.deviceName ?? 'Phone';

const SignedInPhonesScreen = () => {
  const query = useSignedInPhones();
  const signOutPhone = useSignOutPhone();
  const isOnline = useIsOnline();
  const { isSmallPhone, isVeryNarrow } = useDisplay();
  const [chosenPhone, setChosenPhone] = useState(null);

  const handleChoose = phone => {
    signOutPhone.reset();
    setChosenPhone(phone);
  };

  const handleConfirm = () =>
    signOutPhone.mutate(chosenPhone.id, {
      onSuccess: () => {
        setChosenPhone(null);
        showToast('That phone is signed out.');
      },
    });

  const renderPhone = ({ item: phone }) => (
    <ListRow
      icon={isSmallPhone ? undefined : 'cellphone'}
      tone={phone.isCurrent ? 'primary' : 'neutral'}
      title={getPhoneName(phone)}
      subtitle={`Signed in ${formatDate(phone.createdAt)}`}
      value={
        phone.isCurrent ? (
          <StatusPill icon="check" label="This phone" />
        ) : (
          <Button
            compact
            variant="dangerOutline"
            label="Sign out"
            aria-label={`Sign out ${getPhoneName(phone)}`}
            disabled={!isOnline}
            onPress={() => handleChoose(phone)}
          />
        )
      }
    >
      {!phone.isCurrent && (
        <AppText variant="caption">
          Active {formatAge(phone.lastActiveAt)}
        </AppText>
      )}
    </ListRow>
  );

  return (
    <Screen
      title={isVeryNarrow ? 'Phones' : 'Signed-in phones'}
      scroll={false}
      offlineMessage="You can sign a phone out when you’re back online."
    >
      <PagedList
        query={query}
        renderItem={renderPhone}
        errorTitle="We couldn’t load your phones"
        header={
          <AppText color={colors.textSecondary}>
            These phones can open your account. Sign out any that you lost or
            don’t recognise.
          </AppText>
        }
      />
      <ConfirmDialog
        visible={Boolean(chosenPhone)}
        destructive
        title="Sign that phone out?"
        message="It will stop getting readings and alerts, and will need a new code to get back in."
        confirmLabel="Sign it out"
        loading={signOutPhone.isPending}
        error={signOutPhone.error}
        onConfirm={handleConfirm}
        onCancel={() => setChosenPhone(null)}
      />
    </Screen>
  );
};

export default SignedInPhonesScreen;
