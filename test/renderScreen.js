import {
  createNavigatorFactory,
  StackRouter,
  useNavigationBuilder,
} from '@react-navigation/native';
import { onlineManager } from '@tanstack/react-query';
import { act, userEvent } from '@testing-library/react-native';
import AppProviders from '../src/AppProviders';
import ToastHost from '../src/components/common/ToastHost';
import NavigationRoot from '../src/navigation/NavigationRoot';
import { navigationRef } from '../src/navigation/navigationRef';
import { displayModeReceived } from '../src/store/preferencesSlice';
import { createTestServices } from './createTestServices';
import { createFakeApi } from './fakes/createFakeApi';
import { renderSettled } from './renderSettled';

// The real stack's transitions run on timers, which would update state after a test has ended.
const ImmediateStack = ({ children }) => {
  const { state, descriptors, NavigationContent } = useNavigationBuilder(
    StackRouter,
    { children },
  );
  return (
    <NavigationContent>
      {descriptors[state.routes[state.index].key].render()}
    </NavigationContent>
  );
};

const Stack = createNavigatorFactory(ImmediateStack)();
const PreviousScreen = () => null;

/**
 * Renders one screen, or any component, inside the app's providers and a stack.
 * @param {import('react').ComponentType} Component
 * @param {object} [options]
 * @param {object} [options.params] The route's params.
 * @param {object} [options.profile] Fields that differ from the default profile.
 * @param {(context: {api: object, services: object}) => unknown} [options.setUp] Runs after sign-in, before the first render.
 */
export const renderScreen = async (
  Component,
  {
    params,
    profile,
    displayMode = 'standard',
    isOnline = true,
    isSignedIn = true,
    api = createFakeApi(),
    adapters,
    setUp,
  } = {},
) => {
  Object.assign(api.state.profile, { displayMode }, profile);
  const context = await createTestServices({ api, adapters, isSignedIn });
  const { services, socket } = context;
  await setUp?.(context);
  services.store.dispatch(displayModeReceived(displayMode));
  services.queryClient.setQueryData(['config'], { ...api.state.config });
  if (isSignedIn) {
    services.queryClient.setQueryData(['me'], { ...api.state.profile });
  }

  const applyOnline = nextIsOnline => {
    api.isReachable = nextIsOnline;
    onlineManager.setOnline(nextIsOnline);
  };
  applyOnline(isOnline);

  let openedRoute;
  const recordOpenedRoute = ({ payload }) => {
    const isTab = payload?.name === 'Tabs';
    openedRoute = {
      name: isTab ? payload.params.screen : payload?.name,
      params: isTab ? payload.params.params : payload?.params,
    };
  };

  await renderSettled(
    <AppProviders services={services}>
      <NavigationRoot
        initialState={{
          routes: [{ name: 'Previous' }, { name: 'Tested', params }],
        }}
        onUnhandledAction={recordOpenedRoute}
      >
        <Stack.Navigator>
          <Stack.Screen name="Previous" component={PreviousScreen} />
          <Stack.Screen name="Tested" component={Component} />
        </Stack.Navigator>
      </NavigationRoot>
      <ToastHost autoHide={false} />
    </AppProviders>,
  );

  return {
    ...context,
    user: userEvent.setup(),
    /** Returns `{name, params}` of the last route that the screen opened. */
    getOpenedRoute: () => openedRoute,
    hasGoneBack: () => navigationRef.getCurrentRoute().name === 'Previous',
    setOnline: nextIsOnline => act(async () => applyOnline(nextIsOnline)),
    emitSocketEvent: (event, payload) =>
      act(async () => socket.emit(event, payload)),
  };
};
