import type { CatalogVersion } from "../catalog";
import type { MediaServerState } from "../server-state";
import { createAttachmentDtos, createSubtitleStreamDtos } from "./subtitle-dto";

export const FIRST_AUDIO_STREAM_INDEX = 1;

export function createMediaSourceDto(state: MediaServerState, version: CatalogVersion): object {
	return {
		Id: version.id,
		Name: version.name,
		Protocol: version.strmUrl ? "Http" : "File",
		IsRemote: version.strmUrl !== undefined,
		Container: version.container,
		Size: version.sizeBytes,
		DefaultAudioStreamIndex: FIRST_AUDIO_STREAM_INDEX,
		MediaStreams: [
			{
				Index: 0,
				Type: "Video",
				Codec: version.videoCodec,
				Width: version.width,
				Height: version.height,
			},
			...version.audioTracks.map(({ codec, language, channelCount }, trackIndex) => ({
				Index: FIRST_AUDIO_STREAM_INDEX + trackIndex,
				Type: "Audio",
				Codec: codec,
				Language: language,
				Channels: channelCount,
			})),
			...createSubtitleStreamDtos(state, version),
		],
		MediaAttachments: state.isJellyfin() ? createAttachmentDtos(version) : undefined,
	};
}
