/** Files as a Kodi user would arrange them, for the stand-ins that serve a directory tree. */
import { encodeXML } from "entities";
import { SAMPLE_MOVIES, SAMPLE_SERIES, type SampleTitle } from "./catalog";
import { AFTERGLOW_DIALOGUE } from "./dialogue";
import { getClipPath, getLongVideoPath, getPosterPath, getStillPath } from "./sample-paths";
import { createEnglishSrt, createFrenchAss, createJapaneseWebVtt } from "./sample-subtitles";

export interface SampleFile {
	/** Relative to the folder's root. */
	path: string;
	/** A path below `dev/public`, or a `data:` URL. */
	contentUrl: string;
	modifiedAtMs: number;
}

const DAY_MS = 24 * 60 * 60 * 1000;
const NEWEST_FILE_MS = Date.UTC(2026, 11, 27, 17);
const MOVIE_TITLES = [
	"A Long Walk",
	"Afterglow",
	"Blue Line",
	"The Narrows",
	"First Light",
	"Harbour",
];
const SERIES_TITLES = ["High Country"];

/** The first day of each trip, and its clips by scene. */
const TRIPS = [
	{
		name: "Iceland",
		startMs: Date.UTC(2026, 1, 14, 15),
		titlesByScene: { aurora: "Midnight", volcano: "Lava field", turbines: "On the ring road" },
	},
	{
		name: "Summer by the sea",
		startMs: Date.UTC(2026, 6, 18, 17),
		titlesByScene: { palms: "Last swim", sailboats: "Race day", neon: "Night market" },
	},
	{
		name: "Autumn camping",
		startMs: Date.UTC(2026, 9, 9, 8),
		titlesByScene: {
			forest: "The trail",
			lake: "Morning paddle",
			camp: "Around the fire",
			balloons: "Lift-off",
		},
	},
];

function listTitleFiles(
	{ title, year, overview, scene }: SampleTitle,
	rootTag: "movie" | "tvshow",
): [name: string, contentUrl: string][] {
	const nfo = `<${rootTag}><title>${encodeXML(title)}</title><year>${year}</year><plot>${encodeXML(overview)}</plot></${rootTag}>`;
	return [
		["poster.jpg", getPosterPath(scene)],
		["fanart.jpg", getStillPath(scene)],
		[`${rootTag}.nfo`, `data:text/xml,${encodeURIComponent(nfo)}`],
	];
}

function createFiles(
	directoryPath: string,
	files: [name: string, contentUrl: string][],
	modifiedAtMs: number,
): SampleFile[] {
	return files.map(([name, contentUrl]) => ({
		path: `${directoryPath}/${name}`,
		contentUrl,
		modifiedAtMs,
	}));
}

export function listMovieFiles(titles: string[]): SampleFile[] {
	return SAMPLE_MOVIES.filter(({ title }) => titles.includes(title)).flatMap((movie, index) => {
		const name = `${movie.title} (${movie.year})`;
		return createFiles(
			`Films/${name}`,
			[[`${name}.mp4`, getLongVideoPath(movie.video)], ...listTitleFiles(movie, "movie")],
			NEWEST_FILE_MS - index * 23 * DAY_MS,
		);
	});
}

function listSeriesFiles(): SampleFile[] {
	return SAMPLE_SERIES.filter(({ title }) => SERIES_TITLES.includes(title)).flatMap((series) => {
		const episodeFiles = series.seasons.flatMap((episodes, seasonIndex) =>
			episodes.flatMap(({ title, scene }, episodeIndex): [string, string][] => {
				const stem = `Season ${seasonIndex + 1}/${series.title} S0${seasonIndex + 1}E0${episodeIndex + 1} ${title}`;
				return [
					[`${stem}.mp4`, getLongVideoPath("episode")],
					[`${stem}-thumb.jpg`, getStillPath(scene)],
				];
			}),
		);
		return createFiles(
			`Series/${series.title} (${series.year})`,
			[...listTitleFiles(series, "tvshow"), ...episodeFiles],
			NEWEST_FILE_MS - 12 * DAY_MS,
		);
	});
}

function listHomeVideoFiles(): SampleFile[] {
	return TRIPS.flatMap(({ name, startMs, titlesByScene }) =>
		Object.entries(titlesByScene).map(([scene, title], index) => ({
			path: `Home videos/${name}/${title}.mp4`,
			contentUrl: getClipPath(scene as SampleTitle["scene"]),
			modifiedAtMs: startMs + index * DAY_MS,
		})),
	);
}

function listSubtitleFiles(): SampleFile[] {
	const name = "Afterglow (2022)";
	const textsByPath = {
		[`${name}.en.default.srt`]: createEnglishSrt(AFTERGLOW_DIALOGUE),
		[`${name}.fr.ass`]: createFrenchAss(AFTERGLOW_DIALOGUE, "Dernières lueurs", "Rubik"),
		[`Subs/${name}.ja.vtt`]: createJapaneseWebVtt(AFTERGLOW_DIALOGUE),
	};
	return Object.entries(textsByPath).map(([path, text]) => ({
		path: `Films/${name}/${path}`,
		contentUrl: `data:text/plain,${encodeURIComponent(text)}`,
		modifiedAtMs: NEWEST_FILE_MS,
	}));
}

export function listSampleFolderFiles(): SampleFile[] {
	return [
		...listMovieFiles(MOVIE_TITLES),
		...listSubtitleFiles(),
		...listHomeVideoFiles(),
		...listSeriesFiles(),
	];
}
