import { describe, expect, it, vi } from "vitest";
import { listSourceSummaries } from "~/database/source-repository";
import { createTestContext } from "~test/factories/context";
import { createPickedFile, importVideo } from "~test/factories/imports";
import { createMp4 } from "~test/factories/mp4";
import { listStoredTitles } from "~test/factories/stored-items";
import { importFiles } from "./import-files";

const sourceName = "Imported";

describe("importFiles", () => {
	it("stores the duration that the container states", async () => {
		const context = await createTestContext();

		const item = await importVideo(context, { durationSec: 125 });

		expect(item.durationSec).toBe(125);
	});

	it("imports two files that have the same name", async () => {
		const context = await createTestContext();
		const files = [createPickedFile(context, "Beach.mp4"), createPickedFile(context, "Beach.mp4")];

		await importFiles(context, { files, sourceName });

		expect(await listStoredTitles(context)).toEqual(["Beach", "Beach (2)"]);
	});

	it("adds a later import to the same source", async () => {
		const context = await createTestContext();
		await importVideo(context, { name: "First.mp4" });

		await importVideo(context, { name: "Second.mp4" });

		expect(await listSourceSummaries(context.database)).toMatchObject([{ videoCount: 2 }]);
	});

	it("imports a corrupt container without a duration", async () => {
		const context = await createTestContext();

		const item = await importVideo(context, { bytes: createMp4().slice(0, 40) });

		expect(item.durationSec).toBeNull();
	});

	describe.each([
		{ code: "not_a_video", name: "Notes.pdf", bytes: createMp4(), overrides: {} },
		{ code: "empty_file", name: "Empty.mp4", bytes: new Uint8Array(0), overrides: {} },
		{
			code: "unreadable_file",
			name: "Locked.mp4",
			bytes: createMp4(),
			overrides: { uri: "picked://missing" },
		},
		{
			code: "not_enough_space",
			name: "Huge.mp4",
			bytes: createMp4(),
			overrides: { sizeBytes: 1e15 },
		},
	])("with a file that fails as $code", ({ code, name, bytes, overrides }) => {
		async function importWithValidFile() {
			const context = await createTestContext();
			const files = [
				{ ...createPickedFile(context, name, bytes), ...overrides },
				createPickedFile(context, "Valid.mp4"),
			];
			return { context, result: await importFiles(context, { files, sourceName }) };
		}

		it("reports the file's name and the cause", async () => {
			const { result } = await importWithValidFile();

			expect(result.failures).toMatchObject([{ file: { name }, error: { code } }]);
		});

		it("imports the other file", async () => {
			const { context } = await importWithValidFile();

			expect(await listStoredTitles(context)).toEqual(["Valid"]);
		});

		it("leaves no partial copy", async () => {
			const { context } = await importWithValidFile();

			expect(context.fileStorage.files.size).toBe(1);
		});
	});

	it("reports a disk that fills during the copy", async () => {
		const context = await createTestContext();
		vi.spyOn(context.fileStorage, "importFile").mockImplementation(async () => {
			context.fileStorage.freeSpaceBytes = 0;
			throw new Error("write failed");
		});

		const result = await importFiles(context, {
			files: [createPickedFile(context, "A.mp4")],
			sourceName,
		});

		expect(result.failures).toMatchObject([{ error: { code: "not_enough_space" } }]);
	});

	it("creates no source when every file fails", async () => {
		const context = await createTestContext();

		await importFiles(context, { files: [createPickedFile(context, "Notes.pdf")], sourceName });

		expect(await listSourceSummaries(context.database)).toEqual([]);
	});

	it("reports the copied fraction while a copy runs", async () => {
		const context = await createTestContext();
		const onProgress = vi.fn();
		vi.useFakeTimers();
		vi.spyOn(context.fileStorage, "importFile").mockImplementation(async (_uri, path) => {
			await context.fileStorage.writeFile(path, new Uint8Array(25));
			await vi.advanceTimersToNextTimerAsync();
		});
		const files = [createPickedFile(context, "Large.mp4", new Uint8Array(100))];

		await importFiles(context, { files, sourceName, onProgress });

		expect(onProgress).toHaveBeenLastCalledWith({
			fileName: "Large.mp4",
			fileIndex: 0,
			copiedFraction: 0.25,
		});
	});
});
