/** What every `FileTree` must do, whichever protocol and server are behind it. */
import { createHash } from "node:crypto";
import { mkdirSync, utimesSync, writeFileSync } from "node:fs";
import { dirname, join } from "node:path";
import { describe, expect, it } from "vitest";
import type { FileTree } from "~/services/file-tree";
import { readAndClose } from "~/services/range-reader";

const MODIFIED_AT = new Date("2024-05-06T07:08:09Z");
const VIDEO_BYTES = createHash("shake256", { outputLength: 3_000_001 }).digest();
const LARGE_DIRECTORY_FILE_COUNT = 3000;
const IRREGULAR_PATHS = [
	"#1/[G] 100% a+b é.mkv",
	"日本語/第3集 動画.mkv",
	"decomposed/cafe\u0301.mkv",
	"007/1e3",
	"encoded/a%20b &amp; c;d=e.mkv",
	"it's/😀.mkv",
];

/** Writes the files that the contract expects into `rootDirectory`, for a server to share. */
export function writeContractFiles(rootDirectory: string): void {
	function writeFile(path: string, content: string | Uint8Array): void {
		const filePath = join(rootDirectory, path);
		mkdirSync(dirname(filePath), { recursive: true });
		writeFileSync(filePath, content);
		utimesSync(filePath, MODIFIED_AT, MODIFIED_AT);
	}

	writeFile("videos/video.mp4", VIDEO_BYTES);
	writeFile("empty.mp4", "");
	mkdirSync(join(rootDirectory, "empty-directory"));
	for (const path of IRREGULAR_PATHS) {
		writeFile(path, path);
	}
	for (let index = 0; index < LARGE_DIRECTORY_FILE_COUNT; index++) {
		writeFile(`large/Home video number ${index}.mp4`, "");
	}
}

/** Declares the contract's tests. The tree's root must hold the files of `writeContractFiles`. */
export function describeFileTreeContract(getFileTree: () => FileTree): void {
	describe("listDirectory", () => declareListingTests(getFileTree));
	describe("openReader", () => declareReaderTests(getFileTree));
	describe("getStreamUrl", () => declareStreamTests(getFileTree));
}

function declareListingTests(getFileTree: () => FileTree): void {
	it("reports a file's name, size and modification time", async () => {
		expect(await getFileTree().listDirectory("videos")).toEqual([
			{
				name: "video.mp4",
				isDirectory: false,
				sizeBytes: VIDEO_BYTES.length,
				modifiedAtMs: MODIFIED_AT.getTime(),
			},
		]);
	});

	it.each(IRREGULAR_PATHS.map(dirname))("lists the directory %s in the root", async (name) => {
		const entries = await getFileTree().listDirectory("");

		expect(entries).toContainEqual(expect.objectContaining({ name, isDirectory: true }));
	});

	it.each(IRREGULAR_PATHS)("lists %s under its exact name", async (path) => {
		const entries = await getFileTree().listDirectory(dirname(path));

		expect(entries.map(({ name }) => `${dirname(path)}/${name}`)).toEqual([path]);
	});

	it("returns no entries for an empty directory", async () => {
		expect(await getFileTree().listDirectory("empty-directory")).toEqual([]);
	});

	it("lists every file of a large directory", async () => {
		expect(await getFileTree().listDirectory("large")).toHaveLength(LARGE_DIRECTORY_FILE_COUNT);
	});

	it("fails with not_found for a missing directory", async () => {
		await expect(getFileTree().listDirectory("missing")).rejects.toMatchObject({
			code: "not_found",
		});
	});

	it("rejects when signal has aborted", async () => {
		await expect(getFileTree().listDirectory("large", AbortSignal.abort())).rejects.toThrow();
	});
}

function declareReaderTests(getFileTree: () => FileTree): void {
	function readRange(path: string, offsetBytes: number, lengthBytes: number): Promise<Buffer> {
		return readAndClose(getFileTree().openReader(path), async (reader) =>
			Buffer.from(await reader.readRange(offsetBytes, lengthBytes)),
		);
	}

	it.each([
		["videos/video.mp4", VIDEO_BYTES.length],
		["empty.mp4", 0],
	])("reports the size of %s", async (path, expectedSizeBytes) => {
		const sizeBytes = await readAndClose(
			getFileTree().openReader(path),
			async (reader) => reader.sizeBytes,
		);

		expect(sizeBytes).toBe(expectedSizeBytes);
	});

	it.each([
		["the first bytes", 0, 16],
		["a range in the middle", 1_234_567, 70_000],
		["the whole file", 0, VIDEO_BYTES.length],
		["a range that crosses the end", VIDEO_BYTES.length - 10, 100],
		["nothing after the end", VIDEO_BYTES.length + 1, 100],
		["an empty range", 100_000, 0],
	])("reads %s", async (_description, offsetBytes, lengthBytes) => {
		const bytes = await readRange("videos/video.mp4", offsetBytes, lengthBytes);

		expect(bytes.equals(VIDEO_BYTES.subarray(offsetBytes, offsetBytes + lengthBytes))).toBe(true);
	});

	it.each(IRREGULAR_PATHS)("reads %s", async (path) => {
		expect((await readRange(path, 0, 1000)).toString()).toBe(path);
	});

	it("fails with not_found for a missing file", async () => {
		await expect(getFileTree().openReader("missing.mp4")).rejects.toMatchObject({
			code: "not_found",
		});
	});
}

function declareStreamTests(getFileTree: () => FileTree): void {
	it.each(IRREGULAR_PATHS)("serves %s to a player", async (path) => {
		const { url, headers } = await getFileTree().getStreamUrl(path);

		const response = await fetch(url, { headers });

		expect(await response.text()).toBe(path);
	});

	it("serves the range that a player seeks to", async () => {
		const { url, headers } = await getFileTree().getStreamUrl("videos/video.mp4");

		const response = await fetch(url, { headers: { ...headers, Range: "bytes=2000000-2000099" } });

		expect(Buffer.from(await response.arrayBuffer())).toEqual(
			VIDEO_BYTES.subarray(2_000_000, 2_000_100),
		);
	});
}
