import { EmptyState, QueryState, Screen } from '../../components/common';
import HomeSkeleton from '../../components/home/HomeSkeleton';
import { describeOpenAlerts } from '../../content/alerts';
import { describeVitals } from '../../content/latestVitals';
import { useHome } from '../../hooks/useHome';
import { useNow } from '../../hooks/useNow';
import { isAccessEnded } from '../../hooks/useSharedAccess';
import { useDisplay } from '../../theme';
import { getFirstName } from '../../utils/text';
import SharedDashboard from './SharedDashboard';

const describeDashboard = ({ openAlerts = [], vitals, timeZone }, now) =>
  [
    describeOpenAlerts(openAlerts, { timeZone, now }),
    vitals && describeVitals(vitals, { timeZone, now }),
  ]
    .filter(Boolean)
    .join(' ');

const SharedPatientScreen = ({ navigation, route }) => {
  const query = useHome(route.params.ownerId);
  const { isNarrow, isSmallPhone } = useDisplay();
  const now = useNow();
  const home = query.data;

  if (isAccessEnded(query.error)) {
    return (
      <Screen title="Family">
        <EmptyState
          icon="eye-off-outline"
          tone="accent"
          title="Access ended"
          message="This person’s health is no longer shared with you. They can invite you again at any time."
          actionLabel="Go back"
          onAction={navigation.goBack}
        />
      </Screen>
    );
  }
  return (
    <Screen
      title={
        (isNarrow || isSmallPhone ? getFirstName(home?.name) : home?.name) ||
        'Family'
      }
      readAloudText={home && describeDashboard(home, now)}
      onRefresh={query.refetch}
      offlineMessage="New readings and alerts can’t reach you until you’re back online."
    >
      <QueryState
        query={query}
        skeleton={<HomeSkeleton />}
        errorTitle="We couldn’t load your relative’s health"
      >
        {() => <SharedDashboard home={home} />}
      </QueryState>
    </Screen>
  );
};

export default SharedPatientScreen;
