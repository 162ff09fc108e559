import type { ErrorCode } from "./app-error";

export type DownloadState = "queued" | "downloading" | "paused" | "done" | "failed";

export interface DownloadStatus {
	state: DownloadState;
	/** Any other paused download resumes by itself. */
	isPausedByUser: boolean;
	/** Why the download failed or was interrupted. */
	error: ErrorCode | null;
}

/** Which file a media server sends. Other sources have only one. */
export interface DownloadChoice {
	/** A `MediaFormat.versionId`. Null selects the first version. */
	versionId: string | null;
	delivery: "original" | "remux";
}

export const DEFAULT_DOWNLOAD_CHOICE: DownloadChoice = { versionId: null, delivery: "original" };

export interface DownloadOption extends DownloadChoice {
	/** Null unless the video has several versions. */
	versionName: string | null;
	container: string;
	/** The size of the original, which is an estimate for a remux. */
	sizeBytes: number | null;
	needsCompatPlayer: boolean;
}

export interface Download extends DownloadStatus, DownloadChoice {
	mediaId: string;
	sourceId: string;
	/** Increases in the order of the requests. */
	queuePosition: number;
	bytesDone: number;
	bytesTotal: number | null;
}

/** Returns null before the first byte, and while `bytesTotal` is unknown. */
export function getDownloadedFraction(bytesDone: number, bytesTotal: number | null): number | null {
	return bytesDone > 0 && bytesTotal ? bytesDone / bytesTotal : null;
}
