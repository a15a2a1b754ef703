import type { DatabaseFile, SqlConnection } from '@/services/storage/DatabaseFile';

import type { Scenario } from '../scenario';

/** Adds faults to a working database file. Deleting the file ends a fault of its contents. */
export class FakeDatabaseFile implements DatabaseFile {
  fault: Scenario['database'];

  constructor(private readonly file: DatabaseFile) {}

  async open(): Promise<SqlConnection> {
    const connection = await this.file.open();
    return {
      ...connection,
      run: async (sql, parameters) => {
        if (this.fault === 'full') throw new Error('database or disk is full');
        await connection.run(sql, parameters);
      },
      query: async (sql, parameters) => {
        if (this.fault === 'corrupt') throw new Error('database disk image is malformed');
        if (this.fault === 'newerVersion') await connection.execute('PRAGMA user_version = 999');
        if (this.fault === 'malformedRow') {
          await connection.execute(`INSERT OR IGNORE INTO saved_days VALUES ('malformed', '{"date":')`);
        }
        return connection.query(sql, parameters);
      },
    };
  }

  async delete(): Promise<void> {
    await this.file.delete();
    this.fault = undefined;
  }

  generateKey(): Promise<string> {
    return this.file.generateKey();
  }
}
