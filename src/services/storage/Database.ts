import { Mutex } from 'async-mutex';

import type { SqlConnection } from './DatabaseFile';
import { Transaction } from './Transaction';

/** `expo-sqlite`'s exclusive transaction is not used: it opens a second connection, without the key. */
export async function runInTransaction<Result>(
  connection: SqlConnection,
  task: () => Promise<Result>,
): Promise<Result> {
  await connection.execute('BEGIN');
  try {
    const result = await task();
    await connection.execute('COMMIT');
    return result;
  } catch (error) {
    await connection.execute('ROLLBACK');
    throw error;
  }
}

/** Runs one transaction at a time on the one keyed connection. Once closed, it rejects all work. */
export class Database {
  private readonly mutex = new Mutex();
  private isClosed = false;

  constructor(private readonly connection: SqlConnection) {}

  transact<Result>(task: (transaction: Transaction) => Promise<Result>): Promise<Result> {
    return this.mutex.runExclusive(() => {
      if (this.isClosed) throw new Error('The database is closed');
      return runInTransaction(this.connection, () => task(new Transaction(this.connection)));
    });
  }

  /** Waits for the transactions that were requested earlier. */
  close(): Promise<void> {
    return this.mutex.runExclusive(async () => {
      if (this.isClosed) return;
      this.isClosed = true;
      await this.connection.close();
    });
  }
}
