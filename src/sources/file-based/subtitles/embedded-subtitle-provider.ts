import type { ContainerTrack } from "~/formats/containers/container-info";
import { openEmbeddedTrack } from "~/formats/containers/embedded-subtitles/open-embedded-track";
import { isFontAttachment, readFontAttachment } from "~/formats/containers/font-attachments";
import { readContainer } from "~/formats/containers/read-container";
import type { TimeRange } from "~/formats/containers/subtitle-packet";
import { AppError, getErrorCode } from "~/models/app-error";
import { createMemoryReader } from "~/services/memory-reader";
import { type RangeReader, readAndClose } from "~/services/range-reader";
import {
	EMPTY_SUBTITLE_LISTING,
	type SubtitleFormat,
	type SubtitleListing,
	type SubtitleProvider,
	type SubtitleRequest,
	type SubtitleTrack,
	type TrackExcerpt,
} from "~/services/subtitle-provider";

const FORMAT_BY_CODEC = new Map<string, SubtitleFormat>([
	["subrip", "srt"],
	["mov_text", "srt"],
	["webvtt", "webvtt"],
	["ass", "ass"],
	["hdmv_pgs_subtitle", "pgs"],
]);

/** Reads the tracks and fonts inside a Matroska or MP4 file, by range. */
export function createEmbeddedSubtitleProvider(
	openVideo: (request: SubtitleRequest) => Promise<RangeReader>,
): SubtitleProvider {
	return {
		async listSubtitles(request) {
			try {
				return await readAndClose(openVideo(request), listContainerSubtitles);
			} catch (error) {
				if (getErrorCode(error) === "range_unsupported") {
					return EMPTY_SUBTITLE_LISTING;
				}
				throw error;
			}
		},
		async openTrack(track, request) {
			const { bytes } = await readAndClose(openVideo(request), (reader) =>
				extractTrack(reader, track, { signal: request.signal }),
			);
			return createMemoryReader(bytes);
		},
		readExcerpt: (track, range, request) =>
			readAndClose(openVideo(request), (reader) =>
				extractTrack(reader, track, { range, signal: request.signal }),
			),
		readFont: (font, request) =>
			readAndClose(openVideo(request), async (reader) => {
				const attachment = (await readContainer(reader))?.attachments[Number(font.id)];
				if (!attachment) {
					throw new AppError("not_found", `The container has no attachment at index=${font.id}`);
				}
				return readFontAttachment(reader, attachment);
			}),
	};
}

async function listContainerSubtitles(reader: RangeReader): Promise<SubtitleListing> {
	const { tracks = [], attachments = [] } = (await readContainer(reader)) ?? {};
	const revision = String(reader.sizeBytes);
	return {
		tracks: tracks
			.filter(({ type }) => type === "subtitle")
			.map((track) => convertTrack(track, revision)),
		fonts: attachments.flatMap((attachment, index) =>
			isFontAttachment(attachment)
				? { id: String(index), revision, fileName: attachment.fileName, isEmbedded: true }
				: [],
		),
	};
}

function convertTrack(track: ContainerTrack, revision: string): SubtitleTrack {
	const { language, title, isForced, isDefault } = track;
	const format = FORMAT_BY_CODEC.get(track.codec) ?? null;
	return {
		id: String(track.id),
		revision,
		fileName: null,
		isEmbedded: true,
		renderer: format ? "app" : "engine",
		format,
		language,
		title,
		isForced,
		isDefault,
	};
}

async function extractTrack(
	reader: RangeReader,
	track: SubtitleTrack,
	options: { range?: TimeRange; signal?: AbortSignal },
): Promise<TrackExcerpt> {
	const embeddedTrack = await openEmbeddedTrack(reader, Number(track.id));
	if (!embeddedTrack) {
		throw new AppError("no_subtitles", `The container has no readable track with id=${track.id}`);
	}
	const file = await embeddedTrack.extractSubtitles(options);
	return {
		bytes: file.format === "pgs" ? file.bytes : new TextEncoder().encode(file.text),
		isIndexed: embeddedTrack.isIndexed,
	};
}
