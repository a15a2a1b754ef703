import { fortuneReadingSchema, type FortuneReading } from '@/services/fortune';

import type { Table, Transaction } from './Transaction';

/** By the reading's `id`. It is not in `tables.ts`, which is evaluated at start-up. */
const READINGS_TABLE: Table<FortuneReading> = { name: 'fortune_readings', schema: fortuneReadingSchema };

export function readReading(transaction: Transaction, id: string): Promise<FortuneReading | undefined> {
  return transaction.readRow(READINGS_TABLE, id);
}

/** Also deletes the readings of every other date. */
export async function writeReading(transaction: Transaction, reading: FortuneReading): Promise<void> {
  for (const { id, date } of await transaction.readRows(READINGS_TABLE)) {
    if (date !== reading.date) await transaction.deleteRow(READINGS_TABLE.name, id);
  }
  await transaction.writeRow(READINGS_TABLE, reading.id, reading);
}
