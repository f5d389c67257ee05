import { QueryState, Screen } from '../../components/common';
import HomeHeader from '../../components/home/HomeHeader';
import HomeSkeleton from '../../components/home/HomeSkeleton';
import { describeOpenAlerts } from '../../content/alerts';
import { describeVitals } from '../../content/latestVitals';
import { useHome } from '../../hooks/useHome';
import { useHomeVitals } from '../../hooks/useHomeVitals';
import { useNow } from '../../hooks/useNow';
import { useProfile } from '../../hooks/useProfile';
import { useRingState } from '../../hooks/useRing';
import { useServices } from '../../hooks/useServices';
import HomeContent from './HomeContent';

const HomeScreen = () => {
  const profile = useProfile();
  const { ring } = useServices();
  const ringState = useRingState();
  const query = useHome();
  const home = query.data;
  const vitals = useHomeVitals(home, profile.timeZone);
  const context = { timeZone: profile.timeZone, now: useNow() };
  const hasRing = Boolean(vitals?.ring || ringState.device);

  const handleRefresh = () => {
    // A sync can take a minute and refetches Home when it ends, so the spinner does not wait.
    ring.sync();
    return query.refetch();
  };

  return (
    <Screen
      variant="tab"
      offlineMessage={
        hasRing
          ? 'Your care team gets new readings and alerts once you’re back online.'
          : undefined
      }
      onRefresh={handleRefresh}
      header={
        <HomeHeader
          name={profile.name}
          isNewcomer={Boolean(home) && !hasRing}
          creditBalance={home?.creditBalance ?? profile.creditBalance}
          ring={vitals?.ring}
          alertCount={home?.openAlerts.length}
          readAloudText={
            home &&
            hasRing &&
            `${describeOpenAlerts(home.openAlerts, context)} ${describeVitals(vitals, context)}`.trim()
          }
          context={context}
        />
      }
    >
      <QueryState
        query={query}
        skeleton={<HomeSkeleton />}
        errorTitle="We couldn’t load your readings"
      >
        {() => (
          <HomeContent
            home={home}
            vitals={vitals}
            hasRing={hasRing}
            context={context}
          />
        )}
      </QueryState>
    </Screen>
  );
};

export default HomeScreen;
