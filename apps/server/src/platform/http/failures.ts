// Turns whatever a request threw into the API's error shape.
import { hasZodFastifySchemaValidationErrors } from 'fastify-type-provider-zod';
import { ApiError, errorCode, invalid, notFound, OperatorError, tooLarge } from '../errors';

export const MAX_JSON_BYTES = 2 * 1024 * 1024;

const notJson = () => new ApiError(400, 'bad_json', 'The body is not valid JSON');
const badText = () => invalid({}, 'The text holds a character that cannot be stored');
const outOfRange = () => invalid({}, 'A number or date is out of range');
const diskFull = () =>
  new ApiError(507, 'disk_full', "The server's disk is full, so nothing was saved");
const unavailable = () =>
  new ApiError(503, 'unavailable', 'The database cannot be reached. Try again shortly.');

const byCode: Record<string, () => ApiError> = {
  FST_ERR_CTP_INVALID_JSON_BODY: notJson,
  FST_ERR_CTP_INVALID_MEDIA_TYPE: () =>
    new ApiError(415, 'bad_content_type', 'Send the body as Content-Type: application/json'),
  FST_ERR_CTP_BODY_TOO_LARGE: () => tooLarge(`A JSON body may hold ${MAX_JSON_BYTES >> 20} MB`),
  // A malformed id, and a reference to a row that the organization does not have.
  '22P02': () => notFound('Record'),
  '23503': () => notFound('Record'),
  '22021': badText,
  '22P05': badText,
  '22003': outOfRange,
  '22007': outOfRange,
  '22008': outOfRange,
  '53100': diskFull,
  // The embedded database turns read-only shortly before its disk fills.
  '25006': diskFull,
  ENOSPC: diskFull,
  EDQUOT: diskFull,
  '53300': unavailable,
  '57P01': unavailable,
  '57P02': unavailable,
  '57P03': unavailable,
  '40P01': unavailable,
  ECONNREFUSED: unavailable,
  ECONNRESET: unavailable,
  EPIPE: unavailable,
};

export function toApiError(error: unknown): ApiError {
  if (error instanceof ApiError) return error;
  if (hasZodFastifySchemaValidationErrors(error)) {
    const fields: Record<string, string> = {};
    for (const { instancePath, message = 'Not valid' } of error.validation.slice(0, 50)) {
      fields[instancePath.slice(1).replaceAll('/', '.') || 'body'] ??= message;
    }
    const summary = Object.entries(fields).map(([name, message]) => `${name}: ${message}`);
    return invalid(fields, summary.slice(0, 3).join('; '));
  }
  const known = byCode[errorCode(error) ?? ''];
  if (known) return known();
  if (error instanceof Error) {
    // The driver gives no code for a connection that dropped or timed out.
    if (/^Connection terminated|timeout exceeded when|not queryable/.test(error.message)) {
      return unavailable();
    }
    const status = 'statusCode' in error ? Number(error.statusCode) : 500;
    if (status < 500) return new ApiError(status, 'bad_request', error.message);
  }
  return new ApiError(500, 'internal', 'Something went wrong on the server');
}

/** For `.catch` on a listener's start. */
export const explainListenFailure = (setting: string, port: number) => (error: unknown) => {
  const cause = {
    EADDRINUSE: `Port ${port} is already in use. Stop the program that holds it, or change ${setting}.`,
    EACCES: `This user may not listen on port ${port}. Change ${setting}.`,
    EADDRNOTAVAIL: 'FLEET_HOST is not an address of this machine.',
    ENOTFOUND: 'FLEET_HOST is not an address of this machine.',
  }[errorCode(error) ?? ''];
  throw cause ? new OperatorError(cause) : error;
};
