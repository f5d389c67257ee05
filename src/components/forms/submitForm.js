import { ApiError, getErrorMessage } from '../../utils/errors';

/** Puts the server's messages beside their fields; any other failure goes to `FormError`. */
const applyServerError = (form, error) => {
  const fieldErrors = Object.entries(error.details?.fields ?? {}).filter(
    ([name]) => name in form.getValues(),
  );
  fieldErrors.forEach(([name, messages]) => {
    const [message] = [messages].flat();
    form.setError(name, {
      type: 'server',
      message: typeof message === 'string' ? message : error.message,
    });
  });
  if (fieldErrors.length === 0) {
    form.setError('root.server', { message: getErrorMessage(error) });
  }
};

/** Returns a press handler that validates `form`, awaits `submit(values)` and shows an `ApiError` on the form. */
export const createSubmitHandler = (form, submit) => () =>
  form.handleSubmit(async values => {
    try {
      await submit(values);
    } catch (error) {
      applyServerError(form, error);
      if (!(error instanceof ApiError)) {
        throw error;
      }
    }
  })();
