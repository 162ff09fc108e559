import { useAtom } from "jotai";
import { useState } from "react";
import { z } from "zod";
import {
	BROWSE_VIEWS,
	type BrowseLocation,
	type BrowseOptions,
	DEFAULT_BROWSE_OPTIONS,
	PLAY_ORDERS,
	SORT_DIRECTIONS,
	SORT_FIELDS,
} from "~/models/browse-scope";
import { createPreferenceAtom } from "./preferences";

const browseOptionsSchema = z
	.object({
		view: z.enum(BROWSE_VIEWS),
		sort: z.enum(SORT_FIELDS),
		direction: z.enum(SORT_DIRECTIONS),
		playOrder: z.enum(PLAY_ORDERS),
		shuffleSeed: z.int32().nonnegative(),
		onlyFavourites: z.boolean(),
		onlyDownloaded: z.boolean(),
	})
	.catch(DEFAULT_BROWSE_OPTIONS);

/** Returns the saved options of a folder and their updater. `location` must not change while mounted. */
export function useBrowseOptions(
	location: BrowseLocation,
): [BrowseOptions, (changes: Partial<BrowseOptions>) => void] {
	const [optionsAtom] = useState(() =>
		createPreferenceAtom(`browse.${location.folderId ?? location.sourceId}`, browseOptionsSchema),
	);
	const [options, setOptions] = useAtom(optionsAtom);
	return [options, (changes) => setOptions({ ...options, ...changes })];
}
