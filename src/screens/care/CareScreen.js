import { StyleSheet } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { MANAGER_THREAD_PATH } from '../../api/managerChat';
import CompactSectionBar from '../../components/care/CompactSectionBar';
import { IconButton, Screen, SegmentedControl } from '../../components/common';
import {
  CHAT_INTRODUCTION,
  describeManagerReply,
} from '../../content/managerChat';
import { useUnreadMessageCount } from '../../hooks/useManagerChat';
import { useThread } from '../../hooks/useThread';
import { spacing, useDisplay } from '../../theme';
import ChatSection from './ChatSection';
import FollowUpsSection from './FollowUpsSection';
import RecordsSection from './RecordsSection';

const OFFLINE_MESSAGES = {
  chat: 'Messages will be sent when you’re back online.',
  records: 'These are your last saved records.',
  followUps: 'These are your last saved follow-ups.',
};

/**
 * Route params: `section` is "chat", "records" or "followUps"; `alertId` is attached to the next
 * message, and `prefillText` fills the composer.
 */
const CareScreen = ({ navigation, route }) => {
  const { section = 'chat', alertId, prefillText } = route.params ?? {};
  const unreadCount = useUnreadMessageCount();
  const thread = useThread(MANAGER_THREAD_PATH);
  const chatSummary = thread.latestReply
    ? describeManagerReply(thread.latestReply)
    : CHAT_INTRODUCTION;
  const { isShort } = useDisplay();
  const isTyping = useKeyboardState(keyboard => keyboard.isVisible);

  const sections = [
    {
      value: 'chat',
      label: 'Chat',
      badgeCount: section === 'chat' ? 0 : unreadCount,
    },
    { value: 'records', label: 'Records' },
    { value: 'followUps', label: 'Follow-ups' },
  ];
  const sectionProps = {
    options: sections,
    value: section,
    onChange: value =>
      navigation.setParams({ section: value, prefillText: undefined }),
  };

  return (
    <Screen
      variant="tab"
      title="Care"
      scroll={false}
      contentStyle={isShort && section !== 'chat' && styles.listUnderBar}
      readAloudText={section === 'chat' && thread.query.data && chatSummary}
      header={isShort ? <CompactSectionBar {...sectionProps} /> : undefined}
      offlineMessage={isShort ? '' : OFFLINE_MESSAGES[section]}
      actions={
        section === 'records' && (
          <IconButton
            icon="plus"
            label="Add a record"
            variant="primary"
            onPress={() => navigation.navigate('AddRecord')}
          />
        )
      }
      subheader={
        !isTyping &&
        !isShort && <SegmentedControl label="Care" {...sectionProps} />
      }
    >
      {section === 'chat' && (
        <ChatSection
          thread={thread}
          alertId={alertId}
          prefillText={prefillText}
          onClearParams={() =>
            navigation.setParams({ alertId: undefined, prefillText: undefined })
          }
        />
      )}
      {section === 'records' && <RecordsSection />}
      {section === 'followUps' && <FollowUpsSection />}
    </Screen>
  );
};

const styles = StyleSheet.create({ listUnderBar: { paddingTop: spacing.sm } });

export default CareScreen;
