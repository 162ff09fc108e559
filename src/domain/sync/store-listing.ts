import { getFolderContentTypes } from "~/database/folder-content-type-repository";
import { getSource, updateSource } from "~/database/source-repository";
import type { SkippedEntry } from "~/models/skipped-entry";
import type { SourceClient } from "~/services/source-client";
import type { AppContext } from "../app-context";
import { adoptListedProgress } from "../progress-sync/adopt-progress";
import { pushPendingProgress } from "../progress-sync/push-progress";
import { ListingWriter } from "./listing-writer";

/** Bounds the render rate of the screens that show the progress. */
const PROGRESS_INTERVAL_MS = 100;

interface StoreListingRequest {
	sourceId: string;
	client: SourceClient;
	signal: AbortSignal;
	onProgress(foundCount: number): void;
	onEntrySkipped(entry: SkippedEntry): void;
}

/** Writes the source's listing to the database. Only a complete listing soft-deletes items. */
export async function storeListing(
	context: AppContext,
	{ sourceId, client, signal, onProgress, onEntrySkipped }: StoreListingRequest,
): Promise<void> {
	const { database } = context;
	const listedAt = new Date();
	await pushPendingProgress(context, sourceId);

	const source = await getSource(database, sourceId);
	const writer = new ListingWriter(context, sourceId, signal);
	await writer.loadStoredItems();
	const pages = client.listItems({
		signal,
		onEntrySkipped,
		sourceName: source.initialName ?? source.name,
		contentTypes: await getFolderContentTypes(database, sourceId),
		getStoredRevision: (key) => writer.getStoredRevision(key),
	});

	let { status } = source;
	let reportedAtMs = 0;
	try {
		for await (const page of pages) {
			await writer.writePage(page);
			if (page.progressByKey) {
				await writer.flushPages();
				await adoptListedProgress(context, {
					sourceId,
					progressByKey: page.progressByKey,
					listedAt,
				});
			}
			if (status !== "ok") {
				status = "ok";
				await updateSource(database, sourceId, { status });
			}
			if (writer.videoCount > 0 && Date.now() - reportedAtMs >= PROGRESS_INTERVAL_MS) {
				reportedAtMs = Date.now();
				onProgress(writer.videoCount);
			}
		}
	} finally {
		await writer.flushPages();
	}

	await writer.deleteUnlistedItems();
	await updateSource(database, sourceId, { status: "ok", lastSyncAt: new Date() });
}
