import type { LongVideoName } from "./catalog";
import { SAMPLE_DIRECTORY } from "./sample-paths";

/** The videos that the stand-in media servers can also deliver as HLS. */
export const HLS_VIDEO_NAMES: LongVideoName[] = ["short-film", "episode"];

/** Its segments are byte ranges of one file beside it, with the extension `.m4s`. */
export function getPlaylistPath(name: LongVideoName): string {
	return `${SAMPLE_DIRECTORY}/${name}.m3u8`;
}
