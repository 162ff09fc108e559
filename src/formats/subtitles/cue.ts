/** Covers `startMs` up to, and not including, `endMs`. */
export interface CueTiming {
	startMs: number;
	endMs: number;
}

export interface CueSpan {
	text: string;
	isBold: boolean;
	isItalic: boolean;
}

export interface Cue extends CueTiming {
	/** Without markup; lines are separated by `\n`. Empty for an ASS event that is only a drawing. */
	text: string;
	/** `text`, split where its emphasis changes. */
	spans: CueSpan[];
	placement: "top" | "bottom";
}

export function compareStartTimes(first: CueTiming, second: CueTiming): number {
	return first.startMs - second.startMs;
}

export function coversTime({ startMs, endMs }: CueTiming, timeMs: number): boolean {
	return startMs <= timeMs && timeMs < endMs;
}
