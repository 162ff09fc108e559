import { Directory } from "expo-file-system";
import { z } from "zod";
import type { FolderAccess } from "~/services/folder-access";
import { openExpoFileReader } from "./expo-file-reader";
import { folderAccessModule } from "./folder-access-module";

/** The picker reports a dismissal as an error: the first code on iOS, the second on Android. */
const cancellationSchema = z.object({
	code: z.enum(["ERR_FILE_PICKING_CANCELLED", "ERR_PICKER_CANCELLED"]),
});

export const expoFolderAccess: FolderAccess = {
	async pickFolder() {
		try {
			const { uri } = await Directory.pickDirectoryAsync();
			return await folderAccessModule.resolveBookmark(await folderAccessModule.createBookmark(uri));
		} catch (error) {
			if (cancellationSchema.safeParse(error).success) {
				return null;
			}
			throw error;
		}
	},
	resolveBookmark: (bookmark) => folderAccessModule.resolveBookmark(bookmark),
	releaseBookmark: (bookmark) => folderAccessModule.releaseBookmark(bookmark),
	listChildren: (directoryUri) => folderAccessModule.listChildren(directoryUri),
	openReader: async (fileUri) => openExpoFileReader(fileUri),
};
