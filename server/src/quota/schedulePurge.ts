import type { FastifyInstance } from 'fastify';

import type { ScanQuota } from './ScanQuota';

const PURGE_INTERVAL_MS = 6 * 60 * 60 * 1000;

/** Purges old months when `server` starts, and then at an interval until it closes. */
export function schedulePurge(server: FastifyInstance, scanQuota: ScanQuota): void {
  const purgeOldMonths = () =>
    scanQuota.purgeOldMonths().catch((error) => server.log.error({ err: error }, 'quota purge failed'));
  const timer = setInterval(purgeOldMonths, PURGE_INTERVAL_MS).unref();
  server.addHook('onReady', purgeOldMonths);
  server.addHook('onClose', async () => clearInterval(timer));
}
