import type { ServerType } from "~/models/server-type";
import type { Source } from "~/models/source";
import type { AppServices } from "~/services/app-services";
import type { SourceClient } from "~/services/source-client";
import { loadSourceLogin } from "../source-login";
import { revokeToken, verifyToken } from "./auth/authenticate";
import { getDownloadTarget, listDownloadOptions } from "./downloads";
import { listItems } from "./listing/list-items";
import { openStream } from "./playback/open-stream";
import { stopStalePlayback } from "./playback/stale-playback";
import { getProgress, pushProgress } from "./progress";
import { ServerApi } from "./server-api";
import { createServerSubtitleProvider } from "./subtitles/server-subtitle-provider";
import { getBifThumbs } from "./time-thumbs/bif";
import { getTrickplayThumbs } from "./time-thumbs/trickplay";
import { getTimeline } from "./timeline";
import { listVersions } from "./versions";

/** Creates the client for a Jellyfin or Emby source. The source's id is its `DeviceId`. */
export function createMediaServerClient(
	source: Source,
	type: ServerType,
	services: AppServices,
): SourceClient {
	let signedInApi: ServerApi | undefined;

	async function getApi(): Promise<ServerApi> {
		signedInApi ??= await createSignedInApi(source, type, services);
		return signedInApi;
	}

	return {
		testConnection: async (signal) => verifyToken(await getApi(), signal),
		async *listItems(request) {
			yield* listItems(await getApi(), request);
		},
		getStreamUrl: async (item, options) => openStream(await getApi(), item, options),
		listVersions: async (item, signal) => listVersions(await getApi(), item, signal),
		listDownloadOptions: async (item, signal) => listDownloadOptions(await getApi(), item, signal),
		getDownloadTarget: async (item, choice, signal) =>
			getDownloadTarget(await getApi(), item, choice, signal),
		getProgress: async (item) => getProgress(await getApi(), item),
		pushProgress: async (item, progress) => pushProgress(await getApi(), item, progress),
		stopStalePlayback: async () => stopStalePlayback(await getApi()),
		getTimeline: async (item, signal) => getTimeline(await getApi(), item, signal),
		async getTimeThumbs(item, signal) {
			const api = await getApi();
			return api.dialect.timeThumbFormat === "bif"
				? getBifThumbs(api, item)
				: getTrickplayThumbs(api, item, signal);
		},
		async readArtwork(artworkPath, signal) {
			const api = await getApi();
			const response = await api.sendRequest({ route: artworkPath, signal });
			return response.body;
		},
		subtitles: createServerSubtitleProvider(getApi),
		revokeAccess: async () => revokeToken(await getApi()),
	};
}

async function createSignedInApi(
	source: Source,
	type: ServerType,
	services: AppServices,
): Promise<ServerApi> {
	const { baseUrl, password: accessToken } = await loadSourceLogin(source, services.secureStore);
	const account = { userId: source.serverUserId ?? "", accessToken };
	return new ServerApi(services, { type, baseUrl, deviceId: source.id, account });
}
