import { type FastifyInstance, type FastifyServerOptions, LogController } from 'fastify';

export interface LogOptions {
  level: string;
  /** Defaults to standard output. */
  stream?: { write(line: string): void };
}

/** Fastify's own request lines hold the URL, which can hold an installId, and the client's address. */
export function createLoggerOptions(
  options: LogOptions,
): Pick<FastifyServerOptions, 'logger' | 'logController'> {
  return {
    logger: { ...options, serializers: { err: serializeError } },
    logController: new LogController({ disableRequestLogging: true }),
  };
}

export function registerRequestLog(server: FastifyInstance): void {
  server.addHook('onResponse', async ({ log, method, routeOptions }, { statusCode, elapsedTime }) => {
    log.info({ method, route: routeOptions.url, statusCode, durationMs: Math.round(elapsedTime) }, 'request');
  });
}

/** An error's message and properties can quote its input, so only its type, code and stack frames are logged. */
function serializeError(error: Error & { code?: unknown }): {
  type: string;
  message: string;
  stack: string;
  [key: string]: unknown;
} {
  const stackLines = String(error.stack).replace(error.message, '').split('\n');
  return {
    type: error.name,
    code: error.code,
    message: '[redacted]',
    stack: stackLines.filter((line) => /^\s+at /.test(line)).join('\n'),
    cause: error.cause instanceof Error ? serializeError(error.cause) : undefined,
  };
}
