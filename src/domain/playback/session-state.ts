import type { Settings } from "~/database/settings-repository";
import type { MediaEntry, MediaFormat } from "~/models/media-item";
import type { MediaStream } from "~/services/media-stream";
import type { PlaybackEngine } from "~/services/playback-engine";
import { isActiveLoop, type LoopPoints, NO_LOOP } from "./loop-rules";
import type { SleepTimer } from "./sleep-timer";

export type EngineKind = Settings["defaultPlayer"];

export interface LoadedVideo {
	entry: MediaEntry;
	stream: MediaStream;
	engine: PlaybackEngine;
	engineKind: EngineKind;
}

export interface SessionState {
	/** Differs from `video.entry` until its stream has been resolved. */
	requestedEntry: MediaEntry | null;
	isResolving: boolean;
	video: LoadedVideo | null;
	/** Null unless `requestedEntry` failed to play. */
	error: unknown;
	previousEntry: MediaEntry | null;
	nextEntry: MediaEntry | null;
	isAutoplayEnabled: boolean;
	sleepTimer: SleepTimer | null;
	loop: LoopPoints;
}

export const INITIAL_SESSION_STATE: SessionState = {
	requestedEntry: null,
	isResolving: true,
	video: null,
	error: null,
	previousEntry: null,
	nextEntry: null,
	isAutoplayEnabled: false,
	sleepTimer: null,
	loop: NO_LOOP,
};

/** Returns the entry that starts when the current video ends, or null if playback stops there. */
export function getAutoplayEntry(state: SessionState): MediaEntry | null {
	const isSuspended = isActiveLoop(state.loop) || state.sleepTimer?.duration === "endOfVideo";
	return state.isAutoplayEnabled && !isSuspended ? state.nextEntry : null;
}

/** True if both play the same version of the same item, whatever their engine and delivery. */
export function isSameFile(first: LoadedVideo, second: LoadedVideo): boolean {
	return (
		first.entry === second.entry &&
		first.stream.session?.versionId === second.stream.session?.versionId
	);
}

/** Returns the stored format of the version that `video` plays. */
export function findPlayingFormat({ entry, stream }: LoadedVideo): MediaFormat | undefined {
	return entry.item.formats.find(({ versionId }) => versionId === stream.session?.versionId);
}
