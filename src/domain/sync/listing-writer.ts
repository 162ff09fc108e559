import {
	listFolderContentIds,
	listStoredItems,
	type StoredItem,
	setItemsDeletedAt,
} from "~/database/listing-repository";
import type { MediaItemRow } from "~/database/media-item-repository";
import { splitIntoBatches } from "~/formats/batches";
import { createSortKey, normalizeForSearch } from "~/formats/text/collation";
import { isVideo } from "~/models/media-item";
import type { SourceItem, SourcePage } from "~/services/source-client";
import { createTimeSlicer } from "~/services/time-slicer";
import type { AppContext } from "../app-context";
import { ItemWriteBuffer } from "./item-write-buffer";
import { createUuidSequence } from "./uuid-sequence";

/** Each takes about 2 ms to process without a JIT compiler. */
const WRITE_BATCH_SIZE = 100;
const READ_BATCH_SIZE = 250;
/** Larger than a batch, because each query waits for several turns of the event loop. */
const STORED_PAGE_SIZE = 1000;

/** Compares one listing with the stored items and writes the differences. Stops once `signal` aborts. */
export class ListingWriter {
	videoCount = 0;
	private readonly createItemId: () => string;
	private readonly writeBuffer: ItemWriteBuffer;
	private readonly storedItemsByKey = new Map<string, StoredItem>();
	private readonly unlistedItemsByKey = new Map<string, StoredItem>();
	private readonly unreadableFolderIds: string[] = [];
	private readonly yieldIfDue = createTimeSlicer();

	constructor(
		private readonly context: AppContext,
		private readonly sourceId: string,
		private readonly signal: AbortSignal,
	) {
		this.createItemId = createUuidSequence(context.createUuid());
		this.writeBuffer = new ItemWriteBuffer(context.database, signal);
	}

	async loadStoredItems(): Promise<void> {
		let items: StoredItem[] = [];
		do {
			await this.yieldOrAbort();
			items = await listStoredItems(this.context.database, this.sourceId, {
				afterKey: items.at(-1)?.key,
				limit: STORED_PAGE_SIZE,
			});
			for (const batch of splitIntoBatches(items, READ_BATCH_SIZE)) {
				await this.yieldOrAbort();
				this.indexStoredItems(batch);
			}
		} while (items.length === STORED_PAGE_SIZE);
	}

	/** Returns undefined for a new or soft-deleted item. */
	getStoredRevision(key: string): string | undefined {
		const stored = this.storedItemsByKey.get(key);
		return stored?.isDeleted ? undefined : stored?.revision;
	}

	/** Can resolve before the page's items are stored; see `flushPages`. */
	async writePage(page: SourcePage): Promise<void> {
		for (const items of splitIntoBatches(page.items, WRITE_BATCH_SIZE)) {
			await this.yieldOrAbort();
			await this.writeItems(items);
		}
		for (const keys of splitIntoBatches(page.unchangedKeys ?? [], READ_BATCH_SIZE)) {
			await this.yieldOrAbort();
			await this.keepUnchangedItems(keys);
		}
		const unreadableFolderId = this.findId(page.unreadableFolderKey);
		if (unreadableFolderId !== null) {
			this.unreadableFolderIds.push(unreadableFolderId);
		}
		await this.yieldOrAbort();
	}

	/** Resolves once the items of all written pages are stored. */
	flushPages(): Promise<void> {
		return this.writeBuffer.flushRows();
	}

	/** Keeps the contents of unreadable folders, and the series of the episodes among them. */
	async deleteUnlistedItems(): Promise<void> {
		const { database } = this.context;
		const keptIds = new Set(await listFolderContentIds(database, this.unreadableFolderIds));
		for (const items of splitIntoBatches([...this.unlistedItemsByKey.values()], READ_BATCH_SIZE)) {
			await this.yieldOrAbort();
			const deletedIds = items.map((item) => item.id).filter((id) => !keptIds.has(id));
			await setItemsDeletedAt(database, deletedIds, new Date());
		}
		this.signal.throwIfAborted();
	}

	private indexStoredItems(items: StoredItem[]): void {
		for (const item of items) {
			this.storedItemsByKey.set(item.key, item);
			if (!item.isDeleted) {
				this.unlistedItemsByKey.set(item.key, item);
			}
		}
	}

	private async writeItems(items: SourceItem[]): Promise<void> {
		const rows: MediaItemRow[] = [];
		for (const item of items) {
			if (this.getStoredRevision(item.key) !== item.revision) {
				rows.push(this.registerRow(item));
			}
			this.markListed(item);
		}
		await this.writeBuffer.addRows(rows);
	}

	private async keepUnchangedItems(keys: string[]): Promise<void> {
		const restoredIds: string[] = [];
		for (const item of keys.flatMap((key) => this.storedItemsByKey.get(key) ?? [])) {
			if (item.isDeleted) {
				restoredIds.push(item.id);
				item.isDeleted = false;
			}
			this.markListed(item);
		}
		await setItemsDeletedAt(this.context.database, restoredIds, null);
	}

	private markListed(item: Pick<SourceItem, "key" | "kind">): void {
		this.unlistedItemsByKey.delete(item.key);
		this.videoCount += isVideo(item) ? 1 : 0;
	}

	/** Returns the row for `item` and records it, so that later items can refer to it by key. */
	private registerRow(item: SourceItem): MediaItemRow {
		const { key, kind, revision } = item;
		const id = this.findId(key) ?? this.createItemId();
		const seriesId = this.findId(item.seriesKey);
		this.storedItemsByKey.set(key, { id, key, kind, revision, seriesId, isDeleted: false });
		return {
			id,
			sourceId: this.sourceId,
			parentId: this.findId(item.parentKey),
			seriesId,
			sortKey: createSortKey(item.title),
			searchText: normalizeForSearch(item.title),
			needsProbe: isVideo(item) && item.formats === undefined,
			...item,
			formats: item.formats ?? [],
		};
	}

	private findId(key: string | undefined): string | null {
		return key === undefined ? null : (this.storedItemsByKey.get(key)?.id ?? null);
	}

	private async yieldOrAbort(): Promise<void> {
		await this.yieldIfDue();
		this.signal.throwIfAborted();
	}
}
