import type { MediaEntry } from "~/models/media-item";
import { isRemoteSource } from "~/models/source";

/** True if the entry plays from a file on this phone: a local source or a finished download. */
export function isOnDevice(entry: MediaEntry): boolean {
	return entry.downloadState === "done" || !isRemoteSource(entry.source);
}

/** True if the entry can play now. Any other entry is greyed out. */
export function isAvailable(entry: MediaEntry): boolean {
	return entry.downloadState === "done" || entry.source.status === "ok";
}
