import { useEffect, useState } from "react";
import { type SubtitleClock, scheduleFrames } from "~/components/subtitles/subtitle-clock";
import type { Cue } from "~/formats/subtitles/cue";
import { createCueIndex } from "~/formats/subtitles/cue-index";

/** Returns the cues to show, one per distinct text. It renders only when a cue starts or ends. */
export function useActiveCues(cues: Cue[], clock: SubtitleClock): Cue[] {
	const [activeCues, setActiveCues] = useState<Cue[]>([]);

	useEffect(() => {
		const cueIndex = createCueIndex(cues.filter(({ text }) => text !== ""));
		return scheduleFrames(clock, (timeMs) => {
			const cuesByText = new Map(cueIndex.findActiveCues(timeMs).map((cue) => [cue.text, cue]));
			setActiveCues([...cuesByText.values()]);
			return cueIndex.findNextChangeMs(timeMs);
		});
	}, [cues, clock]);

	return activeCues;
}
