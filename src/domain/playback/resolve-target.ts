import type { MediaEntry } from "~/models/media-item";
import type { AppContext } from "../app-context";
import { loadSavedLoop } from "./loop-controller";
import { applySavedLoop, type LoopPoints } from "./loop-rules";
import { type PlaybackRequest, type ResolvedPlayback, resolvePlayback } from "./resolve-playback";
import { findMatchingTrack, type TrackPreference } from "./track-matching";

export interface PlaybackTarget extends Omit<PlaybackRequest, "mediaId" | "queueId"> {
	entry: MediaEntry;
	/** True if `entry` has just been read, which saves reading it again. */
	isEntryCurrent?: boolean;
}

export interface ResolvedTarget extends ResolvedPlayback {
	loop: LoopPoints;
}

interface ViewerChoices {
	audioPreference: TrackPreference | null;
	/** The loop of the video that is being reloaded. Without it, the entry's saved loop applies. */
	currentLoop?: LoopPoints;
}

/** Finds the stream, start position and A–B loop with which `target` plays. */
export async function resolveTarget(
	context: AppContext,
	target: PlaybackTarget,
	{ audioPreference, currentLoop }: ViewerChoices,
): Promise<ResolvedTarget> {
	const pendingPlayback = resolveWithAudioPreference(context, target, audioPreference);
	if (currentLoop) {
		return { ...(await pendingPlayback), loop: currentLoop };
	}
	const [playback, savedLoop] = await Promise.all([
		pendingPlayback,
		loadSavedLoop(context, target.entry.item.id),
	]);
	const isPositionRequested = target.startPositionSec !== undefined;
	return {
		...playback,
		...applySavedLoop(savedLoop, playback.startPositionSec, isPositionRequested),
	};
}

/** A server lists its audio tracks with the stream, so a preferred track can take a second request. */
async function resolveWithAudioPreference(
	context: AppContext,
	target: PlaybackTarget,
	audioPreference: TrackPreference | null,
): Promise<ResolvedPlayback> {
	const request = { ...target, mediaId: target.entry.item.id };
	const currentEntry = target.isEntryCurrent ? target.entry : undefined;
	const playback = await resolvePlayback(context, request, currentEntry);
	const { session } = playback.stream;
	if (!session || target.audioTrackId !== undefined) {
		return playback;
	}
	const track = findMatchingTrack(session.audioTracks, audioPreference);
	return track && track.id !== session.audioTrackId
		? resolvePlayback(context, { ...request, versionId: session.versionId, audioTrackId: track.id })
		: playback;
}
