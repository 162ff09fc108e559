import { describe, expect, it, vi } from "vitest";
import { listFonts } from "~/database/font-repository";
import { createTestContext, type TestContext } from "~test/factories/context";
import { createPickedFile, importVideo } from "~test/factories/imports";
import { createAttachedFile } from "~test/factories/matroska";
import { createSubtitledMatroska } from "~test/factories/subtitle-files";
import { playFromFolder } from "~test/factories/subtitle-tracks";
import { readRubikFont } from "~test/factories/subtitles";
import { deleteImportedFont, importFonts } from "./imported-fonts";
import { loadFontFiles } from "./load-fonts";

const FONT = readRubikFont();

async function createContextWithFont(): Promise<TestContext> {
	const context = await createTestContext();
	await importFonts(context, [createPickedFile(context, "download.bin", FONT)]);
	return context;
}

describe("importFonts", () => {
	it("names a font by its internal family", async () => {
		const { database } = await createContextWithFont();

		expect(await listFonts(database)).toMatchObject([{ family: "Rubik" }]);
	});

	it.each([
		{ variant: "400Regular", expectedCount: 1 },
		{ variant: "700Bold", expectedCount: 2 },
	])(
		"holds $expectedCount after a second import of $variant",
		async ({ variant, expectedCount }) => {
			const context = await createContextWithFont();

			await importFonts(context, [createPickedFile(context, "Rubik.ttf", readRubikFont(variant))]);

			expect(await context.fileStorage.listFiles("documents/fonts")).toHaveLength(expectedCount);
		},
	);

	it("refuses a file above 64 MiB before copying it", async () => {
		const context = await createTestContext();
		const file = { uri: "picked://unreadable", name: "a.ttf", sizeBytes: 64 * 1024 * 1024 + 1 };

		const { failures } = await importFonts(context, [file]);

		expect(failures).toMatchObject([{ error: { code: "too_large" } }]);
	});

	it("reports an invalid file and imports the rest", async () => {
		const context = await createTestContext();

		const result = await importFonts(context, [
			createPickedFile(context, "notes.ttf", Buffer.from("Not a font")),
			createPickedFile(context, "Rubik.ttf", FONT),
		]);

		expect(result).toMatchObject({
			importedCount: 1,
			failures: [{ file: { name: "notes.ttf" }, error: { code: "invalid_font" } }],
		});
	});
});

describe("deleteImportedFont", () => {
	it("deletes the copy", async () => {
		const context = await createContextWithFont();

		await deleteImportedFont(context, (await listFonts(context.database))[0]);

		expect(await context.fileStorage.listFiles("documents/fonts")).toEqual([]);
	});
});

describe("loadFontFiles", () => {
	it.each([
		{ family: "rubik", expectedCount: 1 },
		{ family: "Rubik-Regular", expectedCount: 1 },
		{ family: "Arial", expectedCount: 0 },
	])("reads $expectedCount imported fonts for $family", async ({ family, expectedCount }) => {
		const context = await createContextWithFont();
		const item = await importVideo(context);

		const request = { item, attachedFonts: [], families: [family], onFailure: vi.fn() };

		expect(await loadFontFiles(context, request)).toHaveLength(expectedCount);
	});

	it("reports an invalid Matroska attachment and reads the rest", async () => {
		const attachedFiles = [
			createAttachedFile("broken.ttf", "font/ttf", Buffer.from("Not a font")),
			createAttachedFile("Rubik.ttf", "font/ttf", FONT),
		];
		const { context, item, subtitles } = await playFromFolder({
			"a.mkv": createSubtitledMatroska("S_TEXT/UTF8", { attachedFiles }),
		});
		const attachedFonts = subtitles.getSnapshot().fonts;
		const onFailure = vi.fn();

		const files = await loadFontFiles(context, { item, attachedFonts, families: [], onFailure });

		expect(files.map(({ length }) => length)).toEqual([FONT.length]);
		expect(onFailure.mock.calls).toMatchObject([
			[{ fileName: "broken.ttf" }, { code: "invalid_font" }],
		]);
	});
});
