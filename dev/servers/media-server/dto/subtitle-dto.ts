import type { CatalogSubtitleTrack, CatalogVersion } from "../catalog";
import type { MediaServerState } from "../server-state";

/** The gaps make a client fail that takes a stream's array position for its index. */
export const FIRST_SUBTITLE_STREAM_INDEX = 10;
export const FIRST_ATTACHMENT_INDEX = 30;

const TEXT_EXTENSIONS: Record<string, string> = { subrip: "srt", ass: "ass", webvtt: "vtt" };

/** Returns the extension under which the server sends `track`; undefined if it can only burn it in. */
export function getStreamExtension(
	state: MediaServerState,
	{ codec }: CatalogSubtitleTrack,
): string | undefined {
	return codec === "PGSSUB" && state.isJellyfin("10.10") ? "pgssub" : TEXT_EXTENSIONS[codec];
}

/** Lists the subtitle streams, and on Emby the attachments too. */
export function createSubtitleStreamDtos(
	state: MediaServerState,
	{ subtitleTracks = [], fonts = [] }: CatalogVersion,
): object[] {
	const subtitleStreams = subtitleTracks.map((track, index) => ({
		Index: FIRST_SUBTITLE_STREAM_INDEX + index,
		Type: "Subtitle",
		Codec: track.codec,
		Language: track.language,
		Title: track.title,
		IsTextSubtitleStream: track.codec in TEXT_EXTENSIONS,
		SupportsExternalStream: getStreamExtension(state, track) !== undefined,
	}));
	const attachmentStreams = fonts.map(({ fileName }, index) => ({
		Index: FIRST_ATTACHMENT_INDEX + index,
		Type: "Attachment",
		Codec: "ttf",
		Path: fileName,
	}));
	return state.isJellyfin() ? subtitleStreams : [...subtitleStreams, ...attachmentStreams];
}

/** Returns Jellyfin's `MediaAttachments`. */
export function createAttachmentDtos({ fonts = [] }: CatalogVersion): object[] {
	return fonts.map(({ fileName }, index) => ({
		Index: FIRST_ATTACHMENT_INDEX + index,
		FileName: fileName,
		MimeType: "font/ttf",
	}));
}
