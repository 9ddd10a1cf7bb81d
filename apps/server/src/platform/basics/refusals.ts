import { ApiError } from '@docvault/protocol';

/** The same for what is absent and what is someone else's, so that neither can be told apart. */
export const notFound = (): ApiError => new ApiError('notFound', 'Not found');

/** Stands in for an error whose own message is for the log only. */
export const internalError = (): ApiError =>
  new ApiError('internal', 'The server failed; its log says why');
