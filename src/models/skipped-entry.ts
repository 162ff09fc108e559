/** A directory, a server's library or an NFO file that a scan left out. */
export interface SkippedEntry {
	/** The `path` or `remoteId` of the folder itself, or of the one that holds the file. */
	folderKey: string;
	name: string;
	reason: "forbidden" | "too_deep" | "too_large" | "unreadable";
}
