import type { CueTiming } from "~/formats/subtitles/cue";
import { isActiveLoop } from "../playback/loop-rules";
import type { PlaybackSession } from "../playback/playback-session";
import { estimatePositionSec, playFrom } from "../playback/transport";
import { findCurrentLineIndex, getLinePositionSec, listLineTimings } from "./transcript";

/** Plays from the start of `line`. A loop that ends before it is cleared, or it would undo the seek. */
export function playLine(session: PlaybackSession, line: CueTiming): void {
	const { video, loop } = session.getSnapshot();
	const positionSec = getLinePositionSec(line, session.subtitles.getSnapshot().offsetMs);
	if (isActiveLoop(loop) && positionSec >= loop.endSec) {
		session.loop.clear();
	}
	if (video) {
		playFrom(video.engine, positionSec);
	}
}

/** Plays the current line again, or between two lines the previous one. Returns false if there is none. */
export function replayLine(session: PlaybackSession): boolean {
	const { video } = session.getSnapshot();
	const { primary, secondary, offsetMs } = session.subtitles.getSnapshot();
	const content = primary?.content ?? secondary?.content;
	if (!video || !content) {
		return false;
	}
	const lines = listLineTimings(content);
	const positionSec = estimatePositionSec(video.engine.getSnapshot());
	const line = lines[findCurrentLineIndex(lines, positionSec, offsetMs)];
	if (line) {
		playLine(session, line);
	}
	return line !== undefined;
}
