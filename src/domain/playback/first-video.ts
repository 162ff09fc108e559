import { getSettings, type Settings } from "~/database/settings-repository";
import type { AppContext } from "../app-context";
import { findFirstEntry, findQueue } from "./queue";
import type { PlaybackRequest } from "./resolve-playback";
import { type PlaybackTarget, type ResolvedTarget, resolveTarget } from "./resolve-target";
import { createLanguagePreference } from "./track-matching";

/** What a Player starts with. */
export interface FirstVideo {
	settings: Settings;
	target: PlaybackTarget;
	/** Left pending, so that the Player shows the title while a server answers. */
	resolution: Promise<ResolvedTarget>;
}

/** Resolves `request` before its Player has rendered. Only the latest request is kept. */
export async function prefetchFirstVideo(
	context: AppContext,
	request: PlaybackRequest,
): Promise<void> {
	const firstVideo = findFirstVideo(context, request);
	context.prefetchedVideos.clear();
	context.prefetchedVideos.set(getRequestKey(request), firstVideo);
	// The Player that takes the video reports its failure.
	await Promise.allSettled([firstVideo.then(({ resolution }) => resolution)]);
}

/** Returns the prefetched video of `request` once, because its position becomes outdated. */
export function takeFirstVideo(context: AppContext, request: PlaybackRequest): Promise<FirstVideo> {
	const firstVideo = context.prefetchedVideos.get(getRequestKey(request));
	context.prefetchedVideos.clear();
	return firstVideo ?? findFirstVideo(context, request);
}

async function findFirstVideo(
	context: AppContext,
	{ mediaId, queueId, startPositionSec, versionId }: PlaybackRequest,
): Promise<FirstVideo> {
	const [settings, entry] = await Promise.all([
		getSettings(context.database),
		findFirstEntry(context, mediaId, findQueue(context, queueId)),
	]);
	const options = entry.item.id === mediaId ? { startPositionSec, versionId } : {};
	const target = { ...options, entry, isEntryCurrent: true };
	const audioPreference = createLanguagePreference(settings.preferredAudioLanguage);
	return { settings, target, resolution: resolveTarget(context, target, { audioPreference }) };
}

function getRequestKey({ mediaId, queueId, startPositionSec, versionId }: PlaybackRequest): string {
	return JSON.stringify([mediaId, queueId, startPositionSec, versionId]);
}
