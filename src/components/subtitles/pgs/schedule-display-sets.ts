import { createCueIndex } from "~/formats/subtitles/cue-index";
import { decodeDisplaySet } from "~/formats/subtitles/pgs/decode-display-set";
import type { DisplaySet } from "~/formats/subtitles/pgs/index-display-sets";
import type { PgsOverlayProps } from "../overlay-props";
import { scheduleFrames } from "../subtitle-clock";
import type { PgsFrame } from "./draw-bitmaps";

interface ScheduleOptions
	extends Pick<PgsOverlayProps, "reader" | "displaySets" | "clock" | "onError"> {
	/** Receives null while no display set is shown. */
	onFrame(frame: PgsFrame | null): void;
}

/** Decodes each display set when `clock` reaches it. Returns the function that stops it. */
export function scheduleDisplaySets({
	reader,
	displaySets,
	clock,
	onFrame,
	onError,
}: ScheduleOptions): () => void {
	const index = createCueIndex(displaySets);
	let latestRequestId = 0;

	async function decodeFrame(displaySet: DisplaySet): Promise<PgsFrame> {
		return {
			planeSize: displaySet.composition,
			bitmaps: await decodeDisplaySet(reader, displaySet),
		};
	}

	async function showDisplaySet(displaySet: DisplaySet | undefined): Promise<void> {
		const requestId = ++latestRequestId;
		try {
			const frame = displaySet ? await decodeFrame(displaySet) : null;
			if (requestId === latestRequestId) {
				onFrame(frame);
			}
		} catch (error) {
			if (requestId === latestRequestId) {
				onFrame(null);
				onError(error);
			}
		}
	}

	const stopFrames = scheduleFrames(clock, (timeMs) => {
		void showDisplaySet(index.findActiveCues(timeMs).at(-1));
		return index.findNextChangeMs(timeMs);
	});
	return () => {
		stopFrames();
		latestRequestId += 1;
	};
}
