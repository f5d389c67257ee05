import { devApi } from '../devApi';
import {
  AccountButtons,
  PanelButton,
  PanelSection,
  PanelToggle,
} from '../PanelControls';
import { useServerSetting } from '../useServerSetting';

const MANAGER_LABELS = {
  '/dev/care-team/reply_to_chats': 'Reply to the chat',
  '/dev/care-team/summarize_records': 'Summarise records',
  '/dev/care-team/handle_alerts': 'Mark alerts handled',
  '/dev/care-team/plan_call': 'Plan a call',
  '/dev/care-team/send_article': 'Send an article',
  '/dev/care-team/complete_next_follow_up': 'Complete the next follow-up',
};
const OLDER_MESSAGE_COUNT = 10_000;

const CarePanel = ({ services: { session, queryClient } }) => {
  const [careTeam, changeCareTeam] = useServerSetting('/dev/care-team', 'put');

  const addOlderMessages = async () => {
    await devApi.post('/dev/manager-messages', {
      userId: session.getUserId(),
      count: OLDER_MESSAGE_COUNT,
    });
    await queryClient.invalidateQueries();
  };

  return (
    <PanelSection title="Health manager">
      <PanelToggle
        label="All simulated staff work automatically"
        checked={careTeam.isAutomatic}
        onChange={isAutomatic => changeCareTeam({ isAutomatic })}
      />
      <AccountButtons session={session} labelsByPath={MANAGER_LABELS} />
      <PanelButton
        label="Add 10,000 older messages"
        onPress={addOlderMessages}
      />
    </PanelSection>
  );
};

export default CarePanel;
