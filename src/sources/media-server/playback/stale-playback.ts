import { z } from "zod";
import { createListSchema } from "../dto/values";
import { getProgress, pushProgress, sendStandaloneStop } from "../progress";
import type { ServerApi } from "../server-api";

const playingSessionsSchema = createListSchema(
	z.object({ DeviceId: z.string(), NowPlayingItem: z.object({ Id: z.string() }) }),
);

/**
 * Stops the playback that the server still shows for this device. Otherwise the server does
 * so minutes later, and stores its outdated position with a time that wins over the app's.
 */
export async function stopStalePlayback(api: ServerApi): Promise<void> {
	const { deviceId } = api.connection;
	const sessions = await api.requestJson(
		{ route: "/Sessions", query: { DeviceId: deviceId } },
		playingSessionsSchema,
	);
	const session = sessions.find(({ DeviceId }) => DeviceId === deviceId);
	if (!session) {
		return;
	}
	const item = { remoteId: session.NowPlayingItem.Id };
	const progress = await getProgress(api, item);
	if (progress) {
		await sendStandaloneStop(api, item, progress);
		// The report has replaced the time of viewing with the current time.
		await pushProgress(api, item, progress);
	}
}
