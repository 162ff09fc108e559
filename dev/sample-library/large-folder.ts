import { createSeededRandom } from "~dev/seeded-random";
import { SAMPLE_CLIPS } from "./catalog";
import type { SampleFile } from "./sample-folder";
import { getClipPath, getLongVideoPath } from "./sample-paths";

const ADJECTIVES = "Amber Broken Distant Golden Hidden Last Northern Quiet Silver Wild".split(" ");
const NOUNS = "Café Crossing Garden Harbour Island Orchard River Signal Valley 海辺".split(" ");
const OLDEST_FILE_MS = Date.UTC(2012, 0, 1);
const NEWEST_FILE_MS = Date.UTC(2026, 11, 1);
const MOVIE_FRACTION = 0.05;
const EPISODE_FRACTION = 0.25;
/** The share of all files that is in the one directory `Camera`. */
const CAMERA_FRACTION = 0.15;
const EPISODES_PER_SEASON = 25;
const EPISODES_PER_SERIES = 100;
const CLIPS_PER_ALBUM = 500;

type FileFactory = (index: number, date: Date) => Omit<SampleFile, "modifiedAtMs">;

/**
 * Lists `videoCount` movies, episodes and phone clips, for the `large` scenario and the scan
 * benchmark. `seed` determines their titles and dates.
 */
export function listLargeFolderFiles(videoCount: number, seed = 1): SampleFile[] {
	const random = createSeededRandom(seed);
	const titles = ADJECTIVES.flatMap((adjective) => NOUNS.map((noun) => `${adjective} ${noun}`))
		.map((title) => ({ title, rank: random() }))
		.sort((first, second) => first.rank - second.rank);

	function getTitle(index: number): string {
		return `${titles[index % titles.length]?.title} ${Math.floor(index / titles.length) + 1}`;
	}

	/** Each file is modified within its own interval, so that no two clips have the same name. */
	function createFiles(fraction: number, createFile: FileFactory): SampleFile[] {
		const fileCount = Math.round(videoCount * fraction);
		const intervalMs = (NEWEST_FILE_MS - OLDEST_FILE_MS) / fileCount;
		return Array.from({ length: fileCount }, (_, index) => {
			const modifiedAtMs = OLDEST_FILE_MS + Math.floor((index + random() / 2) * intervalMs);
			return { ...createFile(index, new Date(modifiedAtMs)), modifiedAtMs };
		});
	}

	return [
		...createFiles(CAMERA_FRACTION, (index, date) => createClip("Camera", index, date)),
		...createFiles(MOVIE_FRACTION, (index) => createMovie(getTitle(index), index)),
		...createFiles(EPISODE_FRACTION, (index) =>
			createEpisode(getTitle(Math.floor(index / EPISODES_PER_SERIES)), index),
		),
		...createFiles(1 - MOVIE_FRACTION - EPISODE_FRACTION - CAMERA_FRACTION, (index, date) =>
			createClip(`Albums/Album ${Math.floor(index / CLIPS_PER_ALBUM) + 1}`, index, date),
		),
	];
}

function createMovie(title: string, index: number): ReturnType<FileFactory> {
	return {
		path: `Films/${title} (${1970 + (index % 57)}).mp4`,
		contentUrl: getLongVideoPath(index % 3 === 0 ? "short-film" : "feature-film"),
	};
}

function createEpisode(title: string, index: number): ReturnType<FileFactory> {
	const season = Math.floor((index % EPISODES_PER_SERIES) / EPISODES_PER_SEASON) + 1;
	const episode = String((index % EPISODES_PER_SEASON) + 1).padStart(2, "0");
	return {
		path: `Series/${title}/Season ${season}/${title} S0${season}E${episode}.mp4`,
		contentUrl: getLongVideoPath("episode"),
	};
}

function createClip(directoryPath: string, index: number, date: Date): ReturnType<FileFactory> {
	const timestamp = date
		.toISOString()
		.replace(/[-:]|\..*/g, "")
		.replace("T", "_");
	return {
		path: `${directoryPath}/VID_${timestamp}.mp4`,
		contentUrl: getClipPath(SAMPLE_CLIPS[index % SAMPLE_CLIPS.length]?.scene ?? "lake"),
	};
}
