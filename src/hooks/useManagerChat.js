import { useMutation, useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';
import { fetchChatStatus, markChatRead } from '../api/managerChat';
import { useIsOnline } from './useIsOnline';
import { useIsScreenVisible } from './useIsScreenVisible';
import { useServices } from './useServices';

export const CHAT_STATUS_KEY = ['managerChatStatus'];

export const useChatStatus = () => {
  const { http } = useServices();
  return useQuery({
    queryKey: CHAT_STATUS_KEY,
    queryFn: () => fetchChatStatus(http),
    meta: { persist: true },
  });
};

export const useUnreadMessageCount = () =>
  useChatStatus().data?.unreadCount ?? 0;

/** Marks the chat as read up to `messageId`, while its screen is visible in the foreground. */
export const useMarkChatRead = messageId => {
  const { http, queryClient } = useServices();
  const isVisible = useIsScreenVisible();
  const isOnline = useIsOnline();
  const unreadCount = useUnreadMessageCount();
  const { mutate } = useMutation({
    mutationFn: id => markChatRead(http, id),
    onSuccess: () => {
      queryClient.invalidateQueries({ queryKey: CHAT_STATUS_KEY });
      queryClient.invalidateQueries({ queryKey: ['home'] });
    },
  });

  useEffect(() => {
    if (messageId && unreadCount > 0 && isVisible && isOnline) {
      mutate(messageId);
    }
  }, [messageId, unreadCount, isVisible, isOnline, mutate]);
};
