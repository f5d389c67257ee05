import {
  AppText,
  Avatar,
  EmptyState,
  ListRow,
  PagedList,
  Screen,
} from '../../components/common';
import { useAccessLog } from '../../hooks/usePrivacy';
import { useProfile } from '../../hooks/useProfile';
import { colors } from '../../theme';
import { formatDateTime } from '../../utils/dates';

const ROLES = {
  family: { label: 'Family', tone: 'heartRate' },
  manager: { label: 'Health manager', tone: 'primary' },
  doctor: { label: 'Doctor', tone: 'bloodOxygen' },
  pharmacist: { label: 'Pharmacist', tone: 'accent' },
};

const ACTION_LABELS = { read: 'Viewed', change: 'Updated' };

const RESOURCE_LABELS = {
  profile: 'your profile',
  vitals: 'your readings',
  alerts: 'your alerts',
  alert_limits: 'your alert limits',
  reports: 'your reports',
  manager_chat: 'your chat',
  records: 'your records',
  follow_ups: 'your follow-ups',
  medicines: 'your medicines',
  consultation: 'a consultation',
  order: 'an order',
};

const AccessLogScreen = () => {
  const { timeZone } = useProfile();
  const query = useAccessLog();

  const renderEntry = ({
    item: { actorName, actorRole, action, resource, at },
  }) => (
    <ListRow
      leading={
        <Avatar name={actorName} tone={ROLES[actorRole].tone} size={44} />
      }
      title={actorName}
    >
      <AppText>
        {ACTION_LABELS[action]} {RESOURCE_LABELS[resource] ?? 'your data'}
      </AppText>
      <AppText variant="caption">
        {ROLES[actorRole].label} · {formatDateTime(at, timeZone)}
      </AppText>
    </ListRow>
  );

  return (
    <Screen title="Who viewed my data" scroll={false}>
      <PagedList
        query={query}
        renderItem={renderEntry}
        errorTitle="We couldn’t load who viewed your data"
        header={
          query.data?.length > 0 && (
            <AppText color={colors.textSecondary}>
              Every time family or staff open your data. Repeats within an hour
              appear once.
            </AppText>
          )
        }
        empty={
          <EmptyState
            icon="eye-outline"
            tone="bloodOxygen"
            title="Nobody has looked yet"
            message="When family, a health manager, a doctor or a pharmacist opens your data, you’ll see it here."
          />
        }
      />
    </Screen>
  );
};

export default AccessLogScreen;
