import CodeForm from '../../components/account/CodeForm';
import { Button, Screen } from '../../components/common';
import { useRequestCode, useSignIn } from '../../hooks/useSignIn';

const VerifyCodeScreen = ({ navigation, route }) => {
  const { phone } = route.params;
  const signIn = useSignIn();
  const requestCode = useRequestCode();
  return (
    <Screen
      title="Enter your code"
      offlineMessage="You need a connection to sign in."
    >
      <CodeForm
        phone={phone}
        submitLabel="Sign in"
        submitsWhenComplete
        submit={code => signIn.mutateAsync({ phone, code })}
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
