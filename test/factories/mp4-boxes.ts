/** Builds MP4 files box by box. All tracks count time in milliseconds. */
const TICKS_PER_SEC = 1000;
const FIXED_POINT_ONE = 0x10000;
const OFFSET_DURATION_AND_SIZE_FLAGS = 0x301;
const UNDETERMINED_LANGUAGE = 0x55c4;

export interface Mp4Sample {
	durationMs: number;
	data: Uint8Array;
}

export interface Mp4Track {
	handlerType: "vide" | "soun" | "sbtl" | "text";
	sampleEntry: Buffer;
	rotationDegrees?: number;
	samples?: Mp4Sample[];
	/** Further children of `trak`. */
	boxes?: Buffer[];
}

export interface Mp4Movie {
	durationMs: number;
	/** The ID of a track is its index plus 1. */
	tracks: Mp4Track[];
	/** Further children of `moov`. */
	boxes?: Buffer[];
	/** Unused bytes at the end of `mdat`. */
	paddingBytes?: number;
}

export function createBox(type: string, ...payloads: Uint8Array[]): Buffer {
	const box = Buffer.concat([Buffer.alloc(4), Buffer.from(type), ...payloads]);
	box.writeUInt32BE(box.length);
	return box;
}

export function encodeUint32s(values: number[]): Buffer {
	return Buffer.from(Uint32Array.from(values).buffer).swap32();
}

export function createVideoTrack({ width = 1920, height = 1080 } = {}): Mp4Track {
	const fields = Buffer.alloc(78);
	fields.writeUInt16BE(width, 24);
	fields.writeUInt16BE(height, 26);
	return { handlerType: "vide", sampleEntry: createBox("avc1", fields) };
}

export function createAudioTrack(): Mp4Track {
	const channelsAndSampleSize = (2 << 16) | 16;
	const fields = encodeUint32s([0, 1, 0, 0, channelsAndSampleSize, 0, 48_000 * FIXED_POINT_ONE]);
	return { handlerType: "soun", sampleEntry: createBox("mp4a", fields) };
}

export function createTextTrack(sampleType: string, samples: Mp4Sample[]): Mp4Track {
	return { handlerType: "text", sampleEntry: createBox(sampleType, Buffer.alloc(38)), samples };
}

export function createTextSample(text: string | Buffer, durationMs: number): Mp4Sample {
	const data = Buffer.concat([Buffer.alloc(2), Buffer.from(text)]);
	data.writeUInt16BE(data.length - 2);
	return { durationMs, data };
}

/** Returns a file whose `moov` box follows its media data. */
export function createMp4Movie({
	durationMs,
	tracks,
	boxes = [],
	paddingBytes = 0,
}: Mp4Movie): Uint8Array {
	const ftyp = createBox("ftyp", Buffer.from("isom"), Buffer.alloc(4));
	const sampleData = tracks.flatMap(({ samples = [] }) => samples.map(({ data }) => data));
	const mdat = createBox("mdat", Buffer.concat(sampleData), Buffer.alloc(paddingBytes));

	let nextOffset = ftyp.length + 8;
	const traks = tracks.map((track, index) => {
		const sampleOffsets = (track.samples ?? []).map(({ data }) => {
			nextOffset += data.length;
			return nextOffset - data.length;
		});
		return createTrak(track, index + 1, createSampleTable(track, sampleOffsets), durationMs);
	});
	const mvhd = createBox(
		"mvhd",
		encodeUint32s([0, 0, 0, TICKS_PER_SEC, durationMs]),
		Buffer.alloc(80),
	);
	return new Uint8Array(Buffer.concat([ftyp, mdat, createBox("moov", mvhd, ...traks, ...boxes)]));
}

/** Returns the `moof` and `mdat` boxes of one sample of the first track. */
export function createFragment(startMs: number, { durationMs, data }: Mp4Sample): Buffer {
	const createMoof = (dataOffset: number): Buffer =>
		createBox(
			"moof",
			createBox("mfhd", encodeUint32s([0, 1])),
			createBox(
				"traf",
				createBox("tfhd", encodeUint32s([0, 1])),
				createBox("tfdt", encodeUint32s([0, startMs])),
				createBox(
					"trun",
					encodeUint32s([OFFSET_DURATION_AND_SIZE_FLAGS, 1, dataOffset, durationMs, data.length]),
				),
			),
		);
	return Buffer.concat([createMoof(createMoof(0).length + 8), createBox("mdat", data)]);
}

function createTrak(track: Mp4Track, trackId: number, stbl: Buffer, durationMs: number): Buffer {
	const radians = ((track.rotationDegrees ?? 0) * Math.PI) / 180;
	const tkhd = Buffer.alloc(84);
	tkhd.writeUInt32BE(trackId, 12);
	tkhd.writeInt32BE(Math.round(Math.cos(radians)) * FIXED_POINT_ONE, 40);
	tkhd.writeInt32BE(Math.round(Math.sin(radians)) * FIXED_POINT_ONE, 44);
	const mdia = createBox(
		"mdia",
		createBox(
			"mdhd",
			encodeUint32s([0, 0, 0, TICKS_PER_SEC, durationMs, UNDETERMINED_LANGUAGE << 16]),
		),
		createBox("hdlr", Buffer.alloc(8), Buffer.from(track.handlerType), Buffer.alloc(12)),
		createBox("minf", stbl),
	);
	return createBox("trak", createBox("tkhd", tkhd), ...(track.boxes ?? []), mdia);
}

/** Each sample is a chunk of its own, as in an interleaved file. */
function createSampleTable(
	{ sampleEntry, samples = [] }: Mp4Track,
	sampleOffsets: number[],
): Buffer {
	const durationRuns: [sampleCount: number, durationMs: number][] = [];
	for (const { durationMs } of samples) {
		const lastRun = durationRuns.at(-1);
		if (lastRun?.[1] === durationMs) {
			lastRun[0]++;
		} else {
			durationRuns.push([1, durationMs]);
		}
	}
	return createBox(
		"stbl",
		createBox("stsd", encodeUint32s([0, 1]), sampleEntry),
		createBox("stts", encodeUint32s([0, durationRuns.length, ...durationRuns.flat()])),
		createBox("stsc", encodeUint32s([0, 1, 1, 1, 1])),
		createBox(
			"stsz",
			encodeUint32s([0, 0, samples.length, ...samples.map(({ data }) => data.length)]),
		),
		createBox("stco", encodeUint32s([0, samples.length, ...sampleOffsets])),
	);
}
