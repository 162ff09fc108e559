/** A directory or an NFO file that a scan left out. */
export interface SkippedEntry {
	/** The directory itself, or the one that holds the file. */
	folderPath: string;
	name: string;
	reason: "forbidden" | "too_deep" | "too_large" | "unreadable";
}
