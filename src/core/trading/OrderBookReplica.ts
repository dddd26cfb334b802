import type { Schemas } from '@/core/api';

type BookLevels = Schemas['BookLevels'];
/** `[price, quantity]` */
export type Level = BookLevels['bids'][number];

const MAX_BUFFERED_DIFFS = 1000;
const RETRY_DELAY_MS = 2000;

interface ReplicaOptions {
  fetchSnapshot(signal: AbortSignal): Promise<BookLevels>;
  onChange(): void;
}

/** Applies `changes` to `levels`, whose prices ascend when `direction` is 1 and descend when -1. */
function applyLevels(levels: Level[], changes: Level[], direction: 1 | -1): void {
  for (const change of changes) {
    const price = Number(change[0]);
    // Most changes are near the best price, where the search starts.
    const foundIndex = levels.findIndex((level) => (Number(level[0]) - price) * direction >= 0);
    const index = foundIndex === -1 ? levels.length : foundIndex;
    const replacedCount = Number(levels[index]?.[0]) === price ? 1 : 0;
    levels.splice(index, replacedCount, ...(Number(change[1]) === 0 ? [] : [change]));
  }
}

/** A local copy of one order book, built from a snapshot and the sequenced diffs that follow it. */
export class OrderBookReplica {
  /** Best first. */
  bids: Level[] = [];
  asks: Level[] = [];
  /** `stale`: the levels may be out of date, and diffs are buffered until the next snapshot. */
  status: 'loading' | 'live' | 'stale' = 'loading';

  private readonly options: ReplicaOptions;
  private sequence = 0;
  private bufferedDiffs: BookLevels[] = [];
  private request: AbortController | undefined;
  private retryTimer: ReturnType<typeof setTimeout> | undefined;

  constructor(options: ReplicaOptions) {
    this.options = options;
  }

  applyDiff(diff: BookLevels): void {
    if (this.status !== 'live') {
      this.bufferedDiffs = [...this.bufferedDiffs.slice(-MAX_BUFFERED_DIFFS), diff];
    } else if (diff.sequence === this.sequence + 1) {
      applyLevels(this.bids, diff.bids, -1);
      applyLevels(this.asks, diff.asks, 1);
      this.sequence = diff.sequence;
      this.options.onChange();
    } else if (diff.sequence > this.sequence) {
      this.resynchronize();
      this.bufferedDiffs = [diff];
    }
  }

  /** Replaces every level with a new snapshot, and retries until that succeeds or is suspended. */
  async resynchronize(): Promise<void> {
    this.suspend();
    this.request = new AbortController();
    const { signal } = this.request;
    const snapshot = await this.options.fetchSnapshot(signal).catch(() => undefined);
    if (signal.aborted) return;

    if (snapshot && this.canContinueFrom(snapshot)) {
      this.applySnapshot(snapshot);
    } else {
      this.status = 'stale';
      this.retryTimer = setTimeout(() => this.resynchronize(), RETRY_DELAY_MS);
    }
    this.options.onChange();
  }

  /** Marks the levels as stale and stops fetching. A restarted server has new sequence numbers. */
  suspend(): void {
    this.request?.abort();
    clearTimeout(this.retryTimer);
    this.bufferedDiffs = [];
    if (this.status === 'live') {
      this.status = 'stale';
      this.options.onChange();
    }
  }

  private canContinueFrom({ sequence }: BookLevels): boolean {
    const nextDiff = this.bufferedDiffs.find((diff) => diff.sequence > sequence);
    return nextDiff === undefined || nextDiff.sequence === sequence + 1;
  }

  private applySnapshot({ bids, asks, sequence }: BookLevels): void {
    this.bids = [...bids];
    this.asks = [...asks];
    this.sequence = sequence;
    this.status = 'live';
    for (const diff of this.bufferedDiffs.splice(0)) this.applyDiff(diff);
  }
}
