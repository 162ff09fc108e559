import { readdirSync, readFileSync } from "node:fs";
import { describe, expect, it } from "vitest";
import { type ItemDto, itemSchema } from "~/sources/media-server/dto/item-dto";
import { mapItem } from "~/sources/media-server/listing/map-item";
import { mountMediaServer, signIn } from "../factories/media-servers";
import { listStoredTitles } from "../factories/stored-items";
import { getDataPath } from "./data-directory";

const DETAIL_FILE_NAME = "watch-target.json";

function readRecording(fileName: string): { Items: ItemDto[] } {
	return JSON.parse(readFileSync(getDataPath("recorded", "emby", fileName), "utf8"));
}

/** Syncs an Emby server whose item lists hold the rows of `fileNames`. */
async function syncRecordings(fileNames: string[]) {
	const server = await mountMediaServer("emby");
	const rows = fileNames.flatMap((fileName) => readRecording(fileName).Items);
	server.interceptRequests(({ url }) => {
		const itemTypes = new URL(url).searchParams.get("IncludeItemTypes")?.split(",");
		return (
			itemTypes &&
			Response.json({ Items: rows.filter(({ Type = "" }) => itemTypes.includes(Type)) })
		);
	});
	return signIn(server);
}

describe("responses recorded from Emby", () => {
	const listFileNames = readdirSync(getDataPath("recorded", "emby")).filter(
		(fileName) => fileName.endsWith(".json") && fileName !== DETAIL_FILE_NAME,
	);

	it.each(listFileNames)("every row of %s is valid", (fileName) => {
		expect(itemSchema.array().safeParse(readRecording(fileName).Items).error).toBeUndefined();
	});

	it.each(listFileNames)("every video of %s is stored", async (fileName) => {
		const videos = readRecording(fileName).Items.filter(({ Type }) => Type !== "Series");

		const { context } = await syncRecordings([fileName]);

		expect(new Set(await listStoredTitles(context))).toEqual(
			new Set(videos.map(({ Name }) => Name)),
		);
	});

	it("an episode has its series, numbers, duration and watched state", async () => {
		const { getEntry } = await syncRecordings(["items-library.json", "show-episodes.json"]);

		expect(await getEntry("The Bride Possessed")).toMatchObject({
			item: { kind: "episode", season: 1, episode: 1, durationSec: 1495 },
			seriesTitle: "One Step Beyond",
			playbackState: { completed: true },
		});
	});

	it("a resumable movie has its position and its seven-digit date", async () => {
		const { getEntry } = await syncRecordings(["resume.json"]);

		expect((await getEntry("Plan 9 from Outer Space")).playbackState).toMatchObject({
			positionSec: 1800,
			lastPlayedAt: new Date("2026-01-01T20:00:00Z"),
		});
	});

	it("an item detail has its version", () => {
		const item = mapItem(itemSchema.parse(readRecording(DETAIL_FILE_NAME)), {});

		expect(item).toMatchObject({
			title: "Detour",
			year: 1945,
			formats: [{ versionId: "mediasource_12", container: "mp4", sizeBytes: 421_690_362 }],
		});
	});
});
