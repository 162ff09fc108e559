import { Hono } from "hono";
import { serveSample } from "../../serve-sample";
import { requireToken } from "../authorization";
import type { MediaServerState } from "../server-state";

export function createImageRoutes(state: MediaServerState): Hono {
	return new Hono().get("/Items/:itemId/Images/:imageType", requireToken(state), (context) => {
		const item = state.requireItem(context.req.param("itemId"));
		const imagePath =
			context.req.param("imageType") === "Primary" ? item.primaryImagePath : item.backdropImagePath;
		return imagePath ? serveSample(context, imagePath) : context.notFound();
	});
}
