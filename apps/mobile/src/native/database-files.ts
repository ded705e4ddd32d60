import { openAsync } from '@op-engineering/op-sqlite';
import type { DatabaseFiles, SqlValue } from '../adapters/database';

export const databaseFiles: DatabaseFiles = {
  async openDatabase(fileName) {
    const database = await openAsync({ name: fileName });
    return {
      async queryRows({ sql, params = [] }) {
        const { rawRows } = await database.executeRaw(sql, params);
        // No table has a BLOB column.
        return rawRows as SqlValue[][];
      },
      async executeBatch(statements) {
        // op-sqlite rejects an empty batch.
        if (statements.length === 0) return;
        await database.executeBatch(statements.map(({ sql, params }) => (params?.length ? [sql, params] : [sql])));
      },
      deleteFile: () => Promise.resolve(database.delete()),
    };
  },
};
