const COLOR_COUNT = 256;
const HEADER_SIZE_BYTES = 2;
const ENTRY_SIZE_BYTES = 5;
const MAX_STANDARD_DEFINITION_HEIGHT = 576;

/** Coefficients from limited-range YCbCr to full-range RGB. */
const LUMA_GAIN = 255 / 219;
const BT_601 = { redCr: 1.596, greenCb: -0.392, greenCr: -0.813, blueCb: 2.017 };
const BT_709 = { redCr: 1.793, greenCb: -0.213, greenCr: -0.533, blueCb: 2.112 };

/** Applies palette segments in order. Each returned element holds the RGBA bytes of one colour. */
export function decodePalette(bodies: Uint8Array[], videoHeight: number): Uint32Array {
	const matrix = videoHeight > MAX_STANDARD_DEFINITION_HEIGHT ? BT_709 : BT_601;
	const channels = new Uint8ClampedArray(COLOR_COUNT * 4);
	for (const body of bodies) {
		for (let offset = HEADER_SIZE_BYTES; offset < body.length; offset += ENTRY_SIZE_BYTES) {
			const [colorIndex = 0, y = 0, cr = 0, cb = 0, alpha = 0] = body.subarray(offset);
			const luma = (y - 16) * LUMA_GAIN;
			const red = luma + matrix.redCr * (cr - 128);
			const green = luma + matrix.greenCb * (cb - 128) + matrix.greenCr * (cr - 128);
			const blue = luma + matrix.blueCb * (cb - 128);
			channels.set([red, green, blue, alpha], colorIndex * 4);
		}
	}
	return new Uint32Array(channels.buffer);
}
