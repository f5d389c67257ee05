import { useOpenRoute } from '../../hooks/useOpenRoute';
import { useProfile } from '../../hooks/useProfile';
import { formatPhone } from '../../utils/phone';
import { EmptyState, ListRow, RowGroup, SectionTitle } from '../common';
import FollowedPatients from './FollowedPatients';

/** Home for someone who has no ring and is here for a relative. */
const FollowerHome = () => {
  const { phone } = useProfile();
  const openRoute = useOpenRoute();
  return (
    <>
      <FollowedPatients
        empty={
          <EmptyState
            icon="account-heart-outline"
            tone="heartRate"
            title="Waiting for an invitation"
            message={`Ask your relative to open Family in Ringwell and invite ${formatPhone(phone)}.`}
          />
        }
      />
      <SectionTitle>For your own health</SectionTitle>
      <RowGroup>
        <ListRow
          icon="circle-double"
          title="Use a ring yourself"
          subtitle="Heart rate, blood oxygen and sleep"
          onPress={() => openRoute('RingPairing')}
        />
      </RowGroup>
    </>
  );
};

export default FollowerHome;
