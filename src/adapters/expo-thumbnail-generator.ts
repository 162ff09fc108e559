import { File } from "expo-file-system";
import { ImageManipulator, SaveFormat } from "expo-image-manipulator";
import { getThumbnailAsync, type VideoThumbnailsResult } from "expo-video-thumbnails";
import type { ThumbnailGenerator } from "~/services/thumbnail-generator";
import { prepareDestination } from "./expo-file-storage";

const JPEG_QUALITY = 0.8;

export const expoThumbnailGenerator: ThumbnailGenerator = {
	async generateThumbnail({ stream, timeSec, maxSizePx, outputPath }) {
		// The library writes a full-resolution JPEG to the cache directory.
		const frame = await getThumbnailAsync(stream.url, {
			time: Math.round(timeSec * 1000),
			headers: stream.headers ?? {},
		});
		try {
			const resizedFile = await resizeFrame(frame, maxSizePx);
			await resizedFile.move(prepareDestination(outputPath), { overwrite: true });
		} finally {
			new File(frame.uri).delete();
		}
	},
};

async function resizeFrame(frame: VideoThumbnailsResult, maxSizePx: number): Promise<File> {
	const scale = Math.min(1, maxSizePx / Math.max(frame.width, frame.height));
	const manipulation = ImageManipulator.manipulate(frame.uri);
	const image = await manipulation.resize({ width: Math.round(frame.width * scale) }).renderAsync();
	const { uri } = await image.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY });
	image.release();
	manipulation.release();
	return new File(uri);
}
