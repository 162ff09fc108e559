import { File } from "expo-file-system";
import { ImageManipulator, type ImageManipulatorContext, SaveFormat } from "expo-image-manipulator";
import { getThumbnailAsync } from "expo-video-thumbnails";
import type { StoragePath } from "~/services/file-storage";
import type { ThumbnailGenerator } from "~/services/thumbnail-generator";
import { prepareDestination } from "./expo-file-storage";

const JPEG_QUALITY = 0.8;

/** Needs no player. On Android it writes the keyframe nearest to `timeSec`. */
export const expoThumbnailGenerator: ThumbnailGenerator = {
	async generateThumbnail({ stream, timeSec, maxSizePx, outputPath }) {
		// The library writes a full-resolution JPEG to the cache directory.
		const frame = await getThumbnailAsync(stream.url, {
			time: Math.round(timeSec * 1000),
			headers: stream.headers ?? {},
		});
		try {
			const scale = Math.min(1, maxSizePx / Math.max(frame.width, frame.height));
			const width = Math.round(frame.width * scale);
			await saveJpeg(ImageManipulator.manipulate(frame.uri).resize({ width }), outputPath);
		} finally {
			new File(frame.uri).delete();
		}
	},
};

/** Renders `manipulation` to `outputPath`, and releases it. */
export async function saveJpeg(
	manipulation: ImageManipulatorContext,
	outputPath: StoragePath,
): Promise<void> {
	const image = await manipulation.renderAsync();
	const { uri } = await image.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY });
	image.release();
	manipulation.release();
	await new File(uri).move(prepareDestination(outputPath), { overwrite: true });
}
