import { onlineManager } from '@tanstack/react-query';
import { createFakeAdapters } from '../dev/fakes/createFakeAdapters';
import { createServices } from '../src/services/createServices';
import { createFakeApi } from './fakes/createFakeApi';
import { createFakeSocket } from './fakes/createFakeSocket';
import { createFakeRingService } from './fakes/fakeRingService';

const createdContexts = [];

afterEach(async () => {
  const contexts = createdContexts.splice(0);
  // A pending write would otherwise replace the saved state of a later test.
  await Promise.all(contexts.map(({ services }) => services.persistor.flush()));
  contexts.forEach(({ services }) => services.dispose());
  const contractErrors = contexts.flatMap(({ api }) => api.contractErrors);
  if (contractErrors.length > 0) {
    throw new Error(contractErrors.join('\n'));
  }
});

/**
 * Builds the real services on the fake adapters, API and socket, signed in as `api.state.profile`.
 * The ring service is the fake one unless `adapters` has a `bluetooth` transport.
 * A second call in one test, with the first call's `api` and `adapters`, acts as an app restart.
 * @returns {Promise<{services: ReturnType<typeof createServices>, api: object, socket: object, adapters: object}>}
 */
export const createTestServices = async ({
  api = createFakeApi(),
  adapters: adapterOverrides,
  isSignedIn = true,
} = {}) => {
  onlineManager.setOnline(true);
  const adapters = createFakeAdapters(adapterOverrides);
  const socket = createFakeSocket();
  const services = createServices(
    adapters,
    { apiUrl: 'https://api.test' },
    {
      httpAdapter: api.adapter,
      openSocket: () => socket,
      ring: adapters.bluetooth ? undefined : createFakeRingService(),
    },
  );
  const { queryClient, session } = services;
  const context = { services, api, socket, adapters };
  createdContexts.push(context);

  // Retries would slow tests down, and garbage collection timers would outlive them.
  const { queries, mutations } = queryClient.getDefaultOptions();
  queryClient.setDefaultOptions({
    queries: { ...queries, retry: false, gcTime: Infinity },
    mutations: { ...mutations, gcTime: Infinity },
  });

  await services.ready;
  if (isSignedIn && !session.getUserId()) {
    await session.signIn({ token: 'test-token', userId: api.state.profile.id });
  }
  return context;
};
