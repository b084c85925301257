import { readConfig, serverConfigSchema } from './config';
import { createServer } from './createServer';
import { createServices } from './createServices';
import { createAppStoreVerifier } from './entitlement/createAppStoreVerifier';
import { exitWithError } from './exitWithError';
import { closeOnSignal } from './http/shutdown';

async function main(): Promise<void> {
  const config = readConfig(serverConfigSchema);
  const server = await createServer({
    ...(await createServices(config.DATABASE_URL, config.RECOGNITION_PROCESS_COUNT)),
    entitlementVerifier: createAppStoreVerifier({ acceptsSandbox: config.ACCEPT_SANDBOX_TRANSACTIONS }),
    log: { level: config.LOG_LEVEL },
    trustedProxies: config.TRUSTED_PROXIES,
  });
  closeOnSignal(() => server.close());
  await server.listen({ host: config.HOST, port: config.PORT });
}

main().catch(exitWithError);
