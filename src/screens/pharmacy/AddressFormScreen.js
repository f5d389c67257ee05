import { useEffect, useState } from 'react';
import { useForm } from 'react-hook-form';
import { Platform } from 'react-native';
import {
  Button,
  ConfirmDialog,
  RowGroup,
  Screen,
  showToast,
} from '../../components/common';
import {
  createSubmitHandler,
  FormError,
  PhoneField,
  SwitchField,
  TextField,
  UnsavedChangesGuard,
} from '../../components/forms';
import { formatAddress } from '../../content/pharmacy';
import {
  useAddresses,
  useDeleteAddress,
  useSaveAddress,
} from '../../hooks/useAddresses';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useProfile } from '../../hooks/useProfile';

const requireText = message => ({
  validate: text => text.trim() !== '' || message,
});

const getBlankAddress = profile => ({
  recipient: profile.name,
  phone: profile.phone,
  line: '',
  city: '',
  postcode: '',
  deliveryNote: '',
  isDefault: false,
});

const DeleteAddressButton = ({ address, disabled, onDeleted }) => {
  const deletion = useDeleteAddress();
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <>
      <Button
        variant="dangerText"
        icon="trash-can-outline"
        label="Delete this address"
        disabled={disabled}
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmDialog
        destructive
        visible={isConfirming}
        title="Delete this address?"
        message={`${formatAddress(address)} will leave your address book. Orders that you have already placed still go there.`}
        confirmLabel="Delete"
        cancelLabel="Keep it"
        loading={deletion.isPending}
        error={deletion.error}
        onConfirm={() => deletion.mutate(address.id, { onSuccess: onDeleted })}
        onCancel={() => setIsConfirming(false)}
      />
    </>
  );
};

/** Edits `params.address`, or adds one. With `params.returnTo`, that route gets the `addressId`. */
const AddressFormScreen = ({ navigation, route }) => {
  const { address, returnTo } = route.params ?? {};
  const profile = useProfile();
  const isOnline = useIsOnline();
  const save = useSaveAddress();
  const hasOtherAddresses = useAddresses().data?.some(
    ({ id }) => id !== address?.id,
  );
  const form = useForm({ defaultValues: address ?? getBlankAddress(profile) });
  const { control, setFocus, formState } = form;
  const [isDeleted, setIsDeleted] = useState(false);

  useEffect(() => {
    if (isDeleted) {
      navigation.goBack();
    }
  }, [isDeleted, navigation]);

  const handleSave = createSubmitHandler(form, async values => {
    const { id: addressId } = await save.mutateAsync(values);
    showToast('Address saved');
    if (returnTo) {
      navigation.popTo(returnTo, { addressId }, { merge: true });
    } else {
      navigation.goBack();
    }
  });

  const getChainProps = nextName => ({
    control,
    enterKeyHint: 'next',
    submitBehavior: 'submit',
    onSubmitEditing: () => setFocus(nextName),
  });

  return (
    <Screen
      title={address ? 'Edit address' : 'New address'}
      offlineMessage="You can save this when you’re back online."
      footer={
        <>
          <FormError control={control} />
          <Button
            label="Save address"
            loading={formState.isSubmitting}
            disabled={!isOnline}
            onPress={handleSave}
          />
        </>
      }
    >
      <TextField
        {...getChainProps('line')}
        name="recipient"
        label="Who receives it"
        rules={requireText('Enter a name.')}
        autoComplete="name"
        autoCapitalize="words"
        maxLength={100}
      />
      <TextField
        {...getChainProps('city')}
        name="line"
        label="Street address"
        rules={requireText('Enter the house number and street.')}
        autoComplete="street-address"
        autoCapitalize="words"
        maxLength={200}
      />
      <TextField
        {...getChainProps('postcode')}
        name="city"
        label="Town or city"
        rules={requireText('Enter the town or city.')}
        autoComplete={Platform.select({ android: 'postal-address-locality' })}
        textContentType="addressCity"
        autoCapitalize="words"
        maxLength={100}
      />
      <TextField
        {...getChainProps('phone')}
        name="postcode"
        label="Postcode (optional)"
        autoComplete="postal-code"
        autoCapitalize="characters"
        autoCorrect={false}
        maxLength={20}
      />
      <PhoneField
        control={control}
        name="phone"
        hint="The courier calls this number if needed."
      />
      <TextField
        control={control}
        name="deliveryNote"
        label="Delivery note (optional)"
        hint="For example, “Please ring twice, I am slow to the door.”"
        multiline
        maxLength={300}
      />
      <RowGroup>
        {hasOtherAddresses && (
          <SwitchField
            control={control}
            name="isDefault"
            label="My usual address"
          />
        )}
      </RowGroup>
      {address && (
        <DeleteAddressButton
          address={address}
          disabled={!isOnline}
          onDeleted={() => setIsDeleted(true)}
        />
      )}
      {!isDeleted && <UnsavedChangesGuard control={control} />}
    </Screen>
  );
};

export default AddressFormScreen;
