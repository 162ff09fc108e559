import type { FileStorage } from "~/services/file-storage";
import type { ThumbnailGenerator } from "~/services/thumbnail-generator";
import { encodeHeadersInUrl } from "../servers/header-parameter";

const MAX_DRAW_ATTEMPT_COUNT = 30;

function waitForVideoEvent(video: HTMLVideoElement, eventName: string): Promise<unknown> {
	return new Promise((resolve, reject) => {
		video.addEventListener(eventName, resolve);
		video.addEventListener("error", () =>
			reject(new Error(`Decoding failed: ${video.error?.message}`)),
		);
	});
}

/** Under load, Chromium fires `seeked` before the frame is drawable, and the canvas stays transparent. */
async function drawCurrentFrame(video: HTMLVideoElement, canvas: OffscreenCanvas): Promise<void> {
	const context = canvas.getContext("2d", { willReadFrequently: true });
	for (let attempt = 0; attempt < MAX_DRAW_ATTEMPT_COUNT; attempt++) {
		context?.drawImage(video, 0, 0, canvas.width, canvas.height);
		const alpha = context?.getImageData(0, 0, 1, 1).data[3];
		if (alpha !== 0) {
			return;
		}
		await new Promise(requestAnimationFrame);
	}
}

async function encodeCurrentFrame(video: HTMLVideoElement, maxSizePx: number): Promise<Uint8Array> {
	const scale = Math.min(1, maxSizePx / Math.max(video.videoWidth, video.videoHeight));
	const canvas = new OffscreenCanvas(video.videoWidth * scale, video.videoHeight * scale);
	await drawCurrentFrame(video, canvas);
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
