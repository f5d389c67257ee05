import { FormProvider, useForm } from 'react-hook-form';
import { toFormValues } from '../components/account/profileForm';
import { useProfile } from '../hooks/useProfile';
import OnboardingStepScreen from '../screens/onboarding/OnboardingStepScreen';
import { listSteps } from '../screens/onboarding/steps';
import StackNavigator from './StackNavigator';

const screens = Object.fromEntries(
  listSteps(false).map(step => [step.routeName, OnboardingStepScreen]),
);

const OnboardingNavigator = () => {
  const form = useForm({ defaultValues: toFormValues(useProfile()) });
  return (
    <FormProvider {...form}>
      <StackNavigator screens={screens} />
    </FormProvider>
  );
};

export default OnboardingNavigator;
