import { Database, runInTransaction } from './Database';
import type { DatabaseFile, SqlConnection } from './DatabaseFile';
import { MIGRATIONS } from './migrations';
import { PERSON_SLOTS, type SecureStorage } from './SecureStorage';

export interface StorageServices {
  databaseFile: DatabaseFile;
  secureStorage: SecureStorage;
}

export class NewerSchemaError extends Error {
  constructor(version: number) {
    super(`Schema version ${version} is newer than the supported version ${MIGRATIONS.length}`);
  }
}

/** Rejects, and deletes nothing, if the key cannot be read or the file is corrupt or newer. */
export async function openDatabase(services: StorageServices): Promise<Database> {
  const key = (await services.secureStorage.get('databaseKey')) ?? (await createDatabaseKey(services));
  const connection = await services.databaseFile.open();
  try {
    await connection.execute(`PRAGMA key = "x'${key}'"`);
    await migrateSchema(connection, services.secureStorage);
    return new Database(connection);
  } catch (error) {
    await connection.close();
    throw error;
  }
}

/** The database must be closed first. */
export async function deleteAllData({ databaseFile, secureStorage }: StorageServices): Promise<void> {
  await databaseFile.delete();
  await deletePersonSlots(secureStorage);
  await secureStorage.delete('databaseKey');
}

async function createDatabaseKey({ databaseFile, secureStorage }: StorageServices): Promise<string> {
  // A file without its key, as on a restored phone, can never be read.
  await databaseFile.delete();
  const key = await databaseFile.generateKey();
  await secureStorage.set('databaseKey', key);
  return key;
}

async function migrateSchema(connection: SqlConnection, secureStorage: SecureStorage): Promise<void> {
  const [row] = await connection.query<{ user_version: number }>('PRAGMA user_version', []);
  const version = row?.user_version ?? 0;
  if (version > MIGRATIONS.length) throw new NewerSchemaError(version);
  if (version === MIGRATIONS.length) return;

  // The iOS keychain outlives an uninstall.
  if (version === 0) await deletePersonSlots(secureStorage);

  await runInTransaction(connection, async () => {
    for (const migration of MIGRATIONS.slice(version)) await connection.execute(migration);
    await connection.execute(`PRAGMA user_version = ${MIGRATIONS.length}`);
  });
}

async function deletePersonSlots(secureStorage: SecureStorage): Promise<void> {
  for (const slot of PERSON_SLOTS) await secureStorage.delete(slot);
}
