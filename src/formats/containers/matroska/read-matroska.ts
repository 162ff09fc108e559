import type { RangeReader } from "~/services/range-reader";
import type { BlockReader } from "../block-reader";
import { type ByteRange, readPayload } from "../byte-range";
import type { ContainerAttachment, ContainerChapter, ContainerInfo } from "../container-info";
import { decodeString } from "../container-string";
import { findChild, findChildren, findString, findUint } from "./ebml";
import { ElementId } from "./element-ids";
import { iterateElements } from "./element-reader";
import { findTopLevelElement, NS_PER_MS, readSegment, readTopLevelPayload } from "./segment";
import { parseTrackEntry } from "./track-entry";

/** Reads the metadata of a Matroska or WebM file, skipping its Clusters and attachment bodies. */
export async function readMatroska(reader: BlockReader): Promise<ContainerInfo | null> {
	const segment = await readSegment(reader);
	if (!segment) {
		return null;
	}
	const attachments = await findTopLevelElement(reader, segment, ElementId.Attachments);
	return {
		durationMs: segment.durationMs,
		tracks: segment.trackEntries.flatMap((entry) => parseTrackEntry(entry) ?? []),
		chapters: parseChapters(await readTopLevelPayload(reader, segment, ElementId.Chapters)),
		attachments: attachments ? await listAttachments(reader.sparse, attachments) : [],
	};
}

/** Returns the visible top-level chapters of the default edition. */
function parseChapters(chapters: Uint8Array): ContainerChapter[] {
	const editions = findChildren(chapters, ElementId.EditionEntry);
	const edition =
		editions.find((entry) => findUint(entry, ElementId.EditionFlagDefault) === 1) ?? editions[0];
	return (edition ? findChildren(edition, ElementId.ChapterAtom) : [])
		.filter((atom) => findUint(atom, ElementId.ChapterFlagHidden) !== 1)
		.filter((atom) => findUint(atom, ElementId.ChapterFlagEnabled) !== 0)
		.map((atom) => ({
			startMs: Math.round((findUint(atom, ElementId.ChapterTimeStart) ?? 0) / NS_PER_MS),
			title: findString(findChild(atom, ElementId.ChapterDisplay), ElementId.ChapString) ?? "",
		}))
		.sort((first, second) => first.startMs - second.startMs);
}

async function listAttachments(
	reader: RangeReader,
	parent: ByteRange,
): Promise<ContainerAttachment[]> {
	const attachments: ContainerAttachment[] = [];
	for await (const element of iterateElements(reader, parent)) {
		if (element.id === ElementId.AttachedFile) {
			attachments.push(await readAttachedFile(reader, element));
		}
	}
	return attachments.filter((attachment) => attachment.sizeBytes > 0);
}

async function readAttachedFile(
	reader: RangeReader,
	file: ByteRange,
): Promise<ContainerAttachment> {
	const attachment = { fileName: "", mimeType: "", offsetBytes: 0, sizeBytes: 0 };
	for await (const element of iterateElements(reader, file)) {
		if (element.id === ElementId.FileName) {
			attachment.fileName = decodeString(await readPayload(reader, element));
		} else if (element.id === ElementId.FileMediaType) {
			attachment.mimeType = decodeString(await readPayload(reader, element));
		} else if (element.id === ElementId.FileData) {
			attachment.offsetBytes = element.startOffset;
			attachment.sizeBytes = element.endOffset - element.startOffset;
		}
	}
	return attachment;
}
