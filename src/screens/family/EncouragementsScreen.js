import { StyleSheet } from 'react-native';
import {
  Avatar,
  Button,
  callPhone,
  EmptyState,
  ListRow,
  PagedList,
  Screen,
} from '../../components/common';
import { useEncouragements, useShareGrants } from '../../hooks/useFamily';
import { spacing, useDisplay } from '../../theme';
import { formatDateTime } from '../../utils/dates';
import { getFirstName } from '../../utils/text';

const READ_ALOUD_MESSAGE_COUNT = 3;

const describeMessages = messages =>
  messages
    .slice(0, READ_ALOUD_MESSAGE_COUNT)
    .map(({ senderName, text }) => `${senderName} wrote: ${text}`)
    .join('\n');

const EncouragementsScreen = ({ navigation }) => {
  const { isTextOnly } = useDisplay();
  const messages = useEncouragements();
  const grants = useShareGrants();

  const renderMessage = ({ item: { id, senderId, senderName, text, at } }) => {
    const grant = grants.data?.find(({ viewerId }) => viewerId === senderId);
    const newestOfSender = messages.data.find(
      message => message.senderId === senderId,
    );
    return (
      <ListRow
        leading={<Avatar name={senderName} tone="heartRate" size={48} />}
        title={`“${text}”`}
        subtitle={`${senderName} · ${formatDateTime(at)}`}
      >
        {grant && id === newestOfSender?.id && (
          <Button
            compact={!isTextOnly}
            variant="outline"
            icon="phone"
            label={`Call ${getFirstName(senderName)}`}
            onPress={() => callPhone(grant.viewerPhone)}
            style={[styles.callButton, !isTextOnly && styles.compactButton]}
          />
        )}
      </ListRow>
    );
  };

  return (
    <Screen
      title="Messages"
      scroll={false}
      readAloudText={describeMessages(messages.data ?? [])}
    >
      <PagedList
        query={messages}
        errorTitle="We couldn’t load your messages"
        renderItem={renderMessage}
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

const styles = StyleSheet.create({
  callButton: { marginTop: spacing.sm },
  compactButton: { alignSelf: 'flex-start' },
});

export default EncouragementsScreen;
