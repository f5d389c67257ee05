import { useCallback, useEffect, useRef, useState } from 'react';
import { AppState } from 'react-native';
import { PROFILE_QUERY_KEY } from '../api/profile';
import { RingError } from '../services/ring/RingError';
import { useServices } from './useServices';

/**
 * @typedef {object} PairingState
 * @property {'checking' | 'explaining' | 'scanning' | 'scanned' | 'connecting' | 'syncing' | 'done' | 'failed'} step
 * @property {import('../services/ring/bluetoothTransport').Peripheral[]} [rings] While and after scanning.
 * @property {import('../services/ring/bluetoothTransport').Peripheral} [ring] The chosen ring.
 * @property {Error} [error] When the step is `failed`.
 */

// The user resolves these outside the app.
const SETTINGS_ERROR_CODES = [
  'permissionDenied',
  'bluetoothOff',
  'locationOff',
];

const createPermissionError = permission =>
  new RingError(
    permission === 'unavailable' ? 'bluetoothUnsupported' : 'permissionDenied',
    `Bluetooth permission is "${permission}"`,
  );

/** Runs the pairing flow, from the permission check to the end of the first sync. */
export const useRingPairing = () => {
  const { bluetooth, haptics, permissions, queryClient, ring, reportError } =
    useServices();
  const [state, setState] = useState({ step: 'checking' });
  const scanController = useRef(null);

  const showError = useCallback(
    (error, chosenRing) => {
      if (!(error instanceof RingError)) {
        reportError(error);
      }
      setState({ step: 'failed', error, ring: chosenRing });
    },
    [reportError],
  );

  const scanWithPermission = useCallback(
    async (getPermission, stepWhenDenied) => {
      scanController.current?.abort();
      scanController.current = new AbortController();
      const { signal } = scanController.current;
      const showRings = (step, rings) =>
        !signal.aborted && setState({ step, rings });
      try {
        const permission = await getPermission();
        if (permission === 'denied' && stepWhenDenied === 'explaining') {
          setState({ step: 'explaining' });
          return;
        }
        if (permission !== 'granted') {
          throw createPermissionError(permission);
        }
        showRings('scanning', []);
        const onRings = rings => showRings('scanning', rings);
        showRings('scanned', await ring.scan({ onRings, signal }));
      } catch (error) {
        if (!signal.aborted) {
          showError(error);
        }
      }
    },
    [ring, showError],
  );

  const startScan = useCallback(() => {
    scanWithPermission(permissions.checkBluetooth, 'explaining');
  }, [permissions, scanWithPermission]);

  const requestPermission = () => {
    scanWithPermission(permissions.requestBluetooth, 'failed');
  };

  const pairRing = async chosenRing => {
    scanController.current.abort();
    setState({ step: 'connecting', ring: chosenRing });
    try {
      await ring.pair(chosenRing);
    } catch (error) {
      haptics.trigger('error');
      showError(error, chosenRing);
      return;
    }
    // Pairing clears the profile's `isViewerOnly`.
    queryClient.invalidateQueries({ queryKey: PROFILE_QUERY_KEY });
    setState({ step: 'syncing', ring: chosenRing });
    await ring.sync();
    haptics.trigger('success');
    setState({ step: 'done', ring: chosenRing });
  };

  useEffect(() => {
    startScan();
    return () => scanController.current.abort();
  }, [startScan]);

  const errorCode = state.error?.code;

  useEffect(() => {
    if (!SETTINGS_ERROR_CODES.includes(errorCode)) {
      return undefined;
    }
    const subscription = AppState.addEventListener('change', appState => {
      if (appState === 'active') {
        scanWithPermission(permissions.checkBluetooth, 'failed');
      }
    });
    return () => subscription.remove();
  }, [errorCode, permissions, scanWithPermission]);

  useEffect(() => {
    if (errorCode !== 'bluetoothOff') {
      return undefined;
    }
    return bluetooth.onStateChange(
      bluetoothState => bluetoothState === 'on' && startScan(),
    );
  }, [bluetooth, errorCode, startScan]);

  return { ...state, startScan, requestPermission, pairRing };
};
