/** SQL fragments that the queries over `media_items` share. */
import { and, type Column, type SQL, type SQLWrapper, sql, type Table } from "drizzle-orm";
import { splitSearchWords } from "~/formats/text/collation";
import { mediaItems } from "./schema/media-items";

/** Every index ends with the rowid, so a query reads it without a table lookup. */
export const MEDIA_ROW_ID = sql`${mediaItems}.rowid`;

/** True unless `item` is soft-deleted. A finished download keeps its item and its series visible. */
export function isVisible(item: Table & { deletedAt: Column }): SQL {
	return sql`(${item.deletedAt} is null or ${item}.rowid in (
		select retained.rowid from downloads
		cross join media_items downloaded on downloaded.id = downloads.media_id
		cross join media_items retained on retained.id in (downloaded.id, downloaded.series_id)
		where downloads.state = 'done'
	))`;
}

/** Selects `folderId` and the ids of all folders below it. */
export function selectFolderTreeIds(folderId: string | SQLWrapper): SQL {
	return sql`(
		with recursive folder_tree(id) as (
			select ${folderId}
			union
			select subfolder.id from folder_tree
			cross join media_items subfolder on subfolder.parent_id = folder_tree.id
			where subfolder.kind = 'folder'
		)
		select id from folder_tree
	)`;
}

/** True if `item`'s title contains every word of `searchText`. Unlike `like`, `instr` has no wildcards. */
export function matchesSearchText(
	searchText: string,
	item: { searchText: Column } = mediaItems,
): SQL | undefined {
	const words = splitSearchWords(searchText);
	return and(...words.map((word) => sql`instr(${item.searchText}, ${word})`));
}

/** Selects each of `values`. They are bound as one JSON parameter, so their number is unlimited. */
export function selectValues(values: string[]): SQL {
	return sql`(select value from json_each(${JSON.stringify(values)}))`;
}
