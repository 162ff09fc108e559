import { describe, expect, it } from "vitest";
import { createMemoryReader } from "~/services/memory-reader";
import {
	createAttachedFile,
	createChapterAtom,
	createElement,
	createMatroska,
	createTrackEntry,
	type MatroskaFile,
} from "~test/factories/matroska";
import { createCountingReader } from "~test/fakes/counting-reader";
import type { ContainerInfo } from "../container-info";
import { readContainer } from "../read-container";

const trackEntries = [createTrackEntry(1, "V_VP9")];

function readInfo(file: Partial<MatroskaFile>): Promise<ContainerInfo | null> {
	return readContainer(createMemoryReader(createMatroska({ trackEntries, ...file })));
}

describe("readContainer with Matroska", () => {
	it("reads a duration stored as a 4-byte float", async () => {
		expect(await readInfo({ durationMs: 83_500 })).toMatchObject({ durationMs: 83_500 });
	});

	it("has no duration when the value is NaN", async () => {
		expect(await readInfo({ durationMs: Number.NaN })).toMatchObject({ durationMs: null });
	});

	it("applies the default values of absent track elements", async () => {
		const info = await readInfo({ trackEntries: [createTrackEntry(3, "A_AAC/MPEG4/LC")] });

		expect(info?.tracks).toEqual([
			{
				id: 3,
				type: "audio",
				codec: "aac",
				language: "eng",
				title: null,
				isDefault: true,
				isForced: false,
				channelCount: 1,
			},
		]);
	});

	it.each([
		["chi", "zh-Hant", "zh-Hant"],
		["ger", "de", "ger"],
		["und", "und", null],
	])("reads Language %s with LanguageBCP47 %s as %s", async (code, tag, language) => {
		const entry = createTrackEntry(
			1,
			"S_TEXT/UTF8",
			createElement("Language", code),
			createElement("LanguageBCP47", tag),
		);

		expect(await readInfo({ trackEntries: [entry] })).toMatchObject({ tracks: [{ language }] });
	});

	it("converts a counterclockwise roll to a clockwise rotation", async () => {
		const roll = Buffer.alloc(8);
		roll.writeDoubleBE(90);
		const video = createElement(
			"Video",
			createElement("Projection", createElement("ProjectionPoseRoll", roll)),
		);

		const info = await readInfo({ trackEntries: [createTrackEntry(1, "V_AV1", video)] });

		expect(info?.tracks).toMatchObject([{ rotationDegrees: 270 }]);
	});

	it("reads the chapters of the default edition", async () => {
		const editions = [
			createElement("EditionEntry", createChapterAtom(0, "Theatrical")),
			createElement(
				"EditionEntry",
				createElement("EditionFlagDefault", 1),
				createChapterAtom(500, "Extended"),
			),
		];

		expect(await readInfo({ editions })).toMatchObject({
			chapters: [{ startMs: 500, title: "Extended" }],
		});
	});

	it("omits hidden and disabled chapters", async () => {
		const edition = createElement(
			"EditionEntry",
			createChapterAtom(0, "Hidden", createElement("ChapterFlagHidden", 1)),
			createChapterAtom(1000, "Disabled", createElement("ChapterFlagEnabled", 0)),
			createChapterAtom(2000, "Visible"),
		);

		expect(await readInfo({ editions: [edition] })).toMatchObject({
			chapters: [{ title: "Visible" }],
		});
	});

	it("skips Clusters and attachment bodies", async () => {
		const data = new Uint8Array(1_000_000);
		const attachedFiles = ["a.ttf", "b.ttf"].map((name) =>
			createAttachedFile(name, "font/ttf", data),
		);
		const blocks = [{ trackId: 1, startMs: 0, data }];
		const reader = createCountingReader(createMatroska({ trackEntries, blocks, attachedFiles }));

		await readContainer(reader);

		expect(reader.totals.readBytes).toBeLessThan(64 * 1024);
	});

	it("keeps the tracks of a file that is truncated after its header", async () => {
		const blocks = [{ trackId: 1, startMs: 0, data: new Uint8Array(10_000) }];
		const reader = createMemoryReader(createMatroska({ trackEntries, blocks }).slice(0, 5000));

		expect(await readContainer(reader)).toMatchObject({ tracks: [{ codec: "vp9" }] });
	});

	it("returns null for a file that is truncated before its tracks", async () => {
		const reader = createMemoryReader(createMatroska({ trackEntries }).slice(0, 200));

		expect(await readContainer(reader)).toBeNull();
	});
});
