import { MAX_PGS_SIZE_BYTES } from "~/formats/subtitles/size-limits";
import { createMemoryReader } from "~/services/memory-reader";
import { EMPTY_SUBTITLE_LISTING, type SubtitleProvider } from "~/services/subtitle-provider";
import { itemSchema } from "../dto/item-dto";
import type { ApiRequest, ServerApi } from "../server-api";
import { mapSubtitles } from "./map-subtitles";

/** The first request makes the server read the whole video to extract all of its tracks. */
const EXTRACTION_TIMEOUT_MS = 300_000;

export function createServerSubtitleProvider(getApi: () => Promise<ServerApi>): SubtitleProvider {
	async function requestFile(request: ApiRequest): Promise<Uint8Array> {
		const api = await getApi();
		return (await api.sendRequest({ ...request, timeoutMs: EXTRACTION_TIMEOUT_MS })).body;
	}

	return {
		async listSubtitles({ item, versionId, signal }) {
			const api = await getApi();
			const request = { route: api.dialect.routes.item, itemId: item.remoteId, signal };
			const itemDto = await api.requestJson(request, itemSchema);
			const versions = itemDto.MediaSources ?? [];
			const version = versions.find(({ Id }) => Id === versionId) ?? versions[0];
			return version ? mapSubtitles(api.dialect, itemDto, version) : EMPTY_SUBTITLE_LISTING;
		},
		async openTrack({ id, format }, { signal }) {
			const maxBodyBytes = format === "pgs" ? MAX_PGS_SIZE_BYTES : undefined;
			return createMemoryReader(await requestFile({ route: id, maxBodyBytes, signal }));
		},
		readFont: ({ id }, { signal }) => requestFile({ route: id, signal }),
	};
}
