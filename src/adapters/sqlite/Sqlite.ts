export type SqlValue = string | number | null;

export interface SqliteConnection {
  /** Runs one statement and returns its rows, each as an array of column values. */
  execute(sql: string, parameters: SqlValue[]): Promise<SqlValue[][]>;
}

export interface Sqlite {
  openConnection(): Promise<SqliteConnection>;
}
