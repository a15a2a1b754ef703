import type { StorageServices } from '@/services/storage/openDatabase';

import version1 from './fixtures/database/version1.json';

/** What each released schema version stored, in every table. */
export const DATABASE_FIXTURES = [version1];

/** Writes `fixture` as its release did, without today's storage code. */
export async function restoreDatabaseFixture(
  fixture: (typeof DATABASE_FIXTURES)[number],
  { databaseFile, secureStorage }: StorageServices,
): Promise<void> {
  const key = 'ab'.repeat(32);
  await secureStorage.set('databaseKey', key);
  await secureStorage.set('personB', JSON.stringify(fixture.secureValues.personB));

  const connection = await databaseFile.open();
  await connection.execute(`PRAGMA key = "x'${key}'"`);
  await connection.execute(`${fixture.schema.join('')} PRAGMA user_version = ${fixture.version}`);
  for (const [tableName, rows] of Object.entries(fixture.tables)) {
    for (const [id, value] of Object.entries(rows)) {
      await connection.run(`INSERT INTO ${tableName} VALUES (?, ?)`, [id, JSON.stringify(value)]);
    }
  }
  await connection.close();
}
