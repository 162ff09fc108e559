/** The Spoolight mark on a 64-unit grid: a film spool with a play symbol. */
function createCirclePath(centerX: number, centerY: number, radius: number): string {
	const arc = `a${radius} ${radius} 0 1 0`;
	return `M${centerX - radius} ${centerY}${arc} ${2 * radius} 0${arc} ${-2 * radius} 0z`;
}

const HOLE_PATHS = [30, 90, 150, 210, 270, 330].map((degrees) => {
	const radians = (degrees * Math.PI) / 180;
	return createCirclePath(32 + 19 * Math.cos(radians), 32 + 19 * Math.sin(radians), 4.6);
});
const PLAY_PATH =
	"M27 26a1.5 1.5 0 0 1 2.27-1.29l10 6a1.5 1.5 0 0 1 0 2.58l-10 6A1.5 1.5 0 0 1 27 38z";

/** Each path is filled with the even-odd rule. */
export const LOGO_PATHS = [
	[createCirclePath(32, 32, 28), ...HOLE_PATHS, PLAY_PATH].join(""),
	"M32 56h28a2 2 0 0 1 0 4H32z",
];
