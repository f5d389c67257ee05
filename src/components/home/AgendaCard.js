/** @import {Home} from '../../api/schema' */
import { useOpenRoute } from '../../hooks/useOpenRoute';
import NextFollowUpRow from '../care/NextFollowUpRow';
import UnreadMessagesRow from '../care/UnreadMessagesRow';
import { ListRow, RowGroup } from '../common';
import EncouragementRow from '../family/EncouragementRow';
import MedicineRows from '../medications/MedicineRows';

/**
 * What comes next, one row per area. A row with nothing to show is skipped with `field && <Row />`.
 * @param {{home: Home, offersConsultation?: boolean, offersRing?: boolean}} props
 */
const AgendaCard = ({
  home,
  offersConsultation = false,
  offersRing = false,
}) => {
  const openRoute = useOpenRoute();
  return (
    <RowGroup>
      {home.unreadMessageCount > 0 && (
        <UnreadMessagesRow count={home.unreadMessageCount} />
      )}
      <MedicineRows />
      {home.nextFollowUp && <NextFollowUpRow followUp={home.nextFollowUp} />}
      {offersRing && (
        <ListRow
          icon="circle-double"
          title="Use a ring yourself"
          subtitle="Heart rate, blood oxygen and sleep"
          onPress={() => openRoute('RingPairing')}
        />
      )}
      {offersConsultation && (
        <ListRow
          icon="stethoscope"
          title="Talk to a doctor"
          subtitle="Follow-ups and repeat prescriptions"
          onPress={() => openRoute('Consult')}
        />
      )}
      {home.encouragement && (
        <EncouragementRow encouragement={home.encouragement} />
      )}
      <ListRow
        icon="account-heart-outline"
        tone="heartRate"
        title={offersConsultation ? 'Invite your family' : 'Family'}
        subtitle="You choose what they see"
        onPress={() => openRoute('Family')}
      />
    </RowGroup>
  );
};

export default AgendaCard;
