import { AccessibilityInfo } from 'react-native';
import { useIsScreenVisible } from './useIsScreenVisible';
import { useSocketEvent } from './useSocketEvent';

/** Announces `describeReply(message)` to the screen reader when a reply arrives in the visible thread. */
export const useReplyAnnouncement = (threadPath, describeReply) => {
  const isVisible = useIsScreenVisible();
  useSocketEvent('message:new', event => {
    if (
      isVisible &&
      event.threadPath === threadPath &&
      event.message.sender !== 'patient'
    ) {
      AccessibilityInfo.announceForAccessibility(describeReply(event.message));
    }
  });
};
