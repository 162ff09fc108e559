import { getErrorCode } from "~/models/app-error";
import type { ListingRequest, SourcePage } from "~/services/source-client";
import type { ItemDto } from "../dto/item-dto";
import { mapListedProgress } from "../progress";
import type { ServerApi } from "../server-api";
import {
	createMetadataQuery,
	createSummaryQuery,
	type ItemGroup,
	listItemGroups,
} from "./item-queries";
import {
	type PageSizes,
	requestItemPages,
	requestItemsById,
	requestLibraries,
} from "./item-requests";
import { type LibraryTree, requestLibraryTree } from "./library-tree";
import { getRevision, mapFolder, mapItem } from "./map-item";

/** The first page is short, so that posters appear at once. */
const METADATA_PAGE_SIZES: PageSizes = { first: 60, following: 200 };
const SUMMARY_PAGE_SIZES: PageSizes = { first: 500, following: 500 };

const REFUSAL_ERROR_CODES = ["auth_failed", "forbidden"];

interface ServerListing extends ListingRequest {
	api: ServerApi;
	/** Libraries can share a directory. An item belongs to the first one that lists it. */
	listedIds: Set<string>;
}

interface GroupListing extends ServerListing {
	tree: LibraryTree;
	group: ItemGroup;
	isIncremental: boolean;
}

/**
 * Lists each video library as a folder. For a library that is already stored, it lists
 * summaries and requests metadata only where the `Etag` differs. A date filter would not
 * save those summaries: the servers report neither deletions nor changed progress by date.
 */
export async function* listItems(
	api: ServerApi,
	request: ListingRequest,
): AsyncGenerator<SourcePage> {
	const listedIds = new Set<string>();
	for (const library of await requestLibraries(api, request.signal)) {
		try {
			yield* listLibrary({ ...request, api, listedIds }, library);
		} catch (error) {
			if (!REFUSAL_ERROR_CODES.includes(getErrorCode(error))) {
				throw error;
			}
			yield await skipRefusedLibrary(api, request, library);
		}
	}
}

/** Rejects if the server refuses the list of libraries too, because the token has then expired. */
async function skipRefusedLibrary(
	api: ServerApi,
	{ signal, onEntrySkipped }: ListingRequest,
	library: ItemDto,
): Promise<SourcePage> {
	await requestLibraries(api, signal);
	const { key, title } = mapFolder(library);
	onEntrySkipped?.({ folderKey: key, name: title, reason: "forbidden" });
	return { items: [], unreadableFolderKey: key };
}

async function* listLibrary(listing: ServerListing, library: ItemDto): AsyncGenerator<SourcePage> {
	const isIncremental = listing.getStoredRevision?.(library.Id) !== undefined;
	yield { items: [mapFolder(library)] };
	const tree = await requestLibraryTree(listing.api, library, listing.signal);
	for (const group of listItemGroups(library.CollectionType)) {
		yield* listGroup({ ...listing, tree, group, isIncremental });
	}
}

async function* listGroup(listing: GroupListing): AsyncGenerator<SourcePage> {
	const { api, tree, group, isIncremental, signal } = listing;
	const createQuery = isIncremental ? createSummaryQuery : createMetadataQuery;
	const query = { ...createQuery(api.dialect, group), ParentId: tree.libraryId };
	const pageSizes = isIncremental ? SUMMARY_PAGE_SIZES : METADATA_PAGE_SIZES;

	for await (const page of requestItemPages(api, query, pageSizes, signal)) {
		const items = registerItems(listing, page);
		const changedItems = isIncremental ? await requestChangedItems(listing, items) : items;
		const changedIds = new Set(changedItems.map((item) => item.Id));
		yield {
			items: [
				...tree.listAncestors(items),
				...changedItems.map((item) => mapItem(item, tree.getPosition(item))),
			],
			unchangedKeys: items.map((item) => item.Id).filter((itemId) => !changedIds.has(itemId)),
			progressByKey: group.hasProgress ? mapListedProgress(items) : undefined,
		};
	}
}

/** Records `page` in `listedIds` and `tree`, and returns the items that no earlier page had. */
function registerItems({ listedIds, tree }: GroupListing, page: ItemDto[]): ItemDto[] {
	const items = page.filter((item) => !listedIds.has(item.Id));
	for (const item of items) {
		listedIds.add(item.Id);
		if (item.Type === "Series") {
			tree.addSeries(item);
		}
	}
	return items;
}

function requestChangedItems(
	{ api, tree, group, getStoredRevision, signal }: GroupListing,
	summaries: ItemDto[],
): Promise<ItemDto[]> {
	const changedIds = summaries
		.filter((item) => getRevision(item, tree.getPosition(item)) !== getStoredRevision?.(item.Id))
		.map((item) => item.Id);
	return requestItemsById(api, createMetadataQuery(api.dialect, group), changedIds, signal);
}
