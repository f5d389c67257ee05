import { useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';
import { openRoute } from '../utils/routes';

/** Returns `(name, params) => void`, which reaches any tab or stack screen from anywhere. */
export const useOpenRoute = () => {
  const navigation = useNavigation();
  return useCallback(
    (name, params) => openRoute(navigation, name, params),
    [navigation],
  );
};
