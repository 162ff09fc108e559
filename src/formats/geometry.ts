export interface Point {
	x: number;
	y: number;
}

export interface Size {
	width: number;
	height: number;
}

export interface Rect extends Point, Size {}

/** Returns the smallest rectangle that contains `points`, or an empty one if there are none. */
export function getBoundingRect(points: Point[]): Rect {
	let { x: left, y: top } = points[0] ?? { x: 0, y: 0 };
	let right = left;
	let bottom = top;
	for (const { x, y } of points) {
		left = Math.min(left, x);
		top = Math.min(top, y);
		right = Math.max(right, x);
		bottom = Math.max(bottom, y);
	}
	return { x: left, y: top, width: right - left, height: bottom - top };
}

/** Returns the corners clockwise from the top left. */
export function getCorners({ x, y, width, height }: Rect): Point[] {
	return [
		{ x, y },
		{ x: x + width, y },
		{ x: x + width, y: y + height },
		{ x, y: y + height },
	];
}

export function inflateRect({ x, y, width, height }: Rect, margin: Point): Rect {
	return {
		x: x - margin.x,
		y: y - margin.y,
		width: width + 2 * margin.x,
		height: height + 2 * margin.y,
	};
}

/** Returns null if the rectangles share no area. */
export function intersectRects(first: Rect, second: Rect): Rect | null {
	const x = Math.max(first.x, second.x);
	const y = Math.max(first.y, second.y);
	const width = Math.min(first.x + first.width, second.x + second.width) - x;
	const height = Math.min(first.y + first.height, second.y + second.height) - y;
	return width > 0 && height > 0 ? { x, y, width, height } : null;
}

export function scalePoint(point: Point, scale: Point): Point {
	return { x: point.x * scale.x, y: point.y * scale.y };
}

export function scaleRect(rect: Rect, scale: Point): Rect {
	return { ...scalePoint(rect, scale), width: rect.width * scale.x, height: rect.height * scale.y };
}
