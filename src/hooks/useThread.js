import { useMemo } from 'react';
import { useSelector } from 'react-redux';
import { fetchMessages } from '../api/messages';
import { getThreadKey } from '../services/threadCache';
import { selectOutboxMessages } from '../store/outboxSlice';
import { useIsOnline } from './useIsOnline';
import { usePagedQuery } from './usePagedQuery';
import { useServices } from './useServices';

const getStatus = ({ refusal, isDelayed }, isBlocked) => {
  if (refusal) {
    return 'failed';
  }
  return isDelayed || isBlocked ? 'waiting' : 'sending';
};

/** Returns outbox messages in the shape of stored ones, newest first. */
const convertUnsentMessages = (unsentMessages, isOnline) => {
  const isBlocked =
    !isOnline ||
    unsentMessages.some(message => message.isDelayed && !message.refusal);
  return unsentMessages
    .map(message => ({
      ...message.body,
      id: message.id,
      sender: 'patient',
      at: message.queuedAt,
      threadPath: message.threadPath,
      body: message.body,
      photoUri: message.photoUri,
      isPhotoRefused: Boolean(
        message.refusal && message.photoUri && !message.body.imageId,
      ),
      status: getStatus(message, isBlocked),
      refusal: message.refusal,
      hasActions: Boolean(message.refusal || (message.isDelayed && isOnline)),
    }))
    .reverse();
};

/**
 * Returns the thread at `threadPath` for `ChatThread`. `messages` are newest first: those still in
 * the outbox, with a `status` of "sending", "waiting" or "failed", then the stored ones.
 */
export const useThread = threadPath => {
  const { http, outbox } = useServices();
  const isOnline = useIsOnline();
  const outboxMessages = useSelector(selectOutboxMessages);
  const query = usePagedQuery({
    queryKey: getThreadKey(threadPath),
    fetchPage: cursor => fetchMessages(http, threadPath, cursor),
    staleTime: 0,
    meta: { persist: true },
  });

  const messages = useMemo(() => {
    const storedMessages = query.data ?? [];
    const storedIds = new Set(storedMessages.map(({ id }) => id));
    const unsentMessages = outboxMessages.filter(
      message =>
        message.threadPath === threadPath && !storedIds.has(message.id),
    );
    return [
      ...convertUnsentMessages(unsentMessages, isOnline),
      ...storedMessages,
    ];
  }, [query.data, outboxMessages, threadPath, isOnline]);

  return {
    threadPath,
    query,
    messages,
    /** @param {{text: string, photoUri?: string}} content Further keys go into the request body. */
    sendMessage: content => outbox.sendMessage(threadPath, content),
  };
};
