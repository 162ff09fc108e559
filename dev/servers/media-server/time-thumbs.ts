import type { LongVideo } from "../../sample-library/catalog";
import type { SceneName } from "../../sample-library/generator/scenes";
import { getStillPath } from "../../sample-library/sample-paths";
import { PUBLIC_DIRECTORY } from "../serve-sample";
import { encodeBif } from "./encode-bif";

export const THUMB_INTERVAL_SEC = 10;
export const THUMB_WIDTH = 320;
export const THUMB_HEIGHT = 180;
/** The column count and the row count of a trickplay sheet. */
export const SHEET_SIDE_COUNT = 10;

/** Shared by all stand-in servers, because tests start many and a sheet is slow to render. */
const imagesByKey = new Map<string, Promise<Buffer>>();

/** Returns the scene that each time thumbnail shows. */
export function listFrameScenes({ chapters }: LongVideo): SceneName[] {
	return chapters.flatMap(({ durationSec, scenes }) =>
		scenes.flatMap((scene) =>
			Array.from(
				{ length: Math.round(durationSec / scenes.length / THUMB_INTERVAL_SEC) },
				() => scene,
			),
		),
	);
}

export function getTrickplaySheet(video: LongVideo, sheetIndex: number): Promise<Buffer> {
	return getCachedImage(`${video.name}/${sheetIndex}`, () =>
		renderTrickplaySheet(video, sheetIndex),
	);
}

async function renderTrickplaySheet(video: LongVideo, sheetIndex: number): Promise<Buffer> {
	const { default: sharp } = await import("sharp");
	const cellCount = SHEET_SIDE_COUNT ** 2;
	const frames = await renderFrames(
		listFrameScenes(video).slice(sheetIndex * cellCount, (sheetIndex + 1) * cellCount),
	);
	const cells = frames.map((input, cellIndex) => ({
		input,
		left: (cellIndex % SHEET_SIDE_COUNT) * THUMB_WIDTH,
		top: Math.floor(cellIndex / SHEET_SIDE_COUNT) * THUMB_HEIGHT,
	}));
	const size = { width: THUMB_WIDTH * SHEET_SIDE_COUNT, height: THUMB_HEIGHT * SHEET_SIDE_COUNT };
	return sharp({ create: { ...size, channels: 3, background: "black" } })
		.composite(cells)
		.jpeg()
		.toBuffer();
}

/** Without `video`, the file has no frames, which is how Emby reports that there are none. */
export async function renderBifFile(
	video: LongVideo | undefined,
): Promise<Uint8Array<ArrayBuffer>> {
	const frames = video ? await renderFrames(listFrameScenes(video)) : [];
	return encodeBif(frames, THUMB_INTERVAL_SEC * 1000);
}

async function renderFrames(scenes: SceneName[]): Promise<Buffer[]> {
	// Loaded on demand, because most tests that start a server need no native image library.
	const { default: sharp } = await import("sharp");
	return Promise.all(
		scenes.map((scene) =>
			getCachedImage(scene, () =>
				sharp(PUBLIC_DIRECTORY + getStillPath(scene))
					.resize(THUMB_WIDTH, THUMB_HEIGHT)
					.jpeg()
					.toBuffer(),
			),
		),
	);
}

function getCachedImage(key: string, renderImage: () => Promise<Buffer>): Promise<Buffer> {
	const image = imagesByKey.get(key) ?? renderImage();
	imagesByKey.set(key, image);
	return image;
}
