import { randomBytes } from 'node:crypto';

import initSqlJs, { type Database } from 'sql.js';

import type { DatabaseFile, SqlConnection, SqlValue } from '@/services/storage/DatabaseFile';

const sqlJs = initSqlJs();

/** Real SQLite in memory. Like SQLCipher, it refuses a connection that lacks the key of the file. */
export class SqlJsDatabaseFile implements DatabaseFile {
  private contents: { database: Database; keyStatement: string } | null = null;
  private connectionCount = 0;

  async open(): Promise<SqlConnection> {
    const { Database: SqlJsDatabase } = await sqlJs;
    let keyStatement: string | null = null;
    this.connectionCount += 1;

    const getDatabase = () => {
      if (keyStatement === null) throw new Error('PRAGMA key must be the first statement');
      this.contents ??= { database: new SqlJsDatabase(), keyStatement };
      if (this.contents.keyStatement !== keyStatement) throw new Error('file is not a database');
      return this.contents.database;
    };

    return {
      execute: async (sql) => {
        if (sql.startsWith('PRAGMA key')) keyStatement = sql;
        else getDatabase().exec(sql);
      },
      run: async (sql, parameters) => {
        getDatabase().run(sql, parameters);
      },
      query: async <Row>(sql: string, parameters: SqlValue[]) => {
        const statement = getDatabase().prepare(sql, parameters);
        const rows: Row[] = [];
        while (statement.step()) rows.push(statement.getAsObject() as Row);
        statement.free();
        return rows;
      },
      close: async () => {
        this.connectionCount -= 1;
      },
    };
  }

  async delete(): Promise<void> {
    if (this.connectionCount > 0) throw new Error('The database is still open');
    this.contents?.database.close();
    this.contents = null;
  }

  async generateKey(): Promise<string> {
    return randomBytes(32).toString('hex');
  }

  /** Reads or damages the file from outside the app. Returns the rows of the first result. */
  executeSql(sql: string): unknown[][] {
    if (!this.contents) throw new Error('The database file is absent');
    return this.contents.database.exec(sql)[0]?.values ?? [];
  }
}
