import { useMutation, useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { fetchProfile, PROFILE_QUERY_KEY, updateProfile } from '../api/profile';
import { useServices } from './useServices';

export const useProfileQuery = () => {
  const { http } = useServices();
  return useQuery({
    queryKey: PROFILE_QUERY_KEY,
    queryFn: () => fetchProfile(http),
    meta: { persist: true },
  });
};

/**
 * Signed-in screens mount only after the profile has loaded, so it is always defined there.
 * @returns {import('../api/schema').Profile}
 */
export const useProfile = () => {
  const { data } = useProfileQuery();
  // Sign-out empties the cache, which can precede the screen's last render.
  const [profileAtMount] = useState(data);
  return data ?? profileAtMount;
};

/** Puts a response in the cache, where an older request that is still running cannot overwrite it. */
export const storeProfile = async (queryClient, profile) => {
  await queryClient.cancelQueries({ queryKey: PROFILE_QUERY_KEY });
  queryClient.setQueryData(PROFILE_QUERY_KEY, profile);
};

/** Returns a mutation for a `request(http, variables)` that resolves to the updated profile. */
export const useProfileMutation = request => {
  const { http, queryClient } = useServices();
  return useMutation({
    mutationFn: variables => request(http, variables),
    onSuccess: async profile => {
      await storeProfile(queryClient, profile);
      // The name, the conditions and the time zone shape other responses too.
      queryClient.invalidateQueries({
        predicate: query => query.queryKey[0] !== PROFILE_QUERY_KEY[0],
      });
    },
  });
};

export const useUpdateProfile = () => useProfileMutation(updateProfile);
