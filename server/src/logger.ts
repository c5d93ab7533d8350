import { type Logger, pino } from 'pino';

/** Keeps only fields that cannot hold a request's or row's values, unlike a driver's `detail` or an SDK's `raw`. */
function serializeError(error: unknown): unknown {
  if (!(error instanceof Error)) return { message: String(error) };
  const code = 'code' in error ? error.code : undefined;
  return { type: error.name, code, stack: error.stack, cause: error.cause && serializeError(error.cause) };
}

export function createLogger(level: string): Logger {
  return pino({ level, serializers: { err: serializeError } });
}
