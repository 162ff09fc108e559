import { deflateSync } from "node:zlib";
import * as fc from "fast-check";
import { describe, expect, it } from "vitest";
import { AppError } from "~/models/app-error";
import { createMemoryReader } from "~/services/memory-reader";
import type { RangeReader } from "~/services/range-reader";
import {
	createAttachedFile,
	createChapterAtom,
	createElement,
	createMatroska,
	createTrackEntry,
} from "~test/factories/matroska";
import {
	createAudioTrack,
	createBox,
	createFragment,
	createMp4Movie,
	createTextSample,
	createTextTrack,
	createVideoTrack,
	encodeUint32s,
} from "~test/factories/mp4-boxes";
import { openEmbeddedTrack } from "./embedded-subtitles/open-embedded-track";
import { readContainer } from "./read-container";

const SUBTITLE_TRACK_IDS = [2, 3];
const NESTING_DEPTH = 1000;
const MAX_REQUEST_BYTES = 64 * 1024;

const zlibEncoding = createElement("ContentEncodings", createElement("ContentEncoding"));
const matroska = createMatroska({
	trackEntries: [
		createTrackEntry(1, "V_VP9"),
		createTrackEntry(2, "S_TEXT/ASS", zlibEncoding),
		createTrackEntry(3, "S_HDMV/PGS"),
	],
	blocks: [
		{ trackId: 2, startMs: 0, durationMs: 900, data: deflateSync("0,0,Default,,0,0,0,,Text") },
		{ trackId: 3, startMs: 500, data: Uint8Array.of(0x80, 0, 0) },
	],
	cuedTrackIds: [2],
	editions: [createElement("EditionEntry", createChapterAtom(0, "One"))],
	attachedFiles: [createAttachedFile("a.ttf", "font/ttf", new Uint8Array(8))],
});

const tracks = [
	{ ...createVideoTrack(), boxes: [createBox("tref", createBox("chap", encodeUint32s([2])))] },
	createTextTrack("tx3g", [createTextSample("Text", 900)]),
	createTextTrack("wvtt", [
		{ durationMs: 900, data: createBox("vttc", createBox("payl", Buffer.from("Text"))) },
	]),
	createAudioTrack(),
];
const mp4 = createMp4Movie({ durationMs: 900, tracks });

const mvex = createBox("mvex", createBox("trex", encodeUint32s([0, 2, 1, 900, 6, 0])));
const fragmentedMp4 = Uint8Array.from([
	...createMp4Movie({ durationMs: 0, tracks, boxes: [mvex] }),
	...createFragment(900, createTextSample("Text", 900)),
]);

/** Rejects the requests that would fail or allocate too much on a real source. */
function createStrictReader(bytes: Uint8Array): RangeReader {
	const reader = createMemoryReader(bytes);
	return {
		...reader,
		async readRange(offsetBytes, lengthBytes) {
			if (offsetBytes < 0 || offsetBytes >= bytes.length || lengthBytes > MAX_REQUEST_BYTES) {
				throw new RangeError(
					`Invalid read: offsetBytes=${offsetBytes}, lengthBytes=${lengthBytes}`,
				);
			}
			return reader.readRange(offsetBytes, lengthBytes);
		},
	};
}

function nestPayloads(wrapPayload: (child: Buffer) => Buffer): Buffer {
	let payload: Buffer = Buffer.alloc(0);
	for (let depth = 0; depth < NESTING_DEPTH; depth++) {
		payload = wrapPayload(payload);
	}
	return payload;
}

async function readMetadataAndSubtitles(bytes: Uint8Array): Promise<void> {
	const reader = createStrictReader(bytes);
	await readContainer(reader);
	for (const trackId of SUBTITLE_TRACK_IDS) {
		const track = await openEmbeddedTrack(reader, trackId);
		await track?.extractSubtitles();
	}
}

describe.each([
	["Matroska", matroska],
	["MP4", mp4],
	["fragmented MP4", fragmentedMp4],
])("reading %s", (_format, bytes) => {
	const offsets = fc.noBias(fc.nat(bytes.length - 1));

	it("resolves when bytes are corrupt", async () => {
		const edits = fc.array(fc.tuple(offsets, fc.nat(255)), { minLength: 1, maxLength: 8 });
		const property = fc.asyncProperty(edits, async (byteEdits) => {
			const corruptBytes = byteEdits.reduce(
				(edited, [offset, value]) => edited.with(offset, value),
				bytes,
			);

			await expect(readMetadataAndSubtitles(corruptBytes)).resolves.toBeUndefined();
		});

		await fc.assert(property, { seed: 1, numRuns: 500 });
	});

	it("resolves when the file is truncated", async () => {
		const property = fc.asyncProperty(offsets, async (sizeBytes) => {
			await expect(readMetadataAndSubtitles(bytes.slice(0, sizeBytes))).resolves.toBeUndefined();
		});

		await fc.assert(property, { seed: 1, numRuns: 300 });
	});

	it("propagates an I/O error", async () => {
		const error = new AppError("timeout", "readRange timed out");
		const reader = { ...createMemoryReader(bytes), readRange: () => Promise.reject(error) };

		await expect(readContainer(reader)).rejects.toBe(error);
	});
});

describe("readContainer", () => {
	it("returns null for arbitrary bytes", async () => {
		const property = fc.asyncProperty(
			fc.uint8Array({ maxLength: 500, size: "max" }),
			async (bytes) => {
				expect(await readContainer(createStrictReader(bytes))).toBeNull();
			},
		);

		await fc.assert(property, { seed: 1, numRuns: 500 });
	});

	it("does not descend into nested Matroska chapters", async () => {
		const chapter = nestPayloads((child) => createChapterAtom(0, "One", child));
		const bytes = createMatroska({
			trackEntries: [createTrackEntry(1, "V_VP9")],
			editions: [createElement("EditionEntry", chapter)],
		});

		const info = await readContainer(createMemoryReader(bytes));

		expect(info?.chapters).toEqual([{ startMs: 0, title: "One" }]);
	});

	it("does not descend into nested MP4 boxes", async () => {
		const trak = nestPayloads((child) => createBox("trak", child));
		const bytes = createMp4Movie({ durationMs: 900, tracks: [createVideoTrack()], boxes: [trak] });

		const info = await readContainer(createMemoryReader(bytes));

		expect(info?.tracks).toHaveLength(1);
	});

	it("returns null for a preallocated file of null bytes", async () => {
		expect(await readContainer(createStrictReader(new Uint8Array(1_000_000)))).toBeNull();
	});
});
