import { listSeriesEpisodes } from "~/database/episode-repository";
import type { MediaEntry } from "~/models/media-item";
import type { AppContext } from "../app-context";
import { recordProgress } from "../progress-sync/record-progress";

/** Marks a video, or every episode of a series, and clears the resume position. */
export async function setWatched(
	context: AppContext,
	{ entry, isWatched }: { entry: MediaEntry; isWatched: boolean },
): Promise<void> {
	const { id, kind } = entry.item;
	const videos = kind === "series" ? await listSeriesEpisodes(context.database, id) : [entry];
	// Each changed video costs one request to its server.
	const changedItems = videos
		.filter((video) => (isWatched ? !video.isWatched : video.playbackState !== null))
		.map((video) => video.item);
	await recordProgress(context, changedItems, {
		positionSec: 0,
		completed: isWatched,
		lastPlayedAt: new Date(),
	});
}
