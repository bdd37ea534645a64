// Errors whose message is meant for a person.

/** Stops a command with its message alone, and no stack. */
export class OperatorError extends Error {}

export class ApiError extends Error {
  constructor(
    readonly status: number,
    readonly code: string,
    message: string,
    readonly fields?: Record<string, string>,
  ) {
    super(message);
  }
}

export const unauthorized = (message: string) => new ApiError(401, 'unauthorized', message);
export const forbidden = (message: string, code = 'forbidden') => new ApiError(403, code, message);
export const notFound = (what: string) => new ApiError(404, 'not_found', `${what} not found`);
export const conflict = (message: string, code = 'conflict') => new ApiError(409, code, message);
export const tooLarge = (message: string) => new ApiError(413, 'too_large', message);
export const tooFast = (message: string) => new ApiError(429, 'too_fast', message);

export const invalid = (fields: Record<string, string>, message = Object.values(fields)[0]) =>
  new ApiError(422, 'invalid', message ?? 'The request is not valid', fields);

/** The row, or a 404 naming what is missing. */
export function found<Row>(row: Row | undefined | null, what: string): Row {
  if (row === undefined || row === null) throw notFound(what);
  return row;
}

/** A system error's name (`ENOENT`) or PostgreSQL's SQLSTATE. */
export const errorCode = (error: unknown) =>
  error instanceof Error && 'code' in error ? String(error.code) : undefined;

/** For `.catch`: turns a broken unique constraint into a field error. */
export const whenTaken =
  (constraint: string, fields: Record<string, string>) => (error: unknown) => {
    const taken =
      error instanceof Error && 'constraint' in error && error.constraint === constraint;
    throw taken ? invalid(fields) : error;
  };
