import NotificationPrompt from '../../components/account/NotificationPrompt';
import TimelineItem, {
  TimelineSkeleton,
} from '../../components/care/TimelineItem';
import { EmptyState, PagedList, SectionTitle } from '../../components/common';
import {
  usePastFollowUps,
  usePlannedFollowUps,
} from '../../hooks/useFollowUps';
import { useOpenRoute } from '../../hooks/useOpenRoute';

const PlannedFollowUps = ({ followUps }) => {
  const openRoute = useOpenRoute();
  if (followUps.length === 0) {
    return (
      <EmptyState
        icon="calendar-heart"
        title="Nothing planned"
        message="Calls, reviews and articles from your health manager will appear here."
        actionLabel="Ask for a follow-up"
        onAction={() =>
          openRoute('Care', {
            section: 'chat',
            prefillText: 'Could you plan a call with me?',
          })
        }
      />
    );
  }
  return (
    <>
      <NotificationPrompt message="Ringwell needs them to remind you of a follow-up." />
      <SectionTitle>Coming up</SectionTitle>
      {followUps.map((followUp, index) => (
        <TimelineItem
          key={followUp.id}
          followUp={followUp}
          isNext={index === 0}
          isLast={index === followUps.length - 1}
        />
      ))}
    </>
  );
};

const FollowUpsSection = () => {
  const plannedQuery = usePlannedFollowUps();
  const pastQuery = usePastFollowUps();
  const pastCount = pastQuery.data?.length ?? 0;
  const refetchLists = () =>
    Promise.all([plannedQuery.refetch(), pastQuery.refetch()]);

  // One state stands for both lists: that of the planned items until they have loaded.
  const query = {
    ...(plannedQuery.data ? pastQuery : plannedQuery),
    refetch: refetchLists,
  };

  return (
    <PagedList
      query={query}
      grouped={false}
      skeleton={<TimelineSkeleton />}
      errorTitle="We couldn’t load your follow-ups"
      header={
        plannedQuery.data && (
          <>
            <PlannedFollowUps followUps={plannedQuery.data} />
            {pastCount > 0 && <SectionTitle>Earlier</SectionTitle>}
          </>
        )
      }
      renderItem={({ item, index }) => (
        <TimelineItem followUp={item} isLast={index === pastCount - 1} />
      )}
    />
  );
};

export default FollowUpsSection;
