export type DownloadState = "queued" | "downloading" | "paused" | "done" | "failed";
