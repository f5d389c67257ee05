import { screen } from '@testing-library/react-native';
import { renderScreen } from './renderScreen';

/** Closes the app of a `renderScreen` result, and renders `Component` from what it saved. */
export const restartScreen = async (
  { adapters, api, services },
  Component,
  options,
) => {
  await services.persistor.flush();
  screen.unmount();
  services.dispose();
  return renderScreen(Component, { ...options, adapters, api });
};
