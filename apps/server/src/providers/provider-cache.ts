import type { ProviderContext } from './provider-context';
import { RefreshScheduler, type ProviderStatus } from './refresh-scheduler';

export interface CacheEntry<Value> {
  value: Value;
  fetchedAtMs: number;
}

interface ProviderCacheOptions<Value> {
  name: string;
  refreshIntervalMs: number;
  /** An entry of this age is not returned. */
  maxAgeMs?: number;
  fetchValue: (nowMs: number, previousValue: Value | undefined) => Promise<Value>;
}

/** Holds the last value that a provider returned, and keeps it when a refresh fails. */
export class ProviderCache<Value> {
  private entry: CacheEntry<Value> | null = null;
  private readonly scheduler: RefreshScheduler;

  constructor(
    private readonly options: ProviderCacheOptions<Value>,
    private readonly context: ProviderContext,
  ) {
    const { name, refreshIntervalMs } = options;
    this.scheduler = new RefreshScheduler(
      { name, intervalMs: refreshIntervalMs, refresh: () => this.replaceEntry() },
      context,
    );
  }

  async readEntry(): Promise<CacheEntry<Value> | null> {
    await this.scheduler.refreshIfDue({ hasData: this.getUnexpiredEntry() !== null });
    return this.getUnexpiredEntry();
  }

  getStatus(): ProviderStatus {
    return this.scheduler.getStatus();
  }

  private getUnexpiredEntry(): CacheEntry<Value> | null {
    const { maxAgeMs = Infinity } = this.options;
    return this.entry && this.context.getNowMs() - this.entry.fetchedAtMs < maxAgeMs ? this.entry : null;
  }

  private async replaceEntry(): Promise<void> {
    const fetchedAtMs = this.context.getNowMs();
    this.entry = { value: await this.options.fetchValue(fetchedAtMs, this.entry?.value), fetchedAtMs };
  }
}
