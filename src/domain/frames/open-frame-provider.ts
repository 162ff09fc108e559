import { getAspectRatio } from "~/models/media-item";
import type { AppContext } from "../app-context";
import { requestFromItem } from "../downloads/item-requests";
import type { LoadedVideo } from "../playback/session-state";
import { getItemCacheDirectory } from "../sources/source-directories";
import { FrameProvider, type FrameSource } from "./frame-provider";

const FRAME_SIZE_PX = 480;

export interface FrameRequest extends Pick<LoadedVideo, "entry" | "stream" | "engine"> {
	durationSec: number;
}

/** Returns null for a server video without time thumbnails, and for an HLS link. */
export async function openFrameProvider(
	context: AppContext,
	request: FrameRequest,
): Promise<FrameProvider | null> {
	const source =
		(await findServerFrames(context, request)) ?? findExtractedFrames(context, request);
	if (!source) {
		return null;
	}
	const provider = new FrameProvider(context, source);
	await provider.indexCache();
	return provider;
}

async function findServerFrames(
	context: AppContext,
	{ entry: { item } }: FrameRequest,
): Promise<FrameSource | null> {
	const thumbs = await requestFromItem(context, item, async (client) =>
		client.getTimeThumbs?.(item),
	);
	if (!thumbs) {
		return null;
	}
	// A server can generate its thumbnails again with another layout.
	const layoutName = `${thumbs.intervalSec}s-${thumbs.columnCount}x${thumbs.rowCount}`;
	return {
		layout: thumbs,
		aspectRatio: getAspectRatio(item.formats[0]),
		cacheDirectory: `${getItemCacheDirectory(item)}/sheets-${layoutName}`,
		writeSheet: async (sheetIndex, outputPath) =>
			context.fileStorage.writeFile(outputPath, await thumbs.readSheet(sheetIndex)),
	};
}

/** Extracted frames are indexed by second, so every preview and map interval shares one cache. */
function findExtractedFrames(
	context: AppContext,
	{ entry, stream, engine, durationSec }: FrameRequest,
): FrameSource | null {
	if (stream.session || stream.contentType === "hls") {
		return null;
	}
	return {
		layout: {
			intervalSec: 1,
			frameCount: Math.max(1, Math.floor(durationSec)),
			columnCount: 1,
			rowCount: 1,
		},
		aspectRatio: getAspectRatio(entry.item.formats[0]),
		cacheDirectory: `${getItemCacheDirectory(entry.item)}/frames`,
		writeSheet(timeSec, outputPath) {
			const generator = engine.findThumbnailGenerator?.(stream) ?? context.thumbnailGenerator;
			return generator.generateThumbnail({ stream, timeSec, maxSizePx: FRAME_SIZE_PX, outputPath });
		},
	};
}
