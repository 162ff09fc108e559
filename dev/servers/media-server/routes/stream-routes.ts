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
			return context.body(replaceByteRanges(playlist, new URL(context.req.url).search), 200, {
				"Content-Type": "application/vnd.apple.mpegurl",
			});
		})
		.get(
			"/Videos/:itemId/hls/:offset/:length/segment.mp4",
			requireToken(state),
			async (context) => {
				const { playlistPath } = requireVersion(state, context);
				if (!playlistPath) {
					return context.notFound();
				}
				const segments = await readFile(PUBLIC_DIRECTORY + playlistPath.replace(".m3u8", ".m4s"));
				const offset = Number(context.req.param("offset"));
				const segment = segments.subarray(offset, offset + Number(context.req.param("length")));
				return context.body(segment, 200, { "Content-Type": "video/mp4" });
			},
		)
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

/** Gives each segment its own URL, as real servers do. */
function replaceByteRanges(playlist: string, search: string): string {
	const segmentUrl = `hls/$<offset>/$<length>/segment.mp4${search}`;
	return playlist
		.replace(/URI=".+",BYTERANGE="(?<length>\d+)@(?<offset>\d+)"/, `URI="${segmentUrl}"`)
		.replaceAll(/#EXT-X-BYTERANGE:(?<length>\d+)@(?<offset>\d+)\n.+/g, segmentUrl);
}
