import * as fc from "fast-check";
import { describe, expect, it } from "vitest";
import { VIDEO_KINDS } from "~/models/media-item";
import { parseMediaPath } from "./parse-media-path";

const NAME_PARTS = [
	"S01E02",
	"1x02",
	"Season 3",
	"第",
	"集",
	"2019",
	"1080p",
	"12",
	"Show",
	...". -_/[]()",
];
const paths = fc
	.array(fc.constantFrom(...NAME_PARTS), { maxLength: 30 })
	.map((parts) => `${parts.join("")}.mkv`);

describe("parseMediaPath", () => {
	it.each([
		["Salt Road (1994).mkv", "Salt Road", 1994],
		["Sam 2015 1080p BluRay.mkv", "Sam", 2015],
		["Salt Road (1994) {imdb-tt0000001} [Remux-2160p][TrueHD 7.1]-GRP.mkv", "Salt Road", 1994],
		["Salt.Road.1994.PROPER.1080p.BluRay.DTS.5.1.x264-GRP.mkv", "Salt Road", 1994],
		["Salt_Road_1994_DVDRip_XviD.avi", "Salt Road", 1994],
		["Salt.Road.EXTENDED.1994.720p.mkv", "Salt Road", 1994],
		["Salt.Road.Directors.Cut.1994.720p.mkv", "Salt Road", 1994],
		["Salt Road [1994].mkv", "Salt Road", 1994],
		["Salt Road (1994) - 2.mkv", "Salt Road", 1994],
		["Salt Road (1994) (Special Edition) BluRay.mkv", "Salt Road", 1994],
		["(1994) Salt Road.mkv", "Salt Road", 1994],
		["[Group] Salt Road (1994) [BD 1920x1080].mkv", "Salt Road", 1994],
		["1912.2018.720p.WEBRip.mp4", "1912", 2018],
		["Orbit.2049.2017.2160p.mkv", "Orbit 2049", 2017],
		["Summer of 1976 (2003).mp4", "Summer of 1976", 2003],
		["[CUT] (2007).mkv", "[CUT]", 2007],
		["Reef 3D (2010).mkv", "Reef 3D", 2010],
		["Mr. Vale (2011).mp4", "Mr. Vale", 2011],
		["Far Stars Episode 4 - Dawn (1977).mkv", "Far Stars Episode 4 - Dawn", 1977],
		["Midnight Special (2016) BluRay.mkv", "Midnight Special", 2016],
		["12x12 (2018).mkv", "12x12", 2018],
		["盐路（1994）.mkv", "盐路", 1994],
		["Salt Road (1994)/salt.road.mkv", "Salt Road", 1994],
		["Salt Road (1994)/movie.mkv", "Salt Road", 1994],
		["Salt.Road.1994.1080p.BluRay.x264-GRP/grp-sr.mkv", "Salt Road", 1994],
		["Hunting Season 2 (2008)/Hunting Season 2 (2008).mkv", "Hunting Season 2", 2008],
	])("detects the movie %s", (path, title, year) => {
		expect(parseMediaPath(path)).toMatchObject({ kind: "movie", title, year });
	});

	it.each([
		"VID_20240102_1200.mp4",
		"2024-01-31 15.30.12.mp4",
		"PXL_20230815_101112345.TS.mp4",
		"IMG_2019.MOV",
		"IMG_E2019 (1080p).MOV",
		"VID-20220304-WA0012.mp4",
		"GX010042.MP4",
		"00012.MTS",
		"Screen Recording 2024-01-31 at 15.30.12.mov",
		"5E12A0B4-E123-4E56-9A01-0123456789AB.mov",
		"Christmas 2019.mp4",
		"Iceland 2019 4K.mp4",
		"Birthday 2019-05-04 1080p.mp4",
		"Birthday 04.05.2019 1080p.mp4",
		"Holiday - 01.mp4",
		"Holiday - 01 (1080p).mp4",
		"[2019] Holiday - 01.mp4",
		"Holiday - 2.mkv",
		"Wedding - 12 June.mkv",
		"Galaxy S21 - 01.mp4",
		"Ski Season 2019 - 01.mp4",
		"Beach (2).mp4",
		"100.mp4",
		"4x4 trail.mp4",
		"Relay 4x100.mp4",
		"Relay 4x50m.mp4",
		"Export 1920x1080.mp4",
		"Sleep 2.mp4",
		"BMW E46 track day.mp4",
		"2023/07/14.mp4",
		"Galaxy S21/clip 1.mp4",
		"S21/Beach.mp4",
		"Ski Season 2019/Jump 2.mp4",
		"Football/Season 2023/Final.mp4",
		"Wedding/Extras/Speech 1.mp4",
		"Italy (2019)/Beach.mp4",
		"Show/Season 1/VID_20240102_1200.mp4",
	])("detects the home video %s", (path) => {
		expect(parseMediaPath(path).kind).toBe("home_video");
	});

	it("keeps the file name as the title of a home video", () => {
		expect(parseMediaPath("Trips/Lake_day.2019.mp4")).toMatchObject({
			title: "Lake_day.2019",
			year: null,
		});
	});

	it.each([
		["Salt Road 1994.mp4", "Salt Road", 1994],
		["Salt.Road.720p.mkv", "Salt Road", null],
		["1912.mkv", "1912", null],
		["Recital 2016.05.20.mkv", "Recital 2016.05.20", null],
		["[untitled].mkv", "[untitled]", null],
	])("reads %s when the kind is forced to movie", (path, title, year) => {
		expect(parseMediaPath(path, "movie")).toMatchObject({ title, year });
	});

	it("returns forcedKind for any path", () => {
		const property = fc.property(paths, fc.constantFrom(...VIDEO_KINDS), (path, forcedKind) => {
			expect(parseMediaPath(path, forcedKind).kind).toBe(forcedKind);
		});

		fc.assert(property, { seed: 1, numRuns: 1000 });
	});

	it("returns a non-empty title for any path", () => {
		const property = fc.property(paths, (path) => {
			expect(parseMediaPath(path).title).not.toBe("");
		});

		fc.assert(property, { seed: 1, numRuns: 1000 });
	});
});
