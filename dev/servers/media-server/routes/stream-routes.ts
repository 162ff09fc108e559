import { readFile } from "node:fs/promises";
import { type Context, Hono } from "hono";
import { HTTPException } from "hono/http-exception";
import { PUBLIC_DIRECTORY, serveSample } from "../../serve-sample";
import { requireToken } from "../authorization";
import type { CatalogVersion } from "../catalog";
import { FIRST_AUDIO_STREAM_INDEX } from "../dto/media-source-dto";
import { getQueryValue } from "../request-values";
import type { MediaServerState } from "../server-state";

export function createStreamRoutes(state: MediaServerState): Hono {
	return new Hono()
		.get("/Videos/:itemId/master.m3u8", requireToken(state), async (context) => {
			const { name, audioTracks, playlistPath } = requireVersion(state, context);
			if (!playlistPath) {
				return context.notFound();
			}
			const trackIndex =
				Number(getQueryValue(context, "AudioStreamIndex")) - FIRST_AUDIO_STREAM_INDEX;
			state.activeEncodings.set(getQueryValue(context, "PlaySessionId") ?? "", {
				versionName: name,
				audioLanguage: audioTracks[trackIndex]?.language,
			});
			const playlist = await readFile(PUBLIC_DIRECTORY + playlistPath, "utf8");
			const segmentUrl = `segments.mp4${new URL(context.req.url).search}`;
			return context.body(playlist.replaceAll(/[\w-]+\.m4s/g, segmentUrl), 200, {
				"Content-Type": "application/vnd.apple.mpegurl",
			});
		})
		.get("/Videos/:itemId/segments.mp4", requireToken(state), (context) => {
			const { playlistPath } = requireVersion(state, context);
			return playlistPath
				? serveSample(context, playlistPath.replace(".m3u8", ".m4s"))
				: context.notFound();
		})
		.get("/Videos/:itemId/:fileName{stream\\.\\w+}", requireToken(state), (context) =>
			getQueryValue(context, "Static") === "true"
				? serveSample(context, requireVersion(state, context).samplePath)
				: context.body(null, 400),
		)
		.delete("/Videos/ActiveEncodings", requireToken(state), (context) => {
			state.activeEncodings.delete(getQueryValue(context, "PlaySessionId") ?? "");
			return context.body(null, 204);
		});
}

function requireVersion(state: MediaServerState, context: Context): CatalogVersion {
	const { versions } = state.requireItem(context.req.param("itemId") ?? "");
	const version = versions.find(({ id }) => id === getQueryValue(context, "MediaSourceId"));
	if (!version) {
		throw new HTTPException(400);
	}
	return version;
}
