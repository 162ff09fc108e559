import { statSync } from "node:fs";
import {
	LONG_VIDEOS,
	type LongVideoName,
	SAMPLE_CLIPS,
	SAMPLE_MOVIES,
	SAMPLE_SERIES,
	type SampleTitle,
} from "../../sample-library/catalog";
import { getPlaylistPath, HLS_VIDEO_NAMES } from "../../sample-library/hls-samples";
import {
	getClipPath,
	getLongVideoPath,
	getPosterPath,
	getStillPath,
} from "../../sample-library/sample-paths";
import { PUBLIC_DIRECTORY } from "../serve-sample";
import type { Catalog, CatalogVersion, NewCatalogItem } from "./catalog";
import { createSampleSubtitles } from "./sample-subtitle-tracks";

const MOVIE_TITLES = ["The Keeper", "Re-entry", "Low Tide"];
const MULTI_VERSION_TITLE = "Low Tide";
const SERIES_TITLE = "Night Mail";
const HOME_VIDEO_TITLES: Record<string, string> = {
	sailboats: "Race day",
	camp: "Last night out",
	balloons: "Up early",
};

const ENGLISH_AUDIO = { codec: "aac", language: "eng", channelCount: 2 };
const GERMAN_AUDIO = { codec: "aac", language: "ger", channelCount: 6 };

export function addSampleItems(catalog: Catalog): void {
	addMovies(catalog);
	addSeries(catalog);
	addHomeVideos(catalog);
	catalog.addLibrary("Music", "music");
}

/** Returns the fields of an item that plays the long sample video `name`. */
export function createVideoFields(
	name: LongVideoName,
): Required<Pick<NewCatalogItem, "durationSec" | "versions">> & Pick<NewCatalogItem, "longVideo"> {
	const longVideo = LONG_VIDEOS.find((video) => video.name === name);
	const playlistPath = HLS_VIDEO_NAMES.includes(name) ? getPlaylistPath(name) : undefined;
	return {
		longVideo,
		durationSec: longVideo?.chapters.reduce((sum, chapter) => sum + chapter.durationSec, 0) ?? 0,
		versions: [{ ...createVersion(getLongVideoPath(name)), playlistPath }],
	};
}

function addMovies(catalog: Catalog): void {
	const parent = catalog.addLibrary("Movies", "movies");
	for (const movie of SAMPLE_MOVIES.filter(({ title }) => MOVIE_TITLES.includes(title))) {
		const video = createVideoFields(movie.video);
		const versions =
			movie.title === MULTI_VERSION_TITLE ? video.versions.flatMap(createEditions) : video.versions;
		catalog.addItem({ type: "Movie", parent, ...createTitleFields(movie), ...video, versions });
	}
}

function addSeries(catalog: Catalog): void {
	const directory = catalog.addLibrary("Shows", "tvshows");
	for (const series of SAMPLE_SERIES.filter(({ title }) => title === SERIES_TITLE)) {
		const parent = catalog.addItem({
			type: "Series",
			parent: directory,
			...createTitleFields(series),
		});
		for (const [seasonIndex, episodes] of series.seasons.entries()) {
			for (const [episodeIndex, { title, scene }] of episodes.entries()) {
				catalog.addItem({
					type: "Episode",
					name: title,
					parent,
					season: seasonIndex + 1,
					episode: episodeIndex + 1,
					primaryImagePath: getStillPath(scene),
					...createVideoFields("episode"),
				});
			}
		}
		catalog.addItem({ type: "Episode", name: "Not yet aired", parent, season: 2, episode: 1 });
	}
}

function addHomeVideos(catalog: Catalog): void {
	const directory = catalog.addLibrary("Family", "homevideos");
	const parent = catalog.addItem({ type: "PhotoAlbum", name: "Summer 2026", parent: directory });
	for (const { scene, orientation, durationSec } of SAMPLE_CLIPS) {
		const name = HOME_VIDEO_TITLES[scene];
		if (name) {
			const size = orientation === "portrait" ? { width: 1080, height: 1920 } : {};
			const versions = [{ ...createVersion(getClipPath(scene)), ...size }];
			catalog.addItem({
				type: "Video",
				name,
				parent,
				durationSec,
				primaryImagePath: getStillPath(scene),
				versions,
			});
		}
	}
}

function createTitleFields({
	title,
	year,
	overview,
	scene,
}: SampleTitle): Omit<NewCatalogItem, "type"> {
	return {
		name: title,
		year,
		overview,
		primaryImagePath: getPosterPath(scene),
		backdropImagePath: getStillPath(scene),
	};
}

function createVersion(samplePath: string): Omit<CatalogVersion, "id"> {
	return {
		name: "1080p",
		container: "mp4",
		videoCodec: "h264",
		width: 1920,
		height: 1080,
		audioTracks: [ENGLISH_AUDIO],
		samplePath,
		sizeBytes: statSync(PUBLIC_DIRECTORY + samplePath).size,
	};
}

function createEditions(version: Omit<CatalogVersion, "id">): Omit<CatalogVersion, "id">[] {
	const audioTracks = [ENGLISH_AUDIO, GERMAN_AUDIO];
	const edition = { ...version, ...createSampleSubtitles(), audioTracks };
	return [
		{ ...edition, name: "Theatrical" },
		{ ...edition, name: "Restored", container: "mkv", width: 3840, height: 2160 },
	];
}
