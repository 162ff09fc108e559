import { intersectRects, type Rect, type Size } from "~/formats/geometry";

/** The heights of the bands along the top and bottom edges of the video that dialogue avoids. */
export interface ReservedInsets {
	topInset: number;
	bottomInset: number;
}

export function getReservedRects({ width, height }: Size, insets: ReservedInsets): Rect[] {
	return [
		{ x: 0, y: 0, width, height: insets.topInset },
		{ x: 0, y: height - insets.bottomInset, width, height: insets.bottomInset },
	];
}

/** Returns the smallest vertical offset in `direction` at which `box` overlaps none of `obstacles`. */
export function findCollisionOffset(
	box: Rect,
	obstacles: Rect[],
	direction: "up" | "down",
): number {
	const sortedObstacles = [...obstacles].sort((first, second) =>
		direction === "down" ? first.y - second.y : second.y + second.height - first.y - first.height,
	);
	let y = box.y;
	for (const obstacle of sortedObstacles) {
		if (intersectRects({ ...box, y }, obstacle)) {
			y = direction === "down" ? obstacle.y + obstacle.height : obstacle.y - box.height;
		}
	}
	return y - box.y;
}
