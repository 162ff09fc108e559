import { File } from "expo-file-system";

/** Deletes from the in-memory file system of jest-expo. */
export const folderAccessModule = {
	async deleteRecursively(uri: string): Promise<void> {
		const file = new File(uri);
		if (file.exists) {
			file.delete();
		}
	},
};
