import { and, count, desc, eq, not, type SQL, sql } from "drizzle-orm";
import { alias } from "drizzle-orm/sqlite-core";
import { createSortKey } from "~/formats/text/collation";
import type { MediaEntry, MediaKind } from "~/models/media-item";
import type { Queryable } from "./database";
import { isVisible, MEDIA_ROW_ID, matchesSearchText } from "./media-conditions";
import { listClipIds, listEntryPage, type RowRange } from "./media-entry-repository";
import { mediaItems } from "./schema/media-items";

const LAST_CODE_POINT = "\u{10ffff}";
const NAME_ORDER = [sql`${mediaItems.sortKey}`, MEDIA_ROW_ID];

/** Searches the titles of all sources. Those that start with `searchText` come first, each part by name. */
export async function searchEntries(
	database: Queryable,
	searchText: string,
	{ offset, limit }: RowRange,
): Promise<MediaEntry[]> {
	const matchesText = matchesSearchText(searchText);
	if (!matchesText) {
		return [];
	}
	const hasPrefix = hasTitlePrefix(searchText);
	const isListed = and(isVisible(mediaItems), not(isFolderOfMatchingMovie(searchText)));
	const isPrefixMatch = and(hasPrefix, matchesText, isListed);
	const isOtherMatch = and(matchesText, not(hasPrefix), isListed);

	const prefixMatches = await listEntryPage(database, {
		where: isPrefixMatch,
		orderBy: NAME_ORDER,
		offset,
		limit,
	});
	if (prefixMatches.length === limit) {
		return prefixMatches;
	}
	const row = await database.select({ count: count() }).from(mediaItems).where(isPrefixMatch).get();
	const prefixMatchCount = row?.count ?? 0;
	const otherMatches = await listEntryPage(database, {
		where: isOtherMatch,
		orderBy: NAME_ORDER,
		offset: Math.max(0, offset - prefixMatchCount),
		limit: limit - prefixMatches.length,
	});
	return [...prefixMatches, ...otherMatches];
}

/** Lists the home videos among the results of `searchEntries`, in the same order. */
export function searchClipIds(database: Queryable, searchText: string): Promise<string[]> {
	return listClipIds(database, {
		where: and(matchesSearchText(searchText), isVisible(mediaItems)),
		orderBy: [desc(hasTitlePrefix(searchText)), ...NAME_ORDER],
	});
}

/**
 * True for a folder whose only child is a movie that matches too, such as `Up (2009)/Up (2009).mkv`.
 * A subfolder without items, such as `Subs`, does not count as a child.
 */
function isFolderOfMatchingMovie(searchText: string): SQL {
	const child = alias(mediaItems, "child");
	return sql`(${mediaItems.kind} = 'folder' and (
		select count(*) = 1 and max(${child.kind} = 'movie' and ${matchesSearchText(searchText, child)})
		from media_items child
		where ${child.parentId} = ${mediaItems.id} and ${child.deletedAt} is null
			and (${child.kind} <> 'folder' or exists (
				select 1 from media_items grandchild where grandchild.parent_id = ${child.id}
			))
	))`;
}

function hasTitlePrefix(searchText: string): SQL {
	const prefix = createSortKey(searchText.trim());
	return sql`(${mediaItems.sortKey} between ${prefix} and ${prefix + LAST_CODE_POINT})`;
}

/** Lists the entries of `kind` in all sources, by name. */
export function listEntriesOfKind(
	database: Queryable,
	kind: MediaKind,
	range: RowRange,
): Promise<MediaEntry[]> {
	const where = and(eq(mediaItems.kind, kind), isVisible(mediaItems));
	return listEntryPage(database, { where, orderBy: NAME_ORDER, ...range });
}
