import { and, count, eq, inArray, isNotNull, isNull, ne, or, type SQL, sql } from "drizzle-orm";
import { alias } from "drizzle-orm/sqlite-core";
import type { BrowseOptions, BrowseScope } from "~/models/browse-scope";
import type { MediaEntry } from "~/models/media-item";
import type { Queryable } from "./database";
import { getPlayOrderTerms } from "./episode-repository";
import {
	isVisible,
	MEDIA_ROW_ID,
	matchesSearchText,
	selectFolderTreeIds,
} from "./media-conditions";
import { listClipIds, listEntryPage, type RowRange } from "./media-entry-repository";
import { IS_MEDIA_TILE, mediaItems } from "./schema/media-items";

/** Sorting fewer items than this is faster than filtering the whole source's sort index. */
const LARGE_FOLDER_ITEM_COUNT = 2000;
const HASH_MULTIPLIER = 1_103_515_245;
const HASH_MODULUS = 2 ** 31 - 1;

const IS_DOWNLOADED = sql`${mediaItems.id} in (select media_id from downloads where state = 'done')`;

const episodes = alias(mediaItems, "episodes");

/** Lists one page of the entries that a Library shows for `scope`. */
export async function listScopeEntries(
	database: Queryable,
	scope: BrowseScope,
	range: RowRange,
): Promise<MediaEntry[]> {
	const where = await getScopeCondition(database, scope);
	return listEntryPage(database, { where, orderBy: getSortTerms(scope), ...range });
}

/** Lists the videos of the scope's Media view in its sort order, each series as its episodes. */
export async function listScopeVideoIds(
	database: Queryable,
	scope: BrowseScope,
): Promise<string[]> {
	const { folderId } = scope;
	const isEpisodeInScope =
		folderId === null
			? undefined
			: or(
					inArray(mediaItems.parentId, selectFolderTreeIds(folderId)),
					inArray(episodes.parentId, selectFolderTreeIds(folderId)),
				);
	const scopeCondition = await getScopeCondition(database, { ...scope, view: "media" });
	const query = database
		.select({ id: sql`coalesce(${episodes.id}, ${mediaItems.id})` })
		.from(mediaItems)
		.leftJoin(
			episodes,
			and(eq(episodes.seriesId, mediaItems.id), isVisible(episodes), isEpisodeInScope),
		)
		.where(and(scopeCondition, or(ne(mediaItems.kind, "series"), isNotNull(episodes.id))))
		.orderBy(...getSortTerms(scope), ...getPlayOrderTerms(episodes));
	// `values` skips drizzle's mapping of each row, which takes longer than the query.
	const rows = await database.values<[string]>(query.getSQL());
	// A search can match both an episode and its series.
	return [...new Set(rows.map((row) => row[0]))];
}

/** Lists the home videos of the scope's Media view in its sort order. */
export async function listScopeClipIds(database: Queryable, scope: BrowseScope): Promise<string[]> {
	const where = await getScopeCondition(database, { ...scope, view: "media" });
	return listClipIds(database, { where, orderBy: getSortTerms(scope) });
}

/** True unless the scope's Media view has a movie, a series or an episode. */
export async function hasOnlyClips(database: Queryable, scope: BrowseScope): Promise<boolean> {
	const scopeCondition = await getScopeCondition(database, { ...scope, view: "media" });
	const otherRows = await database
		.select({ kind: mediaItems.kind })
		.from(mediaItems)
		.where(and(scopeCondition, ne(mediaItems.kind, "home_video")))
		.limit(1);
	return otherRows.length === 0;
}

async function getScopeCondition(
	database: Queryable,
	scope: BrowseScope,
): Promise<SQL | undefined> {
	const hasFewRows = scope.view === "subfolders" || isFiltered(scope);
	const needsSortIndex = !hasFewRows && (await isLargeFolder(database, scope.folderId));
	// Each sort index starts with `source_id`. A unary plus stops SQLite from choosing one.
	const sourceId = needsSortIndex ? sql`${mediaItems.sourceId}` : sql`+${mediaItems.sourceId}`;
	return and(
		eq(sourceId, scope.sourceId),
		matchesSearchText(scope.searchText),
		scope.view === "media" ? getMediaCondition(scope) : getSubfolderCondition(scope),
		scope.onlyFavourites ? sql`${mediaItems.id} in (select media_id from favourites)` : undefined,
		scope.onlyDownloaded && scope.view === "media" ? IS_DOWNLOADED : undefined,
		isVisible(mediaItems),
	);
}

async function isLargeFolder(database: Queryable, folderId: string | null): Promise<boolean> {
	if (folderId === null) {
		return true;
	}
	// Unlike `in`, a join stops walking the folder tree at the limit.
	const firstItems = database
		.select({ parentId: mediaItems.parentId })
		.from(sql`${selectFolderTreeIds(folderId)} folder`)
		.crossJoin(mediaItems)
		.where(eq(mediaItems.parentId, sql`folder.id`))
		.limit(LARGE_FOLDER_ITEM_COUNT)
		.as("first_items");
	const row = await database.select({ itemCount: count() }).from(firstItems).get();
	return row?.itemCount === LARGE_FOLDER_ITEM_COUNT;
}

function getSubfolderCondition({ folderId }: BrowseScope): SQL | undefined {
	return and(
		folderId === null ? isNull(mediaItems.parentId) : eq(mediaItems.parentId, folderId),
		eq(mediaItems.kind, "folder"),
	);
}

function isFiltered({ onlyFavourites, onlyDownloaded, searchText }: BrowseScope): boolean {
	return onlyFavourites || onlyDownloaded || searchText.trim() !== "";
}

function getMediaCondition(scope: BrowseScope): SQL | undefined {
	const { folderId } = scope;
	// A search or a filter also finds single episodes.
	const isMedia = isFiltered(scope) ? ne(mediaItems.kind, "folder") : IS_MEDIA_TILE;
	if (folderId === null) {
		return isMedia;
	}
	const folderIds = selectFolderTreeIds(folderId);
	// Inside a series' own directory, the series is not a descendant but its episodes are.
	const hasEpisodeInFolder = sql`(${mediaItems.kind} = 'series' and ${MEDIA_ROW_ID} in (
		select rowid from media_items where id in (
			select series_id from media_items where parent_id in ${folderIds} and kind = 'episode'
		)
	))`;
	return and(isMedia, or(inArray(mediaItems.parentId, folderIds), hasEpisodeInFolder));
}

function getSortTerms({ sort, direction, shuffleSeed }: BrowseOptions): SQL[] {
	const order = direction === "ascending" ? sql`asc` : sql`desc`;
	const nameTerms = [sql`${mediaItems.sortKey} ${order}`, sql`${MEDIA_ROW_ID} ${order}`];
	switch (sort) {
		case "name":
			return nameTerms;
		case "date_added":
			return [sql`${mediaItems.addedAt} ${order}`, ...nameTerms];
		case "duration":
			return [sql`${mediaItems.durationSec} ${order} nulls last`, ...nameTerms];
		case "random":
			return [hashRowId(shuffleSeed), MEDIA_ROW_ID];
	}
}

/** Squares a linear congruential step, which alone would order the rows at a fixed stride. */
function hashRowId(seed: number): SQL {
	// A driver may bind a number as a double, which would lose the low bits of the products.
	const [offset, multiplier, modulus] = [seed, HASH_MULTIPLIER, HASH_MODULUS].map(
		(value) => sql`cast(${value} as integer)`,
	);
	const step = sql`((${MEDIA_ROW_ID} + ${offset}) * ${multiplier} % ${modulus})`;
	return sql`${step} * ${step} % ${modulus}`;
}
