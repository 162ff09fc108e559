import type { ErrorCode } from "~/models/app-error";
import type { DownloadStatus } from "~/models/download";

export type DownloadEvent =
	/** The user's commands. `resume` also retries a failed download. */
	| { type: "pause" | "resume" }
	| { type: "start" | "finish" | "reconnect" | "file_missing" }
	| { type: "interrupt"; error: ErrorCode | null }
	| { type: "fail"; error: ErrorCode };

/** Returns the status after `event`, or null if `event` does not apply to `status`. */
export function getNextStatus(status: DownloadStatus, event: DownloadEvent): DownloadStatus | null {
	const { state } = status;
	switch (event.type) {
		case "pause":
			return isDownloadPending(status) ? { ...createStatus("paused"), isPausedByUser: true } : null;
		case "resume":
			return state === "paused" || state === "failed" ? createStatus("queued") : null;
		case "start":
			return state === "queued" ? createStatus("downloading") : null;
		case "finish":
			return state === "downloading" ? createStatus("done") : null;
		case "reconnect":
			return isInterrupted(status) ? createStatus("queued") : null;
		case "file_missing":
			return state === "done" ? createStatus("failed", "download_missing") : null;
		case "interrupt":
			return isDownloadActive(status) ? createStatus("paused", event.error) : null;
		case "fail":
			return state === "downloading" ? createStatus("failed", event.error) : null;
	}
}

export function isDownloadActive({ state }: Pick<DownloadStatus, "state">): boolean {
	return state === "queued" || state === "downloading";
}

/** True if the download will continue without a command from the user. */
export function isDownloadPending(status: DownloadStatus): boolean {
	return isDownloadActive(status) || isInterrupted(status);
}

function isInterrupted({ state, isPausedByUser }: DownloadStatus): boolean {
	return state === "paused" && !isPausedByUser;
}

function createStatus(
	state: DownloadStatus["state"],
	error: DownloadStatus["error"] = null,
): DownloadStatus {
	return { state, error, isPausedByUser: false };
}
