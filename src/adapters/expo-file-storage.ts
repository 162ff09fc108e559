import { File, Paths } from "expo-file-system";
import type { FileStorage, StoragePath, StoredFile } from "~/services/file-storage";
import { openExpoFileReader } from "./expo-file-reader";
import { folderAccessModule } from "./folder-access-module";

function getUri(path: StoragePath): string {
	const [rootName, ...segments] = path.split("/");
	return Paths.join(rootName === "cache" ? Paths.cache : Paths.document, ...segments);
}

/** Returns the file at `path` after creating its parent directories. */
export function prepareDestination(path: StoragePath): File {
	const file = new File(getUri(path));
	file.parentDirectory.create({ intermediates: true, idempotent: true });
	return file;
}

async function listFiles(directoryPath: StoragePath): Promise<StoredFile[]> {
	const uri = getUri(directoryPath);
	const children = Paths.info(uri).exists ? await folderAccessModule.listChildren(uri) : [];
	const fileGroups: StoredFile[][] = [];
	for (const { name, isDirectory, sizeBytes, modifiedAtMs } of children) {
		const path: StoragePath = `${directoryPath}/${name}`;
		fileGroups.push(isDirectory ? await listFiles(path) : [{ path, sizeBytes, modifiedAtMs }]);
	}
	return fileGroups.flat();
}

/** Writes a temporary file beside `path`, because a rename is atomic only within a directory. */
async function writeFile(path: StoragePath, bytes: Uint8Array): Promise<void> {
	const temporaryPath: StoragePath = `${path}.tmp`;
	const temporaryFile = prepareDestination(temporaryPath);
	try {
		await temporaryFile.write(bytes);
	} catch (error) {
		await deletePath(temporaryPath);
		throw error;
	}
	await temporaryFile.move(new File(getUri(path)), { overwrite: true });
}

function deletePath(path: StoragePath): Promise<void> {
	return folderAccessModule.deleteRecursively(getUri(path));
}

/** Lists and deletes through the local module, because expo-file-system does both on the JavaScript thread. */
export const expoFileStorage: FileStorage = {
	getUri,
	async getFile(path) {
		const file = new File(getUri(path));
		return file.exists
			? { path, sizeBytes: file.size, modifiedAtMs: file.lastModified ?? 0 }
			: null;
	},
	listFiles,
	openReader: async (path) => openExpoFileReader(getUri(path)),
	writeFile,
	appendFile: async (path, bytes) => prepareDestination(path).write(bytes, { append: true }),
	async importFile({ uri, isTemporaryCopy }, path) {
		const pickedFile = new File(uri);
		if (isTemporaryCopy) {
			await pickedFile.move(prepareDestination(path));
		} else {
			await pickedFile.copy(prepareDestination(path));
		}
	},
	touchFile: (path) => folderAccessModule.touchFile(getUri(path)),
	deletePath,
	deleteTemporaryCopy: (uri) => folderAccessModule.deleteRecursively(uri),
	getFreeSpaceBytes: async () => Paths.availableDiskSpace,
};
