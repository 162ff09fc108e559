/** Renders the icon and splash images in `assets/` from the logo. */
import sharp from "sharp";
import { LOGO_PATHS } from "~/theme/logo-paths";
import { themes } from "~/theme/themes";

const DARK = themes.dark.colors.background;
const LIGHT = themes.light.colors.background;

const IMAGES = [
	{ name: "icon", logoScale: 0.64, color: LIGHT, background: DARK },
	// Android masks an adaptive icon, and its splash image, to a central circle.
	{ name: "adaptive-icon", logoScale: 0.46, color: LIGHT },
	{ name: "splash-light", logoScale: 0.72, color: DARK },
	{ name: "splash-dark", logoScale: 0.72, color: LIGHT },
];

for (const { name, logoScale, color, background } of IMAGES) {
	const viewSize = 64 / logoScale;
	const origin = 32 - viewSize / 2;
	const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="1024" height="1024"
		viewBox="${origin} ${origin} ${viewSize} ${viewSize}" fill="${color}" fill-rule="evenodd">
		${LOGO_PATHS.map((path) => `<path d="${path}"/>`).join("")}</svg>`;
	await sharp(Buffer.from(svg))
		.flatten(background ? { background } : false)
		.toFile(`assets/${name}.png`);
}
