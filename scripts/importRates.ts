import { databaseConfigSchema, readConfig } from '../server/src/config';
import { Database } from '../server/src/database/Database';
import { migrateDatabase } from '../server/src/database/migrateDatabase';
import { exitWithError } from '../server/src/exitWithError';
import { importRates } from '../server/src/rates/importRates';
import { RateStore } from '../server/src/rates/RateStore';

const DATABASE_TIMEOUT_MS = 120_000;

async function main(): Promise<void> {
  const locations = process.argv.slice(2);
  if (locations.length === 0) throw new Error('Usage: npm run rates:import -- FILE_OR_URL...');
  const { DATABASE_URL } = readConfig(databaseConfigSchema);
  await migrateDatabase(DATABASE_URL);
  const database = new Database(DATABASE_URL, DATABASE_TIMEOUT_MS);
  const { dayCount, changedDayCount } = await importRates(new RateStore(database), locations);
  console.log(`Days read: ${dayCount}. New or changed: ${changedDayCount}.`);
  await database.close();
}

main().catch(exitWithError);
