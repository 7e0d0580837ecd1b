import {
  type DestinationStream,
  type LevelWithSilent,
  type Logger,
  pino,
  stdSerializers,
} from 'pino';

export type {Logger};

/** Writes JSON lines to `destination`, by default standard output. */
export function createLogger(
  level: LevelWithSilent = 'info',
  destination?: DestinationStream,
): Logger {
  return pino({level, serializers: {err: serializeError}}, destination);
}

/** Omits other properties: axios errors carry API keys, and pg errors carry row values. */
function serializeError(error: unknown): object {
  if (!(error instanceof Error)) return {message: String(error)};
  const {type, code, message, stack} = stdSerializers.err(error);
  return {type, code, message, stack};
}
