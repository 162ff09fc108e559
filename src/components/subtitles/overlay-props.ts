import type { Rect, Size } from "~/formats/geometry";
import type { AssScript } from "~/formats/subtitles/ass/script";
import type { DisplaySet } from "~/formats/subtitles/pgs/index-display-sets";
import type { RangeReader } from "~/services/range-reader";
import type { ReservedInsets } from "./collisions";
import type { SubtitleClock } from "./subtitle-clock";

/** Lengths are in points. The insets make room for a secondary track or for the controls. */
interface OverlayProps extends Partial<ReservedInsets> {
	/** Where the picture of the video is within the overlay's parent. */
	videoRect: Rect;
	clock: SubtitleClock;
	/** Called if Skia cannot be loaded or a frame cannot be drawn. Later frames are still attempted. */
	onError(error: unknown): void;
}

export interface AssOverlayProps extends OverlayProps {
	script: AssScript;
	/** Attached and imported fonts, in order of preference. A new array reloads all of them. */
	fontFiles: Uint8Array[];
	/** The resolution of the video in pixels; null if unknown. */
	videoSize: Size | null;
	/** Called with the families that the system font replaces, if there are any. */
	onMissingFonts(families: string[]): void;
}

export interface PgsOverlayProps extends OverlayProps {
	/** Must stay open while the overlay is mounted. */
	reader: RangeReader;
	displaySets: DisplaySet[];
}
