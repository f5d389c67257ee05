import { useNavigation } from '@react-navigation/native';
import { EmptyState, QueryState } from '../../components/common';

/** The loading and error states of one medicine, and the state of one that has been stopped. */
const MedicationQueryState = ({ query }) => {
  const navigation = useNavigation();
  return (
    <QueryState query={query} errorTitle="We couldn’t load this medicine">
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
