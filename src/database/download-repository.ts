import { and, desc, eq, getTableColumns, inArray, ne, type SQL, sql } from "drizzle-orm";
import { splitIntoBatches } from "~/formats/batches";
import type { Download, DownloadChoice, DownloadState } from "~/models/download";
import type { DownloadEntry, MediaItem } from "~/models/media-item";
import type { SourceStatus } from "~/models/source";
import type { StoragePath } from "~/services/file-storage";
import type { Queryable } from "./database";
import { getPlayOrderTerms } from "./episode-repository";
import { selectMediaEntries } from "./media-entry-repository";
import { downloads } from "./schema/downloads";
import { mediaItems } from "./schema/media-items";
import { sources } from "./schema/sources";

/** Keeps a statement below SQLite's limit of 32,766 parameters. */
const INSERT_BATCH_SIZE = 500;
const QUEUE_POSITION = sql<number>`${downloads}.rowid`;

export interface StoredDownload extends Download {
	/** The video file, complete or partial. Null until the first transfer starts. */
	localPath: StoragePath | null;
	/** Identifies the content of the partial file. Null if the transfer cannot be continued. */
	revision: string | null;
}

/** Selects the downloads that match every given field. */
export interface DownloadFilter {
	mediaId?: string;
	seriesId?: string;
	sourceId?: string;
	sourceStatus?: SourceStatus;
	states?: DownloadState[];
	needsExtras?: true;
}

/** Selects a video's download, or those of a series' episodes. */
export function createDownloadFilter({ id, kind }: MediaItem): DownloadFilter {
	return kind === "series" ? { seriesId: id } : { mediaId: id };
}

function getFilterCondition(filter: DownloadFilter): SQL | undefined {
	const { mediaId, seriesId, sourceId, sourceStatus, states, needsExtras } = filter;
	return and(
		mediaId === undefined ? undefined : eq(downloads.mediaId, mediaId),
		seriesId === undefined ? undefined : eq(mediaItems.seriesId, seriesId),
		sourceId === undefined ? undefined : eq(sources.id, sourceId),
		sourceStatus && eq(sources.status, sourceStatus),
		states && inArray(downloads.state, states),
		needsExtras && eq(downloads.needsExtras, true),
	);
}

/** Starts a query whose rows are `StoredDownload` objects. Its builder type is inferred. */
function selectDownloads(database: Queryable) {
	return database
		.select({
			...getTableColumns(downloads),
			sourceId: mediaItems.sourceId,
			queuePosition: QUEUE_POSITION,
		})
		.from(downloads)
		.innerJoin(mediaItems, eq(mediaItems.id, downloads.mediaId))
		.innerJoin(sources, eq(sources.id, mediaItems.sourceId));
}

export async function listDownloads(
	database: Queryable,
	filter: DownloadFilter = {},
): Promise<StoredDownload[]> {
	return selectDownloads(database).where(getFilterCondition(filter)).orderBy(QUEUE_POSITION);
}

export async function findDownload(
	database: Queryable,
	filter: DownloadFilter,
): Promise<StoredDownload | undefined> {
	return selectDownloads(database).where(getFilterCondition(filter)).limit(1).get();
}

/**
 * Lists the queued downloads to start next. Those of an unreachable source come last, and those
 * of a source with `auth_failed` are omitted: repeating a refused password can lock the account.
 */
export async function listNextDownloads(
	database: Queryable,
	limit: number,
): Promise<StoredDownload[]> {
	return selectDownloads(database)
		.where(and(eq(downloads.state, "queued"), ne(sources.status, "auth_failed")))
		.orderBy(desc(eq(sources.status, "ok")), QUEUE_POSITION)
		.limit(limit);
}

/** Lists every download with its video. A series' episodes are in play order. */
export async function listDownloadEntries(database: Queryable): Promise<DownloadEntry[]> {
	const rows = await listDownloads(database);
	const downloadsByMediaId = new Map(rows.map((row) => [row.mediaId, row]));
	const entries = await selectMediaEntries(database)
		.where(sql`${mediaItems.id} in (select media_id from downloads)`)
		.orderBy(...getPlayOrderTerms(mediaItems));
	return entries.flatMap((entry) => {
		const download = downloadsByMediaId.get(entry.item.id);
		return download ? { ...entry, download } : [];
	});
}

/** Appends queued downloads. A video that has a download keeps it. */
export async function insertDownloads(
	database: Queryable,
	rows: (DownloadChoice & { id: string; mediaId: string })[],
): Promise<void> {
	for (const batch of splitIntoBatches(rows, INSERT_BATCH_SIZE)) {
		await database
			.insert(downloads)
			.values(batch.map((row) => ({ ...row, state: "queued" as const })))
			.onConflictDoNothing();
	}
}

export async function updateDownload(
	database: Queryable,
	mediaId: string,
	changes: Partial<typeof downloads.$inferInsert>,
): Promise<void> {
	await database.update(downloads).set(changes).where(eq(downloads.mediaId, mediaId));
}

export async function deleteDownloadRow(database: Queryable, mediaId: string): Promise<void> {
	await database.delete(downloads).where(eq(downloads.mediaId, mediaId));
}
