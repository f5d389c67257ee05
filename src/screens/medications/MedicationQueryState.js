import { useNavigation } from '@react-navigation/native';
import {
  EmptyState,
  QueryState,
  Skeleton,
  SkeletonCard,
  SkeletonRows,
} from '../../components/common';
import { radii } from '../../theme';

/** The loading and error states of one medicine, and the state of one that has been stopped. */
const MedicationQueryState = ({ query }) => {
  const navigation = useNavigation();
  return (
    <QueryState
      query={query}
      errorTitle="We couldn’t load this medicine"
      skeleton={
        <>
          <Skeleton height={150} radius={radii.card} />
          <SkeletonRows count={1} />
          <SkeletonCard />
        </>
      }
    >
      {() => (
        <EmptyState
          icon="pill-off"
          title="This medicine is not on your list"
          message="It has been stopped or replaced, and has no reminders."
          actionLabel="Go back"
          onAction={() => navigation.goBack()}
        />
      )}
    </QueryState>
  );
};

export default MedicationQueryState;
