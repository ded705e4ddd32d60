import { extname } from 'node:path';
import { Piscina } from 'piscina';

type PoolOptions = NonNullable<ConstructorParameters<typeof Piscina>[0]>;

/** ".js" in the build, and ".ts" when the development server or a test runs the source. */
const MODULE_EXTENSION = extname(import.meta.filename);

/**
 * Runs a module's default export on one worker thread, which starts on first use.
 * `modulePath` is relative to this directory and has no extension; build.js must list it as an entry point.
 */
export function createWorkerPool<Task, Result>(modulePath: string, options: PoolOptions = {}): Piscina<Task, Result> {
  return new Piscina<Task, Result>({
    filename: new URL('./worker-entry.js', import.meta.url).href,
    argv: [new URL(modulePath + MODULE_EXTENSION, import.meta.url).href],
    execArgv: [],
    minThreads: 0,
    maxThreads: 1,
    ...options,
  });
}
