/** The tags that apply to a whole event. Except for clips, the first valid tag of a kind wins. */
import type { Point, Rect } from "../../geometry";
import { type AnimationClock, interpolate } from "./animation-clock";
import type { OverrideTag } from "./override-tags";
import { type Drawing, parseDrawing } from "./parse-drawing";
import {
	convertSsaAlignment,
	convertToAlpha,
	isAlignment,
	parseNumber,
	parseNumbers,
} from "./values";

const TRANSPARENT = 255;
const OPAQUE = 0;

/** An inverse clip hides its area instead of the rest. */
export interface Clips {
	rectangle: { rect: Rect; isInverse: boolean };
	vector: { drawing: Drawing; isInverse: boolean } | null;
}

function findArguments(
	tags: OverrideTag[],
	names: string[],
	argumentCounts: number[],
): number[] | null {
	const tag = tags.find(
		({ name, args }) => names.includes(name) && argumentCounts.includes(args.length),
	);
	return tag ? parseNumbers(tag.args) : null;
}

export function findAlignment(tags: OverrideTag[]): number | null {
	const tag = tags.find(({ name }) => name === "an" || name === "a");
	const value = parseNumber(tag?.args[0]);
	const alignment = tag?.name === "a" ? convertSsaAlignment(value) : value;
	return isAlignment(alignment) ? alignment : null;
}

export function findRotationOrigin(tags: OverrideTag[]): Point | null {
	const [x, y = 0] = findArguments(tags, ["org"], [2]) ?? [];
	return x === undefined ? null : { x, y };
}

export function evaluatePosition(tags: OverrideTag[], clock: AnimationClock): Point | null {
	const values = findArguments(tags, ["pos", "move"], [2, 4, 6]);
	if (!values) {
		return null;
	}
	const [x = 0, y = 0, endX, endY = 0, startMs = 0, endMs = 0] = values;
	if (endX === undefined) {
		return { x, y };
	}
	const progress =
		startMs <= 0 && endMs <= 0
			? clock.getProgress(0, clock.durationMs)
			: clock.getProgress(Math.min(startMs, endMs), Math.max(startMs, endMs));
	return { x: interpolate(x, endX, progress), y: interpolate(y, endY, progress) };
}

/** Expands the two durations of `\fad` to the seven arguments of `\fade`. */
function expandFade([fadeInMs = 0, fadeOutMs = 0]: number[], durationMs: number): number[] {
	return [TRANSPARENT, OPAQUE, TRANSPARENT, 0, fadeInMs, durationMs - fadeOutMs, durationMs];
}

export function evaluateOpacity(tags: OverrideTag[], clock: AnimationClock): number {
	const values = findArguments(tags, ["fad", "fade"], [2, 7]);
	if (!values) {
		return 1;
	}
	const fade = values.length === 2 ? expandFade(values, clock.durationMs) : values;
	const [initialAlpha = 0, middleAlpha = 0, finalAlpha = 0] = fade.map(convertToAlpha);
	const [inStartMs = 0, inEndMs = 0, outStartMs = 0, outEndMs = 0] = fade.slice(3);
	const fadeInProgress = clock.getProgress(inStartMs, inEndMs);
	return fadeInProgress < 1
		? interpolate(initialAlpha, middleAlpha, fadeInProgress)
		: interpolate(middleAlpha, finalAlpha, clock.getProgress(outStartMs, outEndMs));
}

/** The last rectangle wins and can be animated; the first vector clip wins. Modifies `clips`. */
export function applyClipTag({ name, args }: OverrideTag, clips: Clips, progress: number): void {
	const isInverse = name === "iclip";
	if (args.length === 4) {
		const [left = 0, top = 0, right = 0, bottom = 0] = parseNumbers(args);
		const { x, y, width, height } = clips.rectangle.rect;
		const rect = {
			x: interpolate(x, left, progress),
			y: interpolate(y, top, progress),
			width: interpolate(width, right - left, progress),
			height: interpolate(height, bottom - top, progress),
		};
		clips.rectangle = { rect, isInverse };
	} else if (args.length === 1 || args.length === 2) {
		const precision = Math.max(1, parseNumber(args.at(-2)));
		clips.vector ??= { drawing: parseDrawing(args.at(-1) ?? "", precision), isInverse };
	}
}
