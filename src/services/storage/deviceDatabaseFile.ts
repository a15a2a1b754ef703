import { getRandomBytesAsync } from 'expo-crypto';
import { deleteDatabaseAsync, openDatabaseAsync } from 'expo-sqlite';

import type { DatabaseFile } from './DatabaseFile';

const DATABASE_NAME = 'hiyori.db';
const KEY_BYTE_COUNT = 32;

export const deviceDatabaseFile: DatabaseFile = {
  async open() {
    const database = await openDatabaseAsync(DATABASE_NAME, { useNewConnection: true });
    return {
      execute: (sql) => database.execAsync(sql),
      run: async (sql, parameters) => {
        await database.runAsync(sql, parameters);
      },
      query: (sql, parameters) => database.getAllAsync(sql, parameters),
      close: () => database.closeAsync(),
    };
  },

  async delete() {
    // `deleteDatabaseAsync` throws for an absent file, and opening creates it.
    const connection = await this.open();
    await connection.close();
    await deleteDatabaseAsync(DATABASE_NAME);
  },

  async generateKey() {
    const bytes = await getRandomBytesAsync(KEY_BYTE_COUNT);
    return Array.from(bytes, (byte) => byte.toString(16).padStart(2, '0')).join('');
  },
};
