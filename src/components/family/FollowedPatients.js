import { useSharedPatients } from '../../hooks/useFamily';
import NotificationPrompt from '../account/NotificationPrompt';
import { QueryState, RowGroup, SectionTitle } from '../common';
import SharedPatientRow from './SharedPatientRow';

/**
 * The people who share with this account. With an `empty` element it is the screen's main
 * content and shows every state; without one it renders only when there is someone to show.
 */
const FollowedPatients = ({ empty }) => {
  const query = useSharedPatients();
  if (!query.data?.length) {
    return empty ? (
      <QueryState query={query} errorTitle="We couldn’t load your family">
        {() => empty}
      </QueryState>
    ) : null;
  }
  return (
    <>
      <SectionTitle>People you follow</SectionTitle>
      <RowGroup>
        {query.data.map(patient => (
          <SharedPatientRow key={patient.ownerId} patient={patient} />
        ))}
      </RowGroup>
      {empty && (
        <NotificationPrompt message="Ringwell needs them to tell you straight away when your relative has an alert or a report." />
      )}
    </>
  );
};

export default FollowedPatients;
