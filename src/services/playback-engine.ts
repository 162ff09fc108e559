import type { ComponentType } from "react";
import type { StreamLocation } from "./stream-location";

export type PlaybackStatus =
	/** The video has not yet reached its start position. */
	"loading" | "ready" | "buffering" | "ended" | "failed";

export interface PlaybackSnapshot {
	status: PlaybackStatus;
	isPaused: boolean;
	positionSec: number;
	/** Null until the video has loaded, and for a live stream. */
	durationSec: number | null;
}

export interface LoadRequest {
	stream: StreamLocation;
	startPositionSec: number;
	isPaused: boolean;
}

export interface VideoSurfaceProps {
	contentFit: "contain" | "cover";
}

/** One native player. After `release`, every command is ignored. */
export interface PlaybackEngine {
	/** Fills its parent with the picture. */
	readonly VideoSurface: ComponentType<VideoSurfaceProps>;
	/** Replaces the current video. The outcome is reported through `status`. */
	load(request: LoadRequest): void;
	play(): void;
	pause(): void;
	seek(positionSec: number): void;
	/** Returns the same object until a field changes. */
	getSnapshot(): PlaybackSnapshot;
	/** Returns the function that removes `listener`. */
	subscribe(listener: (snapshot: PlaybackSnapshot) => void): () => void;
	release(): void;
}
