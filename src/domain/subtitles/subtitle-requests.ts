import { findDownloadedVideoPath } from "~/database/subtitle-repository";
import { AppError } from "~/models/app-error";
import {
	EMPTY_SUBTITLE_LISTING,
	type SubtitleListing,
	type SubtitleProvider,
	type SubtitleRequest,
} from "~/services/subtitle-provider";
import { createEmbeddedSubtitleProvider } from "~/sources/file-based/subtitles/embedded-subtitle-provider";
import type { AppContext } from "../app-context";
import { getSourceClient } from "../sources/source-clients";
import { requestFromSource } from "../sources/source-requests";
import { readOfflineListing } from "./offline-subtitles";

/** Runs `read` on the item's finished download if it has one, else on its source. */
export async function requestSubtitles<Result>(
	context: AppContext,
	{ item }: SubtitleRequest,
	read: (provider: SubtitleProvider) => Promise<Result>,
): Promise<Result> {
	const videoPath = await findDownloadedVideoPath(context.database, item.id);
	if (videoPath) {
		return read(createEmbeddedSubtitleProvider(() => context.fileStorage.openReader(videoPath)));
	}
	return requestFromSource(context, item.sourceId, ({ subtitles }) => {
		if (!subtitles) {
			throw new AppError("no_subtitles", `Source id=${item.sourceId} has no SubtitleProvider`);
		}
		return read(subtitles);
	});
}

/** Lists the tracks and fonts that come with the video. */
export async function listSubtitles(
	context: AppContext,
	request: SubtitleRequest,
): Promise<SubtitleListing> {
	const { item } = request;
	const videoPath = await findDownloadedVideoPath(context.database, item.id);
	const offlineListing = videoPath && (await readOfflineListing(context, item));
	if (offlineListing) {
		return offlineListing;
	}
	return (await getSourceClient(context, item.sourceId)).subtitles
		? requestSubtitles(context, request, (provider) => provider.listSubtitles(request))
		: EMPTY_SUBTITLE_LISTING;
}
