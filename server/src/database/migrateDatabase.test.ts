import { readdirSync } from 'node:fs';
import path from 'node:path';
import { expect, it, onTestFinished } from 'vitest';

import { Database } from './Database';
import { migrateDatabase } from './migrateDatabase';
import { createTestDatabase } from '../../../test/database/createTestDatabase';

it('applies each migration once when instances start together', async () => {
  const { url, drop } = await createTestDatabase();
  const database = new Database(url);
  onTestFinished(() => database.close().then(drop));
  await Promise.all([url, url, url].map(migrateDatabase));
  const migrationCount = readdirSync(path.join(__dirname, '../../migrations')).length;
  expect(await database.query('SELECT name FROM migrations')).toHaveLength(migrationCount);
});
