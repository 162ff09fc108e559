import { readFileSync } from "node:fs";
import { basename } from "node:path/posix";
import { describe, expect, it } from "vitest";
import type { MediaPath } from "~/formats/file-names/media-path";
import { parseMediaPath } from "~/formats/file-names/parse-media-path";
import { normalizeName } from "~/formats/file-names/release-name";
import { parseSeasonDirectory } from "~/formats/file-names/season-name";
import { getDataPath } from "./data-directory";

const MIN_PASS_RATE = 0.92;
const SCORED_FIELDS = ["title", "year", "season", "episode"] as const;

type ScoredFields = Partial<Pick<MediaPath, (typeof SCORED_FIELDS)[number]>>;

interface NameRow {
	path: string;
	expected: ScoredFields;
}

/** Returns the rows that assert at least one scored field. */
function readRows(fileName: string): NameRow[] {
	const rows: NameRow[] = JSON.parse(readFileSync(getDataPath("corpus/names", fileName), "utf8"));
	return rows.filter(({ expected }) => SCORED_FIELDS.some((field) => field in expected));
}

/** The corpus keeps the dots and underscores that the app shows as spaces. */
function normalizeValue(value: unknown): unknown {
	return typeof value === "string" ? value.replace(/[._ ]+/g, " ").toLowerCase() : value;
}

function matchesRow(actual: ScoredFields, { expected }: NameRow): boolean {
	return SCORED_FIELDS.filter((field) => field in expected).every(
		(field) => normalizeValue(actual[field]) === normalizeValue(expected[field]),
	);
}

describe("Jellyfin's naming test cases", () => {
	it.each<[string, (path: string) => ScoredFields]>([
		["episodes.json", (path) => parseMediaPath(path, "episode")],
		["movies.json", (path) => parseMediaPath(path, "movie")],
		[
			"season-directories.json",
			(path) => ({ season: parseSeasonDirectory(normalizeName(basename(path)))?.season ?? null }),
		],
	])("reach the minimum pass rate in %s", (fileName, parsePath) => {
		const rows = readRows(fileName);

		const failedPaths = rows
			.filter((row) => !matchesRow(parsePath(row.path), row))
			.map((row) => row.path);

		console.info(`${fileName}: ${rows.length - failedPaths.length}/${rows.length}`, failedPaths);
		expect(1 - failedPaths.length / rows.length).toBeGreaterThanOrEqual(MIN_PASS_RATE);
	});
});
