import AlertBanner from '../../components/alerts/AlertBanner';
import { SectionTitle } from '../../components/common';
import FollowedPatients from '../../components/family/FollowedPatients';
import FollowerHome from '../../components/family/FollowerHome';
import AgendaCard from '../../components/home/AgendaCard';
import LargeTiles from '../../components/home/LargeTiles';
import PairRingPrompt from '../../components/home/PairRingPrompt';
import VitalsCards from '../../components/home/VitalsCards';
import RingNotices from '../../components/ring/RingNotices';
import { ALERT_KINDS } from '../../content/alerts';
import { useSharedPatients } from '../../hooks/useFamily';
import { useOpenRoute } from '../../hooks/useOpenRoute';
import { useProfile } from '../../hooks/useProfile';
import { useDisplay } from '../../theme';

/** Home under its header: without a ring, in large mode, or in standard mode. */
const HomeContent = ({ home, vitals, hasRing, context }) => {
  const { isLarge } = useDisplay();
  const openRoute = useOpenRoute();
  const { isViewerOnly } = useProfile();
  const followsSomeone = useSharedPatients().data?.length > 0;
  const openAlert = alert => openRoute('AlertDetail', { alertId: alert.id });
  const openVitals = kind => openRoute('Vitals', { kind });

  // A large tile shows its own alert, so only the other kinds need a banner.
  const showsTiles = isLarge && hasRing;
  const banners = home.openAlerts
    .filter(alert => !(showsTiles && ALERT_KINDS[alert.kind].metric))
    .map(alert => (
      <AlertBanner
        key={alert.id}
        alert={alert}
        timeZone={context.timeZone}
        onPress={() => openAlert(alert)}
      />
    ));

  if (!hasRing) {
    return (
      <>
        {banners}
        {isViewerOnly || followsSomeone ? (
          <FollowerHome />
        ) : (
          <>
            <PairRingPrompt />
            <SectionTitle>No ring yet? You can still</SectionTitle>
          </>
        )}
        <AgendaCard home={home} offersConsultation />
      </>
    );
  }
  return (
    <>
      {banners}
      <RingNotices />
      {showsTiles ? (
        <LargeTiles
          vitals={vitals}
          openAlerts={home.openAlerts}
          context={context}
          onOpen={openVitals}
          onOpenAlert={openAlert}
        />
      ) : (
        <>
          <VitalsCards
            vitals={vitals}
            timeZone={context.timeZone}
            onOpen={openVitals}
          />
          <AgendaCard home={home} />
          <FollowedPatients />
        </>
      )}
    </>
  );
};

export default HomeContent;
