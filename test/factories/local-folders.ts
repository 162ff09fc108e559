import { and, eq, isNull } from "drizzle-orm";
import { mediaItems } from "~/database/schema/media-items";
import { addLocalFolder } from "~/domain/sources/local-folders";
import { syncSource, waitForSyncCompletion } from "~/domain/sync/sync-source";
import type { MediaItem, MediaKind } from "~/models/media-item";
import type { Source } from "~/models/source";
import { createTestContext, type TestContext } from "./context";

/** Paths alone, or contents by path. */
type Files = string[] | Record<string, string | Uint8Array>;

/** Returns a new context with a local folder of `files`, scanned and probed. */
export async function createFolderContext(files: Files) {
	const context = await createTestContext();
	const { tree } = context.folderAccess;
	for (const [path, content] of Array.isArray(files)
		? files.map((path) => [path])
		: Object.entries(files)) {
		tree.writeFile(path, content);
	}
	const source = (await addLocalFolder(context)) as Source;

	async function runSync(): Promise<void> {
		await syncSource(context, source.id);
		await waitForSyncCompletion(context, source.id);
	}

	await runSync();
	return { context, source, tree, runSync };
}

/** Lists the items of `kind` that are not soft-deleted, by title. */
export function listItemsOfKind(context: TestContext, kind: MediaKind): Promise<MediaItem[]> {
	return context.database
		.select()
		.from(mediaItems)
		.where(and(eq(mediaItems.kind, kind), isNull(mediaItems.deletedAt)))
		.orderBy(mediaItems.sortKey);
}
