import { splitIntoBatches } from "~/formats/batches";
import { type ItemDto, itemPageSchema } from "../dto/item-dto";
import type { Query, ServerApi } from "../server-api";

/** A library for mixed content has no `CollectionType`. */
const VIDEO_COLLECTION_TYPES = [
	"movies",
	"tvshows",
	"homevideos",
	"musicvideos",
	"mixed",
	undefined,
];
/** Keeps the request line below the 4 KiB that some reverse proxies allow. */
const MAX_IDS_PER_REQUEST = 100;

export interface PageSizes {
	first: number;
	following: number;
}

export async function requestLibraries(api: ServerApi, signal?: AbortSignal): Promise<ItemDto[]> {
	const { Items } = await api.requestJson(
		{ route: api.dialect.routes.libraries, query: { IncludeExternalContent: false }, signal },
		itemPageSchema,
	);
	return Items.filter((item) => item !== undefined).filter((item) =>
		VIDEO_COLLECTION_TYPES.includes(item.CollectionType),
	);
}

/** Ends at the first short page, because Emby's `TotalRecordCount` is unreliable. */
export async function* requestItemPages(
	api: ServerApi,
	query: Query,
	pageSizes: PageSizes,
	signal?: AbortSignal,
): AsyncGenerator<ItemDto[]> {
	let startIndex = 0;
	let limit = pageSizes.first;
	while (true) {
		const pageQuery = {
			...query,
			SortBy: "SortName,DateCreated",
			StartIndex: startIndex,
			Limit: limit,
		};
		const rows = await requestRows(api, pageQuery, signal);
		yield rows.filter(isExistingItem);
		if (rows.length < limit) {
			return;
		}
		startIndex += rows.length;
		limit = pageSizes.following;
	}
}

export async function requestItemsById(
	api: ServerApi,
	query: Query,
	itemIds: string[],
	signal?: AbortSignal,
): Promise<ItemDto[]> {
	const items: ItemDto[] = [];
	for (const batchIds of splitIntoBatches(itemIds, MAX_IDS_PER_REQUEST)) {
		const rows = await requestRows(api, { ...query, Ids: batchIds }, signal);
		items.push(...rows.filter(isExistingItem));
	}
	return items;
}

async function requestRows(
	api: ServerApi,
	query: Query,
	signal?: AbortSignal,
): Promise<(ItemDto | undefined)[]> {
	const { routes, listQuery } = api.dialect;
	// Without `CollapseBoxSetItems`, a collection can replace the movies that it contains.
	const fullQuery = { Recursive: true, CollapseBoxSetItems: false, ...listQuery, ...query };
	const page = await api.requestJson(
		{ route: routes.items, query: fullQuery, signal },
		itemPageSchema,
	);
	return page.Items;
}

/** Emby also lists episodes that have no file, whatever the query. */
function isExistingItem(item: ItemDto | undefined): item is ItemDto {
	if (item === undefined || item.LocationType === "Virtual") {
		return false;
	}
	return item.Type !== "Episode" || item.Path !== undefined || item.RunTimeTicks !== undefined;
}
