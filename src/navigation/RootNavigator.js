import { useConfigQuery } from '../hooks/useConfig';
import { useProfileQuery } from '../hooks/useProfile';
import { useSessionStatus } from '../hooks/useSessionStatus';
import LaunchScreen from '../screens/auth/LaunchScreen';
import MainNavigator from './MainNavigator';
import NavigationRoot from './NavigationRoot';

const SignedInNavigator = () => {
  const profileQuery = useProfileQuery();
  const configQuery = useConfigQuery();
  const pendingQuery = [profileQuery, configQuery].find(query => !query.data);
  if (pendingQuery) {
    return <LaunchScreen query={pendingQuery} />;
  }
  return (
    <NavigationRoot>
      <MainNavigator />
    </NavigationRoot>
  );
};

const RootNavigator = () =>
  useSessionStatus() === 'signedIn' ? <SignedInNavigator /> : <LaunchScreen />;

export default RootNavigator;
