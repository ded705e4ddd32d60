import { inspect } from 'node:util';
import { onTestFinished } from 'vitest';
import type { ProviderContext } from '../../apps/server/src/providers/provider-context';
import { parseCampusTime } from '../builders/content';
import type { MockReply, MockServer } from './mock-server';

/** Long enough that a busy machine never reaches it. */
const DEFAULT_TIMEOUT_MS = 20_000;
const SHORT_TIMEOUT_MS = 20;

export interface ProviderTestContext extends ProviderContext {
  advanceTime(durationMs: number): void;
  /** Makes every request to `mock` fail with `reply`; for "no-response", it also shortens the timeout. */
  injectFault(mock: MockServer, reply: MockReply): void;
  logLines: string[];
}

/** Has a clock that moves only with `advanceTime`, and a logger that records its lines. */
export function createProviderTestContext(campusTime = '2026-12-02T13:30'): ProviderTestContext {
  let nowMs = parseCampusTime(campusTime).toMillis();
  const logLines: string[] = [];
  const recordLine = (...values: unknown[]) => logLines.push(inspect(values, { depth: null }));
  const context: ProviderTestContext = {
    getNowMs: () => nowMs,
    logger: { warn: recordLine, error: recordLine },
    timeoutMs: DEFAULT_TIMEOUT_MS,
    staleDataTimeoutMs: DEFAULT_TIMEOUT_MS,
    advanceTime: (durationMs) => (nowMs += durationMs),
    injectFault(mock, reply) {
      mock.overrideReply(reply);
      if (reply === 'no-response') context.timeoutMs = SHORT_TIMEOUT_MS;
    },
    logLines,
  };
  return context;
}

export async function closeAfterTest<Mock extends MockServer>(startingMock: Promise<Mock>): Promise<Mock> {
  const mock = await startingMock;
  onTestFinished(() => mock.close());
  return mock;
}
