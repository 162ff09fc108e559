import type { Queryable } from "~/database/database";
import { findImportedFile, listImportedFiles } from "~/database/imported-file-repository";
import { AppError } from "~/models/app-error";
import type { FileStorage, StoragePath } from "~/services/file-storage";
import type { FileTree } from "~/services/file-tree";

/** Presents the imported copies as one directory, under their original names. */
export function createImportedFileTree(database: Queryable, fileStorage: FileStorage): FileTree {
	async function getStoragePath(name: string): Promise<StoragePath> {
		const file = await findImportedFile(database, name);
		if (!file || !(await fileStorage.getFile(file.storagePath))) {
			throw new AppError("not_found", `No imported file has name=${name}`);
		}
		return file.storagePath;
	}

	return {
		async listDirectory() {
			const files = await listImportedFiles(database);
			return files.map((file) => ({
				name: file.name,
				isDirectory: false,
				sizeBytes: file.sizeBytes,
				modifiedAtMs: file.importedAt.getTime(),
			}));
		},
		async openReader(path) {
			return fileStorage.openReader(await getStoragePath(path));
		},
		async getStreamUrl(path) {
			return { url: fileStorage.getUri(await getStoragePath(path)) };
		},
	};
}
