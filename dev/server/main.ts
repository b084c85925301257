import { startDevServer } from './startDevServer';
import { readConfig, serverConfigSchema } from '../../server/src/config';
import { exitWithError } from '../../server/src/exitWithError';
import { closeOnSignal } from '../../server/src/http/shutdown';

async function main(): Promise<void> {
  const defaults = { RECOGNITION_PROCESS_COUNT: '1', LOG_LEVEL: 'warn' };
  const config = readConfig(serverConfigSchema, { ...defaults, ...process.env });
  const server = await startDevServer({
    databaseUrl: config.DATABASE_URL,
    host: config.HOST,
    port: config.PORT,
    processCount: config.RECOGNITION_PROCESS_COUNT,
    logLevel: config.LOG_LEVEL,
  });
  closeOnSignal(server.close);
  console.log(`The API is listening on ${server.url}`);
}

main().catch(exitWithError);
