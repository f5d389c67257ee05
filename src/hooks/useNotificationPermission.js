import { useMutation, useQuery } from '@tanstack/react-query';
import { useServices } from './useServices';

const QUERY_KEY = ['notificationPermission'];

/** Returns the `permission`, read again on foreground, and `enable()`, which prompts or opens Settings. */
export const useNotificationPermission = () => {
  const { notifications, push, queryClient } = useServices();
  const { data: permission } = useQuery({
    queryKey: QUERY_KEY,
    queryFn: () => notifications.getPermission(),
    networkMode: 'always',
    staleTime: 0,
  });
  const { mutate } = useMutation({
    mutationFn: () =>
      permission === 'undetermined'
        ? push.requestPermission()
        : notifications.openSettings(),
    onSettled: () => queryClient.invalidateQueries({ queryKey: QUERY_KEY }),
  });
  return { permission, enable: () => mutate() };
};
