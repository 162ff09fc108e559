import type { Queryable } from "~/database/database";
import { serializeMediaItem, upsertMediaItems } from "~/database/listing-repository";
import type { MediaItemRow } from "~/database/media-item-repository";

/** Bounds how long one statement delays the queries of the screens. */
const MAX_PENDING_ROW_COUNT = 2000;
const BATCH_WINDOW_MS = 100;

/**
 * Writes rows in the background, in order. The rows that arrive within one batch window share a
 * statement, because each commit rewrites pages of every index. Stops once `signal` aborts.
 */
export class ItemWriteBuffer {
	private readonly pendingRows: string[] = [];
	private previousWrite = Promise.resolve();
	/** Starts after `previousWrite`, and takes all of `pendingRows`. */
	private lastWrite = Promise.resolve();
	private isFirstWrite = true;
	private endBatchWindow: (() => void) | undefined;

	constructor(
		private readonly database: Queryable,
		private readonly signal: AbortSignal,
	) {}

	/** Resolves once the buffer has room for more rows. */
	async addRows(rows: MediaItemRow[]): Promise<void> {
		if (this.pendingRows.length === 0 && rows.length > 0) {
			this.scheduleWrite();
		}
		this.pendingRows.push(...rows.map(serializeMediaItem));
		if (this.pendingRows.length >= MAX_PENDING_ROW_COUNT) {
			this.endBatchWindow?.();
			await this.previousWrite;
		}
	}

	/** Resolves once every row is stored. Rejects if a write has failed. */
	flushRows(): Promise<void> {
		this.endBatchWindow?.();
		return this.lastWrite;
	}

	/** Resolves after `BATCH_WINDOW_MS`, or earlier through `endBatchWindow`. */
	private openBatchWindow(): Promise<void> {
		return new Promise((resolve) => {
			setTimeout(resolve, BATCH_WINDOW_MS);
			this.endBatchWindow = resolve;
		});
	}

	private scheduleWrite(): void {
		// The first write has no window, so that a screen shows its rows at once.
		const batchWindow = this.isFirstWrite ? undefined : this.openBatchWindow();
		this.isFirstWrite = false;
		this.previousWrite = this.lastWrite;
		this.lastWrite = Promise.all([this.previousWrite, batchWindow]).then(() => {
			this.signal.throwIfAborted();
			return upsertMediaItems(this.database, this.pendingRows.splice(0));
		});
		// A failure is reported by a later `addRows` or `flushRows`.
		void Promise.allSettled([this.lastWrite]);
	}
}
