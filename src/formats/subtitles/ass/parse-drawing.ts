import { getBoundingRect, type Point, type Rect } from "../../geometry";
import { parseNumber } from "./values";

const COMMAND = /([mnlbspc])([^mnlbspc]*)/g;
const COORDINATE_PAIR = /([-+.\d]\S{0,31})\s+(\S+)/g;

export interface PathCommand {
	verb: "move" | "line" | "cubic";
	points: Point[];
}

export interface Drawing {
	commands: PathCommand[];
	/** Includes the control points. */
	bounds: Rect;
}

function parsePoints(text: string, scale: number): Point[] {
	return [...text.matchAll(COORDINATE_PAIR)].map(([, x, y]) => ({
		x: parseNumber(x) * scale,
		y: parseNumber(y) * scale,
	}));
}

function createBezierCommands(points: Point[]): PathCommand[] {
	return Array.from({ length: Math.floor(points.length / 3) }, (_, index) => ({
		verb: "cubic",
		points: points.slice(index * 3, index * 3 + 3),
	}));
}

/** `weights` are in sixths. */
function blendPoints(points: Point[], weights: number[]): Point {
	const blendAxis = (axis: keyof Point): number =>
		points.reduce((sum, point, index) => sum + point[axis] * (weights[index] ?? 0), 0) / 6;
	return { x: blendAxis("x"), y: blendAxis("y") };
}

/** Converts a uniform cubic B-spline to one Bézier curve per four consecutive control points. */
function createSplineCommands(controlPoints: Point[]): PathCommand[] {
	return controlPoints.slice(3).flatMap((_, index): PathCommand[] => {
		const blendControlPoints = (...weights: number[]): Point =>
			blendPoints(controlPoints.slice(index, index + 4), weights);
		return [
			{ verb: "line", points: [blendControlPoints(1, 4, 1, 0)] },
			{
				verb: "cubic",
				points: [
					blendControlPoints(0, 4, 2, 0),
					blendControlPoints(0, 2, 4, 0),
					blendControlPoints(0, 1, 4, 1),
				],
			},
		];
	});
}

/** Parses drawing commands. Each `precision` above 1 halves the coordinates, as in `\p2`. */
export function parseDrawing(text: string, precision: number): Drawing {
	const groups: PathCommand[][] = [];
	let currentPoint: Point = { x: 0, y: 0 };
	let splinePoints: Point[] = [];
	for (const [, letter, coordinates = ""] of text.matchAll(COMMAND)) {
		const points = parsePoints(coordinates, 2 ** (1 - precision));
		if (letter === "m" || letter === "l") {
			const verb = letter === "m" ? "move" : "line";
			groups.push(points.map((point) => ({ verb, points: [point] })));
		} else if (letter === "b") {
			groups.push(createBezierCommands(points));
		} else if (letter === "s") {
			splinePoints = [currentPoint, ...points];
			groups.push(createSplineCommands(splinePoints));
		} else if (letter === "p" || letter === "c") {
			const addedPoints = letter === "p" ? points : splinePoints.slice(0, 3);
			groups.push(createSplineCommands([...splinePoints.slice(-3), ...addedPoints]));
			splinePoints = [...splinePoints, ...addedPoints];
		}
		currentPoint = points.at(-1) ?? currentPoint;
	}
	const commands = groups.flat();
	return { commands, bounds: getBoundingRect(commands.flatMap((command) => command.points)) };
}
