import { useState } from 'react';
import { FormProvider, useForm } from 'react-hook-form';
import { toFormValues } from '../components/account/profileForm';
import { useSharedPatients } from '../hooks/useFamily';
import { useProfile } from '../hooks/useProfile';
import LaunchScreen from '../screens/auth/LaunchScreen';
import OnboardingStepScreen from '../screens/onboarding/OnboardingStepScreen';
import { listSteps } from '../screens/onboarding/steps';
import StackNavigator from './StackNavigator';

const screens = Object.fromEntries(
  listSteps(false).map(step => [step.routeName, OnboardingStepScreen]),
);

const OnboardingForm = ({ isInvited }) => {
  const form = useForm({
    defaultValues: { ...toFormValues(useProfile()), isViewerOnly: isInvited },
  });
  return (
    <FormProvider {...form}>
      <StackNavigator screens={screens} />
    </FormProvider>
  );
};

/** Preselects following for an account that someone shares with. */
const OnboardingNavigator = () => {
  const query = useSharedPatients();
  // The form mounts once, so that a late response cannot change an answer.
  const [isReady, setIsReady] = useState(false);
  if (!isReady && (!query.isLoading || query.failureCount > 0)) {
    setIsReady(true);
  }
  return isReady ? (
    <OnboardingForm isInvited={query.data?.length > 0} />
  ) : (
    <LaunchScreen query={query} />
  );
};

export default OnboardingNavigator;
