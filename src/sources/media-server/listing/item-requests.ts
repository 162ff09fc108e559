import { z } from "zod";
import { splitIntoBatches } from "~/formats/batches";
import { createTimeSlicer } from "~/services/time-slicer";
import { type ItemDto, itemSchema } from "../dto/item-dto";
import type { ApiRequest, Query, ServerApi } from "../server-api";

/** A library for mixed content has no `CollectionType`. */
const VIDEO_COLLECTION_TYPES = [
	"movies",
	"tvshows",
	"homevideos",
	"musicvideos",
	"mixed",
	undefined,
];
/** Keeps the request line below the 8 KiB that servers and reverse proxies allow. */
const MAX_IDS_PER_REQUEST = 100;

const pageSchema = z.object({ Items: z.array(z.unknown()) });

export interface PageSizes {
	first: number;
	following: number;
}

interface ItemPage {
	items: ItemDto[];
	/** Includes the rows that `items` omits. */
	rowCount: number;
}

export async function requestLibraries(api: ServerApi, signal?: AbortSignal): Promise<ItemDto[]> {
	const route = api.dialect.routes.libraries;
	const { items } = await requestPage(api, {
		route,
		query: { IncludeExternalContent: false },
		signal,
	});
	return items.filter((item) => VIDEO_COLLECTION_TYPES.includes(item.CollectionType));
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
		const { items, rowCount } = await queryItems(api, pageQuery, signal);
		yield items;
		if (rowCount < limit) {
			return;
		}
		startIndex += rowCount;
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
		const page = await queryItems(api, { ...query, Ids: batchIds }, signal);
		items.push(...page.items);
	}
	return items;
}

async function queryItems(api: ServerApi, query: Query, signal?: AbortSignal): Promise<ItemPage> {
	const { routes, listQuery } = api.dialect;
	// Without `CollapseBoxSetItems`, a collection can replace the movies that it contains.
	const fullQuery = { Recursive: true, CollapseBoxSetItems: false, ...listQuery, ...query };
	const { items, rowCount } = await requestPage(api, {
		route: routes.items,
		query: fullQuery,
		signal,
	});
	return { items: items.filter((item) => !isMissingEpisode(item)), rowCount };
}

/** Validates row by row, so that a malformed row loses no other and the UI can run in between. */
async function requestPage(api: ServerApi, request: ApiRequest): Promise<ItemPage> {
	const { Items: rows } = await api.requestJson(request, pageSchema);
	const yieldIfDue = createTimeSlicer();
	const items: ItemDto[] = [];
	for (const row of rows) {
		await yieldIfDue();
		const result = itemSchema.safeParse(row);
		if (result.success) {
			items.push(result.data);
		}
	}
	return { items, rowCount: rows.length };
}

/** Emby also lists episodes that have no file, whatever the query. */
function isMissingEpisode({ Type, LocationType, Path, RunTimeTicks }: ItemDto): boolean {
	return Type === "Episode" && (LocationType === "Virtual" || (!Path && !RunTimeTicks));
}
