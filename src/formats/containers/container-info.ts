export interface ContainerTrack {
	/** The Matroska track number or the MP4 track ID. */
	id: number;
	type: "video" | "audio" | "subtitle";
	/** ffmpeg's codec name, or the container's own tag for an unknown codec. */
	codec: string;
	/** ISO 639-2 code, or a BCP 47 tag with a script or region; null if undetermined. */
	language: string | null;
	title: string | null;
	isDefault: boolean;
	isForced: boolean;
	/** Coded size in pixels, before rotation. */
	width?: number;
	height?: number;
	/** Clockwise rotation for display: 0, 90, 180 or 270. */
	rotationDegrees?: number;
	channelCount?: number;
}

export interface ContainerChapter {
	startMs: number;
	/** Empty if the chapter has no name. */
	title: string;
}

export interface ContainerAttachment {
	fileName: string;
	mimeType: string;
	offsetBytes: number;
	sizeBytes: number;
}

export interface ContainerInfo {
	/** Null if the file states none, as in a live recording. */
	durationMs: number | null;
	tracks: ContainerTrack[];
	chapters: ContainerChapter[];
	attachments: ContainerAttachment[];
}

/** Rounds `degrees` to a value of `ContainerTrack.rotationDegrees`. */
export function normalizeRotation(degrees: number): number {
	const quarterTurnCount = Math.round(degrees / 90) % 4;
	return ((quarterTurnCount + 4) % 4) * 90;
}
