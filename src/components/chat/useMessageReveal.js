import { useEffect, useEffectEvent, useRef, useState } from 'react';

/**
 * An inverted list opens at its end, which hides the start of a long message. This scrolls to the
 * start of the newest message, `messageId`, from the layout events of the list and its content.
 */
export const useMessageReveal = messageId => {
  const listRef = useRef(null);
  const [listHeight, setListHeight] = useState(0);
  const [footerHeight, setFooterHeight] = useState(0);
  const [measuredMessage, setMeasuredMessage] = useState(null);
  const isMeasured =
    listHeight > 0 &&
    measuredMessage !== null &&
    measuredMessage.id === messageId;

  const scrollToMessage = useEffectEvent(() =>
    listRef.current?.scrollToOffset({
      offset: Math.max(footerHeight + measuredMessage.height - listHeight, 0),
      animated: false,
    }),
  );
  // `listHeight` is no dependency, because the keyboard changes it and must not cause a scroll.
  useEffect(() => {
    if (isMeasured) {
      scrollToMessage();
    }
  }, [isMeasured, footerHeight, measuredMessage]);
  // Whatever replaces the revealed message, such as emergency advice, is at the end of the list.
  useEffect(() => {
    if (!messageId) {
      listRef.current?.scrollToOffset({ offset: 0, animated: false });
    }
  }, [messageId]);

  return {
    listRef,
    onListLayout: event => setListHeight(event.nativeEvent.layout.height),
    onFooterLayout: event => setFooterHeight(event.nativeEvent.layout.height),
    onMessageLayout: (id, event) => {
      if (id === messageId) {
        setMeasuredMessage({ id, height: event.nativeEvent.layout.height });
      }
    },
  };
};
