// Structured logs that hold no secrets and no personal data.
import { pino, stdSerializers, type Logger } from 'pino';
import type { Config } from './config';

export function createLog(level: Config['logLevel']): Logger {
  return pino({
    level,
    base: undefined,
    timestamp: pino.stdTimeFunctions.isoTime,
    formatters: { level: (label) => ({ level: label }) },
    serializers: {
      // Drivers hang whole rows and connection settings on their errors.
      err(error: Error) {
        const { type, message, stack, code } = stdSerializers.err(error) as Record<string, unknown>;
        return { type, message, code, stack };
      },
    },
  });
}
