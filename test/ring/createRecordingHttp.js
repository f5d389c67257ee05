import { ApiError } from '../../src/utils/errors';

export const NETWORK_ERROR = new ApiError({
  code: 'network_error',
  message: 'We can’t reach Ringwell.',
});

/**
 * An HTTP client for the device and reading routes. It keeps every batch as sent, duplicates
 * included, and fails each request while `error` is set.
 */
export const createRecordingHttp = () => {
  const createResponse = async getData => {
    if (http.error) {
      throw http.error;
    }
    return { data: getData() };
  };

  const getHandlers = {
    '/alert-limits': () => ({ spo2Low: http.spo2Limit }),
    '/devices': () => ({ items: http.device ? [http.device] : [] }),
  };

  const postHandlers = {
    '/readings': batch => http.batches.push(batch),
    '/devices': ring => {
      http.device = { ...ring, id: `device-${ring.name}`, lastSyncAt: null };
      return http.device;
    },
  };

  const http = {
    error: null,
    device: null,
    batches: [],
    spo2Limit: 90,
    get: path => createResponse(getHandlers[path]),
    post: (path, body) => createResponse(() => postHandlers[path](body)),
    delete: () =>
      createResponse(() => {
        http.device = null;
      }),
    listReadings: kind =>
      http.batches
        .flatMap(batch => batch.readings)
        .filter(reading => !kind || reading.kind === kind),
  };
  return http;
};
