export type SqlValue = string | number | null;

export interface SqlConnection {
  /** Runs statements that take no parameters. */
  execute(sql: string): Promise<void>;
  run(sql: string, parameters: SqlValue[]): Promise<void>;
  query<Row>(sql: string, parameters: SqlValue[]): Promise<Row[]>;
  close(): Promise<void>;
}

export interface DatabaseFile {
  /** Creates the file if it is absent. */
  open(): Promise<SqlConnection>;
  /** Succeeds if the file is absent. Every connection must be closed first. */
  delete(): Promise<void>;
  /** A random 256-bit key as 64 hexadecimal digits. */
  generateKey(): Promise<string>;
}
