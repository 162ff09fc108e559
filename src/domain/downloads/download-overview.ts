import { listDownloadEntries } from "~/database/download-repository";
import { getMediaEntry } from "~/database/media-entry-repository";
import type { DownloadEntry, MediaEntry } from "~/models/media-item";
import type { AppContext } from "../app-context";

/** One finished video, or a series with its finished episodes. */
export interface DownloadGroup {
	entry: MediaEntry;
	/** In play order. */
	videos: DownloadEntry[];
}

export interface DownloadOverview {
	/** The unfinished downloads, in the order in which they were requested. */
	queue: DownloadEntry[];
	/** The most recently requested group is first. */
	groups: DownloadGroup[];
}

export async function getDownloadOverview(context: AppContext): Promise<DownloadOverview> {
	const entries = await listDownloadEntries(context.database);
	const finishedEntries = entries.filter(({ download }) => download.state === "done");
	return {
		queue: entries
			.filter(({ download }) => download.state !== "done")
			.sort((first, second) => first.download.queuePosition - second.download.queuePosition),
		groups: await groupBySeries(context, finishedEntries),
	};
}

async function groupBySeries(
	{ database }: AppContext,
	videos: DownloadEntry[],
): Promise<DownloadGroup[]> {
	const groupsById = new Map<string, DownloadGroup>();
	for (const video of videos) {
		const { id, seriesId } = video.item;
		const group = groupsById.get(seriesId ?? id) ?? {
			entry: seriesId === null ? video : await getMediaEntry(database, seriesId),
			videos: [],
		};
		group.videos.push(video);
		groupsById.set(group.entry.item.id, group);
	}
	return [...groupsById.values()].sort(
		(first, second) => getLastPosition(second) - getLastPosition(first),
	);
}

function getLastPosition({ videos }: DownloadGroup): number {
	return Math.max(...videos.map(({ download }) => download.queuePosition));
}
