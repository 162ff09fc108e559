/** Saves a frame of expo-video as a text file that states the frame's time. */
import { File, Paths } from "expo-file-system";
import type { VideoThumbnail } from "expo-video";

export const SaveFormat = { JPEG: "jpeg" };

export const ImageManipulator = {
	manipulate({ requestedTime }: VideoThumbnail) {
		async function saveAsync(): Promise<File> {
			const file = new File(Paths.cache, "manipulated.jpg");
			await file.write(`requestedTime=${requestedTime}`);
			return file;
		}
		return { renderAsync: async () => ({ saveAsync, release: jest.fn() }), release: jest.fn() };
	},
};
