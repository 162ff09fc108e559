import type { CDPSession, Locator } from "@playwright/test";
import type { Point } from "~/formats/geometry";

const DRAG_STEP_COUNT = 12;
const PINCH_RADIUS = 70;

/** Returns the point at `xFraction` of the element's width, at half its height. */
export async function getPointIn(locator: Locator, xFraction = 0.5): Promise<Point> {
	const box = await locator.boundingBox();
	if (!box) {
		throw new Error(`${locator} is not visible`);
	}
	return { x: box.x + box.width * xFraction, y: box.y + box.height / 2 };
}

/** Sends the touch sequences that Playwright's `tap` lacks. */
export class TouchInput {
	constructor(private readonly session: CDPSession) {}

	async pressAt(...touchPoints: Point[]): Promise<void> {
		await this.session.send("Input.dispatchTouchEvent", { type: "touchStart", touchPoints });
	}

	async moveTo(...touchPoints: Point[]): Promise<void> {
		await this.session.send("Input.dispatchTouchEvent", { type: "touchMove", touchPoints });
	}

	async releaseAll(): Promise<void> {
		// The later timestamp means a finger at rest. After a fling, Chromium swallows the next tap.
		const timestamp = Date.now() / 1000 + 0.1;
		await this.session.send("Input.dispatchTouchEvent", {
			type: "touchEnd",
			touchPoints: [],
			timestamp,
		});
	}

	/** Presses at `start` and moves to `end` without releasing. */
	async dragAndHold(start: Point, end: Point): Promise<void> {
		await this.pressAt(start);
		for (let step = 1; step <= DRAG_STEP_COUNT; step++) {
			const fraction = step / DRAG_STEP_COUNT;
			await this.moveTo({
				x: start.x + (end.x - start.x) * fraction,
				y: start.y + (end.y - start.y) * fraction,
			});
		}
	}

	async dragBetween(start: Point, end: Point): Promise<void> {
		await this.dragAndHold(start, end);
		await this.releaseAll();
	}

	/** Sends both taps without awaiting the page, so that a slow page cannot separate them. */
	async doubleTapAt(point: Point): Promise<void> {
		await Promise.all([
			this.pressAt(point),
			this.releaseAll(),
			this.pressAt(point),
			this.releaseAll(),
		]);
	}

	/** Moves two fingers horizontally until their distance has changed by the factor `scale`. */
	async pinchAt({ x, y }: Point, scale: number): Promise<void> {
		const getFingers = (radius: number): Point[] => [
			{ x: x - radius, y },
			{ x: x + radius, y },
		];
		await this.pressAt(...getFingers(PINCH_RADIUS));
		for (let step = 1; step <= DRAG_STEP_COUNT; step++) {
			await this.moveTo(...getFingers(PINCH_RADIUS * scale ** (step / DRAG_STEP_COUNT)));
		}
		await this.releaseAll();
	}

	/** Holds a finger on `target` until `result` is visible. */
	async holdUntilVisible(target: Locator, result: Locator): Promise<void> {
		await target.tap({ trial: true });
		await this.pressAt(await getPointIn(target));
		await result.waitFor();
		await this.releaseAll();
	}
}
