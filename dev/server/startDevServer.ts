import cors from '@fastify/cors';
import type { AddressInfo } from 'node:net';

import { fakeEntitlementVerifier } from './fakeEntitlementVerifier';
import { withSampleRates } from './sampleRates';
import { createServer } from '../../server/src/createServer';
import { createServices } from '../../server/src/createServices';

interface DevServerOptions {
  databaseUrl: string;
  /** 0 selects a free port. */
  port: number;
  host?: string;
  processCount?: number;
  logLevel?: string;
}

export interface DevServer {
  url: string;
  close(): Promise<void>;
}

/** Starts the real server with the fake entitlement verifier, sample rates and CORS for the browser preview. */
export async function startDevServer({
  databaseUrl,
  port,
  host = '127.0.0.1',
  processCount = 1,
  logLevel = 'error',
}: DevServerOptions): Promise<DevServer> {
  const services = await createServices(databaseUrl, processCount);
  const server = await createServer({
    ...services,
    rateReader: withSampleRates(services.rateReader),
    entitlementVerifier: fakeEntitlementVerifier,
    log: { level: logLevel },
  });
  await server.register(cors, { methods: ['GET', 'POST', 'DELETE'], exposedHeaders: ['Retry-After'] });
  await server.listen({ host, port });
  return {
    url: `http://127.0.0.1:${(server.server.address() as AddressInfo).port}`,
    close: () => server.close(),
  };
}
