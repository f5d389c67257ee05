/** The error of every failed API request. `message` is written for the patient. */
export class ApiError extends Error {
  /**
   * `status` is undefined when no response arrived; `code` is then "network_error" or "timeout".
   * `serverTime` is the response's `Date` header in epoch milliseconds, or NaN without that header.
   */
  constructor({ code, message, status, details, serverTime = NaN }) {
    super(message);
    this.name = 'ApiError';
    this.code = code;
    this.status = status;
    this.details = details;
    this.serverTime = serverTime;
  }

  /** Whether the same request may succeed later. */
  get isRetryable() {
    return this.status === undefined || this.status >= 500;
  }
}

export const GENERIC_ERROR_MESSAGE =
  'Something went wrong on our side. Please try again.';

/** Returns text for the patient; the message of a programming error is never shown. */
export const getErrorMessage = error =>
  error instanceof ApiError ? error.message : GENERIC_ERROR_MESSAGE;

const TRANSIENT_STATUSES = [401, 408, 429];

/** Whether a queued request that failed with `error` stays in its queue. */
export const isTransientError = error =>
  error instanceof ApiError &&
  (error.isRetryable || TRANSIENT_STATUSES.includes(error.status));
