import { useMutation } from '@tanstack/react-query';
import { Platform } from 'react-native';
import { requestCode, verifyCode } from '../api/auth';
import { PROFILE_QUERY_KEY } from '../api/profile';
import { useServices } from './useServices';

const getDeviceName = () =>
  Platform.select({
    ios: Platform.isPad ? 'iPad' : 'iPhone',
    android: Platform.constants?.Model,
  });

export const useRequestCode = () => {
  const { http } = useServices();
  return useMutation({ mutationFn: phone => requestCode(http, phone) });
};

export const useSignIn = options => {
  const { http, queryClient, session } = useServices();
  return useMutation({
    mutationFn: async credentials => {
      const { token, profile } = await verifyCode(http, {
        ...credentials,
        deviceName: getDeviceName(),
      });
      await session.signIn({ token, userId: profile.id });
      queryClient.setQueryData(PROFILE_QUERY_KEY, profile);
    },
    ...options,
  });
};
