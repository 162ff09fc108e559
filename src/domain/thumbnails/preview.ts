import type { MediaItem } from "~/models/media-item";
import type { StoragePath } from "~/services/file-storage";
import type { AppContext } from "../app-context";
import { getSourceClient } from "../sources/source-clients";
import { getItemCacheDirectory } from "../sources/source-directories";

const PREVIEW_SIZE_PX = 720;
/** Far enough into a video to be past a fade-in or a studio logo. */
const PREVIEW_POSITION_FRACTION = 0.15;

/**
 * Returns the URI of the item's preview frame, generating it on first use.
 * Aborting `signal` drops a request that is still queued.
 */
export async function getPreviewUri(
	context: AppContext,
	item: MediaItem,
	signal?: AbortSignal,
): Promise<string> {
	const outputPath: StoragePath = `${getItemCacheDirectory(item)}/preview.jpg`;
	if (!(await context.fileStorage.getFile(outputPath))) {
		await context.previewQueue.add(async () => {
			if (!signal?.aborted) {
				await generatePreview(context, item, outputPath);
			}
		});
	}
	return context.fileStorage.getUri(outputPath);
}

async function generatePreview(
	context: AppContext,
	item: MediaItem,
	outputPath: StoragePath,
): Promise<void> {
	const client = await getSourceClient(context, item.sourceId);
	await context.thumbnailGenerator.generateThumbnail({
		stream: await client.getStreamUrl(item),
		timeSec: (item.durationSec ?? 0) * PREVIEW_POSITION_FRACTION,
		maxSizePx: PREVIEW_SIZE_PX,
		outputPath,
	});
}
