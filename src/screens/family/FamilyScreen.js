import {
  Button,
  EmptyState,
  ListRow,
  Notice,
  PagedList,
  RowGroup,
  Screen,
  SectionTitle,
} from '../../components/common';
import FollowedPatients from '../../components/family/FollowedPatients';
import ShareGrantRow from '../../components/family/ShareGrantRow';
import { NEVER_SHARED_MESSAGE } from '../../content/family';
import { useShareGrants } from '../../hooks/useFamily';

const FamilyScreen = ({ navigation }) => {
  const grants = useShareGrants();
  const hasGrants = grants.data?.length > 0;
  const handleInvite = () => navigation.navigate('InviteFamily');

  return (
    <Screen title="Family" scroll={false}>
      <PagedList
        query={grants}
        errorTitle="We couldn’t load your family"
        header={
          <>
            <FollowedPatients />
            {hasGrants && <SectionTitle>Who you share with</SectionTitle>}
          </>
        }
        renderItem={({ item }) => (
          <ShareGrantRow
            grant={item}
            onPress={() =>
              navigation.navigate('ShareGrant', { grantId: item.id })
            }
          />
        )}
        empty={
          <EmptyState
            icon="account-heart-outline"
            tone="heartRate"
            title="Keep your family close"
            message="You don’t share with anyone yet. Invite someone to check on you from afar."
            actionLabel="Invite someone"
            actionIcon="account-plus-outline"
            onAction={handleInvite}
          />
        }
        footer={
          <>
            {hasGrants && (
              <>
                <Button
                  label="Invite someone"
                  icon="account-plus-outline"
                  onPress={handleInvite}
                />
                <RowGroup>
                  <ListRow
                    icon="heart-outline"
                    tone="heartRate"
                    title="Messages from family"
                    onPress={() => navigation.navigate('Encouragements')}
                  />
                </RowGroup>
              </>
            )}
            <Notice
              tone="primary"
              icon="shield-lock-outline"
              message={NEVER_SHARED_MESSAGE}
            />
          </>
        }
      />
    </Screen>
  );
};

export default FamilyScreen;
