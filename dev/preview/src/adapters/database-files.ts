import { del, get, set } from 'idb-keyval';
import initSqlJs from 'sql.js';
import wasmUrl from 'sql.js/dist/sql-wasm-browser.wasm';
import { createSqlJsDatabaseFiles } from '../../../fakes/sql-js-database';

/** SQLite files in IndexedDB, so that they survive a reload. */
export const databaseFiles = createSqlJsDatabaseFiles(initSqlJs({ locateFile: () => wasmUrl }), {
  readFile: get,
  writeFile: set,
  deleteFile: del,
});
