import type { RangeReader } from "~/services/range-reader";
import { findChildren, findUint } from "./ebml";
import { ElementId } from "./element-ids";
import { readTopLevelPayload, type Segment } from "./segment";

/** One entry of the seeking index. */
export interface CueEntry {
	trackId: number;
	startMs: number;
	durationMs: number | null;
	/** Relative to the Segment's payload. */
	clusterPosition: number;
	/** Relative to the Cluster's payload. Muxers before 2013 omit it. */
	relativePosition: number | null;
}

/** Returns the entries of all tracks in order of time; none if the file has no Cues. */
export async function readCueEntries(reader: RangeReader, segment: Segment): Promise<CueEntry[]> {
	const cues = await readTopLevelPayload(reader, segment, ElementId.Cues);
	return findChildren(cues, ElementId.CuePoint)
		.flatMap((cuePoint) => parseCuePoint(cuePoint, segment.msPerTick))
		.sort((first, second) => first.startMs - second.startMs);
}

function parseCuePoint(cuePoint: Uint8Array, msPerTick: number): CueEntry[] {
	const startMs = (findUint(cuePoint, ElementId.CueTime) ?? 0) * msPerTick;
	return findChildren(cuePoint, ElementId.CueTrackPositions).map((positions) => {
		const durationTicks = findUint(positions, ElementId.CueDuration);
		return {
			trackId: findUint(positions, ElementId.CueTrack) ?? 0,
			startMs,
			durationMs: durationTicks ? durationTicks * msPerTick : null,
			clusterPosition: findUint(positions, ElementId.CueClusterPosition) ?? 0,
			relativePosition: findUint(positions, ElementId.CueRelativePosition),
		};
	});
}
