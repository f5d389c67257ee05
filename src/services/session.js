import {
  sessionExpired,
  signedIn,
  signedOut,
  tokenRenewed,
} from '../store/sessionSlice';
import { DAY_MS } from '../utils/timeUnits';
import { createObservable } from './createObservable';
import { createMutex } from './taskScheduling';
import { createTokenRevoker } from './tokenRevoker';

const TOKEN_KEY = 'sessionToken';
const RENEWAL_AGE_MS = DAY_MS;

/**
 * A service that holds data or connections of the signed-in account. The session awaits each
 * method, so none may wait for the network.
 * @typedef {object} AccountHandler
 * @property {(userId: string) => unknown} [start] After sign-in, and at launch when signed in.
 * @property {(userId: string) => unknown} [clear] On sign-out and deletion, before `stop`; not after a 401.
 * @property {(userId: string) => unknown} [stop] Whenever the session ends.
 * @property {(userId: string) => unknown} [expire] After a 401, once every handler has stopped.
 * @property {(userId: string) => number | Promise<number>} [countUnsent] Items that sign-out would lose.
 */

/** Owns the token and the transitions between accounts. Its state is `{status: 'restoring' | 'signedIn' | 'signedOut'}`. */
export const createSession = ({
  store,
  persistor,
  rehydrated,
  secureStorage,
  authApi,
  reportError,
}) => {
  const state = createObservable({ status: 'restoring' });
  const handlers = [];
  const { addToken, revokePendingTokens } = createTokenRevoker({
    secureStorage,
    revokeToken: authApi.revokeToken,
  });
  let token = null;
  // Transitions run one at a time, so that a 401 cannot interleave with a sign-out.
  const enqueueTransition = createMutex();
  enqueueTransition(() => rehydrated);

  const getUserId = () => store.getState().session.userId;

  const callHandlers = async (methodName, userId) => {
    for (const handler of handlers) {
      try {
        await handler[methodName]?.(userId);
      } catch (error) {
        reportError(error);
      }
    }
  };

  const startAccount = async () => {
    await callHandlers('start', getUserId());
    state.setState({ status: 'signedIn' });
  };

  const endAccount = async action => {
    const userId = getUserId();
    state.setState({ status: 'signedOut' });
    if (signedOut.match(action)) {
      await callHandlers('clear', userId);
    }
    token = null;
    store.dispatch(action);
    await callHandlers('stop', userId);
    await persistor.flush();
    await secureStorage.removeItem(TOKEN_KEY).catch(reportError);
  };

  /** Rejects when secure storage is unreadable, as on a locked iPhone; the next call reads again. */
  const getToken = async () => {
    const userId = getUserId();
    if (userId && !token) {
      const storedToken = await secureStorage.getItem(TOKEN_KEY);
      if (userId === getUserId()) {
        token ??= storedToken;
      }
    }
    return token;
  };

  const saveToken = async newToken => {
    await secureStorage.setItem(TOKEN_KEY, newToken);
    token = newToken;
  };

  return {
    getState: state.getState,
    subscribe: state.subscribe,
    getUserId,
    getToken,
    revokePendingTokens,

    /** @param {AccountHandler} handler */
    addAccountHandler: handler => handlers.push(handler),

    /** Resumes the saved session. It reads no token, so it works offline and on a locked phone. */
    restore: () =>
      enqueueTransition(() =>
        getUserId() ? startAccount() : state.setState({ status: 'signedOut' }),
      ),

    signIn: ({ token: newToken, userId }) =>
      enqueueTransition(async () => {
        if (getUserId()) {
          await endAccount(sessionExpired());
        }
        await saveToken(newToken);
        store.dispatch(signedIn({ userId, now: Date.now() }));
        await persistor.flush();
        await startAccount();
      }),

    /** Handles a 401: ends the session, and keeps unsent data for the same account's next sign-in. */
    expire: () => {
      const userId = getUserId();
      return enqueueTransition(async () => {
        if (userId && userId === getUserId()) {
          await endAccount(sessionExpired());
          await callHandlers('expire', userId);
        }
      });
    },

    /** Resolves once the transitions that are already queued have finished. */
    waitForTransitions: () => enqueueTransition(() => {}),

    /** Erases the account's data from the phone. The token is revoked now, or by a later `revokePendingTokens`. */
    signOut: async () => {
      await enqueueTransition(async () => {
        if (getUserId()) {
          await getToken().then(addToken).catch(reportError);
          await endAccount(signedOut());
        }
      });
      await revokePendingTokens();
    },

    /** Runs `requestDeletion` and, if it succeeds, erases the account's data from the phone. */
    deleteAccount: requestDeletion =>
      enqueueTransition(async () => {
        await requestDeletion();
        await endAccount(signedOut());
      }),

    /** Renews a token that is older than a day. */
    renewTokenIfDue: async (now = Date.now()) => {
      const { userId, tokenIssuedAt } = store.getState().session;
      if (userId && now - tokenIssuedAt > RENEWAL_AGE_MS) {
        const newToken = await authApi.renewToken();
        await enqueueTransition(async () => {
          if (userId === getUserId()) {
            await saveToken(newToken);
            store.dispatch(tokenRenewed({ now }));
          }
        });
      }
    },

    countUnsentItems: async () => {
      const counts = await Promise.all(
        handlers.map(handler => handler.countUnsent?.(getUserId()) ?? 0),
      );
      return counts.reduce((total, count) => total + count, 0);
    },
  };
};
