import type { Schema } from 'yup';

import type { SqlConnection } from './DatabaseFile';

export type TableName =
  'settings' | 'profile' | 'weather_cache' | 'direction_presets' | 'fortune_readings' | 'saved_days';

/** A table of JSON values by id, with the schema that a value must match when it is read. */
export interface Table<Value> {
  name: TableName;
  schema: Schema<Value>;
}

/** A malformed row reads as absent and stays in its table. */
export class Transaction {
  malformedValueCount = 0;

  constructor(private readonly connection: SqlConnection) {}

  async readRow<Value>(table: Table<Value>, id: string): Promise<Value | undefined> {
    const [value] = await this.selectValues(table, 'WHERE id = ?', [id]);
    return value;
  }

  /** In the order in which the rows were first written. */
  readRows<Value>(table: Table<Value>): Promise<Value[]> {
    return this.selectValues(table, 'ORDER BY rowid', []);
  }

  writeRow<Value>(table: Table<Value>, id: string, value: Value): Promise<void> {
    return this.connection.run(
      `INSERT INTO ${table.name} (id, json) VALUES (?, ?) ON CONFLICT (id) DO UPDATE SET json = excluded.json`,
      [id, JSON.stringify(value)],
    );
  }

  deleteRow(tableName: TableName, id: string): Promise<void> {
    return this.connection.run(`DELETE FROM ${tableName} WHERE id = ?`, [id]);
  }

  deleteRows(tableName: TableName): Promise<void> {
    return this.connection.run(`DELETE FROM ${tableName}`, []);
  }

  parseValue<Value>(schema: Schema<Value>, json: string): Value | undefined {
    try {
      return schema.validateSync(JSON.parse(json), { strict: true });
    } catch {
      // The error's message may quote a profile value, so only the count is kept.
      this.malformedValueCount += 1;
      return undefined;
    }
  }

  private async selectValues<Value>(table: Table<Value>, clause: string, parameters: string[]) {
    const rows = await this.connection.query<{ json: string }>(
      `SELECT json FROM ${table.name} ${clause}`,
      parameters,
    );
    return rows.map(({ json }) => this.parseValue(table.schema, json)).filter((value) => value !== undefined);
  }
}
