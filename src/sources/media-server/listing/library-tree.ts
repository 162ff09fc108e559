import type { SourceItem } from "~/services/source-client";
import type { ItemDto } from "../dto/item-dto";
import type { ServerApi } from "../server-api";
import { requestItemPages } from "./item-requests";
import { type ItemPosition, mapFolder } from "./map-item";

const FOLDER_PAGE_SIZES = { first: 500, following: 500 };
/** Their directories only hold one title each, so they are not shown. */
const FLAT_COLLECTION_TYPES = ["movies", "tvshows"];

/** The folders and series of one library, which decide where each of its videos belongs. */
export class LibraryTree {
	/** Each folder below the library, preceded by its ancestors. */
	private readonly folderChainsById = new Map<string | undefined, SourceItem[]>();
	private readonly seriesById = new Map<string | undefined, ItemDto>();
	private readonly seriesByName = new Map<string | undefined, ItemDto>();

	constructor(readonly libraryId: string) {}

	/** Adds `topFolders` and those of `allFolders` that descend from them. */
	addFolders(topFolders: ItemDto[], allFolders: ItemDto[]): void {
		let level = topFolders;
		while (level.length > 0) {
			for (const folder of level) {
				const ancestors = this.folderChainsById.get(folder.ParentId) ?? [];
				this.folderChainsById.set(folder.Id, [
					...ancestors,
					mapFolder(folder, this.getParentKey(folder)),
				]);
			}
			level = allFolders.filter(
				({ Id, ParentId }) => this.folderChainsById.has(ParentId) && !this.folderChainsById.has(Id),
			);
		}
	}

	addSeries(series: ItemDto): void {
		this.seriesById.set(series.Id, series);
		this.seriesByName.set(series.Name, series);
	}

	getPosition(item: ItemDto): ItemPosition {
		// A series spread over several directories is listed once, but its episodes keep their own `SeriesId`.
		const series =
			item.SeriesId &&
			(this.seriesById.get(item.SeriesId) ?? this.seriesByName.get(item.SeriesName));
		return series
			? { parentKey: this.getParentKey(series), seriesKey: series.Id }
			: { parentKey: this.getParentKey(item) };
	}

	/** Lists the folders above `items`, parents first. So a folder of photos alone is never listed. */
	listAncestors(items: ItemDto[]): SourceItem[] {
		return [...new Set(items.flatMap((item) => this.folderChainsById.get(item.ParentId) ?? []))];
	}

	private getParentKey({ ParentId }: ItemDto): string {
		return ParentId && this.folderChainsById.has(ParentId) ? ParentId : this.libraryId;
	}
}

export async function requestLibraryTree(
	api: ServerApi,
	library: ItemDto,
	signal?: AbortSignal,
): Promise<LibraryTree> {
	async function requestFolders(isRecursive: boolean): Promise<ItemDto[]> {
		const query = {
			ParentId: library.Id,
			Recursive: isRecursive,
			// A directory that holds any photo is a `PhotoAlbum`.
			IncludeItemTypes: ["Folder", "PhotoAlbum"],
			Fields: ["ParentId", "DateCreated"],
			EnableImages: false,
			EnableUserData: false,
		};
		const folders: ItemDto[] = [];
		for await (const page of requestItemPages(api, query, FOLDER_PAGE_SIZES, signal)) {
			folders.push(...page);
		}
		return folders;
	}

	const tree = new LibraryTree(library.Id);
	if (!FLAT_COLLECTION_TYPES.includes(library.CollectionType ?? "")) {
		// The recursive list can include the library's directory on disk, which the server's apps hide.
		const [topFolders, allFolders] = await Promise.all([
			requestFolders(false),
			requestFolders(true),
		]);
		tree.addFolders(topFolders, allFolders);
	}
	return tree;
}
