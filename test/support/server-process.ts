import { execFileSync, spawn } from 'node:child_process';
import { once } from 'node:events';
import { createInterface } from 'node:readline';
import type { Environment } from '../../apps/server/src/config';
import { createBackendEnvironment, REPOSITORY_ROOT, type BackendOptions } from './backend-environment';
import type { Backend } from './start-backend';

const LISTENING_PATTERN = /listening at (http:\/\/[\d.:]+)/;

export interface ServerProcess {
  url: string;
  /** The time from the spawn until the server listened. */
  startupMs: number;
  getResidentMemoryMb(): number;
  /** Returns what the process has written to stdout and stderr. */
  getOutput(): string;
  /** Sends SIGTERM and resolves to the exit status. */
  terminate(): Promise<number | null>;
}

/** Runs a TypeScript file in a child process, and waits until it prints "listening at URL", as Fastify's log does. */
export async function startServerProcess(entryPath: string, variables: Environment = {}): Promise<ServerProcess> {
  const startTime = performance.now();
  const child = spawn(process.execPath, ['--import', 'tsx', entryPath], { cwd: REPOSITORY_ROOT, env: variables });
  const closed = once(child, 'close');
  const outputLines: string[] = [];

  const url = await new Promise<string>((resolve, reject) => {
    for (const input of [child.stdout, child.stderr]) {
      createInterface({ input }).on('line', (line) => {
        outputLines.push(line);
        const listeningUrl = LISTENING_PATTERN.exec(line)?.[1];
        if (listeningUrl) resolve(listeningUrl);
      });
    }
    child.on('close', (status) => {
      reject(new Error(`${entryPath} exited with status ${status}:\n${outputLines.join('\n')}`));
    });
  });

  return {
    url,
    startupMs: performance.now() - startTime,
    getResidentMemoryMb: () => Number(execFileSync('ps', ['-o', 'rss=', '-p', String(child.pid)])) / 1024,
    getOutput: () => outputLines.join('\n'),
    async terminate() {
      child.kill('SIGTERM');
      await closed;
      return child.exitCode;
    },
  };
}

/** Starts the production entry point in a child process, on a free loopback port and a temporary copy of a campus. */
export async function startBackendProcess(options: BackendOptions = {}): Promise<Backend & ServerProcess> {
  const { variables, dispose, ...campus } = await createBackendEnvironment({
    ...options,
    variables: { LOG_LEVEL: 'info', ...options.variables },
  });
  try {
    const server = await startServerProcess('apps/server/src/main.ts', variables);
    return { ...campus, ...server, stop: () => server.terminate().then(dispose) };
  } catch (error) {
    await dispose();
    throw error;
  }
}
