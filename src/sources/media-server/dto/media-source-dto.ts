import { z } from "zod";
import type { AudioFormat } from "~/models/media-item";
import { createListSchema, createOptionalSchema } from "./values";

const attachmentSchema = z.object({
	Index: z.number(),
	Codec: createOptionalSchema(z.string().toLowerCase()),
	FileName: createOptionalSchema(z.string()),
	Path: createOptionalSchema(z.string()),
	MimeType: createOptionalSchema(z.string()),
});

const mediaStreamSchema = attachmentSchema.extend({
	Type: z.string(),
	Language: createOptionalSchema(z.string()),
	Title: createOptionalSchema(z.string()),
	Channels: createOptionalSchema(z.number()),
	Width: createOptionalSchema(z.number()),
	Height: createOptionalSchema(z.number()),
	Rotation: createOptionalSchema(z.number()),
	IsDefault: createOptionalSchema(z.boolean()),
	IsForced: createOptionalSchema(z.boolean()),
	IsTextSubtitleStream: createOptionalSchema(z.boolean()),
	SupportsExternalStream: createOptionalSchema(z.boolean()),
});

/** One version of a video. The last four fields are meaningful only in a `PlaybackInfo` response. */
export const mediaSourceSchema = z.object({
	Id: z.string(),
	Name: createOptionalSchema(z.string()),
	Container: createOptionalSchema(z.string().toLowerCase()),
	Size: createOptionalSchema(z.number()),
	MediaStreams: createListSchema(mediaStreamSchema).catch([]),
	MediaAttachments: createListSchema(attachmentSchema).default([]).catch([]),
	DefaultAudioStreamIndex: createOptionalSchema(z.number()),
	SupportsDirectPlay: z.boolean().catch(false),
	SupportsDirectStream: z.boolean().catch(false),
	DirectStreamUrl: createOptionalSchema(z.string()),
	TranscodingUrl: createOptionalSchema(z.string()),
});

export type MediaSourceDto = z.infer<typeof mediaSourceSchema>;
export type MediaStreamDto = z.infer<typeof mediaStreamSchema>;

export function listStreams(
	mediaSource: MediaSourceDto,
	type: "Video" | "Audio" | "Subtitle" | "Attachment",
): MediaStreamDto[] {
	return mediaSource.MediaStreams.filter((stream) => stream.Type === type);
}

/** `Container` can be ffprobe's list of a demuxer's names, such as `mov,mp4,m4a`. */
export function getContainer(mediaSource: MediaSourceDto): string {
	return mediaSource.Container?.split(",")[0] ?? "";
}

export function mapAudioFormat(stream: MediaStreamDto): AudioFormat {
	return {
		codec: stream.Codec ?? "",
		language: stream.Language ?? null,
		channelCount: stream.Channels ?? null,
	};
}
