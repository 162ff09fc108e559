/** Builds Matroska files element by element. One tick is one millisecond. */
import { ElementId } from "~/formats/containers/matroska/element-ids";

const TRACK_TYPES: Record<string, number> = { V: 1, A: 2, S: 17 };

type ElementValue = Uint8Array | string | number;

export interface MatroskaBlock {
	trackId: number;
	startMs: number;
	durationMs?: number;
	data: Uint8Array | string;
}

export interface MatroskaFile {
	durationMs?: number;
	trackEntries: Buffer[];
	/** Each block gets a Cluster of its own. */
	blocks?: MatroskaBlock[];
	/** The tracks that the Cues index. Defaults to all. */
	cuedTrackIds?: number[];
	/** The children of Chapters and Attachments, which follow the Clusters. */
	editions?: Buffer[];
	attachedFiles?: Buffer[];
}

/** Integers take 8 bytes, so that an element's size does not depend on their values. */
function encodeValue(value: ElementValue): Buffer {
	return typeof value === "number"
		? Buffer.from(value.toString(16).padStart(16, "0"), "hex")
		: Buffer.from(value);
}

export function createElement(name: keyof typeof ElementId, ...values: ElementValue[]): Buffer {
	const payload = Buffer.concat(values.map(encodeValue));
	const size = encodeValue(payload.length).fill(0x01, 0, 1);
	return Buffer.concat([Buffer.from(ElementId[name].toString(16), "hex"), size, payload]);
}

export function createTrackEntry(trackId: number, codecId: string, ...children: Buffer[]): Buffer {
	return createElement(
		"TrackEntry",
		createElement("TrackNumber", trackId),
		createElement("TrackType", TRACK_TYPES[codecId.charAt(0)] ?? 0),
		createElement("CodecID", codecId),
		...children,
	);
}

export function createChapterAtom(startMs: number, title: string, ...children: Buffer[]): Buffer {
	return createElement(
		"ChapterAtom",
		createElement("ChapterTimeStart", startMs * 1_000_000),
		createElement("ChapterDisplay", createElement("ChapString", title)),
		...children,
	);
}

export function createAttachedFile(fileName: string, mimeType: string, data: Uint8Array): Buffer {
	return createElement(
		"AttachedFile",
		createElement("FileName", fileName),
		createElement("FileMediaType", mimeType),
		createElement("FileData", data),
	);
}

export function createMatroska(file: MatroskaFile): Uint8Array {
	const {
		durationMs = 60_000,
		blocks = [],
		cuedTrackIds,
		editions = [],
		attachedFiles = [],
	} = file;
	const duration = Buffer.alloc(4);
	duration.writeFloatBE(durationMs);

	const elements: Buffer[] = [];
	let nextPosition = createSeekHead({ Cues: 0, Chapters: 0, Attachments: 0 }).length;
	const appendElement = (element: Buffer): number => {
		elements.push(element);
		nextPosition += element.length;
		return nextPosition - element.length;
	};

	appendElement(createElement("Info", createElement("Duration", duration)));
	appendElement(createElement("Tracks", ...file.trackEntries));
	const cuePoints = blocks.flatMap((block) => {
		const clusterPosition = appendElement(createCluster(block));
		return (cuedTrackIds?.includes(block.trackId) ?? true)
			? [createCuePoint(block, clusterPosition)]
			: [];
	});
	const seekHead = createSeekHead({
		Cues: appendElement(createElement("Cues", ...cuePoints)),
		Chapters: appendElement(createElement("Chapters", ...editions)),
		Attachments: appendElement(createElement("Attachments", ...attachedFiles)),
	});
	return new Uint8Array(
		Buffer.concat([createElement("EBML"), createElement("Segment", seekHead, ...elements)]),
	);
}

function createSeekHead(positions: Record<"Cues" | "Chapters" | "Attachments", number>): Buffer {
	const seeks = (["Cues", "Chapters", "Attachments"] as const).map((name) =>
		createElement(
			"Seek",
			createElement("SeekID", ElementId[name]),
			createElement("SeekPosition", positions[name]),
		),
	);
	return createElement("SeekHead", ...seeks);
}

function createCluster({ trackId, startMs, durationMs, data }: MatroskaBlock): Buffer {
	const header = Uint8Array.of(0x80 | trackId, 0, 0, 0);
	const block =
		durationMs === undefined
			? createElement("SimpleBlock", header, data)
			: createElement(
					"BlockGroup",
					createElement("Block", header, data),
					createElement("BlockDuration", durationMs),
				);
	return createElement("Cluster", createElement("Timestamp", startMs), block);
}

function createCuePoint(
	{ trackId, startMs, durationMs = 0 }: MatroskaBlock,
	clusterPosition: number,
): Buffer {
	const positions = createElement(
		"CueTrackPositions",
		createElement("CueTrack", trackId),
		createElement("CueClusterPosition", clusterPosition),
		createElement("CueRelativePosition", createElement("Timestamp", startMs).length),
		createElement("CueDuration", durationMs),
	);
	return createElement("CuePoint", createElement("CueTime", startMs), positions);
}
