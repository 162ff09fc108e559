import type { MediaPath } from "~/formats/file-names/media-path";
import { parseMediaPath } from "~/formats/file-names/parse-media-path";

export function inspectName(relativePath: string): MediaPath {
	return parseMediaPath(relativePath);
}

export function inspectEpisodeName(relativePath: string): MediaPath {
	return parseMediaPath(relativePath, "episode");
}

export function inspectMovieName(relativePath: string): MediaPath {
	return parseMediaPath(relativePath, "movie");
}
