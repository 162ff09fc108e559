import { AppError } from "~/models/app-error";
import type { MediaItem } from "~/models/media-item";
import type { StoragePath } from "~/services/file-storage";
import type { AppContext } from "../app-context";
import { getCachedFileUri } from "../cache/cache";
import { requestFromItem } from "../downloads/item-requests";
import { getItemCacheDirectory } from "../sources/source-directories";
import { ensureItemProbed } from "../sync/probe-items";

const PREVIEW_SIZE_PX = 720;
/** Far enough into a video to be past a fade-in or a studio logo. */
const PREVIEW_POSITION_FRACTION = 0.15;

/**
 * Returns the URI of the video's preview frame, generating it on first use.
 * Aborting `signal` drops a request that is still queued.
 */
export function getPreviewUri(
	context: AppContext,
	item: MediaItem,
	signal?: AbortSignal,
): Promise<string> {
	// `addedAt` is the file's modification time, so a changed file gets a new preview.
	const outputPath: StoragePath = `${getItemCacheDirectory(item)}/preview-${item.addedAt.getTime()}.jpg`;
	return getCachedFileUri(context, outputPath, () =>
		context.workQueues.runPreview(() => generatePreview(context, item, outputPath, signal), signal),
	);
}

async function generatePreview(
	context: AppContext,
	item: MediaItem,
	outputPath: StoragePath,
	signal?: AbortSignal,
): Promise<void> {
	const stream = await requestFromItem(context, item, (client) => client.getStreamUrl(item), {
		isOptional: true,
	});
	// The system cannot extract frames from HLS, and requesting it would start a server's transcode.
	if (stream.contentType === "hls") {
		throw new AppError("unsupported_format", `Media item id=${item.id} streams only as HLS`);
	}
	const { durationSec } = await ensureItemProbed(context, item, signal);
	signal?.throwIfAborted();
	await context.thumbnailGenerator.generateThumbnail({
		stream,
		timeSec: (durationSec ?? 0) * PREVIEW_POSITION_FRACTION,
		maxSizePx: PREVIEW_SIZE_PX,
		outputPath,
	});
}
