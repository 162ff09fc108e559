/** Names are ffmpeg's, which both media servers use. */
export interface CodecSupport {
	videoCodecs: string[];
	audioCodecs: string[];
}

/** What the system player decodes. A media server converts everything else. */
export interface PlayerProfile {
	files: (CodecSupport & { containers: string[] })[];
	/** A server encodes to the first codec of each list, and copies the others. */
	hls: CodecSupport & { segmentFormat: "fmp4" | "ts" };
	/** The MP4 sample entry types that the player accepts for HEVC. Absent if it accepts all. */
	hevcCodecTags?: string[];
	/** Whether Dolby Vision without an HDR10 or SDR base layer shows its true colours. */
	supportsDolbyVision: boolean;
}

/** How the app presents itself to a media server. */
export interface DeviceInfo {
	appVersion: string;
	/** Shown in the server's list of devices. */
	modelName: string;
	playerProfile: PlayerProfile;
}
