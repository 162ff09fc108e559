/** The files below `cache/sources`. A file's modification time records its last use. */
import type { StoragePath, StoredFile } from "~/services/file-storage";
import type { AppContext } from "../app-context";
import { CACHE_DIRECTORY } from "../sources/source-directories";

const MAX_CACHE_BYTES = 500_000_000;
/** A trim lists the whole cache, so it frees this much headroom and runs again when that is used. */
const TRIM_HEADROOM_BYTES = 25_000_000;
/** The resolution of the eviction order. It saves a write for most cache hits. */
const TOUCH_INTERVAL_MS = 60 * 60 * 1000;

/** Returns the URI of `path`. On a cache miss, `writeFile` must create that file. */
export async function getCachedFileUri(
	context: AppContext,
	path: StoragePath,
	writeFile: () => Promise<void>,
): Promise<string> {
	const { pendingRequests } = context.cache;
	const request = Promise.allSettled([pendingRequests.get(path)]).then(() =>
		ensureFileCached(context, path, writeFile),
	);
	pendingRequests.set(path, request);
	try {
		await request;
	} finally {
		if (pendingRequests.get(path) === request) {
			pendingRequests.delete(path);
		}
	}
	return context.fileStorage.getUri(path);
}

export async function getCacheSizeBytes({ fileStorage }: AppContext): Promise<number> {
	return sumSizeBytes(await fileStorage.listFiles(CACHE_DIRECTORY));
}

/** Downloads, imports and fonts are documents, so they stay. */
export async function clearCache({ cache, fileStorage }: AppContext): Promise<void> {
	await fileStorage.deletePath(CACHE_DIRECTORY);
	cache.writtenBytesSinceTrim = 0;
	cache.generation.update({ value: cache.generation.getSnapshot().value + 1 });
}

/** Evicts the least recently used files until the cache is within its limit. */
export async function trimCache({ cache, fileStorage }: AppContext): Promise<void> {
	cache.writtenBytesSinceTrim = 0;
	const files = await fileStorage.listFiles(CACHE_DIRECTORY);
	let excessBytes = sumSizeBytes(files) - (MAX_CACHE_BYTES - TRIM_HEADROOM_BYTES);
	if (excessBytes <= 0) {
		return;
	}
	for (const file of files.sort((first, second) => first.modifiedAtMs - second.modifiedAtMs)) {
		await fileStorage.deletePath(file.path);
		excessBytes -= file.sizeBytes;
		if (excessBytes <= 0) {
			return;
		}
	}
}

async function ensureFileCached(
	context: AppContext,
	path: StoragePath,
	writeFile: () => Promise<void>,
): Promise<void> {
	const { cache, fileStorage } = context;
	const file = await fileStorage.getFile(path);
	// A power loss can leave an empty file.
	if (file && file.sizeBytes > 0) {
		if (Date.now() - file.modifiedAtMs >= TOUCH_INTERVAL_MS) {
			await fileStorage.touchFile(path);
		}
		return;
	}
	await writeFile();
	const writtenFile = await fileStorage.getFile(path);
	cache.writtenBytesSinceTrim += writtenFile?.sizeBytes ?? 0;
	if (cache.writtenBytesSinceTrim >= TRIM_HEADROOM_BYTES) {
		// The next trim makes up for one that fails.
		void Promise.allSettled([trimCache(context)]);
	}
}

function sumSizeBytes(files: StoredFile[]): number {
	return files.reduce((totalBytes, file) => totalBytes + file.sizeBytes, 0);
}
