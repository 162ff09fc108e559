/** The invented collection that the preview and the stand-in servers show. */
import type { SceneName } from "./generator/scenes";

export type LongVideoName = "short-film" | "feature-film" | "episode";

export interface LongVideo {
	name: LongVideoName;
	/** Each chapter shows its scenes for an equal time. */
	chapters: { title: string; durationSec: number; scenes: SceneName[] }[];
}

/** They last 30, 100 and 18 minutes. */
export const LONG_VIDEOS: LongVideo[] = [
	{
		name: "short-film",
		chapters: [
			{ title: "Opening", durationSec: 90, scenes: ["dunes"] },
			{ title: "The dry river", durationSec: 510, scenes: ["mesas", "canyon", "balloons"] },
			{ title: "Higher ground", durationSec: 540, scenes: ["peaks", "forest", "lake"] },
			{ title: "Nightfall", durationSec: 540, scenes: ["pier", "lighthouse", "camp"] },
			{ title: "Credits", durationSec: 120, scenes: ["aurora"] },
		],
	},
	{
		name: "feature-film",
		chapters: [
			{ title: "Opening", durationSec: 120, scenes: ["pier"] },
			{ title: "The city", durationSec: 1440, scenes: ["skyline", "bridge", "neon", "viaduct"] },
			{
				title: "Crossing",
				durationSec: 1440,
				scenes: ["sailboats", "palms", "icebergs", "lighthouse"],
			},
			{ title: "Inland", durationSec: 1440, scenes: ["turbines", "balloons", "dunes", "canyon"] },
			{ title: "The way home", durationSec: 1320, scenes: ["volcano", "forest", "lake", "camp"] },
			{ title: "Credits", durationSec: 240, scenes: ["planet"] },
		],
	},
	{
		name: "episode",
		chapters: [
			{ title: "Opening", durationSec: 60, scenes: ["peaks"] },
			{ title: "Setting out", durationSec: 480, scenes: ["forest", "viaduct", "lake"] },
			{ title: "The long night", durationSec: 450, scenes: ["icebergs", "volcano", "camp"] },
			{ title: "Credits", durationSec: 90, scenes: ["aurora"] },
		],
	},
];

export interface SampleTitle {
	title: string;
	year: number;
	overview: string;
	scene: SceneName;
}

export const SAMPLE_MOVIES: (SampleTitle & { video: LongVideoName })[] = [
	{
		title: "A Long Walk",
		year: 2019,
		scene: "dunes",
		video: "feature-film",
		overview:
			"A retired postman crosses four hundred miles of sand to deliver the one letter that he kept back.",
	},
	{
		title: "Afterglow",
		year: 2022,
		scene: "pier",
		video: "feature-film",
		overview:
			"Two sisters return to sell the family pier, and find that the town has planned one last summer season without asking them.",
	},
	{
		title: "Blue Line",
		year: 2021,
		scene: "neon",
		video: "feature-film",
		overview:
			"A night-shift driver notices the same passenger on the last train every evening, getting off at a station that closed years ago.",
	},
	{
		title: "The Narrows",
		year: 2021,
		scene: "canyon",
		video: "short-film",
		overview:
			"Two surveyors follow a dry river into a canyon that no map agrees on, with three days of water and a storm building upstream. What they measure there will decide whether the valley below is flooded or spared.",
	},
	{
		title: "First Light",
		year: 2020,
		scene: "balloons",
		video: "short-film",
		overview:
			"On the morning of her first solo flight, a young balloon pilot finds her grandfather asleep in the basket.",
	},
	{
		title: "Harbour",
		year: 2023,
		scene: "skyline",
		video: "feature-film",
		overview:
			"Five strangers share a stalled ferry for one evening, within sight of the city that each of them is trying to leave.",
	},
	{
		title: "The Keeper",
		year: 2018,
		scene: "lighthouse",
		video: "feature-film",
		overview:
			"In the last week before the light is automated, its keeper logs a ship that appears on no one else's radar.",
	},
	{
		title: "Re-entry",
		year: 2024,
		scene: "planet",
		video: "feature-film",
		overview:
			"After six years on a distant moon, a geologist has ninety minutes to decide whether to take the only ride home.",
	},
	{
		title: "Low Tide",
		year: 2017,
		scene: "palms",
		video: "short-film",
		overview:
			"Twice a day a sandbar joins two islands whose residents have not spoken since a wedding in 1974.",
	},
	{
		title: "Red Country",
		year: 2016,
		scene: "mesas",
		video: "feature-film",
		overview:
			"A travelling judge and the horse thief she has just sentenced must share the only road out of the territory.",
	},
	{
		title: "Slow Water",
		year: 2022,
		scene: "icebergs",
		video: "short-film",
		overview:
			"A sound recordist follows a single iceberg from the glacier to the open sea, listening to it all the way.",
	},
	{
		title: "The Span",
		year: 2015,
		scene: "bridge",
		video: "feature-film",
		overview:
			"Three generations of painters work their way across one bridge, and start again each time they reach the end.",
	},
];

export interface SampleSeries extends SampleTitle {
	/** The episodes of each season. All of them play the `episode` video. */
	seasons: { title: string; scene: SceneName }[][];
}

export const SAMPLE_SERIES: SampleSeries[] = [
	{
		title: "High Country",
		year: 2022,
		scene: "peaks",
		overview: "A year with the volunteers of the highest mountain rescue post in the range.",
		seasons: [
			[
				{ title: "Base Camp", scene: "camp" },
				{ title: "Thin Air", scene: "peaks" },
				{ title: "Still Water", scene: "lake" },
				{ title: "Northern Lights", scene: "aurora" },
			],
			[
				{ title: "Treeline", scene: "forest" },
				{ title: "The Pass", scene: "viaduct" },
				{ title: "Ash", scene: "volcano" },
				{ title: "First Snow", scene: "peaks" },
				{ title: "Meltwater", scene: "icebergs" },
			],
		],
	},
	{
		title: "Night Mail",
		year: 2024,
		scene: "viaduct",
		overview:
			"The crew of a sleeper train solves one passenger's problem between each dusk and dawn.",
		seasons: [
			[
				{ title: "Departure", scene: "skyline" },
				{ title: "The Crossing", scene: "bridge" },
				{ title: "Signal Failure", scene: "turbines" },
				{ title: "End of the Line", scene: "lighthouse" },
			],
		],
	},
];

export interface SampleClip {
	title: string;
	scene: SceneName;
	orientation: "portrait" | "landscape";
	durationSec: number;
}

export const SAMPLE_CLIPS: SampleClip[] = [
	{ title: "Balloon morning", scene: "balloons", orientation: "portrait", durationSec: 14 },
	{ title: "Beach evening", scene: "palms", orientation: "portrait", durationSec: 11 },
	{ title: "By the lake", scene: "lake", orientation: "landscape", durationSec: 16 },
	{ title: "Campsite", scene: "camp", orientation: "portrait", durationSec: 12 },
	{ title: "City lights", scene: "neon", orientation: "portrait", durationSec: 9 },
	{ title: "Misty woods", scene: "forest", orientation: "portrait", durationSec: 13 },
	{ title: "Northern sky", scene: "aurora", orientation: "portrait", durationSec: 15 },
	{ title: "Regatta", scene: "sailboats", orientation: "landscape", durationSec: 12 },
	{ title: "The volcano", scene: "volcano", orientation: "portrait", durationSec: 10 },
	{ title: "Wind farm", scene: "turbines", orientation: "landscape", durationSec: 18 },
];
