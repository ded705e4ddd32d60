import type { SqlStatement } from '../../apps/mobile/src/adapters/database';
import type { TestStorage } from './test-storage';

/** Returns a list that receives every statement from now on. */
export function recordStatements(storage: TestStorage): SqlStatement[] {
  const statements: SqlStatement[] = [];
  storage.onStatement = (statement) => void statements.push(statement);
  return statements;
}

/** Fails one statement. `failingIndex` counts from 0, starting with the next statement. */
export function failAtStatement(storage: TestStorage, failingIndex: number): void {
  let index = 0;
  storage.onStatement = () => {
    if (index++ === failingIndex) throw new Error('disk I/O error');
  };
}
