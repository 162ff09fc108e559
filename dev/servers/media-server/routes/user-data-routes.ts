import { Hono } from "hono";
import { z } from "zod";
import { requireToken } from "../authorization";
import { createUserDataDto } from "../dto/item-dto";
import { parseBody } from "../request-values";
import { type MediaServerState, TICKS_PER_SECOND, USER_ID } from "../server-state";

/** Stricter than either server, because Emby silently resets an omitted field. */
const userDataSchema = z.object({
	PlaybackPositionTicks: z.int().nonnegative(),
	Played: z.boolean(),
	LastPlayedDate: z.iso.datetime(),
});

export function createUserDataRoutes(state: MediaServerState): Hono {
	const itemsPath = state.isJellyfin() ? "/UserItems" : `/Users/${USER_ID}/Items`;
	const playedPath = state.isJellyfin() ? "/UserPlayedItems" : `/Users/${USER_ID}/PlayedItems`;

	return new Hono()
		.post(`${itemsPath}/:itemId/UserData`, requireToken(state), async (context) => {
			if (!state.policy.canWriteUserData) {
				return context.body(null, 403);
			}
			const item = state.requireItem(context.req.param("itemId"));
			const { PlaybackPositionTicks, Played, LastPlayedDate } = await parseBody(
				context,
				userDataSchema,
			);
			state.updateUserData(item, {
				positionSec: PlaybackPositionTicks / TICKS_PER_SECOND,
				isPlayed: Played,
				lastPlayedAt: new Date(LastPlayedDate),
			});
			return state.isJellyfin()
				? context.json(createUserDataDto(state, item))
				: context.body(null, 204);
		})
		.on(["POST", "DELETE"], `${playedPath}/:itemId`, requireToken(state), (context) => {
			const item = state.requireItem(context.req.param("itemId"));
			const isPlayed = context.req.method === "POST";
			const lastPlayedAt = isPlayed ? (state.getUserData(item).lastPlayedAt ?? new Date()) : null;
			state.updateUserData(item, { positionSec: 0, isPlayed, lastPlayedAt });
			return context.json(createUserDataDto(state, item));
		});
}
