import { File, Paths } from "expo-file-system";
import { Platform } from "react-native";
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
	writeFile: async (path, bytes) => prepareDestination(path).write(bytes),
	appendFile: async (path, bytes) => prepareDestination(path).write(bytes, { append: true }),
	async importFile(pickedUri, path) {
		const pickedFile = new File(pickedUri);
		// The iOS picker returns a temporary copy; the Android picker returns the original.
		if (Platform.OS === "ios") {
			await pickedFile.move(prepareDestination(path));
		} else {
			await pickedFile.copy(prepareDestination(path));
		}
	},
	touchFile: (path) => folderAccessModule.touchFile(getUri(path)),
	deletePath: (path) => folderAccessModule.deleteRecursively(getUri(path)),
	getFreeSpaceBytes: async () => Paths.availableDiskSpace,
};
