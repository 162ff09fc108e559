import { eq } from "drizzle-orm";
import type { FolderContentType } from "~/models/folder-content-type";
import type { Queryable } from "./database";
import { folderContentTypes } from "./schema/sources";

/** Returns the source's overrides by folder path. */
export async function getFolderContentTypes(
	database: Queryable,
	sourceId: string,
): Promise<Map<string, FolderContentType>> {
	const rows = await database
		.select()
		.from(folderContentTypes)
		.where(eq(folderContentTypes.sourceId, sourceId));
	return new Map(rows.map((row) => [row.folderPath, row.contentType]));
}

export async function upsertFolderContentType(
	database: Queryable,
	row: typeof folderContentTypes.$inferInsert,
): Promise<void> {
	await database
		.insert(folderContentTypes)
		.values(row)
		.onConflictDoUpdate({
			target: [folderContentTypes.sourceId, folderContentTypes.folderPath],
			set: { contentType: row.contentType },
		});
}
