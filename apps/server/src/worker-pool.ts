import { Piscina } from 'piscina';

type PoolOptions = NonNullable<ConstructorParameters<typeof Piscina>[0]>;

/** Runs the default export of the TypeScript module at `moduleUrl` on one worker thread, which starts on first use. */
export function createWorkerPool<Task, Result>(moduleUrl: URL, options: PoolOptions = {}): Piscina<Task, Result> {
  return new Piscina<Task, Result>({
    filename: new URL('./worker-entry.js', import.meta.url).href,
    argv: [moduleUrl.href],
    execArgv: [],
    minThreads: 0,
    maxThreads: 1,
    ...options,
  });
}
