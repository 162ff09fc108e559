import type { AppContext } from "~/domain/app-context";
import type { SourceItem } from "~/services/source-client";
import { addFakeSource, createSourceItem } from "./sources";

/** Returns a series and its episodes. Each key ends with its numbers: `S1E2`, or `E7` for no season. */
export function createSeriesItems(seriesKey: string, episodeKeys: string[]): SourceItem[] {
	const episodes = episodeKeys.map((key) => {
		const [, season, episode] = /(?:S(\d+))?(?:E(\d+))?$/.exec(key) ?? [];
		return createSourceItem(key, {
			kind: "episode",
			seriesKey,
			season: season ? Number(season) : null,
			episode: episode ? Number(episode) : null,
		});
	});
	return [createSourceItem(seriesKey, { kind: "series" }), ...episodes];
}

/** Adds a source with one series titled `Show`. */
export async function addFakeSeries(context: AppContext, episodeKeys: string[]) {
	const added = await addFakeSource(context, createSeriesItems("Show", episodeKeys));
	return { ...added, series: added.itemsByKey.Show };
}
