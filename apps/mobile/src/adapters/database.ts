export type SqlValue = string | number | null;

export interface SqlStatement {
  sql: string;
  params?: SqlValue[];
}

export interface Database {
  /** Runs a read-only statement. Each row lists its values in column order. */
  queryRows: (statement: SqlStatement) => Promise<SqlValue[][]>;
  /** Runs the statements in one transaction, after all earlier batches. */
  executeBatch: (statements: SqlStatement[]) => Promise<void>;
  /** Closes the database and deletes its file. */
  deleteFile: () => Promise<void>;
}

export interface DatabaseFiles {
  /** Opens or creates a database. SQLite reports a damaged file at the first statement, not here. */
  openDatabase: (fileName: string) => Promise<Database>;
}
