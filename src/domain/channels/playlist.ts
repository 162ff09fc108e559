import { millisecondsInWeek } from "date-fns/constants";
import { getChannel, listCoverItems } from "~/database/channel-repository";
import { listChannelVideos } from "~/database/channel-video-repository";
import type { Channel, ChannelSummary, ChannelVideo } from "~/models/channel";
import type { AppContext } from "../app-context";

/** `laterEpisode` follows an unfinished episode that is excluded as `recentlyStarted`. */
export const EXCLUSION_REASONS = ["finished", "recentlyStarted", "laterEpisode"] as const;

type ExclusionReason = (typeof EXCLUSION_REASONS)[number];

export interface ChannelPlaylist {
	channel: ChannelSummary;
	/** The videos that are not excluded, in play order. */
	videoIds: string[];
	/** The sum of the known durations of `videoIds`. */
	totalDurationSec: number;
	excludedCounts: Record<ExclusionReason, number>;
}

/** Expands the channel's series and folders, and applies its exclusions. */
export async function getChannelPlaylist(
	{ database }: AppContext,
	channelId: string,
): Promise<ChannelPlaylist> {
	const channel = await getChannel(database, channelId);
	const coverItems = await listCoverItems(database, channelId);
	const videos = restoreEpisodeOrder(await listChannelVideos(database, channelId));
	const { includedVideos, excludedCounts } = applyExclusions(channel, videos);
	return {
		channel: { ...channel, coverItems, videoCount: videos.length },
		videoIds: includedVideos.map(({ id }) => id),
		totalDurationSec: includedVideos.reduce((sum, video) => sum + (video.durationSec ?? 0), 0),
		excludedCounts,
	};
}

/** Sorts the episodes of each series among the indexes that they occupy. Other videos stay. */
function restoreEpisodeOrder(videos: ChannelVideo[]): ChannelVideo[] {
	const episodes = videos.filter(({ seriesId }) => seriesId !== null);
	const stacksBySeriesId = new Map<string | null, ChannelVideo[]>();
	for (const episode of episodes.sort((first, second) => second.episodeRank - first.episodeRank)) {
		const stack = stacksBySeriesId.get(episode.seriesId) ?? [];
		stack.push(episode);
		stacksBySeriesId.set(episode.seriesId, stack);
	}
	return videos.map((video) => stacksBySeriesId.get(video.seriesId)?.pop() ?? video);
}

function applyExclusions(
	channel: Channel,
	videos: ChannelVideo[],
): Pick<ChannelPlaylist, "excludedCounts"> & { includedVideos: ChannelVideo[] } {
	const includedVideos: ChannelVideo[] = [];
	const excludedCounts = { finished: 0, recentlyStarted: 0, laterEpisode: 0 };
	const blockedSeriesIds = new Set<string>();
	for (const video of videos) {
		const reason = findExclusionReason(channel, video, blockedSeriesIds);
		if (reason === null) {
			includedVideos.push(video);
		} else {
			excludedCounts[reason] += 1;
		}
		if (reason === "recentlyStarted" && !video.isCompleted && video.seriesId !== null) {
			blockedSeriesIds.add(video.seriesId);
		}
	}
	return { includedVideos, excludedCounts };
}

function findExclusionReason(
	channel: Channel,
	{ seriesId, isCompleted, startedAtMs }: ChannelVideo,
	blockedSeriesIds: Set<string>,
): ExclusionReason | null {
	if (channel.excludeFinished && isCompleted) {
		return "finished";
	}
	const isRecentlyStarted = startedAtMs !== null && Date.now() - startedAtMs <= millisecondsInWeek;
	if (channel.excludeRecentlyStarted && isRecentlyStarted) {
		return "recentlyStarted";
	}
	return seriesId !== null && blockedSeriesIds.has(seriesId) ? "laterEpisode" : null;
}
