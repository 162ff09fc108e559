import { z } from "zod";
import type { MediaFormat, MediaItem } from "~/models/media-item";
import { mediaSourceSchema } from "./dto/media-source-dto";
import { createListSchema } from "./dto/values";
import { mapFormats } from "./listing/map-item";
import type { ServerApi } from "./server-api";

const versionsSchema = z.object({ MediaSources: createListSchema(mediaSourceSchema).catch([]) });

export async function listVersions(
	api: ServerApi,
	item: MediaItem,
	signal?: AbortSignal,
): Promise<MediaFormat[]> {
	if (item.formats.length > 0) {
		return item.formats;
	}
	const request = { route: api.dialect.routes.item, itemId: item.remoteId, signal };
	const { MediaSources } = await api.requestJson(request, versionsSchema);
	return mapFormats(MediaSources);
}
