import { test as baseTest, expect } from './fixtures';
import { startDevServer } from '../../../dev/server/startDevServer';
import { createTestDatabase } from '../../database/createTestDatabase';

/** A test whose app talks to the real server, with the real recogniser and a database of its own. */
export const test = baseTest.extend({
  app: async ({ app }, provide) => {
    const database = await createTestDatabase();
    const server = await startDevServer({ databaseUrl: database.url, port: 0, host: '127.0.0.1' });
    await expect
      .poll(async () => (await fetch(`${server.url}/health`)).status, { timeout: 90_000 })
      .toBe(200);
    app.serverUrl = server.url;
    await provide(app);
    await server.close();
    await database.drop();
  },
});

export { expect };
