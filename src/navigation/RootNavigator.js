import { useSelector } from 'react-redux';
import { useAnnouncement } from '../hooks/useAnnouncement';
import { useConfigQuery } from '../hooks/useConfig';
import { useIsOnline } from '../hooks/useIsOnline';
import { useProfileQuery } from '../hooks/useProfile';
import { useProfileSync } from '../hooks/useProfileSync';
import { useSessionStatus } from '../hooks/useSessionStatus';
import PrivacyNoticeScreen from '../screens/account/PrivacyNoticeScreen';
import ConsentScreen from '../screens/auth/ConsentScreen';
import LaunchScreen from '../screens/auth/LaunchScreen';
import SignInScreen from '../screens/auth/SignInScreen';
import VerifyCodeScreen from '../screens/auth/VerifyCodeScreen';
import FirstTourScreen from '../screens/onboarding/FirstTourScreen';
import MainNavigator from './MainNavigator';
import NavigationRoot from './NavigationRoot';
import OnboardingNavigator from './OnboardingNavigator';
import StackNavigator from './StackNavigator';

const NAVIGATORS_BY_STAGE = {
  signIn: (
    <StackNavigator
      screens={{
        SignIn: SignInScreen,
        VerifyCode: VerifyCodeScreen,
        PrivacyNotice: PrivacyNoticeScreen,
      }}
    />
  ),
  consent: (
    <StackNavigator
      screens={{ Consent: ConsentScreen, PrivacyNotice: PrivacyNoticeScreen }}
    />
  ),
  onboarding: <OnboardingNavigator />,
  tour: <StackNavigator screens={{ FirstTour: FirstTourScreen }} />,
  main: <MainNavigator />,
};

// The key gives each stage a fresh navigation state, so Back never crosses stages.
const renderStage = stage => (
  <NavigationRoot key={stage}>{NAVIGATORS_BY_STAGE[stage]}</NavigationRoot>
);

const AccountNavigator = ({ profile }) => {
  const isTourPending = useSelector(state => state.preferences.isTourPending);
  useProfileSync();
  if (profile.needsConsent) {
    return renderStage('consent');
  }
  if (!profile.isOnboarded) {
    return renderStage('onboarding');
  }
  return renderStage(isTourPending ? 'tour' : 'main');
};

const SignedInNavigator = () => {
  const profileQuery = useProfileQuery();
  const configQuery = useConfigQuery();
  const pendingQuery = [profileQuery, configQuery].find(query => !query.data);
  return pendingQuery ? (
    <LaunchScreen query={pendingQuery} />
  ) : (
    <AccountNavigator profile={profileQuery.data} />
  );
};

const RootNavigator = () => {
  const status = useSessionStatus();
  // Every mounted screen has an offline banner, so the announcement is made here, once.
  useAnnouncement(!useIsOnline() && 'You’re offline.');
  if (status === 'restoring') {
    return <LaunchScreen />;
  }
  return status === 'signedIn' ? <SignedInNavigator /> : renderStage('signIn');
};

export default RootNavigator;
