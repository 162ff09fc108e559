import { createMp4Movie, createVideoTrack } from "./mp4-boxes";

/** Builds an MP4 file that has the metadata of one video track but no decodable frames. */
export function createMp4({
	durationSec = 600,
	width = 1920,
	height = 1080,
	rotationDegrees = 0,
	mediaDataBytes = 64,
} = {}): Uint8Array {
	return createMp4Movie({
		durationMs: durationSec * 1000,
		tracks: [{ ...createVideoTrack({ width, height }), rotationDegrees }],
		paddingBytes: mediaDataBytes,
	});
}
