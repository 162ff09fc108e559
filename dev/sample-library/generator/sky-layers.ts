import { HALF_WIDTH, type Layer, repeatElements } from "./canvas";

export function drawSky(horizonY: number, ...colors: string[]): Layer {
	return ({ createGradient }) =>
		`<rect x="-900" width="1800" height="1000" fill="${colors.at(-1)}"/>
		<rect x="-900" width="1800" height="${horizonY}" fill="${createGradient(...colors)}"/>`;
}

export function drawSun(x: number, y: number, radius: number, color: string): Layer {
	return ({ createGlow }) =>
		`<circle cx="${x}" cy="${y}" r="${radius * 4 + 260}" fill="${createGlow(color)}" opacity=".75"/>
		<circle cx="${x}" cy="${y}" r="${radius}" fill="${color}"/>`;
}

export function drawStars(maxY: number): Layer {
	return ({ getRandom }) =>
		repeatElements(420, () => {
			const y = getRandom(0, maxY);
			return `<circle cx="${getRandom(-HALF_WIDTH, HALF_WIDTH)}" cy="${y}" r="${getRandom(0.9, 1.6) ** 2}" fill="#fff" opacity="${getRandom(0.3, 1) * (1 - y / maxY)}"/>`;
		});
}

export function drawClouds(minY: number, maxY: number, color: string): Layer {
	return ({ getRandom }) => {
		const banks = repeatElements(13, () => {
			const x = getRandom(-HALF_WIDTH, HALF_WIDTH);
			const y = getRandom(minY, maxY);
			return repeatElements(
				7,
				() =>
					`<ellipse cx="${x + getRandom(-130, 130)}" cy="${y + getRandom(-20, 20)}" rx="${getRandom(60, 200)}" ry="${getRandom(4, 13)}" opacity="${getRandom(0.1, 0.32)}"/>`,
			);
		});
		return `<g fill="${color}" filter="url(#blur4)">${banks}</g>`;
	};
}

export function drawAurora(baseY: number, color: string): Layer {
	return ({ getRandom, createGradient }) => {
		const phase = getRandom(0, 6);
		const rays = repeatElements(180, (index) => {
			const x = index * 10 - HALF_WIDTH;
			const height = getRandom(200, 340);
			const y = baseY + Math.sin(x / 170 + phase) * 70 - x / 7;
			return `<rect x="${x}" y="${y - height}" width="13" height="${height}" opacity="${getRandom(0.3, 0.65)}"/>`;
		});
		return `<g fill="${createGradient("#7a4dff00", `${color}55`, color)}" filter="url(#blur4)">${rays}</g>`;
	};
}

export function drawRingedPlanet(x: number, y: number, radius: number): Layer {
	return ({ createGradient, createGlow }) => {
		const drawRingHalf = (sweepFlag: number): string =>
			`<path d="M-1.75 0A1.75 .36 0 0 ${sweepFlag} 1.75 0" fill="none" stroke="#ffe0c2" stroke-width=".1" opacity=".7"/>`;
		return `<g transform="translate(${x} ${y}) rotate(-20) scale(${radius})">
			<circle r="2.8" fill="${createGlow("#ff9d7a")}" opacity=".6"/>${drawRingHalf(1)}
			<circle r="1" fill="${createGradient("#ffd9a8", "#f29a6b", "#f7bd8a", "#c25a62", "#5b2a5e", "#221543")}"/>${drawRingHalf(0)}</g>`;
	};
}

export function drawBirds(x: number, y: number, color: string): Layer {
	return ({ getRandom }) =>
		repeatElements(
			7,
			() =>
				`<path transform="translate(${x + getRandom(-130, 130)} ${y + getRandom(-60, 60)}) rotate(${getRandom(-20, 20)}) scale(${getRandom(0.6, 1.2)})" d="M-16-5Q-6-9 0 0Q6-9 16-5Q6-5 0 4Q-6-5-16-5" fill="${color}"/>`,
		);
}
