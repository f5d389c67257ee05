import { useEffect, useMemo } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { v4 as createUuid } from 'uuid';
import { fetchMessages } from '../api/messages';
import { getThreadKey } from '../services/threadCache';
import { messageQueued, selectOutboxMessages } from '../store/outboxSlice';
import { useDraft } from './useDraft';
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
const convertUnsentMessages = (unsentMessages, { isOnline, isClosed }) => {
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
      isPhotoPending: Boolean(message.photoUri && !message.body.imageId),
      isThreadClosed: isClosed,
      status: getStatus(message, isBlocked),
      refusal: message.refusal,
      hasActions: Boolean(message.refusal || (message.isDelayed && isOnline)),
    }))
    .reverse();
};

/** Keeps the draft of a closed thread, which has no composer, in view as a refused message. */
const useClosedThreadDraft = (threadPath, isClosed) => {
  const dispatch = useDispatch();
  // Without a key, typing in an open thread does not render its message list.
  const { draft, clearDraft } = useDraft(isClosed ? threadPath : undefined);
  const text = draft.text?.trim() ?? '';
  const { photoUri } = draft;

  useEffect(() => {
    if (text || photoUri) {
      clearDraft();
      dispatch(
        messageQueued({
          id: createUuid(),
          threadPath,
          body: { text },
          photoUri,
          queuedAt: new Date().toISOString(),
          refusal: 'The consultation ended first.',
        }),
      );
    }
  }, [text, photoUri, threadPath, clearDraft, dispatch]);
};

/**
 * Returns the thread at `threadPath` for `ChatThread`. `messages` are newest first: those still in
 * the outbox, with a `status` of "sending", "waiting" or "failed", then the stored ones.
 */
export const useThread = (threadPath, { isClosed = false } = {}) => {
  const { http, outbox } = useServices();
  const isOnline = useIsOnline();
  const outboxMessages = useSelector(selectOutboxMessages);
  useClosedThreadDraft(threadPath, isClosed);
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
      ...convertUnsentMessages(unsentMessages, { isOnline, isClosed }),
      ...storedMessages,
    ];
  }, [query.data, outboxMessages, threadPath, isOnline, isClosed]);

  return {
    threadPath,
    isClosed,
    query,
    messages,
    latestReply: messages.find(({ sender }) => sender !== 'patient'),
    /** The newest message is the patient's, and the server has it. */
    isAwaitingReply: messages[0]?.sender === 'patient' && !messages[0].status,
    /** @param {{text: string, photoUri?: string}} content Further keys go into the request body. */
    sendMessage: content => outbox.sendMessage(threadPath, content),
  };
};
