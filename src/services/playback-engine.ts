import type { ComponentType } from "react";
import type { Size } from "~/formats/geometry";
import type { MediaStream } from "./media-stream";
import type { ObservableStore } from "./observable-store";
import type { ThumbnailGenerator } from "./thumbnail-generator";

export type PlaybackStatus =
	/** The video has not yet reached its start position. */
	"loading" | "ready" | "buffering" | "ended" | "failed";

/** An audio or subtitle track. `id` is valid for the loaded video only. */
export interface MediaTrack {
	id: string;
	/** A language code or name, as the engine or server states it. */
	language: string | null;
	title: string | null;
}

export interface PlaybackSnapshot {
	status: PlaybackStatus;
	isPaused: boolean;
	/** Changes about four times per second; `estimatePositionSec` interpolates. */
	positionSec: number;
	/** The value of `Date.now()` at which playback was at `positionSec`. */
	positionTimestampMs: number;
	/** Null until the video has loaded, and for a live stream. */
	durationSec: number | null;
	rate: number;
	/** From 0 to 1, relative to the system volume. */
	volume: number;
	/** True once the surface shows a frame of the loaded video. */
	hasFirstFrame: boolean;
	/** In pixels, before rotation metadata is applied. Null if unknown. */
	videoSize: Size | null;
	audioTracks: MediaTrack[];
	/** Null until the engine reports which track it plays. */
	audioTrackId: string | null;
	/** The embedded tracks that the engine draws itself. */
	subtitleTracks: MediaTrack[];
	/** Null while the engine draws no subtitles, as after each `load`. */
	subtitleTrackId: string | null;
	isInPictureInPicture: boolean;
	/** True while an AirPlay receiver shows the video. */
	isPlayingExternally: boolean;
}

export interface LoadRequest {
	stream: MediaStream;
	startPositionSec: number;
	isPaused: boolean;
	/** Shown on the lock screen during background playback. */
	metadata?: { title: string; artist?: string };
}

export type ContentFit = "contain" | "cover";

export interface VideoSurfaceProps {
	contentFit: ContentFit;
}

export interface EngineOptions {
	/** Set for a surface that moves or overlaps another. Android then uses a TextureView. */
	isSurfaceTransformed?: boolean;
	/** Defaults to the platform's own limit. */
	forwardBufferSec?: number;
	allowsPictureInPicture?: boolean;
	/** Keeps the audio playing in the background, with lock-screen controls. */
	playsInBackground?: boolean;
}

export interface EngineCapabilities {
	pictureInPicture: boolean;
	casting: boolean;
}

/**
 * One native player. Rate and volume last across `load` calls.
 * After `release`, no command reaches the native player.
 */
export interface PlaybackEngine extends ObservableStore<PlaybackSnapshot> {
	readonly capabilities: EngineCapabilities;
	/** Fills its parent with the picture. Mount it at most once at a time. */
	readonly VideoSurface: ComponentType<VideoSurfaceProps>;
	/** Replaces the current video. The outcome is reported through `status`. */
	load(request: LoadRequest): void;
	play(): void;
	pause(): void;
	seek(positionSec: number): void;
	/** Leaves the pause state unchanged. */
	setRate(rate: number): void;
	setVolume(volume: number): void;
	selectAudioTrack(trackId: string): void;
	/** Null turns the engine's own subtitles off. */
	selectSubtitleTrack(trackId: string | null): void;
	/** Rejects if the engine lacks the capability or the system refuses. */
	startPictureInPicture(): Promise<void>;
	/** Returns a generator of exact frames for immediate use, or null unless `stream` is loaded. */
	findThumbnailGenerator?(stream: MediaStream): ThumbnailGenerator | null;
	release(): void;
}
