export interface ContainerTrack {
	type: "video" | "audio";
	/** ffmpeg's codec name, or the container's own tag for an unknown codec. */
	codec: string;
	/** ISO 639 code; null if undetermined. */
	language: string | null;
	/** Coded size in pixels, before rotation. */
	width?: number;
	height?: number;
	/** Clockwise rotation for display: 0, 90, 180 or 270. */
	rotationDegrees?: number;
	channelCount?: number;
}

export interface ContainerInfo {
	durationMs: number | null;
	tracks: ContainerTrack[];
}
