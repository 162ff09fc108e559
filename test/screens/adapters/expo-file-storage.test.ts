import { File } from "expo-file-system";
import { expoFileStorage, prepareDestination } from "~/adapters/expo-file-storage";

jest.mock("~/adapters/folder-access-module", () => require("./fake-folder-access-module"));

const PATH = "documents/downloads/poster.jpg";
const BYTES = Uint8Array.of(1, 2, 3, 4);

/** Makes the next native write store half of its bytes, then end as `finishWrite` does. */
function interruptNextWrite(finishWrite: () => Promise<void>): void {
	const { write } = File.prototype;
	jest.spyOn(File.prototype, "write").mockImplementationOnce(async function (this: File, bytes) {
		await write.call(this, bytes.slice(0, bytes.length / 2));
		return finishWrite();
	});
}

async function readStoredBytes(): Promise<number[]> {
	return [...(await new File(expoFileStorage.getUri(PATH)).bytes())];
}

beforeEach(() => prepareDestination(PATH).parentDirectory.delete());
afterEach(() => jest.restoreAllMocks());

describe("expoFileStorage.writeFile", () => {
	it("replaces an existing file", async () => {
		await expoFileStorage.writeFile(PATH, Uint8Array.of(9));

		await expoFileStorage.writeFile(PATH, BYTES);

		expect(await readStoredBytes()).toEqual([...BYTES]);
	});

	it("leaves no file at path if the process ends inside the write", async () => {
		const interruption = Promise.withResolvers<void>();
		interruptNextWrite(() => new Promise(() => interruption.resolve()));

		void expoFileStorage.writeFile(PATH, BYTES);
		await interruption.promise;

		expect(await expoFileStorage.getFile(PATH)).toBeNull();
	});

	it("leaves no file at all if the write fails", async () => {
		interruptNextWrite(() => Promise.reject(new Error("No space left on device")));

		await expect(expoFileStorage.writeFile(PATH, BYTES)).rejects.toThrow("No space left");

		expect(prepareDestination(PATH).parentDirectory.list()).toEqual([]);
	});
});

describe("expoFileStorage.importFile", () => {
	it.each([
		{ isTemporaryCopy: true, expectedExists: false },
		{ isTemporaryCopy: false, expectedExists: true },
	])(
		"leaves exists=$expectedExists for a picked file with isTemporaryCopy=$isTemporaryCopy",
		async ({ isTemporaryCopy, expectedExists }) => {
			await expoFileStorage.writeFile("cache/picked.jpg", BYTES);
			const uri = expoFileStorage.getUri("cache/picked.jpg");

			await expoFileStorage.importFile({ uri, name: "a.jpg", sizeBytes: 4, isTemporaryCopy }, PATH);

			expect(new File(uri).exists).toBe(expectedExists);
		},
	);
});
