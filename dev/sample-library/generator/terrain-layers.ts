import { clamp } from "~/formats/clamp";
import { type Canvas, HALF_WIDTH, type Layer, repeatElements } from "./canvas";

/** Returns 257 heights from about -1 to 1, by midpoint displacement. */
function createFractalProfile({ getRandom }: Canvas): number[] {
	let heights = Array.from({ length: 9 }, (_, index) => (index % 2 ? -1 : 1) * getRandom(0.1, 1));
	for (let amplitude = 0.34; heights.length < 257; amplitude *= 0.52) {
		heights = heights.flatMap((height, index, coarseHeights) => {
			const nextHeight = coarseHeights[index + 1];
			return nextHeight === undefined
				? [height]
				: [height, (height + nextHeight) / 2 + getRandom(-amplitude, amplitude)];
		});
	}
	return heights;
}

function fillBelowProfile(yValues: number[], paint: string): string {
	const points = yValues.map(
		(y, index) => `${(index / (yValues.length - 1)) * 2 * HALF_WIDTH - HALF_WIDTH} ${y}`,
	);
	return `<path d="M-900 1000L${points.join("L")}L900 1000z" fill="${paint}"/>`;
}

export function drawRidge(baseY: number, amplitude: number, ...colors: string[]): Layer {
	return (canvas) =>
		fillBelowProfile(
			createFractalProfile(canvas).map((height) => baseY - height * amplitude),
			canvas.createGradient(...colors),
		);
}

export function drawMesas(baseY: number, height: number, ...colors: string[]): Layer {
	return (canvas) =>
		fillBelowProfile(
			createFractalProfile(canvas).map(
				(value) =>
					baseY -
					Math.min(value, 0.25) * 70 -
					clamp((value - 0.12) * 7, 0, 1) * height -
					value * 12,
			),
			canvas.createGradient(...colors),
		);
}

export function drawHills(baseY: number, amplitude: number, ...colors: string[]): Layer {
	return ({ getRandom, createGradient }) => {
		const phase = getRandom(0, 6.3);
		const yValues = Array.from(
			{ length: 181 },
			(_, index) =>
				baseY + amplitude * (Math.sin(index / 17 + phase) + 0.35 * Math.sin(index / 8 + phase * 3)),
		);
		return fillBelowProfile(yValues, createGradient(...colors));
	};
}

export function drawPines(baseY: number, height: number, color: string): Layer {
	return ({ getRandom }) => {
		const treeCount = Math.round(7000 / height);
		const trees = repeatElements(treeCount, (index) => {
			const x = ((index + getRandom(0, 1)) / treeCount) * 2 * HALF_WIDTH - HALF_WIDTH;
			return `<path transform="translate(${x} ${baseY + 4}) scale(${(height / 100) * getRandom(0.5, 1.15)})" d="M0-100L7-78 3-79 12-57 6-59 17-35 9-37 22-11 3-14V0H-3V-14L-22-11-9-37-17-35-6-59-12-57-3-79-7-78z"/>`;
		});
		return `<g fill="${color}">${trees}<rect x="-900" y="${baseY - height * 0.16}" width="1800" height="1000"/></g>`;
	};
}

export function drawMist(y: number, color: string): Layer {
	return ({ createGradient }) =>
		`<rect x="-900" y="${y - 120}" width="1800" height="240" fill="${createGradient(`${color}00`, `${color}aa`, `${color}00`)}"/>`;
}

export function drawWater(horizonY: number, ...colors: string[]): Layer {
	return ({ getRandom, createGradient }) => {
		const ripples = repeatElements(260, () => {
			const depth = getRandom(0, 1) ** 2;
			return `<ellipse cx="${getRandom(-HALF_WIDTH, HALF_WIDTH)}" cy="${horizonY + 3 + depth * (1000 - horizonY)}" rx="${20 + depth * getRandom(20, 130)}" ry="${0.7 + depth * 2}" fill="#fff" opacity="${getRandom(0.03, 0.13)}"/>`;
		});
		return `<rect x="-900" y="${horizonY}" width="1800" height="${1000 - horizonY}" fill="${createGradient(...colors)}"/>${ripples}`;
	};
}

/** The trail that a light at `x` leaves on water. */
export function drawGlitter(x: number, horizonY: number, color: string): Layer {
	return ({ getRandom }) =>
		repeatElements(130, () => {
			const depth = getRandom(0, 1) ** 1.7;
			return `<ellipse cx="${x + getRandom(-1, 1) * (34 + depth * 110)}" cy="${horizonY + 3 + depth * (1000 - horizonY)}" rx="${getRandom(8, 46)}" ry="${1 + depth * 2}" fill="${color}" opacity="${0.8 - depth * 0.7}"/>`;
		});
}

/** Draws `shoreLayers`, then `water`, then the shore's mirror image in it. */
export function drawReflection(horizonY: number, water: Layer, ...shoreLayers: Layer[]): Layer {
	return (canvas) => {
		const shore = shoreLayers.map((drawLayer) => drawLayer(canvas)).join("");
		return `<clipPath id="shore"><rect x="-900" width="1800" height="${horizonY}"/></clipPath>${shore}${water(canvas)}
			<g opacity=".45" filter="url(#blur4)"><g transform="translate(0 ${2 * horizonY}) scale(1 -1)" clip-path="url(#shore)">${shore}</g></g>`;
	};
}

export function drawCanyonWalls(gapWidth: number, ...colors: string[]): Layer {
	return ({ getRandom, createGradient }) =>
		repeatElements(2, (wallIndex) => {
			const side = wallIndex === 0 ? -1 : 1;
			const phase = getRandom(0, 6.3);
			const edge = repeatElements(101, (index) => {
				const offset = Math.sin(index / 11 + phase) * 46 + Math.sin(index / 4.3 + phase * 2) * 13;
				return `L${side * gapWidth * (1.25 - index / 130) + offset} ${index * 10}`;
			});
			return `<path d="M${side * HALF_WIDTH} 0${edge}H${side * HALF_WIDTH}z" fill="${createGradient(...colors)}"/>`;
		});
}

/** A faceted summit or iceberg with one lit and one shaded side. */
export function drawSummit(
	x: number,
	baseY: number,
	height: number,
	litColors: string[],
	shadeColor: string,
): Layer {
	return ({ createGradient }) =>
		`<g transform="translate(${x} ${baseY}) scale(${height / 100})">
		<path d="M-105 0L-72-34-60-38-42-64-32-62-12-92 0-100 14-84 22-82 40-54 52-56 76-24 108 0z" fill="${createGradient(...litColors)}"/>
		<path d="M0-100L14-84 22-82 40-54 52-56 76-24 108 0H18L30-20 8-42 14-56-3-74zM-42-64L-32-62-24-40-34-26-26 0H-40L-46-28-38-42z" fill="${shadeColor}" opacity=".62"/></g>`;
}

export function drawVolcano(): Layer {
	return ({ getRandom, createGlow, createGradient }) => {
		const plume = repeatElements(
			34,
			(index) =>
				`<circle cx="${index ** 1.6 + getRandom(-30, 30)}" cy="${430 - index * 13}" r="${24 + index * 3.4}" opacity=".2"/>`,
		);
		return `<g fill="#f0906a" filter="url(#blur18)">${plume}</g><circle cy="440" r="330" fill="${createGlow("#ffb13d")}"/>
			<path d="M-900 1000V930Q-240 740-52 440L-20 450 14 444 50 438Q250 750 900 930V1000z" fill="${createGradient("#4a1626", "#1d0d1f")}"/>
			<path d="M-14 452Q-20 520-58 570T-100 700M16 448Q34 520 26 570T84 690M26 570Q0 630 6 740" fill="none" stroke="${createGradient("#ffe07a", "#ff5a24", "#ff3d1f00")}" stroke-width="7"/>`;
	};
}
