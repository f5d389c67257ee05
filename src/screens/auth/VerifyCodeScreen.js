import { useState } from 'react';
import CodeForm from '../../components/account/CodeForm';
import { Button, Screen, showToast } from '../../components/common';
import { useRequestCode, useSignIn } from '../../hooks/useSignIn';
import IdentityCheckStep from './IdentityCheckStep';

const VerifyCodeScreen = ({ navigation, route }) => {
  const { phone } = route.params;
  const signIn = useSignIn();
  const requestCode = useRequestCode();
  const [identityCheck, setIdentityCheck] = useState(null);

  const handleSubmit = async code => {
    try {
      await signIn.mutateAsync({ phone, code });
    } catch (error) {
      if (error.code !== 'identity_check_required') {
        throw error;
      }
      setIdentityCheck({ code, needsBirthYear: error.details.needsBirthYear });
    }
  };

  const handleCodeExpired = () => {
    showToast('Your code is too old. Please ask for a new one.', {
      type: 'error',
    });
    navigation.goBack();
  };

  if (identityCheck) {
    return (
      <IdentityCheckStep
        phone={phone}
        {...identityCheck}
        onCodeExpired={handleCodeExpired}
      />
    );
  }
  return (
    <Screen
      title="Your code"
      offlineMessage="You need a connection to sign in."
    >
      <CodeForm
        phone={phone}
        submitLabel="Sign in"
        submitsWhenComplete
        submit={handleSubmit}
        resend={() => requestCode.mutateAsync(phone)}
      />
      <Button
        variant="text"
        label="Use a different number"
        onPress={navigation.goBack}
      />
    </Screen>
  );
};

export default VerifyCodeScreen;
