import { getErrorCode } from "~/models/app-error";
import type { MediaItem } from "~/models/media-item";
import type { PlaybackProgress } from "~/models/playback-state";
import { type ItemDto, itemSchema, type UserDataDto } from "./dto/item-dto";
import { convertToSeconds, convertToTicks } from "./dto/values";
import type { ServerApi } from "./server-api";

type RemoteItem = Pick<MediaItem, "remoteId">;

export async function getProgress(
	api: ServerApi,
	item: RemoteItem,
): Promise<PlaybackProgress | null> {
	const request = { route: api.dialect.routes.item, itemId: item.remoteId };
	const { UserData } = await api.requestJson(request, itemSchema);
	return UserData ? mapProgress(UserData) : null;
}

/** Writes `progress` as it is. The route compares no timestamps and applies no thresholds. */
export async function pushProgress(
	api: ServerApi,
	item: RemoteItem,
	progress: PlaybackProgress,
): Promise<void> {
	// Emby resets any of the three fields that is omitted.
	const body = {
		PlaybackPositionTicks: progress.completed ? 0 : convertToTicks(progress.positionSec),
		Played: progress.completed,
		LastPlayedDate: progress.lastPlayedAt.toISOString(),
	};
	try {
		await api.sendRequest({
			method: "POST",
			route: api.dialect.routes.userData,
			itemId: item.remoteId,
			body,
		});
	} catch (error) {
		if (getErrorCode(error) !== "forbidden") {
			throw error;
		}
		await pushRestrictedProgress(api, item, progress);
	}
}

/** Uses the routes that remain open to a user without `EnableUserPreferenceAccess`. */
async function pushRestrictedProgress(
	api: ServerApi,
	item: RemoteItem,
	progress: PlaybackProgress,
): Promise<void> {
	if (progress.completed || progress.positionSec === 0) {
		const method = progress.completed ? "POST" : "DELETE";
		await api.sendRequest({ method, route: api.dialect.routes.played, itemId: item.remoteId });
	} else {
		await sendStandaloneStop(api, item, progress);
	}
}

/** Reports a stop outside a `ServerSession`. Emby requires a `PlaySessionId`, but accepts any. */
export async function sendStandaloneStop(
	api: ServerApi,
	{ remoteId }: RemoteItem,
	{ positionSec, lastPlayedAt }: PlaybackProgress,
): Promise<void> {
	const body = {
		ItemId: remoteId,
		PlaySessionId: `${remoteId}-${lastPlayedAt.getTime()}`,
		PositionTicks: convertToTicks(positionSec),
	};
	await api.sendRequest({ method: "POST", route: "/Sessions/Playing/Stopped", body });
}

/** Returns `SourcePage.progressByKey` for those of `items` that have user data. */
export function mapListedProgress(items: ItemDto[]): Map<string, PlaybackProgress | null> {
	const progressByKey = new Map<string, PlaybackProgress | null>();
	for (const { Id, UserData } of items) {
		if (UserData) {
			const isStarted = UserData.Played || UserData.PlaybackPositionTicks > 0;
			progressByKey.set(Id, isStarted ? mapProgress(UserData) : null);
		}
	}
	return progressByKey;
}

function mapProgress({
	PlaybackPositionTicks,
	Played,
	LastPlayedDate,
}: UserDataDto): PlaybackProgress {
	return {
		positionSec: convertToSeconds(PlaybackPositionTicks),
		// A played item with a position is being watched again.
		completed: Played && PlaybackPositionTicks === 0,
		// Without a date, any local progress is later.
		lastPlayedAt: LastPlayedDate ?? new Date(0),
	};
}
