export class UpdateError extends Error {
  /** `failure` is a value of UPDATE_FAILURE. */
  constructor(failure, message, options) {
    super(message, options);
    this.name = 'UpdateError';
    this.failure = failure;
  }
}

/** Runs `operation` and rethrows its error as an UpdateError with `failure`, unless it already is one. */
export const classifyErrors = async (failure, operation) => {
  try {
    return await operation();
  } catch (error) {
    throw error instanceof UpdateError ? error : new UpdateError(failure, error.message, { cause: error });
  }
};
