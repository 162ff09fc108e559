import { readUint64 } from "~/formats/binary";
import type { RangeReader } from "~/services/range-reader";
import { createBlockReader } from "../block-reader";
import type { ContainerInfo } from "../container-info";
import { type Box, findBox, iterateBoxes, readFields } from "./boxes";
import { readTrack } from "./read-track";

/**
 * Reads the metadata of an MP4 or MOV file, skipping its media data and sample
 * tables. Returns null if the file has no complete `moov` box.
 */
export async function readMp4(fileReader: RangeReader): Promise<ContainerInfo | null> {
	const reader = createBlockReader(fileReader);
	const file = { startOffset: 0, endOffset: reader.sizeBytes };
	const moov = await findBox(reader, file, ["moov"]);
	if (!moov) {
		return null;
	}

	const info: ContainerInfo = { durationMs: null, tracks: [] };
	for await (const box of iterateBoxes(reader, moov)) {
		if (box.type === "mvhd") {
			info.durationMs = await readDurationMs(reader, box);
		} else if (box.type === "trak") {
			const track = await readTrack(reader, box);
			if (track) {
				info.tracks.push(track);
			}
		}
	}
	return info;
}

async function readDurationMs(reader: RangeReader, mvhd: Box): Promise<number | null> {
	const fields = await readFields(reader, mvhd, 32);
	const has64BitTimes = fields.getUint8(0) === 1;
	const ticksPerSec = fields.getUint32(has64BitTimes ? 20 : 12);
	const durationTicks = has64BitTimes ? readUint64(fields, 24) : fields.getUint32(16);
	if (ticksPerSec === 0 || durationTicks === 0) {
		return null;
	}
	return Math.round((durationTicks / ticksPerSec) * 1000);
}
