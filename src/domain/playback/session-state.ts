import type { Settings } from "~/database/settings-repository";
import type { MediaEntry } from "~/models/media-item";
import type { MediaStream } from "~/services/media-stream";
import type { PlaybackEngine } from "~/services/playback-engine";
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
};

/** Returns the entry that starts when the current video ends, or null if playback stops there. */
export function getAutoplayEntry(state: SessionState): MediaEntry | null {
	return state.isAutoplayEnabled && state.sleepTimer?.duration !== "endOfVideo"
		? state.nextEntry
		: null;
}
