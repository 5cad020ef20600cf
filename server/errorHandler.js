import { STATUS_CODES } from 'node:http';
import { ValidationError } from 'yup';

const describeError = (error) => {
  if (ValidationError.isError(error)) return { status: 400, message: error.message };
  const status = error.status ?? 500;
  return { status, message: error.expose ? error.message : STATUS_CODES[status] };
};

/** Replaces Express's default handler, which logs `error.stack`: the message of a parse error quotes the body. */
export const createErrorHandler =
  (logEntry) =>
  // eslint-disable-next-line no-unused-vars -- Express recognizes an error handler by its four parameters.
  (error, request, response, next) => {
    const { status, message } = describeError(error);
    if (status >= 500) logEntry({ error: error.code ?? error.name, status });

    if (response.headersSent) response.destroy();
    else response.status(status).set('Cache-Control', 'no-store').json({ error: message });
  };
