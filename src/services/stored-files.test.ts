import { describe, expect, it } from "vitest";
import { MemoryFileStorage } from "~test/fakes/memory-file-storage";
import { readJsonFile } from "./stored-files";

describe("readJsonFile", () => {
	it("returns null for a truncated file", async () => {
		const fileStorage = new MemoryFileStorage();
		await fileStorage.writeFile("documents/a.json", Buffer.from('{"chapters":'));

		expect(await readJsonFile(fileStorage, "documents/a.json")).toBeNull();
	});
});
