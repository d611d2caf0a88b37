import { type DestinationStream, type Logger, pino } from 'pino';

import type { Config } from './config';

const SECRET_FIELDS = ['token', 'pairingCode', 'authorization', 'headers', 'environment', 'env'];

export function createLogger(
  level: Config['logLevel'],
  destination: DestinationStream = process.stderr,
): Logger {
  return pino(
    {
      level,
      base: null,
      timestamp: pino.stdTimeFunctions.isoTime,
      formatters: { level: (label) => ({ level: label }) },
      redact: SECRET_FIELDS.flatMap((field) => [field, `*.${field}`]),
    },
    destination,
  );
}
