import type { PickedFile } from "~/services/file-picker";

export interface ImportFailure {
	file: PickedFile;
	error: unknown;
}

/** The result of importing picked videos, STRM files or fonts. */
export interface ImportOutcome {
	importedCount: number;
	failures: ImportFailure[];
}
