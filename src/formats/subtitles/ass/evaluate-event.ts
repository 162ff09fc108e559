import type { Point } from "../../geometry";
import type { CueTiming } from "../cue";
import { type AnimationClock, createAnimationClock } from "./animation-clock";
import {
	applyClipTag,
	type Clips,
	evaluateOpacity,
	evaluatePosition,
	findAlignment,
	findRotationOrigin,
} from "./event-tags";
import { unescapeText } from "./event-text";
import type { OverrideTag } from "./override-tags";
import type { Drawing } from "./parse-drawing";
import type { TaggedSegment } from "./parse-markup";
import {
	type AssEvent,
	type AssScript,
	type AssStyle,
	getEventStyle,
	type Margins,
	type TextStyle,
	WrapStyle,
} from "./script";
import { applyStyleTag } from "./style-tags";
import { parseNumber, parseNumbers } from "./values";

const MS_PER_CENTISECOND = 10;
const DEFAULT_SYLLABLE_CENTISECONDS = 100;
const KARAOKE_MODES: Record<string, Syllable["mode"]> = {
	k: "fill",
	kf: "sweep",
	K: "sweep",
	ko: "outline",
};

interface Syllable extends CueTiming {
	mode: "fill" | "sweep" | "outline";
}

/** Text or a drawing in one style. */
export interface StyledRun {
	text: string;
	drawing: Drawing | null;
	drawingBaselineOffset: number;
	style: TextStyle;
	/** The fraction of the width, from the left, that has `fillColor`. The rest has `karaokeColor`. */
	karaokeProgress: number;
	isOutlineHidden: boolean;
}

/** The appearance of an event at one time, in script units. */
export interface EventState {
	runs: StyledRun[];
	alignment: number;
	margins: Margins;
	wrapStyle: number;
	position: Point | null;
	rotationOrigin: Point | null;
	avoidsCollisions: boolean;
	opacity: number;
	clips: Clips;
	/** The times at which the event has this appearance. Empty during an animation. */
	validity: CueTiming;
}

/** The state that tags modify as they are applied from left to right. */
interface TagContext {
	readonly script: AssScript;
	readonly eventStyle: AssStyle;
	readonly clock: AnimationClock;
	readonly clips: Clips;
	baseStyle: TextStyle;
	style: TextStyle;
	syllable: Syllable;
	drawingBaselineOffset: number;
	wrapStyle: number;
}

/** The arguments of `\t` are `[startMs, endMs,] [acceleration]`. */
function getTransitionProgress(tag: OverrideTag, clock: AnimationClock): number {
	const values = parseNumbers(tag.args);
	const acceleration = values.length % 2 === 1 ? values.pop() : undefined;
	const [startMs = 0, endMs = 0] = values;
	const progress = clock.getProgress(startMs, endMs || clock.durationMs);
	return progress === 0 ? 0 : Math.min(1, progress ** (acceleration ?? 1));
}

function applyTag(tag: OverrideTag, context: TagContext, progress: number): void {
	const [argument] = tag.args;
	const karaokeMode = KARAOKE_MODES[tag.name];
	if (karaokeMode) {
		const startMs = context.syllable.endMs;
		const durationMs = parseNumber(argument, DEFAULT_SYLLABLE_CENTISECONDS) * MS_PER_CENTISECOND;
		context.syllable = { mode: karaokeMode, startMs, endMs: startMs + durationMs };
	} else if (tag.name === "kt") {
		context.syllable.endMs = parseNumber(argument) * MS_PER_CENTISECOND;
	} else if (tag.name === "t") {
		applyTags(tag.nestedTags, context, getTransitionProgress(tag, context.clock));
	} else if (tag.name === "r") {
		context.baseStyle = (context.script.styles.get(argument ?? "") ?? context.eventStyle).text;
		context.style = { ...context.baseStyle };
	} else if (tag.name === "clip" || tag.name === "iclip") {
		applyClipTag(tag, context.clips, progress);
	} else if (tag.name === "pbo") {
		context.drawingBaselineOffset = parseNumber(argument);
	} else if (tag.name === "q") {
		context.wrapStyle = parseNumber(argument, context.script.wrapStyle);
	} else {
		applyStyleTag(tag, { style: context.style, baseStyle: context.baseStyle, progress });
	}
}

function applyTags(tags: OverrideTag[], context: TagContext, progress: number): void {
	for (const tag of tags) {
		applyTag(tag, context, progress);
	}
}

function evaluateSegment(segment: TaggedSegment, context: TagContext): StyledRun {
	applyTags(segment.tags, context, 1);
	const { mode, startMs, endMs } = context.syllable;
	const karaokeProgress = context.clock.getProgress(startMs, mode === "sweep" ? endMs : startMs);
	return {
		text: unescapeText(segment.text, context.wrapStyle === WrapStyle.none ? "\n" : " "),
		drawing: segment.drawing,
		drawingBaselineOffset: context.drawingBaselineOffset,
		style: { ...context.style },
		karaokeProgress,
		isOutlineHidden: mode === "outline" && karaokeProgress === 0,
	};
}

function createTagContext(script: AssScript, event: AssEvent, timeMs: number): TagContext {
	const eventStyle = getEventStyle(script, event);
	const rectangle = { rect: { x: 0, y: 0, ...script.playResolution }, isInverse: false };
	return {
		script,
		eventStyle,
		clock: createAnimationClock(event, timeMs),
		clips: { rectangle, vector: null },
		baseStyle: eventStyle.text,
		style: { ...eventStyle.text },
		syllable: { mode: "fill", startMs: 0, endMs: 0 },
		drawingBaselineOffset: 0,
		wrapStyle: script.wrapStyle,
	};
}

/** Applies the style of `event` and the tags in `segments`, its parsed markup, at `timeMs`. */
export function evaluateEvent(
	script: AssScript,
	event: AssEvent,
	segments: TaggedSegment[],
	timeMs: number,
): EventState {
	const context = createTagContext(script, event, timeMs);
	const { clock, eventStyle } = context;
	const runs = segments.map((segment) => evaluateSegment(segment, context));
	const tags = segments.flatMap((segment) => segment.tags);
	const position = evaluatePosition(tags, clock);
	const rotationOrigin = findRotationOrigin(tags);
	return {
		runs: runs.filter((run) => run.text || run.drawing),
		alignment: findAlignment(tags) ?? eventStyle.alignment,
		margins: {
			left: event.margins.left || eventStyle.margins.left,
			right: event.margins.right || eventStyle.margins.right,
			vertical: event.margins.vertical || eventStyle.margins.vertical,
		},
		wrapStyle: context.wrapStyle,
		position,
		rotationOrigin,
		avoidsCollisions: !position && !rotationOrigin && !tags.some((tag) => tag.name === "t"),
		opacity: evaluateOpacity(tags, clock),
		clips: context.clips,
		validity: clock.validity,
	};
}
