import initSqlJs from 'sql.js';
import type { DatabaseFiles } from '../../apps/mobile/src/adapters/database';
import { createSqlJsDatabaseFiles, type StatementHook } from '../../dev/fakes/sql-js-database';

export const DISK_FULL_MESSAGE = 'database or disk is full';

const sqlJs = initSqlJs();

export interface TestStorage {
  databaseFiles: DatabaseFiles;
  /** The bytes of each database file after its last batch. Set an entry before the first open to supply a file. */
  files: Map<string, Uint8Array>;
  /** Runs before each statement; throw from it to inject a failure. */
  onStatement: StatementHook | null;
  /** Makes every later write fail as SQLite does on a full disk. */
  fillDisk: () => void;
}

/** A phone's storage: real SQLite on files in memory. */
export function createTestStorage(): TestStorage {
  const files = new Map<string, Uint8Array>();
  const storage: TestStorage = {
    files,
    onStatement: null,
    fillDisk() {
      storage.onStatement = ({ sql }) => {
        if (!/^(select|pragma user_version$)/i.test(sql)) throw new Error(DISK_FULL_MESSAGE);
      };
    },
    databaseFiles: createSqlJsDatabaseFiles(
      sqlJs,
      {
        readFile: async (fileName) => files.get(fileName)?.slice(),
        writeFile: async (fileName, bytes) => void files.set(fileName, bytes),
        deleteFile: async (fileName) => void files.delete(fileName),
      },
      (statement, fileName) => storage.onStatement?.(statement, fileName),
    ),
  };
  return storage;
}

/** WebAssembly compiles in real time, so a test awaits this before it turns on fake timers. */
export async function loadSqlite(): Promise<void> {
  await sqlJs;
}
