import { RECOGNITION_TIMEOUT_MS } from '@tallyroll/common/api/scan';
import type { FastifyInstance } from 'fastify';

const DRAIN_TIMEOUT_MS = RECOGNITION_TIMEOUT_MS + 10_000;

/**
 * Makes `server.close()` end with the last request in progress. By default it also waits for keep-alive
 * connections that were busy when it began, and for connections that never sent a request.
 */
export function registerConnectionDraining(server: FastifyInstance): void {
  const httpServer = server.server;
  let activeRequestCount = 0;
  let isClosing = false;

  function closeConnectionsIfDrained(): void {
    if (isClosing && activeRequestCount === 0) httpServer.closeAllConnections();
  }

  httpServer.on('request', (_request, response) => {
    activeRequestCount++;
    response.once('close', () => {
      activeRequestCount--;
      closeConnectionsIfDrained();
    });
  });
  server.addHook('onSend', async (_request, reply) => {
    if (isClosing) reply.header('connection', 'close');
  });
  server.addHook('preClose', async () => {
    isClosing = true;
    closeConnectionsIfDrained();
    setTimeout(() => httpServer.closeAllConnections(), DRAIN_TIMEOUT_MS).unref();
  });
}

/** The first SIGTERM or SIGINT calls `close`; a second one of the same kind ends the process at once. */
export function closeOnSignal(close: () => Promise<unknown>): void {
  for (const signal of ['SIGTERM', 'SIGINT']) process.once(signal, () => void close());
}
