import {
	getRevisionsByKey,
	type MediaItemRow,
	softDeleteMediaItems,
	upsertMediaItems,
} from "~/database/media-item-repository";
import { updateSource } from "~/database/source-repository";
import { createSortKey, normalizeForSearch } from "~/formats/text/collation";
import type { SourceItem } from "~/services/source-client";
import type { AppContext } from "../app-context";
import { getSourceClient } from "../sources/source-clients";
import { probeSourceItems } from "./probe-items";

/** Writes the source's listing to the database. Only a complete listing soft-deletes items. */
export async function syncSource(context: AppContext, sourceId: string): Promise<void> {
	const { database } = context;
	const client = await getSourceClient(context, sourceId);
	const unlistedRevisions = await getRevisionsByKey(database, sourceId);

	for await (const page of client.listItems()) {
		const changedItems = page.filter((item) => unlistedRevisions.get(item.key) !== item.revision);
		await upsertMediaItems(
			database,
			changedItems.map((item) => createRow(item, context.createUuid(), sourceId)),
		);
		for (const item of page) {
			unlistedRevisions.delete(item.key);
		}
	}

	await softDeleteMediaItems(database, sourceId, [...unlistedRevisions.keys()]);
	await updateSource(database, sourceId, { status: "ok", lastSyncAt: new Date() });
	await probeSourceItems(context, sourceId);
}

function createRow(item: SourceItem, id: string, sourceId: string): MediaItemRow {
	return {
		...item,
		id,
		sourceId,
		sortKey: createSortKey(item.title),
		searchText: normalizeForSearch(item.title),
		formats: item.formats ?? [],
		needsProbe: item.formats === undefined,
	};
}
