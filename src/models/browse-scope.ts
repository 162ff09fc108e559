export const BROWSE_VIEWS = ["media", "subfolders"] as const;
export const SORT_FIELDS = ["name", "date_added", "duration", "random"] as const;
export const SORT_DIRECTIONS = ["ascending", "descending"] as const;
export const PLAY_ORDERS = ["sequential", "shuffle"] as const;

export type PlayOrder = (typeof PLAY_ORDERS)[number];
export type SortField = (typeof SORT_FIELDS)[number];

export interface BrowseLocation {
	sourceId: string;
	/** Null for the source's root. */
	folderId: string | null;
}

/** The choices that are saved for each folder. */
export interface BrowseOptions {
	view: (typeof BROWSE_VIEWS)[number];
	sort: SortField;
	direction: (typeof SORT_DIRECTIONS)[number];
	playOrder: PlayOrder;
	/** Determines the `random` sort. An integer from 0 to below 2³¹. */
	shuffleSeed: number;
	onlyFavourites: boolean;
	/** Applies to the Media view. */
	onlyDownloaded: boolean;
}

/** Determines which entries a Library shows, and their order. */
export interface BrowseScope extends BrowseLocation, BrowseOptions {
	/** As typed. Blank matches every entry. */
	searchText: string;
}

export const DEFAULT_BROWSE_OPTIONS: BrowseOptions = {
	view: "media",
	sort: "name",
	direction: "ascending",
	playOrder: "sequential",
	shuffleSeed: 0,
	onlyFavourites: false,
	onlyDownloaded: false,
};
