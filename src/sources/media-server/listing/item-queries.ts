import type { Dialect } from "../dialects";
import type { Query } from "../server-api";

/** Item types that are requested together. */
export interface ItemGroup {
	itemTypes: string[];
	/** False for series, whose user data makes the server count their episodes. */
	hasProgress: boolean;
	/** False for episodes: no screen shows their formats, which are most of a row's bytes. */
	hasFormats: boolean;
}

const VIDEOS: ItemGroup = {
	itemTypes: ["Movie", "Video", "MusicVideo"],
	hasProgress: true,
	hasFormats: true,
};
const SERIES: ItemGroup = { itemTypes: ["Series"], hasProgress: false, hasFormats: false };
const EPISODES: ItemGroup = { itemTypes: ["Episode"], hasProgress: true, hasFormats: false };

const SUMMARY_FIELDS = ["Etag", "ParentId", "Path"];

/** Returns the groups that a library can hold, with series before their episodes. */
export function listItemGroups(collectionType: string | undefined): ItemGroup[] {
	switch (collectionType) {
		case "tvshows":
			return [SERIES, EPISODES];
		case "mixed":
		case undefined:
			return [VIDEOS, SERIES, EPISODES];
		default:
			return [VIDEOS];
	}
}

/** Selects what shows that an item exists, whether it has changed, and its progress. */
export function createSummaryQuery(dialect: Dialect, group: ItemGroup): Query {
	return {
		IncludeItemTypes: group.itemTypes,
		Fields: [...SUMMARY_FIELDS, ...dialect.progressFields],
		EnableUserData: group.hasProgress,
		EnableImages: false,
	};
}

export function createMetadataQuery(dialect: Dialect, group: ItemGroup): Query {
	return {
		IncludeItemTypes: group.itemTypes,
		Fields: [
			...SUMMARY_FIELDS,
			...dialect.progressFields,
			...dialect.metadataFields,
			"Overview",
			"DateCreated",
			...(group.hasFormats ? ["MediaSources"] : []),
		],
		EnableUserData: group.hasProgress,
		EnableImageTypes: ["Primary", "Backdrop"],
		ImageTypeLimit: 1,
	};
}
