import { ImageManipulator } from "expo-image-manipulator";
import type { VideoPlayer } from "expo-video";
import type { StreamLocation } from "~/services/stream-location";
import type { ThumbnailGenerator, ThumbnailRequest } from "~/services/thumbnail-generator";
import { saveJpeg } from "../expo-thumbnail-generator";
import { ExpoVideoEngine } from "./expo-video-engine";

/** The system player, which also writes frames of its video to files. */
export class FrameExtractingEngine extends ExpoVideoEngine {
	findThumbnailGenerator(stream: StreamLocation): ThumbnailGenerator | null {
		const player = this.findPlayerOfStream(stream);
		return player && { generateThumbnail: (request) => saveFrame(player, request) };
	}
}

async function saveFrame(
	player: VideoPlayer,
	{ timeSec, maxSizePx, outputPath }: ThumbnailRequest,
): Promise<void> {
	// One time per call, because a frame that fails rejects its whole batch.
	const [frame] = await player.generateThumbnailsAsync([timeSec], {
		maxWidth: maxSizePx,
		maxHeight: maxSizePx,
	});
	if (!frame) {
		throw new Error(`The player has no item from which to extract timeSec=${timeSec}`);
	}
	try {
		await saveJpeg(ImageManipulator.manipulate(frame), outputPath);
	} finally {
		frame.release();
	}
}
