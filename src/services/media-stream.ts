import type { AudioFormat } from "~/models/media-item";
import type { StreamLocation } from "./stream-location";

/** From best to most compatible. A remux copies the video stream; a transcode re-encodes it. */
export const DELIVERIES = ["original", "remux", "transcode"] as const;

export type Delivery = (typeof DELIVERIES)[number];

/** Choices that a media server applies. Other sources ignore them. */
export interface StreamOptions {
	/** A `MediaFormat.versionId`. Defaults to the server's first version. */
	versionId?: string;
	/** A `ServerAudioTrack.id` of that version. */
	audioTrackId?: string;
	/** The id of a `SubtitleTrack` of that version whose `renderer` is `server`. */
	burnedSubtitleId?: string;
	/** Excludes the deliveries before this one in `DELIVERIES`, after one of them has failed. */
	bestDelivery?: Delivery;
}

export interface ServerAudioTrack extends AudioFormat {
	/** The server's stream index. It is unrelated to the order of an engine's tracks. */
	id: string;
	title: string | null;
}

export interface PlaybackReport {
	event: "start" | "progress" | "stop";
	positionSec: number;
	isPaused: boolean;
}

/** One playback of one stream, as a media server tracks it. */
export interface ServerSession {
	delivery: Delivery;
	versionId: string;
	audioTracks: ServerAudioTrack[];
	/** A remux or transcode holds only this track. An original holds all of `audioTracks`. */
	audioTrackId: string | null;
	/** The `stop` event also ends the server's conversion. */
	sendReport(report: PlaybackReport): Promise<void>;
}

export interface MediaStream extends StreamLocation {
	contentType?: "hls";
	/** The codecs of the file's audio tracks. Absent if they are unknown. */
	audioCodecs?: string[];
	/** Repeats `StreamOptions.burnedSubtitleId` if the server has agreed to burn that track in. */
	burnedSubtitleId?: string;
	/** Present if a media server delivers the stream. */
	session?: ServerSession;
}
