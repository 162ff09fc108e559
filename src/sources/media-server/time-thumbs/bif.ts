import { type BifFrame, readBifFrames } from "~/formats/bif/read-bif";
import { getErrorCode } from "~/models/app-error";
import type { MediaItem } from "~/models/media-item";
import { openHttpReader } from "~/services/http/http-reader";
import { createMemoryReader } from "~/services/memory-reader";
import type { RangeReader } from "~/services/range-reader";
import type { TimeThumbs } from "~/services/time-thumbs";
import type { ApiRequest, ServerApi } from "../server-api";

/** The one width that Emby extracts. */
const FRAME_WIDTH = 320;

export async function getBifThumbs(
	api: ServerApi,
	{ remoteId: itemId }: MediaItem,
): Promise<TimeThumbs | null> {
	try {
		const request = { route: "/Videos/{itemId}/index.bif", itemId, query: { Width: FRAME_WIDTH } };
		const reader = await openReader(api, request);
		return createTimeThumbs(reader, await readBifFrames(reader));
	} catch (error) {
		if (getErrorCode(error) === "not_found") {
			return null;
		}
		throw error;
	}
}

/** Reads by range, or from one download of the whole file if the server ignores ranges. */
async function openReader(api: ServerApi, request: ApiRequest): Promise<RangeReader> {
	try {
		const reader = await openHttpReader(api.services.httpClient, api.getLocation(request));
		await reader.readRange(Math.max(0, reader.sizeBytes - 1), 1);
		return reader;
	} catch (error) {
		if (getErrorCode(error) !== "range_unsupported") {
			throw error;
		}
		return createMemoryReader((await api.sendRequest(request)).body);
	}
}

/** Returns null for the header-only file of a video without thumbnails. */
function createTimeThumbs(reader: RangeReader, frames: BifFrame[]): TimeThumbs | null {
	const [first, second] = frames;
	if (!first || !second || second.timeMs <= first.timeMs) {
		return null;
	}
	return {
		intervalSec: (second.timeMs - first.timeMs) / 1000,
		frameCount: frames.length,
		columnCount: 1,
		rowCount: 1,
		async readSheet(sheetIndex) {
			const frame = frames[sheetIndex];
			if (!frame) {
				throw new RangeError(`sheetIndex=${sheetIndex} exceeds frameCount=${frames.length}`);
			}
			return reader.readRange(frame.offsetBytes, frame.lengthBytes);
		},
	};
}
