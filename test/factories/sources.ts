import { eq } from "drizzle-orm";
import { mediaItems } from "~/database/schema/media-items";
import { insertSource } from "~/database/source-repository";
import type { AppContext } from "~/domain/app-context";
import { syncSource } from "~/domain/sync/sync-source";
import type { MediaItem } from "~/models/media-item";
import type { Source } from "~/models/source";
import type { SourceItem } from "~/services/source-client";
import { FakeSourceClient } from "../fakes/fake-source-client";
import { createTestContext } from "./context";

/** Returns a 10-minute home video titled `key`, with `overrides` applied. */
export function createSourceItem(key: string, overrides: Partial<SourceItem> = {}): SourceItem {
	return {
		key,
		revision: JSON.stringify(overrides),
		remoteId: key,
		kind: "home_video",
		title: key,
		durationSec: overrides.kind === "folder" || overrides.kind === "series" ? null : 600,
		formats: [],
		addedAt: new Date("2026-01-01"),
		...overrides,
	};
}

/** Adds a source that lists `items`, and syncs it. */
export async function addFakeSource(
	context: AppContext,
	items: SourceItem[],
	overrides: Partial<Source> = {},
) {
	const source = await insertSource(context.database, {
		id: context.createUuid(),
		type: "webdav",
		name: "NAS",
		...overrides,
	});
	const client = new FakeSourceClient(items);
	context.sourceClients.set(source.id, client);
	await syncSource(context, source.id);

	const rows = await context.database
		.select()
		.from(mediaItems)
		.where(eq(mediaItems.sourceId, source.id));
	const itemsByKey: Record<string, MediaItem> = Object.fromEntries(
		rows.map((row) => [row.key, row]),
	);
	return { source, client, itemsByKey };
}

/** Returns a new context with one synced source that lists `items`. */
export async function createSourceContext(items: SourceItem[], overrides?: Partial<Source>) {
	const context = await createTestContext();
	return { context, ...(await addFakeSource(context, items, overrides)) };
}
