import AlertBanner from '../../components/alerts/AlertBanner';
import { SectionTitle } from '../../components/common';
import FollowedPatients from '../../components/family/FollowedPatients';
import InvitationRequest from '../../components/family/InvitationRequest';
import AgendaCard from '../../components/home/AgendaCard';
import LargeTiles from '../../components/home/LargeTiles';
import PairRingPrompt from '../../components/home/PairRingPrompt';
import VitalsCards from '../../components/home/VitalsCards';
import RingNotices from '../../components/ring/RingNotices';
import { useSharedPatients } from '../../hooks/useFamily';
import { useOpenRoute } from '../../hooks/useOpenRoute';
import { useProfile } from '../../hooks/useProfile';
import { useDisplay } from '../../theme';

/** Home under its header: large tiles, standard cards, a follower's relatives, or the offer to pair. */
const HomeContent = ({ home, vitals, hasRing, context }) => {
  const { isLarge } = useDisplay();
  const openRoute = useOpenRoute();
  const { isViewerOnly } = useProfile();
  const followsSomeone = useSharedPatients().data?.length > 0;
  const openAlert = alert => openRoute('AlertDetail', { alertId: alert.id });
  const openVitals = kind => openRoute('Vitals', { kind });

  if (isLarge && hasRing) {
    return (
      <LargeTiles
        vitals={vitals}
        openAlerts={home.openAlerts}
        context={context}
        onOpen={openVitals}
        onOpenAlert={openAlert}
      />
    );
  }

  const banners = home.openAlerts.map(alert => (
    <AlertBanner
      key={alert.id}
      alert={alert}
      timeZone={context.timeZone}
      onPress={() => openAlert(alert)}
    />
  ));

  if (hasRing) {
    return (
      <>
        {banners}
        <RingNotices />
        <VitalsCards
          vitals={vitals}
          timeZone={context.timeZone}
          onOpen={openVitals}
        />
        <AgendaCard home={home} />
        <FollowedPatients />
      </>
    );
  }
  if (isViewerOnly || followsSomeone) {
    return (
      <>
        {banners}
        <FollowedPatients empty={<InvitationRequest />} />
        <SectionTitle>For your own health</SectionTitle>
        <AgendaCard home={home} offersConsultation offersRing />
      </>
    );
  }
  return (
    <>
      {banners}
      <PairRingPrompt />
      <SectionTitle>No ring yet? Start here</SectionTitle>
      <AgendaCard home={home} offersConsultation />
    </>
  );
};

export default HomeContent;
