import { EmptyState, QueryState, Screen } from '../../components/common';
import { useShareGrants } from '../../hooks/useFamily';
import ShareGrantForm from './ShareGrantForm';

const ShareGrantScreen = ({ navigation, route }) => {
  const grants = useShareGrants();
  const grant = grants.data?.find(({ id }) => id === route.params.grantId);
  return (
    <Screen
      title="Sharing"
      offlineMessage="You can change sharing when you’re back online."
    >
      <QueryState query={grants} errorTitle="We couldn’t load what you share">
        {() =>
          grant ? (
            <ShareGrantForm grant={grant} />
          ) : (
            <EmptyState
              icon="account-off-outline"
              title="Sharing has ended"
              message="This person can no longer see anything about you."
              actionLabel="Back to Family"
              onAction={navigation.goBack}
            />
          )
        }
      </QueryState>
    </Screen>
  );
};

export default ShareGrantScreen;
