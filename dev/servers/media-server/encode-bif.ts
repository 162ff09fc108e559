const SIGNATURE_HEX = "894249460d0a1a0a";
const HEADER_BYTES = 64;
const END_TIMESTAMP = 0xffffffff;

/** Packs `images` into a BIF file, one every `intervalMs`. */
export function encodeBif(images: Uint8Array[], intervalMs: number): Uint8Array<ArrayBuffer> {
	const header = Buffer.alloc(HEADER_BYTES);
	header.write(SIGNATURE_HEX, "hex");
	header.writeUInt32LE(images.length, 12);
	header.writeUInt32LE(intervalMs, 16);

	const index = Buffer.alloc((images.length + 1) * 8);
	let offsetBytes = header.length + index.length;
	for (let entryIndex = 0; entryIndex <= images.length; entryIndex++) {
		const image = images[entryIndex];
		index.writeUInt32LE(image ? entryIndex : END_TIMESTAMP, entryIndex * 8);
		index.writeUInt32LE(offsetBytes, entryIndex * 8 + 4);
		offsetBytes += image?.length ?? 0;
	}
	return new Uint8Array(Buffer.concat([header, index, ...images]));
}
