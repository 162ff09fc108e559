import type { Queryable } from "~/database/database";
import { type Link, listLinks } from "~/database/link-repository";
import { getVideoFileName } from "~/formats/addresses/http-address";
import { AppError } from "~/models/app-error";
import type { MediaItem } from "~/models/media-item";
import { EMPTY_TIMELINE } from "~/models/timeline";
import type { AppServices } from "~/services/app-services";
import { openHttpReader } from "~/services/http/http-reader";
import { readAndClose } from "~/services/range-reader";
import type { SourceClient, SourceItem } from "~/services/source-client";
import { probeFile, readFileTimeline } from "../file-based/probe-file";
import { createEmbeddedSubtitleProvider } from "../file-based/subtitles/embedded-subtitle-provider";
import { deleteLinkStream, loadLinkStream } from "./link-secrets";

/** Presents every saved link as one source. */
export function createLinkSourceClient(
	{ httpClient, secureStore }: AppServices,
	database: Queryable,
): SourceClient {
	return {
		// Each link has its own host, so one that fails says nothing about the source.
		testConnection: () => Promise.resolve(),
		async *listItems() {
			yield { items: (await listLinks(database)).map(createLinkItem) };
		},
		getStreamUrl: (item) => loadLinkStream(secureStore, getLinkId(item)),
		async getTimeline(item, signal) {
			const stream = await loadLinkStream(secureStore, getLinkId(item));
			return stream.contentType === "hls"
				? EMPTY_TIMELINE
				: readAndClose(openHttpReader(httpClient, stream, signal), readFileTimeline);
		},
		async probeItem(item, signal) {
			const stream = await loadLinkStream(secureStore, getLinkId(item));
			return stream.contentType === "hls"
				? { durationSec: null, formats: [] }
				: readAndClose(openHttpReader(httpClient, stream, signal), (reader) =>
						probeFile(reader, getVideoFileName(stream.url) ?? ""),
					);
		},
		subtitles: createEmbeddedSubtitleProvider(async ({ item, signal }) => {
			const stream = await loadLinkStream(secureStore, getLinkId(item));
			if (stream.contentType === "hls") {
				throw new AppError("range_unsupported", `Link of mediaId=${item.id} has contentType=hls`);
			}
			return openHttpReader(httpClient, stream, signal);
		}),
		async revokeAccess() {
			const links = await listLinks(database);
			await Promise.all(links.map((link) => deleteLinkStream(secureStore, link.id)));
		},
	};
}

export function getLinkId({ id, remoteId }: MediaItem): string {
	if (remoteId === null) {
		throw new Error(`Media item id=${id} is not a link`);
	}
	return remoteId;
}

function createLinkItem({ id, title, addedAt }: Link): SourceItem {
	return { key: id, remoteId: id, revision: title, kind: "home_video", title, addedAt };
}
