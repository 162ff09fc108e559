import { isFontAttachment } from "~/formats/containers/font-attachments";
import type { SubtitleFormat, SubtitleListing, SubtitleTrack } from "~/services/subtitle-provider";
import type { Dialect } from "../dialects";
import type { ItemDto } from "../dto/item-dto";
import { listStreams, type MediaSourceDto, type MediaStreamDto } from "../dto/media-source-dto";

const ROUTE_EXTENSIONS: Record<SubtitleFormat, string> = {
	srt: "srt",
	webvtt: "vtt",
	ass: "ass",
	pgs: "pgssub",
};
const TEXT_FORMAT_BY_CODEC = new Map<string | undefined, SubtitleFormat>([
	["ass", "ass"],
	["ssa", "ass"],
	["vtt", "webvtt"],
	["webvtt", "webvtt"],
]);

/** The id of a font or track is its route. The id of a track for burn-in is its stream index. */
export function mapSubtitles(
	dialect: Dialect,
	item: ItemDto,
	version: MediaSourceDto,
): SubtitleListing {
	const versionRoute = `/Videos/${encodeURIComponent(item.Id)}/${encodeURIComponent(version.Id)}`;
	const sharedFields = { revision: `${item.Etag}-${version.Size}`, isEmbedded: false };
	// Jellyfin has a list of attachments; Emby counts them as streams.
	const attachments = [...version.MediaAttachments, ...listStreams(version, "Attachment")];
	return {
		tracks: listStreams(version, "Subtitle").map((stream) => ({
			...sharedFields,
			...mapTrack(stream, getFormat(dialect, stream), versionRoute),
		})),
		fonts: attachments.flatMap(({ Index, FileName, Path, MimeType = "", Codec }) => {
			const fileName = FileName ?? Path ?? `${Index}.${Codec}`;
			const id = `${versionRoute}/Attachments/${Index}${dialect.attachmentRouteSuffix}`;
			return isFontAttachment({ fileName, mimeType: MimeType })
				? { ...sharedFields, id, fileName }
				: [];
		}),
	};
}

/** Returns null for an image track that the server can only burn in. */
function getFormat(dialect: Dialect, stream: MediaStreamDto): SubtitleFormat | null {
	if (stream.IsTextSubtitleStream) {
		// The server converts every other text codec.
		return TEXT_FORMAT_BY_CODEC.get(stream.Codec) ?? "srt";
	}
	// Jellyfin sets `SupportsExternalStream` for PGS from 10.10, which can extract it.
	const isExtractable = dialect.extractsPgs && stream.SupportsExternalStream;
	return stream.Codec === "pgssub" && isExtractable ? "pgs" : null;
}

function mapTrack(
	stream: MediaStreamDto,
	format: SubtitleFormat | null,
	versionRoute: string,
): Omit<SubtitleTrack, "revision" | "isEmbedded"> {
	return {
		id: format
			? `${versionRoute}/Subtitles/${stream.Index}/Stream.${ROUTE_EXTENSIONS[format]}`
			: String(stream.Index),
		fileName: null,
		renderer: format ? "app" : "server",
		format,
		language: stream.Language ?? null,
		title: stream.Title ?? null,
		isForced: stream.IsForced ?? false,
		isDefault: stream.IsDefault ?? false,
	};
}
