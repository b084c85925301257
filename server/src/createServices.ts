import { Database } from './database/Database';
import { migrateDatabase } from './database/migrateDatabase';
import { categorizeDescription } from './merchants/categorizeDescription';
import { loadMerchantIndex } from './merchants/loadMerchantIndex';
import { ScanQuota } from './quota/ScanQuota';
import { RateStore } from './rates/RateStore';
import { createRecognitionPool } from './recognition/createRecognitionPool';
import type { Services } from './ServerDependencies';

/** Migrates the database and starts the recognition processes. */
export async function createServices(databaseUrl: string, processCount: number): Promise<Services> {
  await migrateDatabase(databaseUrl);
  const merchantIndex = loadMerchantIndex();
  const database = new Database(databaseUrl);
  const recognizer = createRecognitionPool({ processCount });
  return {
    scanQuota: new ScanQuota(database),
    rateReader: new RateStore(database),
    recognizer,
    suggestCategory: (description) => categorizeDescription(description, merchantIndex),
    async close() {
      await Promise.all([recognizer.close(), database.close()]);
    },
  };
}
