import { eq, getTableColumns, sql } from "drizzle-orm";
import type { Source } from "~/models/source";
import type { Queryable } from "./database";
import { pinnedSources } from "./schema/library";
import { sources } from "./schema/sources";

export async function insertPinnedSource(database: Queryable, sourceId: string): Promise<void> {
	await database.insert(pinnedSources).values({ sourceId }).onConflictDoNothing();
}

export async function deletePinnedSource(database: Queryable, sourceId: string): Promise<void> {
	await database.delete(pinnedSources).where(eq(pinnedSources.sourceId, sourceId));
}

/** Lists the pinned sources in the order in which they were pinned. */
export async function listPinnedSources(database: Queryable): Promise<Source[]> {
	return database
		.select(getTableColumns(sources))
		.from(pinnedSources)
		.innerJoin(sources, eq(sources.id, pinnedSources.sourceId))
		.orderBy(sql`${pinnedSources}.rowid`);
}
