import axios from 'axios';
import { ApiError, GENERIC_ERROR_MESSAGE } from '../utils/errors';

const TIMEOUT_MS = 20_000;
const TIMEOUT_CODES = ['ECONNABORTED', 'ETIMEDOUT'];
const GATEWAY_STATUSES = [502, 503, 504];

const toApiError = ({ response, code }) => {
  if (!response) {
    return TIMEOUT_CODES.includes(code)
      ? new ApiError({
          code: 'timeout',
          message:
            'This is taking too long. Check your connection and try again.',
        })
      : new ApiError({
          code: 'network_error',
          message:
            'We can’t reach Ringwell. Check your connection and try again.',
        });
  }
  return new ApiError({
    status: response.status,
    code: response.data?.code ?? 'unexpected_response',
    message: response.data?.message ?? GENERIC_ERROR_MESSAGE,
    details: response.data?.details,
    serverTime: Date.parse(response.headers?.date),
  });
};

const createSessionError = code =>
  new ApiError({
    code,
    message: 'We couldn’t confirm your sign-in. Please try again.',
  });

/**
 * Creates the axios instance. Every failure rejects with an `ApiError`. A request with
 * `isAnonymous: true` in its config is independent of the session.
 * @param {object} options
 * @param {{getUserId: () => string | null, getToken: () => Promise<string | null>, expire: () => Promise<void>}} options.session
 * @param {() => void} options.onUnreachable Called when a failure suggests that the server is down.
 * @param {import('axios').AxiosAdapter} [options.adapter]
 */
export const createHttpClient = ({
  apiUrl,
  session,
  onUnreachable,
  adapter,
}) => {
  const http = axios.create({ baseURL: apiUrl, timeout: TIMEOUT_MS, adapter });
  const isFromEndedSession = request =>
    !request.isAnonymous && request.userId !== session.getUserId();

  const authorizeRequest = async request => {
    if (!request.isAnonymous) {
      request.userId = session.getUserId();
      const token = await session.getToken().catch(() => {
        throw createSessionError('token_unreadable');
      });
      if (isFromEndedSession(request)) {
        throw createSessionError('session_ended');
      }
      request.headers.setAuthorization(token ? `Bearer ${token}` : false);
    }
    return request;
  };

  // A late response must not reach the cache or the store of the next account.
  const handleResponse = response => {
    if (isFromEndedSession(response.config)) {
      throw createSessionError('session_ended');
    }
    return response;
  };

  const handleError = async error => {
    if (!axios.isAxiosError(error) || axios.isCancel(error)) {
      throw error;
    }
    if (isFromEndedSession(error.config)) {
      throw createSessionError('session_ended');
    }
    const apiError = toApiError(error);
    if (apiError.status === 401 && !error.config.isAnonymous) {
      // Not awaited: stopping an account handler may wait for this very request.
      session.expire();
    } else if (!error.response || GATEWAY_STATUSES.includes(apiError.status)) {
      onUnreachable();
    }
    throw apiError;
  };

  http.interceptors.request.use(authorizeRequest);
  http.interceptors.response.use(handleResponse, handleError);
  return http;
};
