import { isCameraName } from "./camera-name";
import { parseEpisodePath } from "./episode-path";
import { isVideoFileName, splitFileName } from "./file-name";
import type { MediaPath, VideoKind } from "./media-path";
import { parseMoviePath } from "./movie-path";
import { normalizeName } from "./release-name";

const NO_EPISODE = { season: null, episode: null, episodeTitle: null, seriesDirectory: null };

/**
 * Classifies the video at the slash-separated `relativePath` and extracts its title
 * and numbers. `forcedKind` replaces the classification.
 */
export function parseMediaPath(relativePath: string, forcedKind?: VideoKind): MediaPath {
	const directories = relativePath.split("/");
	const fileName = directories.pop() ?? "";
	const stem = isVideoFileName(fileName) ? splitFileName(fileName).stem : fileName;
	const name = normalizeName(stem);
	const homeVideo: MediaPath = { kind: "home_video", title: stem, year: null, ...NO_EPISODE };
	if (forcedKind === "home_video") {
		return homeVideo;
	}

	const options = {
		extension: splitFileName(fileName).extension,
		isForced: forcedKind === "episode",
	};
	const episode = forcedKind === "movie" ? null : parseEpisodePath(name, directories, options);
	if (episode) {
		return episode;
	}
	if (!forcedKind && isCameraName(name)) {
		return homeVideo;
	}

	const { title, year, isReleaseYear } = parseMoviePath(name, directories);
	return isReleaseYear || forcedKind === "movie"
		? { kind: "movie", title: title || stem, year, ...NO_EPISODE }
		: homeVideo;
}
