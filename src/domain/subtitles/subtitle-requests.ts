import { AppError } from "~/models/app-error";
import {
	EMPTY_SUBTITLE_LISTING,
	type SubtitleListing,
	type SubtitleProvider,
	type SubtitleRequest,
} from "~/services/subtitle-provider";
import type { AppContext } from "../app-context";
import { requestFromItem } from "../downloads/item-requests";

/** Runs `read` on the item's `SubtitleProvider`. */
export async function requestSubtitles<Result>(
	context: AppContext,
	{ item }: SubtitleRequest,
	read: (provider: SubtitleProvider) => Promise<Result>,
): Promise<Result> {
	return requestFromItem(context, item, ({ subtitles }) => {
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
	return requestFromItem(
		context,
		request.item,
		({ subtitles }) => subtitles?.listSubtitles(request) ?? EMPTY_SUBTITLE_LISTING,
	);
}
