import { readFileSync } from "node:fs";
import { resolve } from "node:path";

/** Resolves `segments` below `TEST_DATA_DIRECTORY`, which holds third-party files that are not in this repository. */
export function getDataPath(...segments: string[]): string {
	const dataDirectory = process.env.TEST_DATA_DIRECTORY;
	if (!dataDirectory) {
		throw new Error("TEST_DATA_DIRECTORY is not set; see docs/development.md");
	}
	return resolve(dataDirectory, ...segments);
}

export function readDataFile(...segments: string[]): Buffer {
	return readFileSync(getDataPath(...segments));
}
