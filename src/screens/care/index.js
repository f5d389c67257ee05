import { useUnreadMessageCount } from '../../hooks/useManagerChat';
import AddRecordScreen from './AddRecordScreen';
import CareEffects from './CareEffects';
import CareScreen from './CareScreen';
import FollowUpDetailScreen from './FollowUpDetailScreen';
import RecordDetailScreen from './RecordDetailScreen';

export default {
  tab: CareScreen,
  useTabBadge: useUnreadMessageCount,
  screens: {
    AddRecord: AddRecordScreen,
    RecordDetail: RecordDetailScreen,
    FollowUpDetail: FollowUpDetailScreen,
  },
  notificationTargets: {
    manager_message: () => ({ name: 'Care', params: { section: 'chat' } }),
    record_summary: ({ recordId }) => ({
      name: 'RecordDetail',
      params: { recordId },
    }),
    follow_up: ({ followUpId }) => ({
      name: 'FollowUpDetail',
      params: { followUpId },
    }),
  },
  Effects: CareEffects,
};
