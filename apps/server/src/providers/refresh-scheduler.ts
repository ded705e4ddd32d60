import { setTimeout as delay } from 'node:timers/promises';
import { isCacheStale } from '@campus-helper/core/time/cache-age';
import { DAY_MS, SECOND_MS } from '@campus-helper/core/time/durations';
import type { ProviderContext } from './provider-context';
import { ProviderError } from './provider-request';

const FIRST_RETRY_DELAY_MS = 30 * SECOND_MS;
const MAX_RETRY_DELAY_MS = DAY_MS;

/** A provider's entry in /health. */
export interface ProviderStatus {
  name: string;
  /** "idle" means that no request has needed the provider yet; "degraded", that part of a refresh failed. */
  state: 'idle' | 'ok' | 'degraded' | 'failing' | 'not_configured' | 'sample';
  refreshedAt?: string;
  error?: string;
  retryAt?: string;
}

interface RefreshSchedulerOptions {
  name: string;
  intervalMs: number;
  refresh: () => Promise<void>;
  /** The time of the last refresh before a restart. */
  refreshedAtMs?: number | null;
}

interface Failure {
  message: string;
  consecutiveCount: number;
  failedAtMs: number;
  retryDelayMs: number;
}

/** Runs `refresh` on demand: one at a time, once per `intervalMs`, and with exponential backoff after a failure. */
export class RefreshScheduler {
  private refreshedAtMs: number | null;
  private failure: Failure | null = null;
  private pendingRefresh: Promise<void> | null = null;

  constructor(
    private readonly options: RefreshSchedulerOptions,
    private readonly context: ProviderContext,
  ) {
    this.refreshedAtMs = options.refreshedAtMs ?? null;
  }

  /**
   * Never rejects. It waits for the whole refresh only when there is no data and no earlier failure; otherwise a slow
   * refresh continues in the background, so that a provider that hangs does not delay the others.
   */
  async refreshIfDue({ hasData }: { hasData: boolean }): Promise<void> {
    if (!this.pendingRefresh && this.isRefreshDue()) {
      this.pendingRefresh = this.runRefresh().finally(() => {
        this.pendingRefresh = null;
      });
    }
    if (!this.pendingRefresh) return;
    if (!hasData && !this.failure) return this.pendingRefresh;
    await Promise.race([this.pendingRefresh, delay(this.context.staleDataTimeoutMs, undefined, { ref: false })]);
  }

  getStatus(): ProviderStatus {
    const { name } = this.options;
    const refreshedAt = this.refreshedAtMs === null ? undefined : new Date(this.refreshedAtMs).toISOString();
    if (!this.failure) return { name, state: refreshedAt ? 'ok' : 'idle', refreshedAt };

    const retryAt = new Date(this.failure.failedAtMs + this.failure.retryDelayMs).toISOString();
    return { name, state: 'failing', refreshedAt, error: this.failure.message, retryAt };
  }

  private isRefreshDue(): boolean {
    const nowMs = this.context.getNowMs();
    if (this.failure) return isCacheStale(this.failure.failedAtMs, nowMs, this.failure.retryDelayMs);
    return this.refreshedAtMs === null || isCacheStale(this.refreshedAtMs, nowMs, this.options.intervalMs);
  }

  private async runRefresh(): Promise<void> {
    const startedAtMs = this.context.getNowMs();
    try {
      await this.options.refresh();
      this.refreshedAtMs = startedAtMs;
      this.failure = null;
    } catch (error) {
      this.recordFailure(error);
    }
  }

  private recordFailure(error: unknown): void {
    const { name, intervalMs } = this.options;
    const { logger, getNowMs } = this.context;
    const consecutiveCount = (this.failure?.consecutiveCount ?? 0) + 1;
    const backoffMs = Math.min(FIRST_RETRY_DELAY_MS * 2 ** (consecutiveCount - 1), intervalMs);
    const failure = { consecutiveCount, failedAtMs: getNowMs() };

    if (error instanceof ProviderError) {
      const retryDelayMs = Math.min(Math.max(backoffMs, error.retryDelayMs), MAX_RETRY_DELAY_MS);
      this.failure = { ...failure, message: error.message, retryDelayMs };
      logger.warn({ provider: name, retryDelayMs }, error.message);
    } else {
      this.failure = { ...failure, message: 'unexpected error; see the log', retryDelayMs: backoffMs };
      logger.error({ provider: name, err: error }, 'refresh failed with an unexpected error');
    }
  }
}
