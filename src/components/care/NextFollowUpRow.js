import { FOLLOW_UP_KINDS, formatFollowUpTime } from '../../content/followUps';
import { useOpenRoute } from '../../hooks/useOpenRoute';
import { useProfile } from '../../hooks/useProfile';
import { ListRow } from '../common';

/** @param {{followUp: import('../../api/schema').FollowUpSummary}} props */
const NextFollowUpRow = ({ followUp }) => {
  const openRoute = useOpenRoute();
  const { timeZone } = useProfile();
  const { icon, tone } = FOLLOW_UP_KINDS[followUp.kind];
  return (
    <ListRow
      icon={icon}
      tone={tone}
      title={followUp.title}
      subtitle={formatFollowUpTime(followUp, timeZone)}
      onPress={() => openRoute('FollowUpDetail', { followUpId: followUp.id })}
    />
  );
};

export default NextFollowUpRow;
