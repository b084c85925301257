import { createMigrate, type MigrationManifest, type PersistMigrate } from 'redux-persist';

/** The version of the stored state and of backup files. A new version needs an entry in MIGRATIONS. */
export const FORMAT_VERSION = 1;

const MIGRATIONS: MigrationManifest = {};

export const migrateState: PersistMigrate = async (state, currentVersion) => {
  const storedVersion = state?._persist.version ?? currentVersion;
  // An older app would drop the fields that it does not know with its first write.
  if (storedVersion > currentVersion) {
    throw new Error(
      `Stored format version ${storedVersion} is newer than supported version ${currentVersion}`,
    );
  }
  return createMigrate(MIGRATIONS)(state, currentVersion);
};
