import { useFollowUpReminders } from '../../hooks/useFollowUps';
import { CHAT_STATUS_KEY } from '../../hooks/useManagerChat';
import { useSocketInvalidation } from '../../hooks/useSocketEvent';

const CareEffects = () => {
  useSocketInvalidation('message:new', [CHAT_STATUS_KEY, ['home']]);
  useSocketInvalidation('record:update', [['records']]);
  useSocketInvalidation('follow-up:update', [['followUps'], ['home']]);
  useFollowUpReminders();
  return null;
};

export default CareEffects;
