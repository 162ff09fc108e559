import { and, count, eq, getTableColumns, inArray, isNull, sql } from "drizzle-orm";
import { AppError } from "~/models/app-error";
import { VIDEO_KINDS } from "~/models/media-item";
import type { Source, SourceStatus, SourceSummary, SourceType } from "~/models/source";
import type { Queryable } from "./database";
import { mediaItems } from "./schema/media-items";
import { sources } from "./schema/sources";

export async function insertSource(
	database: Queryable,
	source: typeof sources.$inferInsert,
): Promise<Source> {
	return database
		.insert(sources)
		.values({ initialName: source.name, ...source })
		.returning()
		.get();
}

/** Inserts a source that the next launch removes, unless `confirmSource` is called first. */
export function insertProvisionalSource(
	database: Queryable,
	source: typeof sources.$inferInsert,
): Promise<Source> {
	return insertSource(database, { ...source, isBeingRemoved: true });
}

export async function confirmSource(database: Queryable, sourceId: string): Promise<void> {
	await database.update(sources).set({ isBeingRemoved: false }).where(eq(sources.id, sourceId));
}

export async function updateSource(
	database: Queryable,
	sourceId: string,
	changes: Partial<Omit<Source, "id">>,
): Promise<void> {
	await database.update(sources).set(changes).where(eq(sources.id, sourceId));
}

/** Writes only a change, because a write to `sources` refetches every list. */
export async function updateSourceStatus(
	database: Queryable,
	sourceId: string,
	status: SourceStatus,
): Promise<void> {
	if ((await getSource(database, sourceId)).status !== status) {
		await updateSource(database, sourceId, { status });
	}
}

export async function markSourceForRemoval(database: Queryable, sourceId: string): Promise<void> {
	await database.update(sources).set({ isBeingRemoved: true }).where(eq(sources.id, sourceId));
}

export async function listSourcesBeingRemoved(database: Queryable): Promise<Source[]> {
	return database.select().from(sources).where(eq(sources.isBeingRemoved, true));
}

export async function deleteSource(database: Queryable, sourceId: string): Promise<void> {
	await database.delete(sources).where(eq(sources.id, sourceId));
}

export async function getSource(database: Queryable, sourceId: string): Promise<Source> {
	const source = await database.select().from(sources).where(eq(sources.id, sourceId)).get();
	if (!source) {
		throw new AppError("not_found", `No source has id=${sourceId}`);
	}
	return source;
}

export async function findSourceByType(
	database: Queryable,
	type: SourceType,
): Promise<Source | undefined> {
	return database.select().from(sources).where(eq(sources.type, type)).get();
}

export async function listSources(database: Queryable): Promise<Source[]> {
	return database.select().from(sources);
}

/** Lists the sources in the order in which they were added. */
export async function listSourceSummaries(database: Queryable): Promise<SourceSummary[]> {
	const isListedVideo = and(
		eq(mediaItems.sourceId, sources.id),
		inArray(mediaItems.kind, VIDEO_KINDS),
		isNull(mediaItems.deletedAt),
	);
	return database
		.select({ ...getTableColumns(sources), videoCount: count(mediaItems.kind) })
		.from(sources)
		.leftJoin(mediaItems, isListedVideo)
		.groupBy(sources.id)
		.orderBy(sql`${sources}.rowid`);
}
