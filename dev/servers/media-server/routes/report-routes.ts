import { Hono } from "hono";
import { z } from "zod";
import { requireDeviceId, requireToken } from "../authorization";
import type { CatalogItem } from "../catalog";
import { parseBody } from "../request-values";
import { type MediaServerState, TICKS_PER_SECOND } from "../server-state";

/** Jellyfin's defaults. */
const MIN_RESUME_FRACTION = 0.05;
const MAX_RESUME_FRACTION = 0.9;
const MIN_RESUME_DURATION_SEC = 300;

export function createReportRoutes(state: MediaServerState): Hono {
	const reportSchema = z.object({
		ItemId: z.string(),
		PlaySessionId: state.isJellyfin() ? z.string().optional() : z.string(),
		PositionTicks: z.int().nonnegative().optional(),
	});

	return new Hono()
		.get("/Sessions", requireToken(state), (context) =>
			context.json(
				[...state.activePlaybacks].map(([deviceId, itemId]) => ({
					DeviceId: deviceId,
					NowPlayingItem: { Id: itemId },
				})),
			),
		)
		.post("/Sessions/Playing", requireToken(state), async (context) => {
			const { ItemId } = await parseBody(context, reportSchema);
			state.updateUserData(state.requireItem(ItemId), { lastPlayedAt: new Date() });
			state.activePlaybacks.set(requireDeviceId(context), ItemId);
			return context.body(null, 204);
		})
		.post("/Sessions/Playing/Progress", requireToken(state), async (context) => {
			const { ItemId, PositionTicks } = await parseBody(context, reportSchema);
			storeReportedPosition(state, state.requireItem(ItemId), PositionTicks ?? 0);
			state.activePlaybacks.set(requireDeviceId(context), ItemId);
			return context.body(null, 204);
		})
		.post("/Sessions/Playing/Stopped", requireToken(state), async (context) => {
			const { ItemId, PositionTicks } = await parseBody(context, reportSchema);
			// A stop without a position counts as played to the end.
			storeReportedPosition(
				state,
				state.requireItem(ItemId),
				PositionTicks ?? Number.POSITIVE_INFINITY,
			);
			state.activePlaybacks.delete(requireDeviceId(context));
			return context.body(null, 204);
		});
}

function storeReportedPosition(
	state: MediaServerState,
	item: CatalogItem,
	positionTicks: number,
): void {
	const { durationSec = 0 } = item;
	const positionSec = positionTicks / TICKS_PER_SECOND;
	if (positionSec < durationSec * MIN_RESUME_FRACTION) {
		state.updateUserData(item, { positionSec: 0 });
		return;
	}
	const isPlayed =
		positionSec > durationSec * MAX_RESUME_FRACTION || durationSec < MIN_RESUME_DURATION_SEC;
	state.updateUserData(item, isPlayed ? { isPlayed, positionSec: 0 } : { positionSec });
	if (state.isJellyfin("12.2") || state.product === "emby") {
		state.updateUserData(item, { lastPlayedAt: new Date() });
	}
}
