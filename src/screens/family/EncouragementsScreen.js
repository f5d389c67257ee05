import {
  Avatar,
  EmptyState,
  ListRow,
  PagedList,
  Screen,
} from '../../components/common';
import { useEncouragements } from '../../hooks/useFamily';
import { formatDateTime } from '../../utils/dates';

const READ_ALOUD_MESSAGE_COUNT = 3;

const describeMessages = messages =>
  messages
    .slice(0, READ_ALOUD_MESSAGE_COUNT)
    .map(({ senderName, text }) => `${senderName} wrote: ${text}`)
    .join('\n');

const EncouragementsScreen = ({ navigation }) => {
  const messages = useEncouragements();
  return (
    <Screen
      title="From your family"
      scroll={false}
      readAloudText={describeMessages(messages.data ?? [])}
    >
      <PagedList
        query={messages}
        errorTitle="We couldn’t load your messages"
        renderItem={({ item }) => (
          <ListRow
            leading={
              <Avatar name={item.senderName} tone="heartRate" size={48} />
            }
            title={`“${item.text}”`}
            subtitle={`${item.senderName} · ${formatDateTime(item.at)}`}
          />
        )}
        empty={
          <EmptyState
            icon="heart-outline"
            tone="heartRate"
            title="No messages yet"
            message="People you share with can send you a few kind words."
            actionLabel="Invite someone"
            onAction={() => navigation.navigate('InviteFamily')}
          />
        }
      />
    </Screen>
  );
};

export default EncouragementsScreen;
