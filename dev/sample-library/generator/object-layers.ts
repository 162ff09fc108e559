import { HALF_WIDTH, type Layer, repeatElements } from "./canvas";

function placeElements(x: number, y: number, scale: number, elements: string): string {
	return `<g transform="translate(${x} ${y}) scale(${scale})">${elements}</g>`;
}

export function drawSkyline(
	baseY: number,
	maxHeight: number,
	color: string,
	windowColor: string,
): Layer {
	return ({ getRandom }) =>
		repeatElements(32, (index) => {
			const x = index * 58 - HALF_WIDTH + getRandom(-14, 14);
			const height = maxHeight * getRandom(0.35, 1) * (1 - Math.abs(x) / 1500);
			const windows = repeatElements(Math.floor(height / 16 - 1) * 4, (cellIndex) =>
				getRandom(0, 1) < 0.4
					? `<rect x="${7 + (cellIndex % 4) * 11}" y="${10 + Math.floor(cellIndex / 4) * 16}" width="6" height="7" fill="${windowColor}" opacity="${getRandom(0.3, 1)}"/>`
					: "",
			);
			const roof = index % 3 === 0 ? "h12v-14h13l2-44 2 44h13v14h12" : "h54";
			return placeElements(
				x,
				baseY - height,
				1,
				`<path d="M0 0${roof}V${height}H0z" fill="${color}"/>${windows}`,
			);
		});
}

export function drawLighthouse(x: number, y: number): Layer {
	return ({ createGlow }) =>
		placeElements(
			x,
			y,
			1.2,
			`<path d="M0-250L-900-370V-150L900-330V-190z" fill="${createGlow("#fff3c4")}"/><circle cy="-250" r="150" fill="${createGlow("#ffeaa0")}"/>
			<path d="M-36 0L-21-230H21L36 0z" fill="#dfe6ee"/><path d="M-33-46L-30-92H30L33-46zM-27-138L-24-184H24L27-138z" fill="#c4453d"/>
			<path d="M8-230H21L36 0H12z" fill="#0b1830" opacity=".35"/><path d="M-15-268H15V-232H-15z" fill="#fff6cf"/>
			<path d="M-30-236H30V-226H-30zM-22-266L0-294 22-266zM-190 220L-130 90-96 60-70 0 60-6 130 30 260 44 420 110 800 150V300H-220z" fill="#08111f"/>`,
		);
}

export function drawSailboat(x: number, y: number, scale: number, sailColor: string): Layer {
	return () =>
		placeElements(
			x,
			y,
			scale,
			`<ellipse cy="12" rx="78" ry="6" fill="#04304d" opacity=".35"/><path d="M2-170Q48-90 58-20H2z" fill="#fffaf0"/>
			<path d="M-4-156Q-72-96-62-20H-4z" fill="${sailColor}"/><path d="M-70-13H68L50 10H-46z" fill="#16283f"/>`,
		);
}

export function drawBalloon(x: number, y: number, scale: number, color: string): Layer {
	return ({ createGradient }) => {
		const envelope = 'd="M-16 92C-40 56-80 30-80-20A80 80 0 0 1 80-20C80 30 40 56 16 92z"';
		return placeElements(
			x,
			y,
			scale,
			`<path ${envelope} fill="${color}"/><path ${envelope} transform="scale(.66 1)" fill="#fff1d6"/><path ${envelope} transform="scale(.26 1)" fill="${color}"/>
			<path ${envelope} fill="${createGradient("#ffffff22", "#3a123c55")}"/><path d="M-15 92L-10 112H10L15 92" fill="none" stroke="#4a2c2a" stroke-width="2"/><path d="M-12 110H12L10 128H-10z" fill="#4a2c2a"/>`,
		);
	};
}

export function drawPalm(x: number, y: number, scale: number, color: string): Layer {
	return ({ getRandom }) => {
		const fronds = repeatElements(
			10,
			(index) =>
				`<path transform="translate(60 -330) scale(${index % 2 ? 1 : -1} 1) rotate(${index * 12 - 62 + getRandom(-8, 8)})" d="M0 0Q80-56 165 28L132 4 128 18 104-6 98 10 76-10 68 6 48-8 38 6z"/>`,
		);
		return placeElements(
			x,
			y,
			scale,
			`<g fill="${color}"><path d="M-14 0Q-4-200 55-332H65Q16-190 14 0z"/>${fronds}</g>`,
		);
	};
}

export function drawTurbine(x: number, y: number, scale: number): Layer {
	return ({ getRandom }) => {
		const angle = getRandom(0, 120);
		const blades = repeatElements(
			3,
			(index) =>
				`<path transform="translate(0 -260) rotate(${angle + index * 120})" d="M-3 0L-9-34 0-150 4 0z"/>`,
		);
		return placeElements(
			x,
			y,
			scale,
			`<g fill="#fdfefb"><path d="M-7 60L-3-260H3L7 60z"/>${blades}<circle cy="-260" r="7"/></g>`,
		);
	};
}

export function drawTent(x: number, y: number): Layer {
	return ({ createGlow, createGradient }) =>
		placeElements(
			x,
			y,
			1.1,
			`<ellipse cy="-20" rx="380" ry="220" fill="${createGlow("#ff9c3d")}" opacity=".8"/><path d="M-30-120L70-106 150-4 60 0z" fill="#d9622b"/>
			<path d="M-120 0L-30-120 60 0z" fill="${createGradient("#ffa23f", "#ffcf6b")}"/><path d="M-58 0L-30-92-2 0z" fill="#fff4c9"/>`,
		);
}

export function drawPier(horizonY: number, color: string): Layer {
	return ({ createGlow }) => {
		const posts = repeatElements(14, (index) => {
			const scale = 0.68 ** Math.floor(index / 2);
			const post = `<path d="M-7 90V-250H7V90z" fill="${color}"/><circle cy="-264" r="90" fill="${createGlow("#ffe3a3")}"/><circle cy="-264" r="16" fill="#fff3cf"/>`;
			return placeElements((index % 2 ? 1 : -1) * 250 * scale, horizonY + 380 * scale, scale, post);
		});
		return `<path d="M-22 ${horizonY + 34}H22L330 ${horizonY + 500}H-330z" fill="${color}"/>${posts}`;
	};
}

export function drawBridge(deckY: number, color: string): Layer {
	return () => {
		const getCableY = (x: number): number => -30 - 290 * ((((x + 1900) % 880) - 440) / 440) ** 2;
		const xValues = Array.from({ length: 91 }, (_, index) => index * 20 - HALF_WIDTH);
		const cable = xValues.map((x) => `${x} ${getCableY(x)}`).join("L");
		const hangers = xValues.map((x) => `M${x} 0V${getCableY(x)}`).join("");
		const towers = [-140, 740]
			.map((x) => `M${x - 17} 220V-336h34V220M${x - 17}-250h34m-34 84h34m-34 84h34`)
			.join("");
		return placeElements(
			0,
			deckY,
			1,
			`<g fill="none" stroke="${color}"><path d="M${cable}" stroke-width="5"/><path d="${hangers}" stroke-width="1.6"/><path d="${towers}M-900 0H900" stroke-width="14"/></g>`,
		);
	};
}

export function drawViaduct(deckY: number, color: string): Layer {
	return ({ createGlow }) => {
		const arches = repeatElements(
			12,
			(index) => `M${index * 150 - 884} 500V96a59 59 0 0 1 118 0V500z`,
		);
		const carriages = repeatElements(7, (index) => {
			const windows = repeatElements(
				6,
				(windowIndex) =>
					`<rect x="${9 + windowIndex * 15}" y="-28" width="10" height="12" fill="#ffd98a"/>`,
			);
			return placeElements(
				80 - index * 108,
				0,
				1,
				`<rect y="-38" width="104" height="36" rx="7" fill="${color}"/>${windows}`,
			);
		});
		return placeElements(
			0,
			deckY,
			1,
			`<ellipse cx="200" cy="-16" rx="130" ry="50" fill="${createGlow("#ffe9b0")}"/><path d="M-900 0H900V500H-900z${arches}" fill="${color}" fill-rule="evenodd"/>${carriages}`,
		);
	};
}
