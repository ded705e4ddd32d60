import { SECOND_MS } from '@campus-helper/core/time/durations';
import type { FastifyBaseLogger } from 'fastify';

const PROVIDER_TIMEOUT_MS = 5 * SECOND_MS;
const STALE_DATA_TIMEOUT_MS = 2 * SECOND_MS;

/** What every provider client takes from the process that runs it. */
export interface ProviderContext {
  getNowMs: () => number;
  logger: Pick<FastifyBaseLogger, 'warn' | 'error'>;
  /** Applies to each request, including its body. */
  timeoutMs: number;
  /** How long a read waits for a refresh when it has older data, or when the last refresh failed. */
  staleDataTimeoutMs: number;
}

export function createProviderContext(logger: FastifyBaseLogger): ProviderContext {
  return {
    getNowMs: () => Date.now(),
    logger,
    timeoutMs: PROVIDER_TIMEOUT_MS,
    staleDataTimeoutMs: STALE_DATA_TIMEOUT_MS,
  };
}
