/**
 * Scenes are drawn 1000 units high with x = 0 at the centre, so that a portrait
 * and a landscape image are two crops of one drawing.
 */
export const HALF_WIDTH = 900;

export interface Canvas {
	/** Returns a seeded value from `min` to `max`. */
	getRandom(min: number, max: number): number;
	/** Defines a top-to-bottom gradient and returns its paint reference. */
	createGradient(...colors: string[]): string;
	/** Defines a gradient from `color` at the centre to transparent, and returns its paint reference. */
	createGlow(color: string): string;
}

/** Returns SVG elements. */
export type Layer = (canvas: Canvas) => string;

export function repeatElements(count: number, createElement: (index: number) => string): string {
	return Array.from({ length: count }, (_, index) => createElement(index)).join("");
}

export function renderSvg(layers: Layer[], width: number, height: number): string {
	const definitions = [4, 18].map(
		(radius) =>
			`<filter id="blur${radius}" filterUnits="userSpaceOnUse" x="-1000" y="-100" width="2000" height="1200"><feGaussianBlur stdDeviation="${radius}"/></filter>`,
	);
	let randomState = 7919 * layers.length;

	function definePaint(tag: string, attributes: string, stops: string): string {
		const id = `paint${definitions.length}`;
		definitions.push(`<${tag} id="${id}" ${attributes}>${stops}</${tag}>`);
		return `url(#${id})`;
	}

	const canvas: Canvas = {
		getRandom(min, max) {
			// The Park–Miller generator.
			randomState = (randomState * 48271) % 2147483647;
			return min + (randomState / 2147483647) * (max - min);
		},
		createGradient: (...colors) =>
			definePaint(
				"linearGradient",
				'x2="0" y2="1"',
				repeatElements(
					colors.length,
					(index) =>
						`<stop offset="${index / (colors.length - 1)}" stop-color="${colors[index]}"/>`,
				),
			),
		createGlow: (color) =>
			definePaint(
				"radialGradient",
				"",
				repeatElements(
					9,
					(index) =>
						`<stop offset="${index / 8}" stop-color="${color}" stop-opacity="${(1 - index / 8) ** 2.4}"/>`,
				),
			),
	};

	const elements = layers.map((drawLayer) => drawLayer(canvas)).join("");
	const viewWidth = (1000 * width) / height;
	return `<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}" viewBox="${-viewWidth / 2} 0 ${viewWidth} 1000"><defs>${definitions.join("")}</defs>${elements}</svg>`;
}
