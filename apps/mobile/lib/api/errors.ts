// One error type for every failed call, with a message fit to show.
import { errorSchema } from '@fleet/core/common';

export class ApiError extends Error {
  constructor(
    /** The HTTP status, or 0 when the server was not reached. */
    readonly status: number,
    readonly code: string,
    message: string,
    readonly fields: Record<string, string> = {},
  ) {
    super(message);
  }
}

export const unreachableError = () =>
  new ApiError(0, 'unreachable', 'Cannot reach the server. Check your connection and try again.');

export function refusalError(status: number, body: unknown): ApiError {
  const error = errorSchema.safeParse(body).data?.error;
  return error
    ? new ApiError(status, error.code, error.message, error.fields)
    : new ApiError(status, 'unexpected', `The server answered with error ${status}. Try again.`);
}

export const statusOf = (error: unknown) => (error instanceof ApiError ? error.status : undefined);

export const messageOf = (error: unknown) =>
  error instanceof Error ? error.message : 'Something went wrong. Try again.';
