import { execFileSync, spawn } from 'node:child_process';
import { once } from 'node:events';
import { createInterface } from 'node:readline';
import type { Environment } from '../../apps/server/src/config';
import manifest from '../../package.json' with { type: 'json' };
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
export function startServerProcess(entryPath: string, variables: Environment = {}): Promise<ServerProcess> {
  return startNodeProcess(['--import', 'tsx', entryPath], variables);
}

async function startNodeProcess(nodeArguments: string[], variables: Environment): Promise<ServerProcess> {
  const startTime = performance.now();
  const child = spawn(process.execPath, nodeArguments, { cwd: REPOSITORY_ROOT, env: variables });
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
      reject(new Error(`${nodeArguments.at(-1)} exited with status ${status}:\n${outputLines.join('\n')}`));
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

/** Without npm in between, signals and memory readings reach the backend's own process. */
function getNodeArguments(scriptName: 'prestart' | 'start'): string[] {
  return manifest.scripts[scriptName].split(' ').slice(1);
}

/** Does what `npm start` does, on a free loopback port and a temporary copy of a campus. */
export async function startBackendProcess(options: BackendOptions = {}): Promise<Backend & ServerProcess> {
  const { variables, dispose, ...campus } = await createBackendEnvironment({
    ...options,
    variables: { LOG_LEVEL: 'info', ...options.variables },
  });
  try {
    execFileSync(process.execPath, getNodeArguments('prestart'), { cwd: REPOSITORY_ROOT });
    const server = await startNodeProcess(getNodeArguments('start'), variables);
    return { ...campus, ...server, stop: () => server.terminate().then(dispose) };
  } catch (error) {
    await dispose();
    throw error;
  }
}
