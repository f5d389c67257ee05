import { focusManager, useMutation } from '@tanstack/react-query';
import { useEffect, useSyncExternalStore } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { updateProfile } from '../api/profile';
import { displayModeReceived } from '../store/preferencesSlice';
import { getDeviceTimeZone } from '../utils/dates';
import { useIsOnline } from './useIsOnline';
import { storeProfile, useProfile, useUpdateProfile } from './useProfile';
import { useServices } from './useServices';

/** A choice made on this phone is saved to the profile; otherwise the phone follows the profile. */
const useDisplayModeSync = (profile, isOnline) => {
  const { http, queryClient } = useServices();
  const dispatch = useDispatch();
  const { displayMode, isDisplayModeUnsaved } = useSelector(
    state => state.preferences,
  );
  const { mutate, isPending } = useMutation({
    scope: { id: 'displayMode' },
    mutationFn: mode => updateProfile(http, { displayMode: mode }),
    onSuccess: savedProfile => storeProfile(queryClient, savedProfile),
  });
  const savedMode = profile.displayMode;

  useEffect(() => {
    if (!isPending) {
      dispatch(displayModeReceived(savedMode));
    }
  }, [dispatch, isPending, savedMode]);

  useEffect(() => {
    if (isDisplayModeUnsaved && isOnline) {
      mutate(displayMode);
    }
  }, [displayMode, isDisplayModeUnsaved, isOnline, mutate]);
};

const useTimeZoneSync = (profile, isOnline) => {
  const { mutate } = useUpdateProfile();
  // The phone's zone changes while the app is in the background.
  const timeZone = useSyncExternalStore(
    focusManager.subscribe,
    getDeviceTimeZone,
  );

  useEffect(() => {
    if (isOnline && timeZone !== profile.timeZone) {
      mutate({ timeZone });
    }
  }, [isOnline, mutate, profile.timeZone, timeZone]);
};

/** Keeps the profile's display mode and time zone equal to the phone's. Mount it once the profile has loaded. */
export const useProfileSync = () => {
  const profile = useProfile();
  const isOnline = useIsOnline();
  useDisplayModeSync(profile, isOnline);
  useTimeZoneSync(profile, isOnline);
};
