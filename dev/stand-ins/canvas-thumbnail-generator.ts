import type { FileStorage } from "~/services/file-storage";
import type { ThumbnailGenerator } from "~/services/thumbnail-generator";
import { encodeHeadersInUrl } from "../servers/header-parameter";

function waitForVideoEvent(video: HTMLVideoElement, eventName: string): Promise<unknown> {
	return new Promise((resolve, reject) => {
		video.addEventListener(eventName, resolve);
		video.addEventListener("error", () =>
			reject(new Error(`Decoding failed: ${video.error?.message}`)),
		);
	});
}

async function encodeCurrentFrame(video: HTMLVideoElement, maxSizePx: number): Promise<Uint8Array> {
	const scale = Math.min(1, maxSizePx / Math.max(video.videoWidth, video.videoHeight));
	const canvas = new OffscreenCanvas(video.videoWidth * scale, video.videoHeight * scale);
	canvas.getContext("2d")?.drawImage(video, 0, 0, canvas.width, canvas.height);
	const blob = await canvas.convertToBlob({ type: "image/jpeg", quality: 0.85 });
	return new Uint8Array(await blob.arrayBuffer());
}

export function createCanvasThumbnailGenerator(fileStorage: FileStorage): ThumbnailGenerator {
	return {
		async generateThumbnail({ stream, timeSec, maxSizePx, outputPath }) {
			const video = document.createElement("video");
			video.crossOrigin = "anonymous";
			video.preload = "metadata";
			video.src = encodeHeadersInUrl(stream);
			try {
				await waitForVideoEvent(video, "loadeddata");
				video.currentTime = timeSec;
				await waitForVideoEvent(video, "seeked");
				await fileStorage.writeFile(outputPath, await encodeCurrentFrame(video, maxSizePx));
			} finally {
				// Releases the decoder.
				video.removeAttribute("src");
				video.load();
			}
		},
	};
}
