import { QueryState, Screen } from '../../components/common';
import HomeHeader from '../../components/home/HomeHeader';
import HomeSkeleton from '../../components/home/HomeSkeleton';
import StatusLines from '../../components/home/StatusLines';
import { describeOpenAlerts } from '../../content/alerts';
import { describeVitals } from '../../content/latestVitals';
import { describeNotices } from '../../content/ring';
import { useHome } from '../../hooks/useHome';
import { useHomeVitals } from '../../hooks/useHomeVitals';
import { useNow } from '../../hooks/useNow';
import { useProfile } from '../../hooks/useProfile';
import { useRingState } from '../../hooks/useRing';
import { useRingNotices } from '../../hooks/useRingNotices';
import { useServices } from '../../hooks/useServices';
import { useDisplay } from '../../theme';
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
  const ringNotices = useRingNotices();
  const { isLarge, isShort } = useDisplay();
  // On a short screen the lines scroll with the tiles, which a taller header would hide.
  const statusLines = isLarge && home && hasRing && (
    <StatusLines home={home} context={context} />
  );
  const spokenParts = [
    home && describeOpenAlerts(home.openAlerts, context),
    home && hasRing && describeNotices(ringNotices),
    home && hasRing && describeVitals(vitals, context),
  ];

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
          isNewcomer={Boolean(home) && !hasRing && !profile.isViewerOnly}
          creditBalance={home?.creditBalance ?? profile.creditBalance}
          ring={vitals?.ring}
          alertCount={home?.openAlerts.length}
          readAloudText={spokenParts.filter(Boolean).join(' ')}
          context={context}
        >
          {!isShort && statusLines}
        </HomeHeader>
      }
    >
      {isShort && statusLines}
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
