import type { Point } from "~/formats/geometry";
import type { PlacedFragment } from "./layout-event";

/** VSFilter's distance from the camera to the screen, in video pixels. */
const CAMERA_DISTANCE = 312.5;
const MIN_RELATIVE_DEPTH = 0.01;

/** The coefficients of `a * x + b * y + c`. */
type Row = [a: number, b: number, c: number];

/** A projective transform: the rows give x, y and their divisor. */
export type Matrix = [x: Row, y: Row, divisor: Row];

function combineRows(first: Row, firstFactor: number, second: Row, secondFactor: number): Row {
	return [
		first[0] * firstFactor + second[0] * secondFactor,
		first[1] * firstFactor + second[1] * secondFactor,
		first[2] * firstFactor + second[2] * secondFactor,
	];
}

/** Rotates within the plane of two axes, from `first` towards `second`. */
function rotateAxes(first: Row, second: Row, angleDeg: number): [Row, Row] {
	const sine = Math.sin((angleDeg * Math.PI) / 180);
	const cosine = Math.cos((angleDeg * Math.PI) / 180);
	return [combineRows(first, cosine, second, -sine), combineRows(first, sine, second, cosine)];
}

/**
 * Maps pixels relative to the start of the baseline of `fragment` to the viewport: shear, rotation
 * about the z, x and y axes through `origin`, then perspective.
 */
export function createFragmentMatrix(
	fragment: PlacedFragment,
	origin: Point,
	videoScale: number,
): Matrix {
	const {
		position,
		ascent,
		run: { style },
	} = fragment;
	const aspectRatio = style.scaleXPercent / style.scaleYPercent;
	const shearX = style.shearX * aspectRatio;
	let x: Row = [1, shearX, position.x - origin.x + ascent * shearX];
	let y: Row = [style.shearY / aspectRatio, 1, position.y - origin.y];
	let z: Row = [0, 0, 0];
	[x, y] = rotateAxes(x, y, -style.rotationZDeg);
	[y, z] = rotateAxes(y, z, -style.rotationXDeg);
	[x, z] = rotateAxes(x, z, style.rotationYDeg);
	const depth = combineRows(z, 1 / (CAMERA_DISTANCE * videoScale), [0, 0, 1], 1);
	return [combineRows(x, 1, depth, origin.x), combineRows(y, 1, depth, origin.y), depth];
}

/** A point behind the camera maps to a distant point, not to a mirrored one. */
export function transformPoint([xRow, yRow, divisorRow]: Matrix, { x, y }: Point): Point {
	const evaluateRow = ([a, b, c]: Row): number => a * x + b * y + c;
	const divisor = Math.max(evaluateRow(divisorRow), MIN_RELATIVE_DEPTH);
	return { x: evaluateRow(xRow) / divisor, y: evaluateRow(yRow) / divisor };
}
