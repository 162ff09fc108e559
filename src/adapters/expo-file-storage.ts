import { Directory, File, Paths } from "expo-file-system";
import { Platform } from "react-native";
import type { FileStorage, StoragePath, StoredFile } from "~/services/file-storage";
import { openExpoFileReader } from "./expo-file-reader";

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

function describeFile(path: StoragePath, file: File): StoredFile {
	return { path, sizeBytes: file.size, modifiedAtMs: file.lastModified ?? 0 };
}

function listDescendantFiles(directoryPath: StoragePath, directory: Directory): StoredFile[] {
	return directory.list().flatMap((child) => {
		const path: StoragePath = `${directoryPath}/${child.name}`;
		return child instanceof Directory
			? listDescendantFiles(path, child)
			: [describeFile(path, child)];
	});
}

export const expoFileStorage: FileStorage = {
	getUri,
	async getFile(path) {
		const file = new File(getUri(path));
		return file.exists ? describeFile(path, file) : null;
	},
	async listFiles(directoryPath) {
		const directory = new Directory(getUri(directoryPath));
		return directory.exists ? listDescendantFiles(directoryPath, directory) : [];
	},
	openReader: async (path) => openExpoFileReader(getUri(path)),
	writeFile: async (path, bytes) => prepareDestination(path).write(bytes),
	async importFile(pickedUri, path) {
		const pickedFile = new File(pickedUri);
		// The iOS picker returns a temporary copy; the Android picker returns the original.
		if (Platform.OS === "ios") {
			await pickedFile.move(prepareDestination(path));
		} else {
			await pickedFile.copy(prepareDestination(path));
		}
	},
	async deletePath(path) {
		const uri = getUri(path);
		const { exists, isDirectory } = Paths.info(uri);
		if (exists) {
			(isDirectory ? new Directory(uri) : new File(uri)).delete();
		}
	},
	getFreeSpaceBytes: async () => Paths.availableDiskSpace,
};
