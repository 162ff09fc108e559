import { z } from "zod";
import type { MediaItem } from "~/models/media-item";
import type { TimeThumbs } from "~/services/time-thumbs";
import type { ServerApi } from "../server-api";

const PREFERRED_WIDTH = 320;

const resolutionSchema = z.object({
	Width: z.int().positive(),
	/** The column count of a sheet. */
	TileWidth: z.int().positive(),
	/** The row count of a sheet. */
	TileHeight: z.int().positive(),
	ThumbnailCount: z.int().positive(),
	/** Milliseconds. */
	Interval: z.int().positive(),
});

/** `Trickplay` is keyed by version id, then by width. */
const trickplaySchema = z.object({
	Trickplay: z.record(z.string(), z.record(z.string(), resolutionSchema)).catch({}),
});

export async function getTrickplayThumbs(
	api: ServerApi,
	{ remoteId: itemId }: MediaItem,
	signal?: AbortSignal,
): Promise<TimeThumbs | null> {
	const { Trickplay } = await api.requestJson(
		{ route: api.dialect.routes.item, itemId, signal },
		trickplaySchema,
	);
	const versions = Object.entries(Trickplay);
	const [versionId, resolutions = {}] = versions.find(([id]) => id === itemId) ?? versions[0] ?? [];
	const [resolution] = Object.values(resolutions).sort(
		(first, second) =>
			Math.abs(first.Width - PREFERRED_WIDTH) - Math.abs(second.Width - PREFERRED_WIDTH),
	);
	if (!versionId || !resolution) {
		return null;
	}
	return {
		intervalSec: resolution.Interval / 1000,
		frameCount: resolution.ThumbnailCount,
		columnCount: resolution.TileWidth,
		rowCount: resolution.TileHeight,
		async readSheet(sheetIndex, sheetSignal) {
			const route = `/Videos/{itemId}/Trickplay/${resolution.Width}/${sheetIndex}.jpg`;
			const query = { MediaSourceId: versionId };
			const response = await api.sendRequest({ route, itemId, query, signal: sheetSignal });
			return response.body;
		},
	};
}
