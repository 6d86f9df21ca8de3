export type SqlValue = string | number | null

/** Each query prepares, runs and finalizes one statement, synchronously. */
export interface SqliteConnection {
  queryObjects(sql: string, parameters: SqlValue[]): unknown[]
  queryArrays(sql: string, parameters: SqlValue[]): unknown[][]
  close(): void
}

export interface DatabaseFile {
  /** Creates the file if it does not exist. */
  open(): Promise<SqliteConnection>
}
