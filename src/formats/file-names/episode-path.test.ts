import { describe, expect, it } from "vitest";
import { parseMediaPath } from "./parse-media-path";

type EpisodeCase = [path: string, title: string, season: number | null, episode: number | null];

describe("parseMediaPath with episodes", () => {
	it.each<EpisodeCase>([
		["Night.Ferry.S03E07.1080p.WEB-DL.DDP5.1.H.264-GRP.mkv", "Night Ferry", 3, 7],
		["Night Ferry (2019) - S01E02 - Fog [Bluray-1080p][DTS 5.1]-GRP.mkv", "Night Ferry", 1, 2],
		["night_ferry_s1_e12.avi", "night ferry", 1, 12],
		["Night Ferry [S02][E04].mkv", "Night Ferry", 2, 4],
		["Night Ferry S01 EP05.mkv", "Night Ferry", 1, 5],
		["Night Ferry - [3x09] - Fog.mkv", "Night Ferry", 3, 9],
		["Night Ferry Season 2 Episode 11.mp4", "Night Ferry", 2, 11],
		["Nachtfähre Staffel 2 Folge 3.mkv", "Nachtfähre", 2, 3],
		["Паром 2 сезон 5 серия.avi", "Паром", 2, 5],
		["Night.Ferry.E08.720p.mkv", "Night Ferry", null, 8],
		["Night Ferry Ep. 8.mkv", "Night Ferry", null, 8],
		["www.example.org - Night Ferry S01E01.mkv", "Night Ferry", 1, 1],
		["R.A.F.T.S02E01.mkv", "R.A.F.T", 2, 1],
		["1907.S01E04.mkv", "1907", 1, 4],
		["night.ferry.412.hdtv-grp.mp4", "night ferry", 4, 12],
		["Night.Ferry.S00E02.mkv", "Night Ferry", 0, 2],
		["Late.Talk.2021.03.09.Guest.720p.WEB.h264-GRP.mkv", "Late Talk", null, null],
		["Sky Garden - 01.mkv", "Sky Garden", null, 1],
		["Sky Garden (2021) - 01 - Seeds.mkv", "Sky Garden", null, 1],
		["Sky Garden 2nd Season - 03.mp4", "Sky Garden", 2, 3],
		["[Group] Sky Garden [1080p]/Sky Garden - 01.mp4", "Sky Garden", null, 1],
		["天空花园.EP03.2023.1080p.WEB-DL.mp4", "天空花园", null, 3],
		["El Faro T01E03.mp4", "El Faro", 1, 3],
		["[Group] Show - 1071v2 [1080p].mkv", "Show", null, 1071],
		["[Group]_Sky_Garden_-_04_[A1B2C3D4].mkv", "Sky Garden", null, 4],
		["[Group] Sky Garden 100 - 04 (BD 1920x1080 x264).mkv", "Sky Garden 100", null, 4],
		["[Group] Sky Garden S2 - 03 (720p).mkv", "Sky Garden", 2, 3],
		["[Group] Sky Garden 2nd Season - 03 [720p].mkv", "Sky Garden", 2, 3],
		["[Group] Sky Garden (2021) - 03 [720p].mkv", "Sky Garden", null, 3],
		["[Group] Sky Garden 03 [720p].mkv", "Sky Garden", null, 3],
		["[Group] Sky Garden - OVA 2 [720p].mkv", "Sky Garden", 0, 2],
		["[Group] Sky Garden - 100 Nights - 05 (720p).mkv", "Sky Garden - 100 Nights", null, 5],
		["[Group] Sky Garden (TV) - 05b [720p].mkv", "Sky Garden", null, 5],
		["Sky Garden/[Group][05][720p].mp4", "Sky Garden", null, 5],
		["El Faro [HDTV][Cap.408].avi", "El Faro", 4, 8],
		["[Group] 47 - 03 [720p].mkv", "47", null, 3],
		["[Group][Sky_Garden][09][1080P][x264_AAC].mp4", "Sky Garden", null, 9],
		["【字幕组】【天空花园】【09】【1080P】.mp4", "天空花园", null, 9],
		["天空花园 第二季 第03集.mp4", "天空花园", 2, 3],
		["空の庭 第二十三話.mkv", "空の庭", null, 23],
		["空の庭 第１２話.mkv", "空の庭", null, 12],
		["하늘정원 시즌2 7화.mp4", "하늘정원", 2, 7],
		["天空花园/第3集.mp4", "天空花园", null, 3],
		["Night Ferry/Season 1/02.mkv", "Night Ferry", 1, 2],
		["Night Ferry/Saison 04/11 - Brume.mkv", "Night Ferry", 4, 11],
		["Night Ferry/Season 2/203 Fog.mkv", "Night Ferry", 2, 3],
		["Night Ferry/Season 1/Night Ferry - 103.mkv", "Night Ferry", 1, 103],
		["Night Ferry/Season 1/Chapter 4.mkv", "Night Ferry", 1, 4],
		["Night Ferry/Season 1/Pilot.mkv", "Night Ferry", 1, null],
		["Night Ferry/Season 1/Disc 2/05.mkv", "Night Ferry", 1, 5],
		["Night Ferry/Specials/01 Making of.mkv", "Night Ferry", 0, 1],
		["Night Ferry/3/Episode 6.mkv", "Night Ferry", 3, 6],
		["Night Ferry/Season 1/Night Ferry S02E01.mkv", "Night Ferry", 2, 1],
		["Night.Ferry.S02.1080p.BluRay-GRP/05.mkv", "Night Ferry", 2, 5],
		["Night.Ferry.S02E05.720p-GRP/a8f3k2.mkv", "Night Ferry", 2, 5],
		["Night.Ferry.S02E05.720p-GRP/0a1b2c3d4e5f60718293a4b5c6d7e8f9.mkv", "Night Ferry", 2, 5],
	])("detects %s", (path, title, season, episode) => {
		expect(parseMediaPath(path)).toMatchObject({ kind: "episode", title, season, episode });
	});

	it.each<EpisodeCase>([
		["Sky Garden/07.mkv", "Sky Garden", null, 7],
		["Sky Garden/07. Rain.mkv", "Sky Garden", null, 7],
		["Sky Garden/Sky Garden 1042.mkv", "Sky Garden", null, 1042],
		["Sky Garden/Sky.Garden.07.Rain.x264.mkv", "Sky Garden", null, 7],
		["Deck 9/Deck 9 - 04 - Rain.mkv", "Deck 9", null, 4],
		["Sky Garden/Sky Garden 2 - 04.mkv", "Sky Garden 2", null, 4],
		["47/47 - 04.mkv", "47", null, 4],
		["9 Lives/9 Lives 04.mkv", "9 Lives", null, 4],
		["Sky Garden/Sky Garden 2x4.mkv", "Sky Garden", 2, 4],
		["Sky Garden/Sky Garden Part 3.mkv", "Sky Garden", null, 3],
		["Sky Garden/Sky Garden 3of6.mkv", "Sky Garden", null, 3],
		["Sky Garden/Sky Garden 13-14.mkv", "Sky Garden", null, 13],
		["Sky Garden/Sky Garden (9).mkv", "Sky Garden", null, 9],
		["Sky Garden Season 2 05 Rain.mkv", "Sky Garden", 2, 5],
		["Sky Garden/Interview.mkv", "Sky Garden", null, null],
	])("reads %s when the kind is forced", (path, title, season, episode) => {
		expect(parseMediaPath(path, "episode")).toMatchObject({ title, season, episode });
	});

	it.each([
		["Show - S01E02 - Low Water [WEBDL-720p].mkv", "Low Water"],
		["Show - S01E02 - Low Water [WEBDL-720p][AAC 2.0]-GRP.mkv", "Low Water"],
		["Show.S01E02.Low.Water.1080p.BluRay.x264-GRP.mkv", "Low Water"],
		["Show - S01E02-E03 - Low Water.mkv", "Low Water"],
		["Show - 1x02 - 1x03 - Low Water.mkv", "Low Water"],
		["Show - S01E02 - 40 Knots.mkv", "40 Knots"],
		["Show.2021.03.09.Low.Water.HDTV.mkv", "2021-03-09 Low Water"],
		["Show.S01E02.720p.HDTV.x264-GRP.mkv", null],
		["Show.S01E02.PROPER.MULTi.720p.HDTV.mkv", null],
	])("reads the episode title of %s", (path, episodeTitle) => {
		expect(parseMediaPath(path)).toMatchObject({ episodeTitle });
	});

	it.each([
		["Night.Ferry.2019.S01E01.mkv", "Night Ferry", 2019],
		["Night Ferry (2019) [tvdbid-1234]/Season 01/night.ferry.s01e01.mkv", "Night Ferry", 2019],
		["Night Ferry (1998-2004)/S01E01.mkv", "Night Ferry", 1998],
		["Orbit 1999 (1975)/Orbit.1999.S01E01.mkv", "Orbit 1999", 1975],
	])("reads the series year of %s", (path, title, year) => {
		expect(parseMediaPath(path)).toMatchObject({ title, year });
	});

	it.each([
		["TV/Night Ferry/Season 1/02.mkv", "TV/Night Ferry"],
		["TV/Night Ferry/Season 1/nf.s01e02.mkv", "TV/Night Ferry"],
		["TV/Night Ferry (2019)/Night.Ferry.S01E02.mkv", "TV/Night Ferry (2019)"],
		["TV/Night Ferry/Night.Ferry.S01.720p/Night.Ferry.S01E02.mkv", "TV/Night Ferry"],
		["TV/Night Ferry/Season 1/Night.Ferry.S01E02-GRP/grp.mkv", "TV/Night Ferry"],
		["Downloads/Night.Ferry.S01.720p/Night.Ferry.S01E02.mkv", null],
		["Downloads/Night.Ferry.S01E02.mkv", null],
		["Season 1/Night.Ferry.S01E02.mkv", null],
	])("finds the series directory of %s", (path, seriesDirectory) => {
		expect(parseMediaPath(path)).toMatchObject({ seriesDirectory });
	});
});
