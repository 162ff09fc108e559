/** Builds the boxes of an MP4 file that hold metadata. The result has no decodable frames. */
const TICKS_PER_SEC = 1000;
const FIXED_POINT_ONE = 0x10000;

function createBox(type: string, ...payloads: Uint8Array[]): Buffer {
	const box = Buffer.concat([Buffer.alloc(4), Buffer.from(type), ...payloads]);
	box.writeUInt32BE(box.length);
	return box;
}

function createVideoTrack(width: number, height: number, rotationDegrees: number): Buffer {
	const radians = (rotationDegrees * Math.PI) / 180;
	const tkhd = Buffer.alloc(84);
	tkhd.writeInt32BE(Math.round(Math.cos(radians)) * FIXED_POINT_ONE, 40);
	tkhd.writeInt32BE(Math.round(Math.sin(radians)) * FIXED_POINT_ONE, 44);

	const hdlr = Buffer.alloc(24);
	hdlr.write("vide", 8);

	const avc1 = Buffer.alloc(78);
	avc1.writeUInt16BE(width, 24);
	avc1.writeUInt16BE(height, 26);
	const stsd = createBox("stsd", Buffer.alloc(8), createBox("avc1", avc1));

	return createBox(
		"trak",
		createBox("tkhd", tkhd),
		createBox(
			"mdia",
			createBox("mdhd", Buffer.alloc(24)),
			createBox("hdlr", hdlr),
			createBox("minf", createBox("stbl", stsd)),
		),
	);
}

export function createMp4({
	durationSec = 600,
	width = 1920,
	height = 1080,
	rotationDegrees = 0,
	mediaDataBytes = 64,
} = {}): Uint8Array {
	const mvhd = Buffer.alloc(100);
	mvhd.writeUInt32BE(TICKS_PER_SEC, 12);
	mvhd.writeUInt32BE(durationSec * TICKS_PER_SEC, 16);

	return new Uint8Array(
		Buffer.concat([
			createBox("ftyp", Buffer.from("isom")),
			createBox("mdat", Buffer.alloc(mediaDataBytes)),
			createBox("moov", createBox("mvhd", mvhd), createVideoTrack(width, height, rotationDegrees)),
		]),
	);
}
