import winston from 'winston';
import type { Settings } from './settings';

export type Log = winston.Logger;

export function createLog(level: Settings['LOG_LEVEL']): Log {
  return winston.createLogger({
    level,
    silent: level === 'silent',
    format: winston.format.combine(winston.format.timestamp(), winston.format.json()),
    transports: [new winston.transports.Console()],
  });
}

/** What may be logged of an error: its other fields can hold rows and query parameters. */
export function describeError(error: unknown): { error: string } {
  const description = error instanceof Error ? (error.stack ?? error.message) : String(error);
  // All that fetch itself says is "fetch failed".
  const reason = (error as { cause?: { code?: string } } | null)?.cause?.code;
  return { error: (reason ? `${reason}: ${description}` : description).replace(/\d{9,}/g, '[number]') };
}
