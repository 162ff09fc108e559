import { assertSizeWithinLimit } from "~/models/size-limit";
import type { PickedFile } from "~/services/file-picker";
import type { StoragePath } from "~/services/file-storage";
import type { AppContext } from "../app-context";
import { copyPickedFile } from "../storage/copy-picked-file";

interface StoreRequest {
	file: PickedFile;
	path: StoragePath;
	maxSizeBytes: number;
}

/** Copies `file` to `path` and runs `register`, which validates the copy. A failure leaves no file. */
export async function storePickedFile<Result>(
	{ fileStorage }: AppContext,
	{ file, path, maxSizeBytes }: StoreRequest,
	register: () => Promise<Result>,
): Promise<Result> {
	assertSizeWithinLimit(file.sizeBytes ?? 0, maxSizeBytes);
	try {
		await copyPickedFile(fileStorage, file, path);
		return await register();
	} catch (error) {
		await fileStorage.deletePath(path);
		throw error;
	}
}
