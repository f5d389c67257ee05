import { useEffect, useState } from 'react';
import { devApi } from '../devApi';
import { PanelButton, PanelSection, PanelToggle } from '../PanelControls';

const ACTION_LABELS = {
  reply_to_chats: 'Reply to the chat',
  summarize_records: 'Summarise records',
  handle_alerts: 'Mark alerts handled',
  plan_call: 'Plan a call',
  send_article: 'Send an article',
  complete_next_follow_up: 'Complete the next follow-up',
};
const OLDER_MESSAGE_COUNT = 10_000;

const AutomaticToggle = () => {
  const [isAutomatic, setIsAutomatic] = useState(false);
  const applyResponse = ({ data }) => setIsAutomatic(data.isAutomatic);
  useEffect(() => {
    // While the server is down the toggle stays off, and the app shows its offline banner.
    devApi.get('/dev/care-team').then(applyResponse, () => {});
  }, []);
  return (
    <PanelToggle
      label="All simulated staff work automatically"
      checked={isAutomatic}
      onChange={checked =>
        devApi
          .put('/dev/care-team', { isAutomatic: checked })
          .then(applyResponse)
      }
    />
  );
};

const CarePanel = ({ services: { session, queryClient } }) => {
  const userId = session.getUserId();

  const addOlderMessages = async () => {
    await devApi.post('/dev/manager-messages', {
      userId,
      count: OLDER_MESSAGE_COUNT,
    });
    await queryClient.invalidateQueries();
  };

  return (
    <PanelSection title="Health manager">
      <AutomaticToggle />
      {Object.entries(ACTION_LABELS).map(([action, label]) => (
        <PanelButton
          key={action}
          label={label}
          onPress={() => devApi.post(`/dev/care-team/${action}`, { userId })}
        />
      ))}
      <PanelButton
        label="Add 10,000 older messages"
        onPress={addOlderMessages}
      />
    </PanelSection>
  );
};

export default CarePanel;
