import { type BrowseScope, DEFAULT_BROWSE_OPTIONS } from "~/models/browse-scope";

/** Returns the scope of the source's root with the default options, with `overrides` applied. */
export function createBrowseScope(
	sourceId: string,
	overrides: Partial<BrowseScope> = {},
): BrowseScope {
	return { ...DEFAULT_BROWSE_OPTIONS, sourceId, folderId: null, searchText: "", ...overrides };
}
