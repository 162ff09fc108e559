import { Hono } from "hono";
import { serveSample } from "../../serve-sample";
import { requireToken } from "../authorization";
import { getQueryValue } from "../request-values";
import type { MediaServerState } from "../server-state";

export function createDownloadRoutes(state: MediaServerState): Hono {
	return new Hono()
		.get("/Items/:itemId/Download", requireToken(state), async (context) => {
			const [version] = state.requireItem(context.req.param("itemId")).versions;
			if (!state.policy.canDownload) {
				return context.body(null, 403);
			}
			if (!version) {
				return context.body(null, 400);
			}
			return version.strmUrl
				? context.text(version.strmUrl)
				: serveSample(context, version.samplePath);
		})
		.get("/Videos/:itemId/stream.mp4", requireToken(state), async (context, next) => {
			const { versions } = state.requireItem(context.req.param("itemId"));
			const version = versions.find(({ id }) => id === getQueryValue(context, "MediaSourceId"));
			if (!version || getQueryValue(context, "Static") === "true") {
				return next();
			}
			// A progressive conversion has neither ranges nor a length.
			context.req.raw.headers.delete("Range");
			const { body } = await serveSample(context, version.samplePath);
			return new Response(body, {
				headers: { "Accept-Ranges": "none", "Content-Type": "video/mp4" },
			});
		});
}
