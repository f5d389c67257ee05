import { createMutex } from './taskScheduling';

const PENDING_TOKENS_KEY = 'tokensToRevoke';
const UNAUTHORIZED_STATUS = 401;

/** Keeps the tokens of ended sessions in secure storage until the server has revoked them. */
export const createTokenRevoker = ({ secureStorage, revokeToken }) => {
  const runExclusive = createMutex();

  const readTokens = async () =>
    JSON.parse((await secureStorage.getItem(PENDING_TOKENS_KEY)) ?? '[]');

  const updateTokens = transform =>
    runExclusive(async () => {
      const tokens = transform(await readTokens());
      await (tokens.length > 0
        ? secureStorage.setItem(PENDING_TOKENS_KEY, JSON.stringify(tokens))
        : secureStorage.removeItem(PENDING_TOKENS_KEY));
    });

  // A 401 means that the token has already expired or been revoked.
  const requestRevocation = token =>
    revokeToken(token).then(
      () => true,
      error => error.status === UNAUTHORIZED_STATUS,
    );

  return {
    addToken: token => updateTokens(tokens => [...tokens, token]),

    /** A token whose request fails stays for the next call, as do all while storage is locked. */
    revokePendingTokens: async () => {
      for (const token of await readTokens().catch(() => [])) {
        if (await requestRevocation(token)) {
          await updateTokens(tokens => tokens.filter(other => other !== token));
        }
      }
    },
  };
};
