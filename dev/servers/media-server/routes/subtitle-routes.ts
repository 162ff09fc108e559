import { Hono } from "hono";
import { requireToken } from "../authorization";
import type { CatalogVersion } from "../catalog";
import {
	FIRST_ATTACHMENT_INDEX,
	FIRST_SUBTITLE_STREAM_INDEX,
	getStreamExtension,
} from "../dto/subtitle-dto";
import type { MediaServerState } from "../server-state";

/** Unlike a real server, the stand-in sends a text track only in its own format. */
export function createSubtitleRoutes(state: MediaServerState): Hono {
	const attachmentRoute = state.isJellyfin()
		? "/Videos/:itemId/:versionId/Attachments/:index"
		: "/Videos/:itemId/:versionId/Attachments/:index/Stream";

	function findVersion(itemId: string, versionId: string): CatalogVersion | undefined {
		return state.requireItem(itemId).versions.find(({ id }) => id === versionId);
	}

	return new Hono()
		.get(
			"/Videos/:itemId/:versionId/Subtitles/:index/:fileName",
			requireToken(state),
			(context) => {
				const { itemId, versionId, index, fileName } = context.req.param();
				const trackIndex = Number(index) - FIRST_SUBTITLE_STREAM_INDEX;
				const track = findVersion(itemId, versionId)?.subtitleTracks?.[trackIndex];
				return track && fileName === `Stream.${getStreamExtension(state, track)}`
					? context.body(track.file)
					: context.notFound();
			},
		)
		.get(attachmentRoute, requireToken(state), (context) => {
			const { itemId, versionId, index } = context.req.param();
			const font = findVersion(itemId, versionId)?.fonts?.[Number(index) - FIRST_ATTACHMENT_INDEX];
			return font ? context.body(font.file) : context.notFound();
		});
}
