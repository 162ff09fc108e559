import type { SkCanvas } from "@shopify/react-native-skia";
import type { Rect, Size } from "~/formats/geometry";
import { type EventState, evaluateEvent } from "~/formats/subtitles/ass/evaluate-event";
import { parseMarkup, type TaggedSegment } from "~/formats/subtitles/ass/parse-markup";
import type { AssEvent, AssScript } from "~/formats/subtitles/ass/script";
import { type CueTiming, coversTime } from "~/formats/subtitles/cue";
import { type CueIndex, createCueIndex } from "~/formats/subtitles/cue-index";
import { findCollisionOffset, getReservedRects, type ReservedInsets } from "../collisions";
import {
	type DrawableEvent,
	drawEvent,
	type EventBitmap,
	rasterizeEvent,
} from "./drawing/draw-event";
import type { FontLibrary } from "./fonts/font-library";
import { TextShaper } from "./fonts/text-shaper";
import { layoutEvent } from "./layout/layout-event";
import { createShapes } from "./layout/shapes";
import { createViewport, type Viewport } from "./layout/viewport";

const MAX_BOTTOM_ALIGNMENT = 3;

/** Lengths are in pixels. */
export interface AssRendererOptions extends ReservedInsets {
	script: AssScript;
	fonts: FontLibrary;
	outputSize: Size;
	videoSize: Size;
}

/** What is kept for as long as an event is on screen. */
interface ActiveEvent {
	event: AssEvent;
	segments: TaggedSegment[];
	/** Set once, so that a line stays where it is when the line below it ends. */
	placement?: { offsetY: number; box: Rect };
	cache?: { validity: CueTiming; bitmap: EventBitmap | null };
}

function compareDrawOrder(first: AssEvent, second: AssEvent): number {
	return first.layer - second.layer || first.readOrder - second.readOrder;
}

function disposeCachedBitmap(activeEvent: ActiveEvent): void {
	activeEvent.cache?.bitmap?.image.dispose();
	activeEvent.cache = undefined;
}

export class AssRenderer {
	private readonly viewport: Viewport;
	private readonly shaper: TextShaper;
	private readonly eventIndex: CueIndex<AssEvent>;
	private activeEvents = new Map<AssEvent, ActiveEvent>();

	constructor(private readonly options: AssRendererOptions) {
		const { script, fonts, outputSize, videoSize } = options;
		this.viewport = createViewport(script, outputSize, videoSize);
		this.shaper = new TextShaper(fonts, script.hasKerning);
		this.eventIndex = createCueIndex(script.events);
	}

	/** Returns the next time at which the frame changes, which is `timeMs` during an animation. */
	drawFrame(canvas: SkCanvas, timeMs: number): number {
		this.setActiveEvents(this.eventIndex.findActiveCues(timeMs).sort(compareDrawOrder));
		let nextChangeMs = this.eventIndex.findNextChangeMs(timeMs);
		for (const activeEvent of this.activeEvents.values()) {
			nextChangeMs = Math.min(nextChangeMs, this.drawActiveEvent(canvas, activeEvent, timeMs));
		}
		return nextChangeMs;
	}

	dispose(): void {
		this.setActiveEvents([]);
	}

	private setActiveEvents(events: AssEvent[]): void {
		const previousEvents = this.activeEvents;
		this.activeEvents = new Map();
		for (const event of events) {
			this.activeEvents.set(
				event,
				previousEvents.get(event) ?? { event, segments: parseMarkup(event.markup) },
			);
			previousEvents.delete(event);
		}
		previousEvents.forEach(disposeCachedBitmap);
	}

	private findPlacement(layer: number, state: EventState, box: Rect): ActiveEvent["placement"] {
		const occupiedBoxes = [...this.activeEvents.values()].flatMap(({ event, placement }) =>
			placement && event.layer === layer ? placement.box : [],
		);
		const obstacles = [...getReservedRects(this.viewport, this.options), ...occupiedBoxes];
		const direction = state.alignment <= MAX_BOTTOM_ALIGNMENT ? "up" : "down";
		const offsetY = findCollisionOffset(box, obstacles, direction);
		return { offsetY, box: { ...box, y: box.y + offsetY } };
	}

	private prepareEvent(activeEvent: ActiveEvent, timeMs: number): DrawableEvent {
		const { event, segments } = activeEvent;
		const state = evaluateEvent(this.options.script, event, segments, timeMs);
		const layout = layoutEvent(state, this.viewport, this.shaper);
		if (state.avoidsCollisions) {
			activeEvent.placement ??= this.findPlacement(event.layer, state, layout.collisionBox);
		}
		const shapes = createShapes(layout, activeEvent.placement?.offsetY ?? 0, this.viewport);
		return { state, shapes, viewport: this.viewport };
	}

	/** Draws a static event from its bitmap. Returns the next time at which the event changes. */
	private drawActiveEvent(canvas: SkCanvas, activeEvent: ActiveEvent, timeMs: number): number {
		if (!activeEvent.cache || !coversTime(activeEvent.cache.validity, timeMs)) {
			disposeCachedBitmap(activeEvent);
			const drawableEvent = this.prepareEvent(activeEvent, timeMs);
			const { validity } = drawableEvent.state;
			if (!coversTime(validity, timeMs)) {
				drawEvent({ canvas, shaper: this.shaper }, drawableEvent);
				return timeMs;
			}
			activeEvent.cache = { validity, bitmap: rasterizeEvent(this.shaper, drawableEvent) };
		}
		const { bitmap, validity } = activeEvent.cache;
		if (bitmap) {
			canvas.drawImage(bitmap.image, bitmap.x, bitmap.y);
		}
		return validity.endMs;
	}
}
