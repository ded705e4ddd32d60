import type { Database as SqlJsDatabase, SqlJsStatic } from 'sql.js';
import type { DatabaseFiles, SqlStatement, SqlValue } from '../../apps/mobile/src/adapters/database';

/** Where database files live between launches. */
export interface FileStorage {
  readFile: (fileName: string) => Promise<Uint8Array | undefined>;
  writeFile: (fileName: string, bytes: Uint8Array) => Promise<void>;
  deleteFile: (fileName: string) => Promise<void>;
}

/** Runs before each statement. A test throws from it to inject a failure. */
export type StatementHook = (statement: SqlStatement, fileName: string) => void;

function runTransaction(database: SqlJsDatabase, runStatements: () => void): void {
  database.run('BEGIN');
  try {
    runStatements();
    database.run('COMMIT');
  } catch (error) {
    database.run('ROLLBACK');
    throw error;
  }
}

/** Real SQLite, compiled to WebAssembly. It works in memory and saves the whole file after each batch. */
export function createSqlJsDatabaseFiles(
  sqlJs: Promise<SqlJsStatic>,
  storage: FileStorage,
  onStatement?: StatementHook,
): DatabaseFiles {
  return {
    async openDatabase(fileName) {
      const database = new (await sqlJs).Database(await storage.readFile(fileName));

      function runStatement(statement: SqlStatement): SqlValue[][] {
        onStatement?.(statement, fileName);
        return (database.exec(statement.sql, statement.params)[0]?.values ?? []) as SqlValue[][];
      }

      return {
        queryRows: (statement) => Promise.resolve(statement).then(runStatement),
        async executeBatch(statements) {
          runTransaction(database, () => statements.forEach(runStatement));
          await storage.writeFile(fileName, database.export());
        },
        async deleteFile() {
          database.close();
          await storage.deleteFile(fileName);
        },
      };
    },
  };
}
