import { Hono } from "hono";
import { requireToken } from "../authorization";
import { createSegmentDtos } from "../dto/timeline-dto";
import type { MediaServerState } from "../server-state";
import { getTrickplaySheet, renderBifFile } from "../time-thumbs";

/** Markers and time thumbnails. */
export function createTimelineRoutes(state: MediaServerState): Hono {
	return state.isJellyfin() ? createJellyfinRoutes(state) : createEmbyRoutes(state);
}

function createJellyfinRoutes(state: MediaServerState): Hono {
	return new Hono()
		.get("/MediaSegments/:itemId", requireToken(state), (context) => {
			const segments = createSegmentDtos(state.requireItem(context.req.param("itemId")));
			return state.isJellyfin("10.10")
				? context.json({ Items: segments, TotalRecordCount: segments.length })
				: context.notFound();
		})
		.get("/Videos/:itemId/Trickplay/:width/:fileName", requireToken(state), async (context) => {
			const { longVideo } = state.requireItem(context.req.param("itemId"));
			if (!longVideo) {
				return context.notFound();
			}
			const sheet = await getTrickplaySheet(
				longVideo,
				Number.parseInt(context.req.param("fileName"), 10),
			);
			return context.body(new Uint8Array(sheet), 200, { "Content-Type": "image/jpeg" });
		});
}

function createEmbyRoutes(state: MediaServerState): Hono {
	const bifFileByItemId = new Map<string, Promise<Uint8Array<ArrayBuffer>>>();
	return new Hono().get("/Videos/:itemId/index.bif", requireToken(state), async (context) => {
		const { id, longVideo } = state.requireItem(context.req.param("itemId"));
		const pendingFile = bifFileByItemId.get(id) ?? renderBifFile(longVideo);
		bifFileByItemId.set(id, pendingFile);
		const file = await pendingFile;

		const [, start, end] = /^bytes=(\d+)-(\d+)$/.exec(context.req.header("Range") ?? "") ?? [];
		if (start === undefined) {
			return context.body(file);
		}
		const bytes = file.subarray(Number(start), Number(end) + 1);
		const contentRange = `bytes ${start}-${Number(start) + bytes.length - 1}/${file.length}`;
		return context.body(bytes, 206, { "Content-Range": contentRange });
	});
}
