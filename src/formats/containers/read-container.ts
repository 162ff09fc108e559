import type { RangeReader } from "~/services/range-reader";
import { createBlockReader } from "./block-reader";
import type { ContainerInfo } from "./container-info";
import { readMatroska } from "./matroska/read-matroska";
import { isMatroska } from "./matroska/segment";
import { readMp4 } from "./mp4/read-mp4";

/**
 * Reads the metadata of an MP4, MOV, Matroska or WebM file without its media data.
 * Returns null for another format or a corrupt header. Errors of `fileReader` propagate.
 */
export async function readContainer(fileReader: RangeReader): Promise<ContainerInfo | null> {
	const reader = createBlockReader(fileReader);
	const info = (await isMatroska(reader)) ? await readMatroska(reader) : await readMp4(reader);
	return info && info.tracks.length > 0 ? info : null;
}
