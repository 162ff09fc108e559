import { describe, expect, it, vi } from "vitest";
import type { StoragePath } from "~/services/file-storage";
import { createTestContext } from "~test/factories/context";
import { clearCache, getCachedFileUri, getCacheSizeBytes, trimCache } from "./cache";

const FILE_SIZE_BYTES = 200_000_000;

/** Returns a context with a file at each of `paths`, the first one being the oldest. */
async function createContextWithFiles(paths: StoragePath[]) {
	const context = await createTestContext();
	for (const [modifiedAtMs, path] of paths.entries()) {
		context.fileStorage.files.set(path, {
			path,
			modifiedAtMs,
			sizeBytes: FILE_SIZE_BYTES,
			bytes: new Uint8Array(),
		});
	}
	return context;
}

describe("getCachedFileUri", () => {
	it("writes the file once for concurrent requests", async () => {
		const context = await createTestContext();
		const path = "cache/sources/a";
		const writeFile = vi.fn(() => context.fileStorage.writeFile(path, new Uint8Array(1)));

		await Promise.all([
			getCachedFileUri(context, path, writeFile),
			getCachedFileUri(context, path, writeFile),
		]);

		expect(writeFile).toHaveBeenCalledOnce();
	});

	it("trims the cache after 25 MB of writes", async () => {
		const context = await createContextWithFiles([
			"cache/sources/a",
			"cache/sources/b",
			"cache/sources/c",
		]);
		const path = "cache/sources/d";

		await getCachedFileUri(context, path, () =>
			context.fileStorage.writeFile(path, new Uint8Array(25_000_000)),
		);

		await expect.poll(() => getCacheSizeBytes(context)).toBe(425_000_000);
	});
});

describe("trimCache", () => {
	it("evicts the least recently used file", async () => {
		const context = await createContextWithFiles([
			"cache/sources/a",
			"cache/sources/b",
			"cache/sources/c",
		]);
		await getCachedFileUri(context, "cache/sources/a", vi.fn());

		await trimCache(context);

		expect([...context.fileStorage.files.keys()]).toEqual(["cache/sources/a", "cache/sources/c"]);
	});
});

describe("clearCache", () => {
	it("deletes cached files but no documents", async () => {
		const context = await createContextWithFiles(["cache/sources/a", "documents/sources/b"]);

		await clearCache(context);

		expect([...context.fileStorage.files.keys()]).toEqual(["documents/sources/b"]);
	});
});
